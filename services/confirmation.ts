import { Alert } from "react-native";

import type { ConfirmationRequest } from "@/lib/services";

export function requestConfirmation({
  title,
  message,
  confirmLabel,
}: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: "Cancel", style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: "destructive",
        onPress: () => resolve(true),
      },
    ]);
  });
}
