import { getCalendars } from "expo-localization";

import type { Clock } from "@/lib/services";

export const deviceClock: Clock = {
  getWallMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
