import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import type { NotificationPermission, ReminderRegistry } from "@/adapters/reminder-registry";
import type { ReminderScheduler } from "@/adapters/reminder-scheduler";
import { planNotifications } from "@/domain/notification-plan";

const CHANNEL_ID = "rating-reminders";
/** Visible on the lock screen, so it contains nothing from a record. */
const CONTENT = { title: "How well did it last?", body: "Take a moment to rate the manicures you imported." };

/**
 * Schedules one notification for all records with the same `fireAt`. The database is the source of truth: the map of
 * records is held in memory, and `reconcileReminders` refills it at each launch.
 */
export function createExpoReminderScheduler(): ReminderScheduler & { registry: ReminderRegistry } {
  const fireTimes = new Map<string, number>();
  let queuedUpdate: Promise<NotificationPermission> | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Runs one update at a time. All calls made before an update starts share it. */
  function requestUpdate(): Promise<NotificationPermission> {
    if (queuedUpdate === null) {
      queuedUpdate = queueTail.then(() => {
        queuedUpdate = null;
        return updateNotifications([...fireTimes.values()]);
      });
      queueTail = queuedUpdate.catch(() => undefined);
    }
    return queuedUpdate;
  }

  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(recordId, fireAt) {
      fireTimes.set(recordId, fireAt.getTime());
      return (await requestUpdate()) === "granted" ? "scheduled" : "denied";
    },
    async cancel(recordId) {
      if (fireTimes.delete(recordId)) {
        await requestUpdate();
      }
    },
    async permission() {
      await createChannel();
      const status = await requestPermissionsAsync({ ios: { allowAlert: true } });
      return mapPermission(status) === "granted" ? "granted" : "denied";
    },
    registry: {
      getPermission,
      async cancelAllExcept(recordIds) {
        const retainedIds = new Set(recordIds);
        for (const recordId of fireTimes.keys()) {
          if (!retainedIds.has(recordId)) {
            fireTimes.delete(recordId);
          }
        }
        await requestUpdate();
      },
    },
  };
}

/** Makes the system's pending notifications match `fireTimes`, and returns the permission that applied. */
async function updateNotifications(fireTimes: readonly number[]): Promise<NotificationPermission> {
  // Android schedules without checking the permission, and then shows nothing.
  const permission = await getPermission();
  const requests = await getAllScheduledNotificationsAsync();
  const { obsoleteIdentifiers, missingNotifications } = planNotifications({
    fireTimes: permission === "granted" ? fireTimes : [],
    scheduledIdentifiers: requests.map((request) => request.identifier),
    currentTime: Date.now(),
  });
  for (const identifier of obsoleteIdentifiers) {
    await cancelScheduledNotificationAsync(identifier);
  }
  for (const { identifier, fireTime } of missingNotifications) {
    await createChannel();
    await scheduleNotificationAsync({
      identifier,
      content: CONTENT,
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireTime, channelId: CHANNEL_ID },
    });
  }
  return permission;
}

/** Idempotent. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name: "Rating reminders", importance: AndroidImportance.DEFAULT });
}

async function getPermission(): Promise<NotificationPermission> {
  return mapPermission(await getPermissionsAsync());
}

/**
 * Android 13 and later report the status "denied" before the first prompt. They also report `granted` together with
 * that status when notifications are switched off in the system settings, which no prompt can change.
 */
function mapPermission({ status, granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) {
    return "granted";
  }
  return canAskAgain && !granted ? "undetermined" : "denied";
}
