/** The simulated operating system: app switching, calls, time and the notification. */

import { FakeLifecycle, FakeNotificationTaps } from "@/test/fakes/fake-events";
import { FakeScreenTime } from "@/test/fakes/fake-screen-time";
import { flushSync } from "react-dom";

import {
  deviceState,
  INITIAL_DEVICE_STATE,
  screenState,
  updateDevice,
  updateScreen,
} from "./phone-state";
import {
  cancelAllTimers,
  previewClock,
  rescheduleTimers,
} from "./preview-clock";
import { showPermissionPrompt, showPicker } from "./system-dialogs";

export const lifecycle = new FakeLifecycle();
export const notificationTaps = new FakeNotificationTaps();
export const screenTime = new FakeScreenTime(
  previewClock.getWallMs,
  deviceState,
  updateDevice,
);
screenTime.answerPicker = showPicker;
screenTime.answerPrompt = () =>
  showPermissionPrompt(
    "Let Doorsill use Screen Time?",
    "It will be able to restrict the apps and websites you choose.",
  );

export function switchForeground(
  foreground: typeof screenState.foreground,
): void {
  const wasActive = screenState.foreground === "doorsill";
  const isActive = foreground === "doorsill";
  screenTime.simulateDeviceUse();
  updateScreen({
    foreground,
    isAppRunning: screenState.isAppRunning || isActive,
  });
  if (isActive !== wasActive) lifecycle.setActive(isActive);
  rescheduleTimers();
}

function killApp(): void {
  // Unmount now, so that the old store receives no further event.
  flushSync(() =>
    updateScreen({
      foreground: "homeScreen",
      isAppRunning: false,
      isStatusBarHidden: false,
      prompt: null,
      picker: null,
    }),
  );
  cancelAllTimers();
}

/** The app switcher deactivates an app before it can be quit. */
export function forceQuitApp(): void {
  switchForeground("homeScreen");
  killApp();
}

export function skipTime(durationMs: number): void {
  updateDevice({ skippedMs: deviceState.skippedMs + durationMs });
  screenTime.simulateDeviceUse();
  rescheduleTimers();
}

export function setCallActive(isOnCall: boolean): void {
  updateScreen({ isOnCall });
  screenTime.simulateInterruption(isOnCall);
}

/** System settings change in the Settings app, so the foreground app leaves and returns. */
export function changeSystemSetting(applyChange: () => void): void {
  const { foreground } = screenState;
  switchForeground("homeScreen");
  applyChange();
  switchForeground(foreground);
}

/** Does what the shield action extension does before iOS 26.5. */
export function requestUnlock(): void {
  screenTime.simulateUnlockRequest();
  updateDevice({ hasNotification: deviceState.notifications === "granted" });
  switchForeground("homeScreen");
}

export function tapNotification(): void {
  updateDevice({ hasNotification: false });
  notificationTaps.simulateTap();
  switchForeground("doorsill");
}

/** Erases the phone, lets `populatePhone` fill it, then launches Doorsill. */
export function resetPhone(populatePhone?: () => void): void {
  killApp();
  localStorage.clear();
  updateDevice(INITIAL_DEVICE_STATE);
  setCallActive(false);
  populatePhone?.();
  switchForeground("doorsill");
}
