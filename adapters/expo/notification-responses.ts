import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from "expo-notifications";
import type { NotificationResponses } from "@/adapters/notification-responses";

export function createExpoNotificationResponses(): NotificationResponses {
  // The tap that launches the app can arrive both as the last response and as an event.
  const handledIdentifiers = new Set<string>();
  return {
    subscribe(listener) {
      function handleResponse(response: NotificationResponse): void {
        const { identifier } = response.notification.request;
        clearLastNotificationResponse();
        if (!handledIdentifiers.has(identifier)) {
          handledIdentifiers.add(identifier);
          listener();
        }
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
