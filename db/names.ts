import type { Transaction } from "@/adapters/database";
import { insertRows, JSON_LIST_SQL, selectJsonRows } from "@/db/rows";
import type { NameUsage } from "@/domain/name-usage";
import { getNameKey, sortByName } from "@/domain/text";

/** The tables whose rows are names that are unique by `getNameKey`. */
export type NameTable = "salons" | "tags";

const USAGE_COUNTS_SQL: Record<NameTable, string> = {
  salons: "'recordCount', (SELECT count(*) FROM records WHERE salon_id = salons.id), 'ideaCount', 0",
  tags: `'recordCount', (SELECT count(*) FROM record_tags WHERE tag_id = tags.id),
         'ideaCount', (SELECT count(*) FROM idea_tags WHERE tag_id = tags.id)`,
};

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
  return sortByName(rows).map((row) => row.name);
}

/** Returns every row of `table` with its usage counts, in alphabetical order. */
export async function listNameUsages(transaction: Transaction, table: NameTable): Promise<NameUsage[]> {
  const usages = await selectJsonRows<NameUsage>(
    transaction,
    `SELECT json_object('id', id, 'name', name, 'key', name_key, ${USAGE_COUNTS_SQL[table]}) AS json
     FROM ${table} ORDER BY name_key`,
  );
  return sortByName(usages);
}

export async function countNames(transaction: Transaction, table: NameTable): Promise<number> {
  const [row] = await transaction.execute<{ count: number }>(`SELECT count(*) AS count FROM ${table}`);
  return row?.count ?? 0;
}

/** Throws when `table` has no row with `id`. */
export async function getName(transaction: Transaction, table: NameTable, id: string): Promise<string> {
  const [row] = await transaction.execute<{ name: string }>(`SELECT name FROM ${table} WHERE id = ?`, [id]);
  if (row === undefined) {
    throw new Error(`table ${table} has no row with id "${id}"`);
  }
  return row.name;
}
