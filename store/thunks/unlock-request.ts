import { MAX_UNLOCK_REQUEST_AGE_MS } from "@/constants/limits";
import type { AsyncThunk, StoreState } from "@/store/create-store";
import { selectIsSitRunning } from "@/store/selectors";
import { clearEndedSit } from "@/store/slices/sit-slice";
import { patchStatus } from "@/store/slices/status-slice";

import { sendSitEvent } from "./sit";

/** True if a completed sit is still being saved, or its unlock is waiting for a retry. */
function selectHasPendingUnlock({
  sit: { state, result },
}: StoreState): boolean {
  return (
    state?.outcome === "completed" &&
    (result === null || result.type === "unlockFailed")
  );
}

/**
 * Consumes the shield's unlock request and its notification. Asks the navigator for the
 * unlock set-up after a notification tap, or if the request is recent.
 */
export function handleUnlockRequest(
  trigger: "foreground" | "notificationTap",
): AsyncThunk {
  return async (dispatch, getState, { screenTime, notifications, clock }) => {
    // Neither failure needs a message: Home offers "Sit to unlock" as well.
    const [request] = await Promise.allSettled([
      screenTime.takeUnlockRequest(),
      notifications.dismissAll(),
    ]);
    const isRecent =
      request.status === "fulfilled" &&
      request.value !== null &&
      Math.abs(clock.getWallMs() - request.value) < MAX_UNLOCK_REQUEST_AGE_MS;
    if (!isRecent && trigger === "foreground") return;

    // A tap can arrive before the app is active. The tick ends a sit whose absence is too long.
    await dispatch(sendSitEvent({ type: "tick" }));
    if (selectIsSitRunning(getState()) || selectHasPendingUnlock(getState()))
      return;
    dispatch(clearEndedSit());
    dispatch(patchStatus({ hasUnlockRequest: true }));
  };
}
