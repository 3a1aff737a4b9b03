import type { Transaction } from "@/adapters/database";
import { resolveNames } from "@/db/names";
import type { OwnerType } from "@/db/photos";
import { insertRows } from "@/db/rows";

/** Returns an SQL expression for the JSON array of tag names of the current row of `records` or `ideas`. */
export function buildTagNamesSql(ownerType: OwnerType): string {
  return `json((
    SELECT json_group_array(tags.name ORDER BY links.sort_index)
    FROM ${ownerType}_tags AS links JOIN tags ON tags.id = links.tag_id
    WHERE links.${ownerType}_id = ${ownerType}s.id))`;
}

export async function insertTagLinks(
  transaction: Transaction,
  ownerType: OwnerType,
  owners: readonly { id: string; tagNames: readonly string[] }[],
): Promise<void> {
  const tagNames = owners.flatMap((owner) => owner.tagNames);
  const getTagId = await resolveNames(transaction, "tags", tagNames);
  const rows = owners.flatMap((owner) =>
    owner.tagNames.map((name, index) => ({ [`${ownerType}_id`]: owner.id, tag_id: getTagId(name), sort_index: index })),
  );
  await insertRows(transaction, `${ownerType}_tags`, rows);
}
