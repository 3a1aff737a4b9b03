import isEqual from "lodash-es/isEqual";
import pickBy from "lodash-es/pickBy";
import { getUserMessage } from "@/domain/errors";
import { getFieldErrors } from "@/domain/field-schemas";
import { formatPriceText, parsePrice } from "@/domain/price";
import type { ManicureRecord, RecordFields } from "@/domain/record";
import { recordFieldsSchema } from "@/domain/record-schema";

/** The editor's fields. The price stays as typed until it is saved. */
export interface RecordDraftFields extends Omit<RecordFields, "price"> {
  priceText: string;
}

/** Persisted as JSON in the `drafts` table, so a change to this type needs a migration. */
export interface RecordDraft {
  origin: "new" | "edit" | "wear-again" | "idea";
  /** The record as the editor opened it. It is stored only when `origin` is "edit". */
  initialRecord: ManicureRecord;
  initialFields: RecordDraftFields;
  fields: RecordDraftFields;
}

export type RecordFieldErrors = Partial<Record<keyof RecordFields, string>>;

export type RecordValidation = { fields: RecordFields; errors?: never } | { fields?: never; errors: RecordFieldErrors };

export function createRecordDraft(
  origin: RecordDraft["origin"],
  initialRecord: ManicureRecord,
  decimalSeparator: string,
): RecordDraft {
  const { id, createdAt, updatedAt, favorite, sourceRecordId, fromIdeaId, imported, ratingReminderAt, ...editable } =
    initialRecord;
  const { price, ...otherFields } = editable;
  const fields = { ...otherFields, priceText: formatPriceText(price, { ...otherFields, decimalSeparator }) };
  return { origin, initialRecord, initialFields: fields, fields };
}

/** Returns a draft of the stored `record` with the changes of `draft`, which started from an older version of it. */
export function rebaseDraft(draft: RecordDraft, record: ManicureRecord, decimalSeparator: string): RecordDraft {
  const newDraft = createRecordDraft("edit", record, decimalSeparator);
  return { ...newDraft, fields: { ...newDraft.fields, ...pickChangedFields(draft.fields, draft.initialFields) } };
}

export function hasDraftChanges(draft: RecordDraft): boolean {
  return !isEqual(draft.fields, draft.initialFields);
}

export function validateRecordDraft(
  { fields, initialRecord }: RecordDraft,
  context: { currentDate: string; decimalSeparator: string },
): RecordValidation {
  const errors: RecordFieldErrors = {};
  // After travel to an earlier time zone, an unchanged date can be later than the current date.
  if (fields.date > context.currentDate && fields.date !== initialRecord.date) {
    errors.date = "The date can’t be in the future.";
  }

  let price: number | null = null;
  try {
    price = parsePrice(fields.priceText, { currency: fields.currency, decimalSeparator: context.decimalSeparator });
  } catch (error) {
    errors.price = getUserMessage(error, "Check the price.");
  }

  const result = recordFieldsSchema.safeParse({ ...fields, price });
  if (result.success && Object.keys(errors).length === 0) {
    return { fields: result.data };
  }
  return { errors: { ...errors, ...getFieldErrors(result.error) } };
}

/** Returns the entries of `fields` that differ from `initialFields`. */
export function pickChangedFields<Fields extends object>(fields: Fields, initialFields: Fields): Partial<Fields> {
  return pickBy(fields, (value, key) => !isEqual(value, initialFields[key as keyof Fields]));
}
