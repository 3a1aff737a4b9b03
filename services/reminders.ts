import type { Adapters } from "@/adapters/adapters";
import type { NotificationPermission } from "@/adapters/reminder-registry";
import { listPendingReminders, updateReminderTimes } from "@/db/reminders";

type ReminderAdapters = Pick<Adapters, "database" | "clock" | "reminderScheduler" | "reminderRegistry">;

/**
 * Makes the scheduled reminders match the database, without prompting. A record whose reminder is denied or fails
 * loses its reminder time, which gives it the Rate badge. Resolves to the ids of those records.
 */
export async function reconcileReminders(adapters: ReminderAdapters): Promise<string[]> {
  const { database, clock, reminderScheduler, reminderRegistry } = adapters;
  const reminders = await database.read((transaction) => listPendingReminders(transaction, clock.getCurrentTime()));
  const recordIds = reminders.map((reminder) => reminder.recordId);

  // Every call starts before the first await, so the scheduler batches them and no other write comes between them.
  const [results] = await Promise.all([
    Promise.all(
      reminders.map(({ recordId, fireAt }) =>
        reminderScheduler.schedule(recordId, new Date(fireAt)).catch(() => "denied"),
      ),
    ),
    // The next reconciliation repeats a failed cancellation, and the rating screen skips a stale record.
    reminderRegistry.cancelAllExcept(recordIds).catch(() => undefined),
  ]);

  const deniedIds = recordIds.filter((_, index) => results[index] === "denied");
  if (deniedIds.length > 0) {
    await database.write((transaction) => updateReminderTimes(transaction, deniedIds, null));
  }
  return deniedIds;
}

/**
 * Schedules the reminder of an import, without prompting. Can be called again after the permission has changed.
 * Resolves to "granted" only when the reminder is scheduled.
 */
export async function scheduleImportReminder(
  adapters: ReminderAdapters,
  { recordIds, fireAt }: { recordIds: readonly string[]; fireAt: string },
): Promise<NotificationPermission> {
  const permission = await adapters.reminderRegistry.getPermission().catch(() => "denied" as const);
  if (permission === "granted") {
    // A reconciliation that ran before the permission was granted has cleared the times.
    await adapters.database.write((transaction) => updateReminderTimes(transaction, recordIds, fireAt));
  }
  const deniedIds = await reconcileReminders(adapters);
  return permission === "granted" && deniedIds.length > 0 ? "denied" : permission;
}
