export interface ReminderScheduler {
  schedule(recordId: string, fireAt: Date): Promise<"scheduled" | "denied">;
  /** Does nothing when `recordId` has no pending reminder. */
  cancel(recordId: string): Promise<void>;
  /** Returns the notification permission, and prompts when the user has not decided yet. */
  permission(): Promise<"granted" | "denied">;
}
