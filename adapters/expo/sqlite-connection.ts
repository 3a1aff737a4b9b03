import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "@/adapters/database";

export const DATABASE_NAME = "topcoat.db";

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
