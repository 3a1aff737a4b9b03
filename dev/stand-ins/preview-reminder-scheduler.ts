import type { ReminderScheduler } from "@/adapters/reminder-scheduler";
import { getPreviewParameters } from "@/dev/preview-parameters";
import { createMemoryReminderScheduler } from "@/dev/stand-ins/memory-reminder-scheduler";

/** Returns an in-memory scheduler that follows `notificationPermission`, which can change while the app runs. */
export function createPreviewReminderScheduler(): ReminderScheduler {
  const scheduler = createMemoryReminderScheduler({ permission: "granted" });
  return {
    ...scheduler,
    schedule: async (recordId, fireAt) =>
      getPreviewParameters().notificationPermission === "denied" ? "denied" : scheduler.schedule(recordId, fireAt),
    permission: async () => getPreviewParameters().notificationPermission,
  };
}
