import type { Adapters } from "@/adapters/adapters";

/** Starts the cancellation without waiting for it. After a failure, the rating screen skips the stale record. */
export function cancelReminder({ reminderScheduler }: Pick<Adapters, "reminderScheduler">, recordId: string): void {
  reminderScheduler.cancel(recordId).catch(() => undefined);
}
