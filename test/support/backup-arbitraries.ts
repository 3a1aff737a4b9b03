import fc from "fast-check";
import uniqBy from "lodash-es/uniqBy";
import type { JournalSnapshot } from "@/domain/backup-format";
import { IDEA_PINS } from "@/domain/idea";
import { isNailSet, NAIL_LENGTHS, NAIL_POSITIONS, NAIL_SHAPES } from "@/domain/nail";
import { PHOTO_ROLES } from "@/domain/photo";
import { MANICURE_TYPES, RATING_VALUES } from "@/domain/record";
import { collapseWhitespace, getNameKey, trimText } from "@/domain/text";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";

const createOptionalArbitrary = <Value>(values: readonly Value[]) => fc.constantFrom<Value | null>(null, ...values);

const unicodeText = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: "grapheme" }), fc.string());
const text = fc.array(unicodeText, { maxLength: 3 }).map((lines) => trimText(lines.join("\n")));
const line = unicodeText.map(collapseWhitespace);
const name = fc.oneof(fc.constantFrom("Café", "CAFÉ", "O’Neil"), line).filter((value) => getNameKey(value) !== "");
const names = fc.array(name, { maxLength: 3 }).map((values) => uniqBy(values, getNameKey));
const instant = fc
  .date({ min: new Date("1970-01-01"), max: new Date("2025-03-01"), noInvalidDate: true })
  .map((time) => time.toISOString());
const rating = createOptionalArbitrary(RATING_VALUES);
const optionalIndex = fc.option(fc.nat());

const photos = fc.array(
  fc.record({
    role: fc.constantFrom(...PHOTO_ROLES),
    width: fc.integer({ min: 1, max: 2048 }),
    height: fc.integer({ min: 1, max: 2048 }),
    takenAt: fc.option(instant),
    assetId: fc.option(line),
  }),
  { maxLength: 3 },
);

const hex = fc.nat(0xffffff).map((value) => `#${value.toString(16).toUpperCase().padStart(6, "0")}`);
const nail = fc.record({ position: fc.constantFrom(...NAIL_POSITIONS), colorIndex: optionalIndex, note: text });

const record = fc.record({
  date: instant.map((time) => time.slice(0, 10)),
  createdAt: instant,
  updatedAt: instant,
  salonName: fc.option(name),
  technician: line,
  type: createOptionalArbitrary(MANICURE_TYPES),
  shape: createOptionalArbitrary(NAIL_SHAPES),
  length: createOptionalArbitrary(NAIL_LENGTHS),
  technique: text,
  price: fc.option(fc.integer({ min: 0, max: 999_999_999_999 })),
  currency: fc.constantFrom("USD", "JPY", "KWD", "DEM"),
  wearRating: rating,
  finishRating: rating,
  designRating: rating,
  notes: text,
  tagNames: names,
  favorite: fc.boolean(),
  imported: fc.boolean(),
  ratingReminderAt: fc.option(fc.oneof(instant, fc.constant("2025-04-01T09:00:00.000Z"))),
  photos,
  colors: fc.array(fc.record({ brand: line, code: line, hex }), { maxLength: 3 }),
  nails: fc.uniqueArray(nail, { selector: ({ position }) => position }),
  sourceIndex: optionalIndex,
});

const idea = fc.record({
  title: line,
  notes: text,
  pin: fc.constantFrom(...IDEA_PINS),
  sortIndex: fc.integer(),
  createdAt: instant,
  tagNames: names,
  photos,
  isDone: fc.boolean(),
});

function getIdAt(items: readonly { id: string }[], index: number | null): string | null {
  return index === null ? null : (items[index % items.length]?.id ?? null);
}

/** Journals with every field, unused names, and links among records, ideas, nails and colors. */
export const journalArbitrary: fc.Arbitrary<JournalSnapshot> = fc
  .record({
    salonNames: names,
    tagNames: names,
    records: fc.array(record, { maxLength: 5 }),
    ideas: fc.array(idea, { maxLength: 3 }),
  })
  .map((journal) => {
    const recordKeys = journal.records.map((_, index) => ({ id: `record-${index}` }));
    const ideas = journal.ideas.map(({ isDone, ...fields }, index) => {
      const recordId = (isDone && recordKeys[index]?.id) || null;
      return buildIdea({
        ...fields,
        photos: fields.photos.map(buildPhoto),
        recordId,
        status: recordId ? "done" : "open",
      });
    });
    const records = journal.records.map(({ sourceIndex, ...fields }, index) => {
      const id = `record-${index}`;
      const colors = fields.colors.map(buildColor);
      return buildRecord({
        ...fields,
        id,
        colors,
        photos: fields.photos.map(buildPhoto),
        nails: fields.nails
          .map(({ position, colorIndex, note }) => ({ ...position, note, colorId: getIdAt(colors, colorIndex) }))
          .filter(isNailSet),
        sourceRecordId: getIdAt(recordKeys, sourceIndex),
        fromIdeaId: ideas.find((candidate) => candidate.recordId === id)?.id ?? null,
      });
    });
    return { ...journal, records, ideas };
  });
