import { AccessibilityInfo } from "react-native";

/** Queued, so that simultaneous messages do not interrupt each other. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
