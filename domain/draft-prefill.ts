import pick from "lodash-es/pick";
import { formatCalendarDate } from "@/domain/calendar-date";
import type { Idea } from "@/domain/idea";
import type { Photo } from "@/domain/photo";
import type { ManicureRecord, RecordFields } from "@/domain/record";
import type { RecordDraft } from "@/domain/record-draft";

const VISIT_SETUP_FIELDS = ["salonName", "technician", "type", "shape", "length"] as const;

/** The fields that tend to stay the same from one manicure to the next. */
export type VisitSetup = Pick<RecordFields, (typeof VISIT_SETUP_FIELDS)[number]>;

export function isVisitSetupEmpty(setup: VisitSetup): boolean {
  return VISIT_SETUP_FIELDS.every((field) => !setup[field]);
}

/** The copies get new ids and keep their file names. Saving the record copies the files. */
function copyPhotos(photos: readonly Photo[], generateId: () => string): Photo[] {
  return photos.map((photo) => ({ ...photo, id: generateId(), assetId: null }));
}

/** Returns the fields that Wear Again carries over from `source`, with the nails remapped to the copied colors. */
export function getWearAgainPrefill(source: ManicureRecord, generateId: () => string): Partial<ManicureRecord> {
  const colorCopies = new Map(source.colors.map((color) => [color.id, { ...color, id: generateId() }]));
  return {
    ...pick(source, [...VISIT_SETUP_FIELDS, "technique", "tagNames"]),
    sourceRecordId: source.id,
    photos: copyPhotos(source.photos, generateId),
    colors: [...colorCopies.values()],
    nails: source.nails.map((nail) => ({ ...nail, colorId: colorCopies.get(nail.colorId ?? "")?.id ?? null })),
  };
}

/** The notes are not truncated when title and notes together exceed the limit: the user decides what to cut. */
export function getIdeaPrefill(idea: Idea, generateId: () => string): Partial<ManicureRecord> {
  return {
    fromIdeaId: idea.id,
    notes: [idea.title, idea.notes].filter((text) => text !== "").join("\n\n"),
    tagNames: idea.tagNames,
    photos: copyPhotos(idea.photos, generateId),
  };
}

function isInitialPhoto({ initialFields }: RecordDraft, photo: Photo): boolean {
  return initialFields.photos.some(({ id }) => id === photo.id);
}

/** Returns the draft's photos with `photo` added. It goes before copied photos, so that it becomes the cover. */
export function insertPhoto(draft: RecordDraft, photo: Photo): Photo[] {
  const { photos } = draft.fields;
  const index = draft.origin === "edit" ? -1 : photos.findIndex((other) => isInitialPhoto(draft, other));
  return index === -1 ? [...photos, photo] : [...photos.slice(0, index), photo, ...photos.slice(index)];
}

/** Returns the capture date of the first added photo that has one, while it differs from an untouched default date. */
export function getSuggestedDate(draft: RecordDraft): string | null {
  const { origin, fields, initialFields } = draft;
  const takenAt = fields.photos.find((photo) => photo.takenAt !== null && !isInitialPhoto(draft, photo))?.takenAt;
  if (!takenAt || origin === "edit" || fields.date !== initialFields.date) {
    return null;
  }
  const captureDate = formatCalendarDate(new Date(takenAt));
  return captureDate < fields.date ? captureDate : null;
}
