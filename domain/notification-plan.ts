/** iOS keeps 64 pending notifications, and Android throws at 500. A later update schedules those beyond this count. */
const MAX_NOTIFICATION_COUNT = 60;

interface NotificationState {
  /** The epoch milliseconds of each record's reminder. */
  fireTimes: readonly number[];
  scheduledIdentifiers: readonly string[];
  currentTime: number;
}

interface NotificationPlan {
  obsoleteIdentifiers: string[];
  missingNotifications: { identifier: string; fireTime: number }[];
}

/** Returns the changes that leave one notification for each of the earliest distinct `fireTimes` in the future. */
export function planNotifications({
  fireTimes,
  scheduledIdentifiers,
  currentTime,
}: NotificationState): NotificationPlan {
  const notifications = [...new Set(fireTimes)]
    .filter((fireTime) => fireTime > currentTime)
    .sort((first, second) => first - second)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((fireTime) => ({ identifier: `rating-reminder-${fireTime}`, fireTime }));
  const identifiers = new Set(notifications.map(({ identifier }) => identifier));
  return {
    obsoleteIdentifiers: scheduledIdentifiers.filter((identifier) => !identifiers.has(identifier)),
    missingNotifications: notifications.filter(({ identifier }) => !scheduledIdentifiers.includes(identifier)),
  };
}
