import type { NotificationResponses } from "@/adapters/notification-responses";
import type { NotificationPermission, ReminderRegistry } from "@/adapters/reminder-registry";
import type { ReminderScheduler } from "@/adapters/reminder-scheduler";

export interface MemoryReminderScheduler extends ReminderScheduler {
  /** The `fireAt` time of each pending reminder, by record id. */
  pendingReminders: ReadonlyMap<string, Date>;
  registry: ReminderRegistry;
  responses: NotificationResponses;
  /** Changes the permission as the system settings do. */
  setPermission(permission: NotificationPermission): void;
  /** Delivers the reminders that are due at `currentTime`, and taps their notification if there is one. */
  fireReminders(currentTime: Date): void;
  /** Taps a delivered notification. Without a subscriber, this is the tap that launches the app. */
  tapNotification(): void;
}

interface MemoryReminderOptions {
  permission: NotificationPermission;
  /** Returns the user's answer to the system prompt. The default answer allows notifications. */
  showPrompt?: () => Promise<boolean>;
}

/** Keeps reminders in memory, and delivers them only through `fireReminders`. */
export function createMemoryReminderScheduler({
  permission: initialPermission,
  showPrompt = async () => true,
}: MemoryReminderOptions): MemoryReminderScheduler {
  const pendingReminders = new Map<string, Date>();
  const listeners = new Set<() => void>();
  let permission = initialPermission;
  let hasUnhandledTap = false;

  function deleteReminders(isMatch: (recordId: string, fireAt: Date) => boolean): number {
    const matches = [...pendingReminders].filter(([recordId, fireAt]) => isMatch(recordId, fireAt));
    matches.forEach(([recordId]) => pendingReminders.delete(recordId));
    return matches.length;
  }

  function tapNotification(): void {
    hasUnhandledTap = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  return {
    pendingReminders,
    tapNotification,
    async schedule(recordId, fireAt) {
      if (permission !== "granted") {
        pendingReminders.delete(recordId);
        return "denied";
      }
      pendingReminders.set(recordId, fireAt);
      return "scheduled";
    },
    async cancel(recordId) {
      pendingReminders.delete(recordId);
    },
    async permission() {
      if (permission === "undetermined") {
        permission = (await showPrompt()) ? "granted" : "denied";
      }
      return permission;
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
    fireReminders(currentTime) {
      if (deleteReminders((_, fireAt) => fireAt <= currentTime) > 0) {
        tapNotification();
      }
    },
    registry: {
      getPermission: async () => permission,
      async cancelAllExcept(recordIds) {
        const retainedIds = new Set(recordIds);
        deleteReminders((recordId) => !retainedIds.has(recordId));
      },
    },
    responses: {
      subscribe(listener) {
        listeners.add(listener);
        if (hasUnhandledTap) {
          tapNotification();
        }
        return () => listeners.delete(listener);
      },
    },
  };
}
