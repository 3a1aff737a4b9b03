import { useState } from "react";
import type { NotificationPermission } from "@/adapters/reminder-registry";
import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import type { ImportJob } from "@/services/import-photos";
import { scheduleImportReminder } from "@/services/reminders";

interface ImportReminder {
  /** Null until the scheduler has answered, and when `job` created no record. A failure counts as "denied". */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

/** Schedules the reminder of `job` on mount, and again when the user returns from the system settings. */
export function useImportReminder(job: ImportJob): ImportReminder {
  const adapters = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [hasPrompted, setHasPrompted] = useState(false);

  function applyResult(result: Promise<NotificationPermission>): void {
    result.then(setPermission, () => setPermission("denied"));
  }

  useForegroundEffect(() => {
    if (job.recordIds.length > 0) {
      applyResult(scheduleImportReminder(adapters, job));
    }
  });

  function requestPermission(): void {
    const result = adapters.reminderScheduler.permission().then(() => scheduleImportReminder(adapters, job));
    applyResult(result.finally(() => setHasPrompted(true)));
  }

  // Android allows a second prompt after a denial, and so still reports "undetermined".
  return { permission: hasPrompted && permission === "undetermined" ? "denied" : permission, requestPermission };
}
