import { openDatabaseAsync } from "expo-sqlite";

const TIMEOUT_MS = 5000;
const RETRY_INTERVAL_MS = 100;

/** The SQLite worker locks its files, and after a reload the previous page's worker can still hold them briefly. */
export async function waitForDatabaseAccess(deadline: number = Date.now() + TIMEOUT_MS): Promise<void> {
  try {
    // Opening any database makes the worker acquire the locks.
    const database = await openDatabaseAsync(":memory:");
    await database.closeAsync();
  } catch (error) {
    if (Date.now() > deadline) {
      throw new Error(`SQLite is unavailable. Close any other preview tab, then reload.\n\n${String(error)}`, {
        cause: error,
      });
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    await waitForDatabaseAccess(deadline);
  }
}
