import { MS_PER_SECOND } from "@/constants/time";
import { getNextRefreshMs } from "@/lib/lock-state";
import type { Unsubscribe } from "@/lib/screen-time";
import type { Clock } from "@/lib/services";
import type { AsyncThunk, Thunk } from "@/store/create-store";
import { selectIsSitRunning } from "@/store/selectors";
import { patchStatus } from "@/store/slices/status-slice";

import { refreshClock } from "./clock";
import { reconcileLocks } from "./lock-sync";
import { sendSitEvent } from "./sit";
import { syncStorage } from "./storage";
import { handleUnlockRequest } from "./unlock-request";

const STORAGE_RETRY_INTERVAL_MS = 5 * MS_PER_SECOND;

function startInterval(
  clock: Clock,
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  let cancelTimer = clock.startTimer(handleTimeout, intervalMs);
  function handleTimeout(): void {
    cancelTimer = clock.startTimer(handleTimeout, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

function refreshState(): Thunk {
  return (dispatch) => {
    dispatch(refreshClock());
    void dispatch(reconcileLocks());
  };
}

/** Refreshes when the display is out of date, the clock was set back, or storage needs a retry. */
function refreshStateIfDue(): Thunk {
  return (dispatch, getState, { clock }) => {
    const { records, status } = getState();
    if (!status.isLoaded || selectIsSitRunning(getState())) return;

    const nowMs = clock.getWallMs();
    const lastRefreshMs = status.clock.nowMs;
    const isStale =
      nowMs < lastRefreshMs ||
      nowMs >= getNextRefreshMs(records, lastRefreshMs);
    const hasStorageFailure =
      status.hasWriteFailure || status.unreadNames.length > 0;
    const isRetryDue =
      hasStorageFailure && nowMs >= lastRefreshMs + STORAGE_RETRY_INTERVAL_MS;
    if (isStale || isRetryDue) dispatch(refreshState());
  };
}

function handleActiveChange(isActive: boolean): Thunk {
  return (dispatch) => {
    void dispatch(
      sendSitEvent({
        type: isActive ? "return" : "leave",
        cause: "background",
      }),
    );
    if (isActive) {
      dispatch(refreshState());
      void dispatch(handleUnlockRequest("foreground"));
    } else {
      void dispatch(syncStorage());
    }
  };
}

/** The first screen waits for storage, but not for the authorization check. */
function loadState(): AsyncThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(syncStorage()),
      dispatch(handleUnlockRequest("foreground")),
    ]);
    dispatch(refreshState());
    dispatch(patchStatus({ isLoaded: true }));
  };
}

/** Loads the store and subscribes it to device events. Returns a function that unsubscribes. */
export function startStore(): Thunk<Unsubscribe> {
  return (
    dispatch,
    _getState,
    { clock, lifecycle, notifications, screenTime },
  ) => {
    void dispatch(loadState());
    const subscriptions = [
      lifecycle.addActiveListener((isActive) =>
        dispatch(handleActiveChange(isActive)),
      ),
      notifications.addTapListener(() =>
        dispatch(handleUnlockRequest("notificationTap")),
      ),
      screenTime.addInterruptionListener((isInterrupted) =>
        dispatch(
          sendSitEvent({
            type: isInterrupted ? "leave" : "return",
            cause: "interruption",
          }),
        ),
      ),
      startInterval(clock, () => dispatch(refreshStateIfDue()), MS_PER_SECOND),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
