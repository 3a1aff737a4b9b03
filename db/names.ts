import type { Transaction } from "@/adapters/database";
import { insertRows, JSON_LIST_SQL } from "@/db/rows";
import { getNameKey } from "@/domain/text";

/** The tables whose rows are names that are unique by `getNameKey`. */
export type NameTable = "salons" | "tags";

/** Inserts the `names` that `table` lacks, and returns a function that maps each of `names` to its row id. */
export async function resolveNames(
  transaction: Transaction,
  table: NameTable,
  names: readonly string[],
): Promise<(name: string) => string> {
  const rows = [...new Set(names)].map((name) => ({ name, name_key: getNameKey(name) }));
  await insertRows(transaction, table, rows, "ignore");
  const storedRows = await transaction.execute<{ id: string; name_key: string }>(
    `SELECT id, name_key FROM ${table} WHERE name_key IN ${JSON_LIST_SQL}`,
    [JSON.stringify(rows.map((row) => row.name_key))],
  );
  const idsByKey = new Map(storedRows.map((row) => [row.name_key, row.id]));

  return (name) => {
    const id = idsByKey.get(getNameKey(name));
    if (id === undefined) {
      throw new Error(`name "${name}" was not among the names resolved in table ${table}`);
    }
    return id;
  };
}

/** Returns every name in `table`, in alphabetical order. */
export async function listNames(transaction: Transaction, table: NameTable): Promise<string[]> {
  const rows = await transaction.execute<{ name: string }>(`SELECT name FROM ${table} ORDER BY name_key`);
  return rows.map((row) => row.name);
}
