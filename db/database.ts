import type { Database, DatabaseOperation, SqlConnection } from "@/adapters/database";
import { applyMigrations, readSchemaVersion } from "@/db/migrations";
import { runInTransaction } from "@/db/transaction";

/** Wraps the connection that `openConnection` returns in a queue that runs one operation at a time. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let revision = 0;
  const listeners = new Set<() => void>();

  function enqueueTask<Result>(task: (activeConnection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      connection ??= await openConnection();
      return task(connection);
    });
    // The caller receives the rejection through `result`; the queue continues with the next task.
    queueTail = result.catch(() => undefined);
    return result;
  }

  function enqueueTransaction<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    return enqueueTask((activeConnection) => runInTransaction(activeConnection, operation));
  }

  return {
    open: () => enqueueTask(initializeConnection),
    read: enqueueTask,
    async write(operation) {
      const result = await enqueueTransaction(operation);
      revision += 1;
      listeners.forEach((listener) => listener());
      return result;
    },
    writeDraft: enqueueTransaction,
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function initializeConnection(connection: SqlConnection): Promise<void> {
  // Read first: changing the journal mode writes to the file, and a newer database must stay untouched.
  const schemaVersion = await readSchemaVersion(connection);
  await connection.executeScript("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  // An upper bound in KiB, filled on demand. The default of 2 MB is smaller than the indexes of a large journal.
  await connection.executeScript("PRAGMA cache_size = -65536;");
  await applyMigrations(connection, schemaVersion);
}
