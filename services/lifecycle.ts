import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import type { Lifecycle } from "@/lib/services";

export function createLifecycle(): Lifecycle {
  const launchTimeZone = getCalendars()[0].timeZone;
  const listeners = new Set<(isActive: boolean) => void>();

  AppState.addEventListener("change", (state) => {
    const isActive = state === "active";
    // Hermes caches the time zone for the life of its runtime. Without a reload,
    // the listeners would set the shields from the old zone's wall clock.
    if (isActive && getCalendars()[0].timeZone !== launchTimeZone) {
      void reloadAppAsync("The device time zone changed.");
    } else {
      listeners.forEach((listener) => listener(isActive));
    }
  });

  return {
    addActiveListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
