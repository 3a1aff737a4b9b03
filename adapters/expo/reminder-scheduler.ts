import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import type { ReminderScheduler } from "@/adapters/reminder-scheduler";

const CHANNEL_ID = "rating-reminders";

async function requestPermission(): Promise<"granted" | "denied"> {
  await setNotificationChannelAsync(CHANNEL_ID, { name: "Rating reminders", importance: AndroidImportance.DEFAULT });
  const current = await getPermissionsAsync();
  const shouldPrompt = current.status !== PermissionStatus.GRANTED && current.canAskAgain;
  const { status } = shouldPrompt ? await requestPermissionsAsync() : current;
  // On Android 13 and later, `granted` can be true while `status` is "denied".
  return status === PermissionStatus.GRANTED ? "granted" : "denied";
}

export function createExpoReminderScheduler(): ReminderScheduler {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    permission: requestPermission,
    async schedule(recordId, fireAt) {
      // Android schedules without checking the permission.
      if ((await getPermissionsAsync()).status !== PermissionStatus.GRANTED) {
        return "denied";
      }
      await cancelScheduledNotificationAsync(recordId);
      await scheduleNotificationAsync({
        identifier: recordId,
        content: { title: "How did it wear?", body: "Rate how long your manicure lasted.", data: { recordId } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
      return "scheduled";
    },
    cancel: cancelScheduledNotificationAsync,
  };
}
