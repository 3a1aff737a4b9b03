import type { Transaction } from "@/adapters/database";
import { insertRows, JSON_LIST_SQL } from "@/db/rows";
import type { Photo } from "@/domain/photo";

export type OwnerType = "record" | "idea";

/** The file name of the cover photo of the current row of `records`, by the rule of `findCoverPhoto`. */
export const COVER_FILE_NAME_SQL = `(
  SELECT file_name FROM photos WHERE record_id = records.id ORDER BY role <> 'finished', sort_index LIMIT 1)`;

const DRAFT_FILE_NAMES_SQL = "SELECT value AS file_name FROM drafts, json_each(drafts.file_names)";

/** Returns an SQL expression for the JSON array of photos of the current row of `records` or `ideas`. */
export function buildPhotosSql(ownerType: OwnerType): string {
  return `json((
    SELECT json_group_array(json_object(
      'id', photos.id, 'fileName', file_name, 'role', role, 'width', width, 'height', height,
      'takenAt', taken_at, 'assetId', asset_id) ORDER BY photos.sort_index)
    FROM photos WHERE photos.${ownerType}_id = ${ownerType}s.id))`;
}

export async function insertPhotoRows(
  transaction: Transaction,
  ownerType: OwnerType,
  owners: readonly { id: string; photos: readonly Photo[] }[],
): Promise<void> {
  const rows = owners.flatMap((owner) =>
    owner.photos.map((photo, index) => ({
      id: photo.id,
      [`${ownerType}_id`]: owner.id,
      file_name: photo.fileName,
      role: photo.role,
      sort_index: index,
      width: photo.width,
      height: photo.height,
      taken_at: photo.takenAt,
      asset_id: photo.assetId,
    })),
  );
  await insertRows(transaction, "photos", rows);
}

/** Returns those of `fileNames` that belong to a record or idea other than `ownerId`. */
export function listFileNamesOfOtherOwners(
  transaction: Transaction,
  ownerId: string,
  fileNames: readonly string[],
): Promise<Set<string>> {
  return selectFileNames(
    transaction,
    `SELECT file_name FROM photos WHERE file_name IN ${JSON_LIST_SQL} AND coalesce(record_id, idea_id) <> ?`,
    [JSON.stringify(fileNames), ownerId],
  );
}

/** Returns the file names that the stored photos and the draft of the record or idea `ownerId` use. */
export function listFileNamesOfOwner(transaction: Transaction, ownerId: string): Promise<Set<string>> {
  return selectFileNames(
    transaction,
    `SELECT file_name FROM photos WHERE record_id = ? OR idea_id = ?
     UNION ALL ${DRAFT_FILE_NAMES_SQL} WHERE drafts.id = ?`,
    [ownerId, ownerId, ownerId],
  );
}

/** Maps the id of each stored photo of the record or idea `ownerId` to its file name. */
export async function readFileNamesByPhotoId(transaction: Transaction, ownerId: string): Promise<Map<string, string>> {
  const rows = await transaction.execute<{ id: string; file_name: string }>(
    "SELECT id, file_name FROM photos WHERE record_id = ? OR idea_id = ?",
    [ownerId, ownerId],
  );
  return new Map(rows.map((row) => [row.id, row.file_name]));
}

/** Returns those of `fileNames` that no photo row and no draft references. */
export function listUnreferencedFileNames(
  transaction: Transaction,
  fileNames: readonly string[],
): Promise<Set<string>> {
  return selectFileNames(
    transaction,
    `SELECT candidates.value AS file_name FROM json_each(?) AS candidates
     WHERE candidates.value NOT IN (SELECT file_name FROM photos) AND candidates.value NOT IN (${DRAFT_FILE_NAMES_SQL})`,
    [JSON.stringify(fileNames)],
  );
}

async function selectFileNames(transaction: Transaction, sql: string, parameters: string[]): Promise<Set<string>> {
  const rows = await transaction.execute<{ file_name: string }>(sql, parameters);
  return new Set(rows.map((row) => row.file_name));
}
