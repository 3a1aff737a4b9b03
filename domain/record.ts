import type { PolishColor } from "@/domain/color";
import { NAIL_LENGTH_LABELS, NAIL_SHAPE_LABELS, type NailEntry, type NailLength, type NailShape } from "@/domain/nail";
import type { Photo } from "@/domain/photo";

export const MANICURE_TYPES = ["gel", "regular-polish", "acrylic", "dip", "press-on", "other"] as const;
export type ManicureType = (typeof MANICURE_TYPES)[number];

export const MANICURE_TYPE_LABELS: Record<ManicureType, string> = {
  gel: "Gel",
  "regular-polish": "Regular polish",
  acrylic: "Acrylic",
  dip: "Dip",
  "press-on": "Press-on",
  other: "Other",
};

export const RATING_VALUES = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATING_VALUES)[number];

export const RATING_FIELDS = ["wearRating", "finishRating", "designRating"] as const;
export type RatingField = (typeof RATING_FIELDS)[number];

export const RATING_LABELS: Record<RatingField, string> = {
  wearRating: "Wear",
  finishRating: "Finish",
  designRating: "Design",
};

/** The part of a record that the user edits. Saving creates the salon and tags whose names do not exist yet. */
export interface RecordFields extends Record<RatingField, Rating | null> {
  /** `YYYY-MM-DD` in the user's calendar. */
  date: string;
  salonName: string | null;
  technician: string;
  type: ManicureType | null;
  shape: NailShape | null;
  length: NailLength | null;
  technique: string;
  /** Integer count of the minor units of `currency`. */
  price: number | null;
  currency: string;
  notes: string;
  tagNames: string[];
  photos: Photo[];
  colors: PolishColor[];
  nails: NailEntry[];
}

/** Timestamps are ISO 8601 instants in UTC. */
export interface ManicureRecord extends RecordFields {
  id: string;
  createdAt: string;
  updatedAt: string;
  favorite: boolean;
  sourceRecordId: string | null;
  fromIdeaId: string | null;
  imported: boolean;
  ratingReminderAt: string | null;
}

/** Returns an unsaved record in which every optional field is empty. */
export function createBlankRecord(
  required: Pick<ManicureRecord, "id" | "date" | "currency" | "createdAt">,
): ManicureRecord {
  return {
    ...required,
    updatedAt: required.createdAt,
    salonName: null,
    technician: "",
    type: null,
    shape: null,
    length: null,
    technique: "",
    price: null,
    wearRating: null,
    finishRating: null,
    designRating: null,
    notes: "",
    tagNames: [],
    photos: [],
    colors: [],
    nails: [],
    favorite: false,
    sourceRecordId: null,
    fromIdeaId: null,
    imported: false,
    ratingReminderAt: null,
  };
}

/** Returns the display labels of the type, shape and length that are set. */
export function getStyleLabels({ type, shape, length }: Pick<RecordFields, "type" | "shape" | "length">): string[] {
  return [
    type && MANICURE_TYPE_LABELS[type],
    shape && NAIL_SHAPE_LABELS[shape],
    length && NAIL_LENGTH_LABELS[length],
  ].filter((label) => label !== null);
}

/** An imported record is due for a wear rating when it has none and no reminder is pending. */
export function isRatingDue(
  record: Pick<ManicureRecord, "imported" | "wearRating" | "ratingReminderAt">,
  currentTime: Date,
): boolean {
  const hasPendingReminder = record.ratingReminderAt !== null && new Date(record.ratingReminderAt) > currentTime;
  return record.imported && record.wearRating === null && !hasPendingReminder;
}
