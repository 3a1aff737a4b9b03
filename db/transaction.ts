import type { DatabaseOperation, SqlConnection } from "@/adapters/database";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: DatabaseOperation<Result>,
): Promise<Result> {
  try {
    // After a failed ROLLBACK, BEGIN fails too. The handler below then ends the transaction that was left open.
    await connection.executeScript("BEGIN IMMEDIATE");
    const result = await operation(connection);
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails. `error` is the cause.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
