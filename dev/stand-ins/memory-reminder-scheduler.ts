import type { ReminderScheduler } from "@/adapters/reminder-scheduler";

export interface MemoryReminderScheduler extends ReminderScheduler {
  /** The `fireAt` time of each pending reminder, by record id. */
  pendingReminders: ReadonlyMap<string, Date>;
}

/** Keeps reminders in memory and never delivers them. `permission` is the user's answer to the system prompt. */
export function createMemoryReminderScheduler({
  permission,
}: {
  permission: "granted" | "denied";
}): MemoryReminderScheduler {
  const pendingReminders = new Map<string, Date>();
  return {
    pendingReminders,
    async schedule(recordId, fireAt) {
      if (permission === "denied") {
        return "denied";
      }
      pendingReminders.set(recordId, fireAt);
      return "scheduled";
    },
    async cancel(recordId) {
      pendingReminders.delete(recordId);
    },
    permission: async () => permission,
  };
}
