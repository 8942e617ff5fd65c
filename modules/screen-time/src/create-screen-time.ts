import { compileLockPlan } from "@/lib/lock-plan";
import type { AuthStatus } from "@/lib/records";
import type { ScreenTime } from "@/lib/screen-time";
import type { Clock } from "@/lib/services";

import { loadNativeModule } from "./native-module";

const SETTLE_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 100;

/** Creates the `ScreenTime` implementation that calls the native module. */
export function createScreenTime(clock: Clock): ScreenTime {
  const nativeModule = loadNativeModule();
  let launchDeadlineMs: number | undefined;

  /** Polls until `isSettled` accepts the status or the monotonic clock reaches `deadlineMs`. */
  async function pollStatus(
    isSettled: (status: AuthStatus) => boolean,
    deadlineMs: number,
  ): Promise<AuthStatus> {
    let status = await nativeModule.getAuthorizationStatus();
    while (!isSettled(status) && clock.getMonotonicMs() < deadlineMs) {
      await new Promise<void>((resolve) =>
        clock.startTimer(resolve, POLL_INTERVAL_MS),
      );
      status = await nativeModule.getAuthorizationStatus();
    }
    return status;
  }

  return {
    async requestAuthorization() {
      try {
        await nativeModule.requestAuthorization();
      } catch {
        return "denied";
      }
      // The published status is updated asynchronously and can lag behind the request.
      return pollStatus(
        (status) => status === "approved",
        clock.getMonotonicMs() + SETTLE_TIMEOUT_MS,
      );
    },

    getAuthorizationStatus() {
      // iOS reports "notDetermined" for a short time after each launch.
      launchDeadlineMs ??= clock.getMonotonicMs() + SETTLE_TIMEOUT_MS;
      return pollStatus(
        (status) => status !== "notDetermined",
        launchDeadlineMs,
      );
    },

    registerMonitors(schedules, grantEndsAt, manualLockUntil, selectionData) {
      const plan = compileLockPlan(
        { schedules, grantEndsAt, manualLockUntil, selectionData },
        clock.getWallMs(),
      );
      return nativeModule.applyPlan(JSON.stringify(plan));
    },

    addInterruptionListener(listener) {
      const subscription = nativeModule.addListener(
        "onAudioInterruption",
        ({ isInterrupted }) => listener(isInterrupted),
      );
      return () => subscription.remove();
    },

    presentPicker: (current) => nativeModule.presentPicker(current),
    applyShields: (selectionData) => nativeModule.applyShields(selectionData),
    clearShields: () => nativeModule.clearShields(),
    takeUnlockRequest: () => nativeModule.takeUnlockRequest(),
    eraseLockData: () => nativeModule.eraseLockData(),
  };
}
