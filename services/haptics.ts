import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { SitHaptics } from "@/lib/services";

export const deviceHaptics: SitHaptics = {
  signalBreath: () => impactAsync(ImpactFeedbackStyle.Soft),
  signalCompletion: () => notificationAsync(NotificationFeedbackType.Success),
};
