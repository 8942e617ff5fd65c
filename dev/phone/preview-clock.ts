import type { Clock } from "@/lib/services";

import { deviceState, screenState } from "./phone-state";

interface PendingTimer {
  callback(): void;
  dueMs: number;
  timeoutId?: number;
}

const pendingTimers = new Set<PendingTimer>();

function scheduleTimer(timer: PendingTimer): void {
  window.clearTimeout(timer.timeoutId);
  timer.timeoutId = window.setTimeout(
    () => {
      // iOS suspends an app in the background, so its timers wait for its return.
      if (screenState.foreground !== "doorsill") return;
      pendingTimers.delete(timer);
      timer.callback();
    },
    Math.max(0, Math.ceil(timer.dueMs - previewClock.getMonotonicMs())),
  );
}

/** Call after time is skipped or the app returns to the foreground. */
export function rescheduleTimers(): void {
  pendingTimers.forEach(scheduleTimer);
}

function cancelTimer(timer: PendingTimer): void {
  window.clearTimeout(timer.timeoutId);
  pendingTimers.delete(timer);
}

export function cancelAllTimers(): void {
  pendingTimers.forEach(cancelTimer);
}

/** The browser's clocks plus the skipped time. */
export const previewClock: Clock = {
  getWallMs: () => Date.now() + deviceState.skippedMs,
  getMonotonicMs: () => performance.now() + deviceState.skippedMs,
  uses24HourClock: () => deviceState.uses24HourClock,
  startTimer(callback, delayMs) {
    const timer = { callback, dueMs: previewClock.getMonotonicMs() + delayMs };
    pendingTimers.add(timer);
    scheduleTimer(timer);
    return () => cancelTimer(timer);
  },
};
