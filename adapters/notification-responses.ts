export interface NotificationResponses {
  /**
   * Calls `listener` once for each tap on a reminder, including the tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
