import type { UiServices } from "@/contexts/services-context";
import { deviceHaptics } from "@/services/haptics";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";

import { BrowserTimePicker } from "@/dev/views/browser-time-picker";

import { deviceState, updateDevice, updateScreen } from "./phone-state";
import { previewClock } from "./preview-clock";
import { lifecycle, notificationTaps, screenTime } from "./system";
import { showPermissionPrompt, showPrompt } from "./system-dialogs";

const BOWL_URI = Asset.fromModule(require("../../assets/sounds/bowl.mp3")).uri;

/** The stand-ins that the preview hands to the app. */
export const previewServices: UiServices = {
  screenTime,
  lifecycle,
  storage: AsyncStorage,
  clock: previewClock,
  haptics: deviceHaptics,
  createUuid: randomUUID,
  TimePicker: BrowserTimePicker,
  requestConfirmation: (request) =>
    showPrompt({ ...request, cancelLabel: "Cancel" }),
  notifications: {
    canRequestPermission: async () =>
      deviceState.notifications === "notDetermined",
    async requestPermission() {
      const isGranted = await showPermissionPrompt(
        "Let Doorsill send notifications?",
        "They appear as banners.",
      );
      updateDevice({ notifications: isGranted ? "granted" : "denied" });
    },
    addTapListener: (listener) => notificationTaps.addListener(listener),
    dismissAll: async () => updateDevice({ hasNotification: false }),
  },
  // A browser has no announcement API and no audio session.
  announceText: () => {},
  audio: {
    acquireSession: async () => {},
    releaseSession: () => {},
    playBowl: () => new Audio(BOWL_URI).play(),
  },
  display: {
    setImmersiveMode: async (isEnabled) =>
      updateScreen({ isStatusBarHidden: isEnabled }),
  },
};
