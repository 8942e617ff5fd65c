import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services";
import { createScreenTime } from "@/modules/screen-time";

import { createSitAudio } from "./audio";
import { deviceClock } from "./clock";
import { requestConfirmation } from "./confirmation";
import { deviceDisplay } from "./display";
import { deviceHaptics } from "./haptics";
import { createLifecycle } from "./lifecycle";
import { deviceNotifications } from "./notifications";
import { announceText } from "./voice-over";

export function createDeviceServices(): Services {
  const lifecycle = createLifecycle();
  return {
    screenTime: createScreenTime(deviceClock),
    storage: AsyncStorage,
    clock: deviceClock,
    lifecycle,
    notifications: deviceNotifications,
    audio: createSitAudio(lifecycle),
    haptics: deviceHaptics,
    display: deviceDisplay,
    createUuid: randomUUID,
    announceText,
    requestConfirmation,
  };
}
