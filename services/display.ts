import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";

import type { Display } from "@/lib/services";

const KEEP_AWAKE_TAG = "sit";

export const deviceDisplay: Display = {
  setImmersiveMode(isEnabled) {
    StatusBar.setHidden(isEnabled, "fade");
    return isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
