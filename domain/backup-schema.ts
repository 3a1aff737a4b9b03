import { z } from "zod";
import { BackupError } from "@/domain/backup-errors";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupContent,
  type JournalSnapshot,
  listJournalPhotos,
  type ManifestEntry,
} from "@/domain/backup-format";
import { salonNameSchema, tagNameSchema } from "@/domain/field-schemas";
import { type Idea, ideaFieldsSchema } from "@/domain/idea";
import { parseJson } from "@/domain/json";
import { getFullSizeFileName } from "@/domain/photo";
import type { ManicureRecord } from "@/domain/record";
import { recordFieldsSchema } from "@/domain/record-schema";
import { settingsSchema } from "@/domain/settings";

// These schemas accept every stored row, so they omit the forms' rules across fields, such as "a photo or a color".

const idSchema = z.string().min(1);
const instantSchema = z.iso.datetime();

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const manifestSchema = z.object({
  entries: z.array(z.object({ name: z.string(), size: z.int().nonnegative(), crc32: z.uint32() })),
});

export const metadataSchema: z.ZodType<Omit<BackupContent, "records" | "ideas">> = z.object({
  createdAt: instantSchema,
  settings: settingsSchema.omit({ lastBackupAt: true }),
  salonNames: z.array(salonNameSchema),
  tagNames: z.array(tagNameSchema),
});

export const recordPageSchema: z.ZodType<ManicureRecord[]> = z.array(
  z
    .object({
      ...recordFieldsSchema.shape,
      id: idSchema,
      createdAt: instantSchema,
      updatedAt: instantSchema,
      // A record keeps a currency that the app no longer offers.
      currency: z.string().regex(/^[A-Z]{3}$/),
      favorite: z.boolean(),
      imported: z.boolean(),
      sourceRecordId: idSchema.nullable(),
      fromIdeaId: idSchema.nullable(),
      ratingReminderAt: instantSchema.nullable(),
    })
    .refine(({ nails }) => isUnique(nails.map((nail) => `${nail.hand} ${nail.finger}`)))
    .refine(({ nails, colors }) => hasAllTargets(colors, nails, "colorId")),
);

export const ideaPageSchema: z.ZodType<Idea[]> = z.array(
  z
    .object({
      ...ideaFieldsSchema.shape,
      id: idSchema,
      status: z.enum(["open", "done"]),
      sortIndex: z.int(),
      recordId: idSchema.nullable(),
      createdAt: instantSchema,
    })
    .refine(({ status, recordId }) => (status === "done") === (recordId !== null)),
);

function validateDocument<Value>(schema: z.ZodType<Value>, document: unknown): Value {
  const result = schema.safeParse(document);
  if (!result.success) {
    throw new BackupError("corrupt", { cause: result.error });
  }
  return result.data;
}

export function parseDocument<Value>(schema: z.ZodType<Value>, text: string): Value {
  return validateDocument(schema, parseJson(text));
}

/** Checks the format and version first, because a newer manifest can have any other structure. */
export function parseManifest(text: string): ManifestEntry[] {
  const manifest = parseJson(text);
  const header = headerSchema.safeParse(manifest);
  if (!header.success) {
    throw new BackupError("unknown-format");
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError("newer-version");
  }
  return validateDocument(manifestSchema, manifest).entries;
}

/** Checks the uniqueness and foreign key rules that span several records or ideas. */
export function assertJournalIntegrity({ records, ideas }: JournalSnapshot): void {
  const photos = listJournalPhotos({ records, ideas });
  const colors = records.flatMap((record) => record.colors);
  const isValid =
    [records, ideas, photos, colors].every((items) => isUnique(items.map((item) => item.id))) &&
    isUnique(photos.map((photo) => photo.fileName)) &&
    isUnique(ideas.flatMap((idea) => idea.recordId ?? [])) &&
    photos.every((photo) => getFullSizeFileName(photo.fileName) === photo.fileName) &&
    hasAllTargets(records, records, "sourceRecordId") &&
    hasAllTargets(ideas, records, "fromIdeaId") &&
    hasAllTargets(records, ideas, "recordId");
  if (!isValid) {
    throw new BackupError("corrupt");
  }
}

function isUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

/** Returns true when the `foreignKey` of each of `sources` is null or the id of one of `targets`. */
function hasAllTargets<Key extends string>(
  targets: readonly { id: string }[],
  sources: readonly Record<Key, string | null>[],
  foreignKey: Key,
): boolean {
  const validIds = new Set([null, ...targets.map((target) => target.id)]);
  return sources.every((source) => validIds.has(source[foreignKey]));
}
