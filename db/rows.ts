import type { SqlValue, Transaction } from "@/adapters/database";

/** The right-hand side of `IN` for one parameter that holds a JSON array. */
export const JSON_LIST_SQL = "(SELECT value FROM json_each(?))";

type Row = Readonly<Record<string, SqlValue>>;

/**
 * Inserts `rows`, whose keys are column names, with one statement. The values are bound as one JSON parameter,
 * so the row count is not subject to SQLite's parameter limit.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly Row[],
  onConflict: "fail" | "ignore" | "update" = "fail",
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const assignments = columns.filter((column) => column !== "id").map((column) => `${column} = excluded.${column}`);
  const conflictClause = {
    fail: "",
    ignore: "ON CONFLICT DO NOTHING",
    update: `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
  }[onConflict];

  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await transaction.execute(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true
     ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Runs a query that has one column, and returns that column's value in each row. */
export async function selectColumn<Value extends SqlValue>(
  transaction: Transaction,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await transaction.execute<Record<string, Value>>(sql, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Runs a query whose only column, `json`, holds one JSON value per row, and parses the values. */
export async function selectJsonRows<Value>(
  transaction: Transaction,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await transaction.execute<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json));
}

/** Returns an SQL expression that converts the 0 or 1 in `column` to a JSON boolean. */
export function buildJsonBooleanSql(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}
