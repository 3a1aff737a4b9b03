import type { SqlConnection } from "@/adapters/database";
import { SCHEMA_VERSION_1 } from "@/db/schema-version-1";
import { runInTransaction } from "@/db/transaction";
import { UserError } from "@/domain/errors";

/** The script at index n migrates version n to n + 1. A released script never changes; append a new one. */
const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1];

/** Returns `PRAGMA user_version`. Throws when a newer release wrote the database. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute<{ user_version: number }>("PRAGMA user_version");
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserError("This journal was saved by a newer version of Topcoat. Update the app to open it.");
  }
  return schemaVersion;
}

export async function applyMigrations(connection: SqlConnection, schemaVersion: number): Promise<void> {
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= schemaVersion) {
      await runInTransaction(connection, () =>
        connection.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}
