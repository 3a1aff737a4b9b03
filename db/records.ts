import uniqBy from "lodash-es/uniqBy";
import type { SqlValue, Transaction } from "@/adapters/database";
import { resolveNames } from "@/db/names";
import { insertPhotoRows } from "@/db/photos";
import { insertRows } from "@/db/rows";
import { insertTagLinks } from "@/db/tag-links";
import { getPolishKey } from "@/domain/color";
import type { ManicureRecord, Rating, RatingField } from "@/domain/record";
import { buildSearchText } from "@/domain/search-text";

export const RATING_COLUMNS: Record<RatingField, string> = {
  wearRating: "wear_rating",
  finishRating: "finish_rating",
  designRating: "design_rating",
};

/** Nails come before colors, so that deleting a color has no nail to update. */
const CHILD_TABLES = ["nails", "colors", "photos", "record_tags"];

/** Inserts `records` with their photos, colors, nails and tags, and creates the salons and tags that are missing. */
export function insertRecords(transaction: Transaction, records: readonly ManicureRecord[]): Promise<void> {
  return writeRecords(transaction, records, "fail");
}

/** Inserts `record`, or replaces the stored record with the same id. */
export async function upsertRecord(transaction: Transaction, record: ManicureRecord): Promise<void> {
  for (const table of CHILD_TABLES) {
    await transaction.execute(`DELETE FROM ${table} WHERE record_id = ?`, [record.id]);
  }
  await writeRecords(transaction, [record], "update");
}

/** Setting a wear rating also clears the record's reminder time. */
export async function updateRating(
  transaction: Transaction,
  recordId: string,
  { field, rating, updatedAt }: { field: RatingField; rating: Rating | null; updatedAt: string },
): Promise<void> {
  const clearsReminder = field === "wearRating" && rating !== null;
  await transaction.execute(
    `UPDATE records
     SET ${RATING_COLUMNS[field]} = ?, updated_at = ?, rating_reminder_at = iif(?, NULL, rating_reminder_at)
     WHERE id = ?`,
    [rating, updatedAt, Number(clearsReminder), recordId],
  );
}

export async function updateFavorite(
  transaction: Transaction,
  recordId: string,
  { favorite, updatedAt }: { favorite: boolean; updatedAt: string },
): Promise<void> {
  await transaction.execute("UPDATE records SET favorite = ?, updated_at = ? WHERE id = ?", [
    Number(favorite),
    updatedAt,
    recordId,
  ]);
}

/** Foreign keys delete the record's child rows and clear `source_record_id` on its copies. */
export async function deleteRecordRow(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.execute("DELETE FROM records WHERE id = ?", [recordId]);
}

async function writeRecords(
  transaction: Transaction,
  records: readonly ManicureRecord[],
  onConflict: "fail" | "update",
): Promise<void> {
  const salonNames = records.flatMap((record) => record.salonName ?? []);
  const getSalonId = await resolveNames(transaction, "salons", salonNames);
  const recordRows = records.map((record) =>
    buildRecordRow(record, record.salonName === null ? null : getSalonId(record.salonName)),
  );
  await insertRows(transaction, "records", recordRows, onConflict);
  await insertRows(transaction, "colors", records.flatMap(buildColorRows));
  await insertRows(transaction, "nails", records.flatMap(buildNailRows));
  await insertPhotoRows(transaction, "record", records);
  await insertTagLinks(transaction, "record", records);
}

function buildRecordRow(record: ManicureRecord, salonId: string | null): Record<string, SqlValue> {
  return {
    id: record.id,
    date: record.date,
    created_at: record.createdAt,
    updated_at: record.updatedAt,
    salon_id: salonId,
    technician: record.technician,
    type: record.type,
    shape: record.shape,
    length: record.length,
    technique: record.technique,
    price: record.price,
    currency: record.currency,
    wear_rating: record.wearRating,
    finish_rating: record.finishRating,
    design_rating: record.designRating,
    favorite: Number(record.favorite),
    source_record_id: record.sourceRecordId,
    from_idea_id: record.fromIdeaId,
    imported: Number(record.imported),
    rating_reminder_at: record.ratingReminderAt,
    notes: record.notes,
    search_text: buildSearchText(record),
  };
}

function buildColorRows(record: ManicureRecord): Record<string, SqlValue>[] {
  const firstUses = uniqBy(record.colors, getPolishKey);
  return record.colors.map((color, index) => ({
    id: color.id,
    record_id: record.id,
    sort_index: index,
    brand: color.brand,
    code: color.code,
    hex: color.hex,
    polish_key: firstUses.includes(color) ? getPolishKey(color) : null,
  }));
}

function buildNailRows(record: ManicureRecord): Record<string, SqlValue>[] {
  return record.nails.map(({ hand, finger, colorId, note }) => ({
    record_id: record.id,
    hand,
    finger,
    color_id: colorId,
    note,
  }));
}
