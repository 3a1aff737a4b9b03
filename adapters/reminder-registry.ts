/** "undetermined" means that the system can still show its prompt. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

/** The operations on the state of a `ReminderScheduler` that concern no single record. None of them prompts. */
export interface ReminderRegistry {
  getPermission(): Promise<NotificationPermission>;
  /** Cancels every pending reminder, including those of an earlier launch, whose record is not in `recordIds`. */
  cancelAllExcept(recordIds: readonly string[]): Promise<void>;
}
