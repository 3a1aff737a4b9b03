import type { Adapters } from "@/adapters/adapters";
import type { Transaction } from "@/adapters/database";
import {
  deleteNameRow,
  listRecordIdsOfName,
  moveNameReferences,
  replaceNameInDrafts,
  updateNameRow,
} from "@/db/name-edits";
import { getName, type NameTable } from "@/db/names";
import { rebuildSearchText } from "@/db/search-index";
import { UserError } from "@/domain/errors";
import { salonNameSchema, tagNameSchema } from "@/domain/field-schemas";

type NameAdapters = Pick<Adapters, "database">;

const NAME_SCHEMAS = { salons: salonNameSchema, tags: tagNameSchema };

/** Rejects with a `UserError` when `text` is not a valid name, or is the name of another row of `table`. */
export async function updateName(adapters: NameAdapters, table: NameTable, id: string, text: string): Promise<void> {
  const { data: name, error } = NAME_SCHEMAS[table].safeParse(text);
  if (error) {
    throw new UserError(error.issues[0]?.message);
  }
  await commitNameChange(adapters, table, id, async (transaction) => {
    if (!(await updateNameRow(transaction, table, id, name))) {
      throw new UserError(`“${name}” is already in your list.`);
    }
    return name;
  });
}

/** Gives the target to every record and idea that has the source, and deletes the source. */
export async function mergeNames(
  adapters: NameAdapters,
  table: NameTable,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  if (sourceId === targetId) {
    throw new Error(`sourceId and targetId are both "${sourceId}"`);
  }
  await commitNameChange(adapters, table, sourceId, async (transaction) => {
    const targetName = await getName(transaction, table, targetId);
    await moveNameReferences(transaction, table, { sourceId, targetId });
    await deleteNameRow(transaction, table, sourceId);
    return targetName;
  });
}

/** Removes the salon or tag from its records and ideas, which remain. */
export function deleteName(adapters: NameAdapters, table: NameTable, id: string): Promise<void> {
  return commitNameChange(adapters, table, id, async (transaction) => {
    await deleteNameRow(transaction, table, id);
    return null;
  });
}

/**
 * Runs `applyChange`, which resolves to the name that replaces that of row `id`, or to null for none.
 * The same transaction updates the two copies of the name: search text and drafts.
 */
function commitNameChange(
  { database }: NameAdapters,
  table: NameTable,
  id: string,
  applyChange: (transaction: Transaction) => Promise<string | null>,
): Promise<void> {
  return database.write(async (transaction) => {
    const oldName = await getName(transaction, table, id);
    const recordIds = await listRecordIdsOfName(transaction, table, id);
    const newName = await applyChange(transaction);
    await rebuildSearchText(transaction, recordIds);
    await replaceNameInDrafts(transaction, table, oldName, newName);
  });
}
