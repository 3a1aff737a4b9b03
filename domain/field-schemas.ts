import uniqBy from "lodash-es/uniqBy";
import { z } from "zod";
import { LIMITS } from "@/domain/limits";
import { PHOTO_ROLES, type Photo } from "@/domain/photo";
import { collapseWhitespace, exceedsLength, formatCount, getNameKey, trimText } from "@/domain/text";

// Rules for the fields that records, ideas and backups share. Messages are written for the app's users.

function limitLength(schema: z.ZodString, subject: string, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => !exceedsLength(text, maxLength),
    `${subject} can have up to ${formatCount(maxLength, "character")}.`,
  );
}

/** Trimmed text that can have line breaks. `subject` starts the message, such as "Notes". */
export function createTextSchema(subject: string, maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(trimText), subject, maxLength);
}

/** One line of text with collapsed whitespace. `subject` starts the message, such as "A brand". */
export function createNameSchema(subject: string): z.ZodString {
  return limitLength(z.string().overwrite(collapseWhitespace), subject, LIMITS.nameLength);
}

export const salonNameSchema = createNameSchema("A salon name").min(1, "Enter a name.");
export const tagNameSchema = createNameSchema("A tag").min(1, "Enter a name.");
export const notesSchema = createTextSchema("Notes", LIMITS.notesLength);

export const tagNamesSchema = z
  .array(tagNameSchema)
  .overwrite((names) => uniqBy(names, getNameKey))
  .max(LIMITS.tagsPerItem, `You can add up to ${LIMITS.tagsPerItem} tags.`);

const photoSchema: z.ZodType<Photo> = z.object({
  id: z.string().min(1),
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
  role: z.enum(PHOTO_ROLES),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: z.iso.datetime().nullable(),
  assetId: z.string().nullable(),
});

export function formatPhotoLimitMessage(maxCount: number): string {
  return `You can add up to ${maxCount} photos.`;
}

export function createPhotosSchema(maxCount: number): z.ZodType<Photo[]> {
  return z.array(photoSchema).max(maxCount, formatPhotoLimitMessage(maxCount));
}

/** Returns the first message for each top-level field of the object that failed validation. */
export function getFieldErrors<Field extends string>(error: z.ZodError | undefined): Partial<Record<Field, string>> {
  const entries = (error?.issues ?? []).toReversed().map((issue) => [issue.path[0], issue.message]);
  return Object.fromEntries(entries);
}
