import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
} from "expo-notifications";

import type { UnlockNotifications } from "@/lib/services";

/** The request identifier that the shield action extension posts. */
const UNLOCK_NOTIFICATION_ID = "doorsill.unlock";

export const deviceNotifications: UnlockNotifications = {
  async canRequestPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    return canAskAgain && !granted;
  },

  async requestPermission() {
    await requestPermissionsAsync({ ios: { allowAlert: true } });
  },

  addTapListener(listener) {
    // A tap that launches the app can arrive both as the last response and as an event.
    let lastHandledDate: number | undefined;

    function handleResponse(response: NotificationResponse | null): void {
      if (response?.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return;
      const { request, date } = response.notification;
      if (
        request.identifier !== UNLOCK_NOTIFICATION_ID ||
        date === lastHandledDate
      )
        return;
      lastHandledDate = date;
      clearLastNotificationResponse();
      listener();
    }

    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },

  dismissAll: dismissAllNotificationsAsync,
};
