import { z } from "zod";
import { isCalendarDate } from "@/domain/calendar-date";
import { parseHexColor } from "@/domain/color";
import { isKnownCurrency } from "@/domain/currency";
import {
  createNameSchema,
  createPhotosSchema,
  createTextSchema,
  notesSchema,
  salonNameSchema,
  tagNamesSchema,
} from "@/domain/field-schemas";
import { LIMITS } from "@/domain/limits";
import { FINGERS, HANDS, isNailSet, NAIL_LENGTHS, NAIL_SHAPES } from "@/domain/nail";
import { MANICURE_TYPES, RATING_VALUES } from "@/domain/record";

export const COLOR_LIMIT_MESSAGE = `You can add up to ${LIMITS.colorsPerRecord} colors.`;

const polishSchema = z.object({
  brand: createNameSchema("A brand"),
  code: createNameSchema("A code"),
  hex: z.string().regex(/^#[0-9A-F]{6}$/, "Enter a color like #C2255C."),
});

/** Validates the color form, whose `hex` is the text as typed. */
export const polishFormSchema = polishSchema.extend({
  hex: z
    .string()
    .trim()
    .min(1, "Choose a shade.")
    .overwrite((text) => parseHexColor(text) ?? text)
    .pipe(polishSchema.shape.hex),
});

const nailSchema = z.object({
  hand: z.enum(HANDS),
  finger: z.enum(FINGERS),
  colorId: z.string().nullable(),
  note: createTextSchema("A nail note", LIMITS.nailNoteLength),
});

const ratingSchema = z.literal(RATING_VALUES).nullable();

/** Validates and normalizes `RecordFields`. The rule against future dates needs a clock: see `validateRecordDraft`. */
export const recordFieldsSchema = z
  .object({
    date: z.string().refine(isCalendarDate, "Choose a date."),
    salonName: salonNameSchema.nullable(),
    technician: createNameSchema("A technician’s name"),
    type: z.enum(MANICURE_TYPES).nullable(),
    shape: z.enum(NAIL_SHAPES).nullable(),
    length: z.enum(NAIL_LENGTHS).nullable(),
    technique: createTextSchema("The technique", LIMITS.techniqueLength),
    price: z.int().nonnegative().nullable(),
    currency: z.string().refine(isKnownCurrency, "Choose a currency."),
    wearRating: ratingSchema,
    finishRating: ratingSchema,
    designRating: ratingSchema,
    notes: notesSchema,
    tagNames: tagNamesSchema,
    photos: createPhotosSchema(LIMITS.photosPerRecord),
    colors: z.array(polishSchema.extend({ id: z.string().min(1) })).max(LIMITS.colorsPerRecord, COLOR_LIMIT_MESSAGE),
    nails: z.array(nailSchema).overwrite((nails) => nails.filter(isNailSet)),
  })
  .refine(({ photos, colors }) => photos.length > 0 || colors.length > 0, {
    path: ["photos"],
    error: "Add a photo or a color",
  });
