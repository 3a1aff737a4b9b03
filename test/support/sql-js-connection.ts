import initSqlJs, { type SqlJsStatic } from "sql.js";
import type { SqlConnection, SqlValue } from "@/adapters/database";

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to export it, which turns foreign keys off. */
  exportBytes(): Uint8Array;
  /** Frees the WebAssembly memory, which holds about 1,300 open databases. */
  close(): void;
}

let enginePromise: Promise<SqlJsStatic> | undefined;

/** Opens an in-memory SQLite database, empty or from `fileBytes`. As on the phone, foreign keys start off. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  enginePromise ??= initSqlJs();
  const database = new (await enginePromise).Database(fileBytes);
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes: () => database.export(),
    close: () => database.close(),
  };
}
