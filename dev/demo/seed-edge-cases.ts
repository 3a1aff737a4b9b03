import range from "lodash-es/range";
import type { Adapters } from "@/adapters/adapters";
import { upsertIdea } from "@/db/ideas";
import { insertRecords } from "@/db/records";
import { getRandomLook } from "@/dev/demo/demo-looks";
import { DEMO_POLISHES } from "@/dev/demo/demo-polishes";
import { createDemoPhoto } from "@/dev/demo/look";
import { writeLookFiles } from "@/dev/demo/write-look-files";
import { addCalendarDays, formatCalendarDate } from "@/domain/calendar-date";
import type { Polish, PolishColor } from "@/domain/color";
import type { Idea } from "@/domain/idea";
import { LIMITS } from "@/domain/limits";
import { NAIL_POSITIONS } from "@/domain/nail";
import type { Photo } from "@/domain/photo";
import { createBlankRecord, type ManicureRecord } from "@/domain/record";

const LONG_NAME = "The Extraordinarily Glamorous Nail Atelier and Day Spa of Upper Montclair";
const LONG_NOTE = "a thin gold line across the smile, three pearls at the cuticle, and matte top coat on the tip only";
const TAG_NAMES = ["Anniversary dinner at the botanical garden", ...range(1, 24).map((number) => `Trip ${number}`)];
const POLISHES: Polish[] = [
  { brand: "Maison Vernelle Professional Collection", code: "1042 Meet Me Under the Cherry Blossoms", hex: "#E8A0B4" },
  ...Object.values(DEMO_POLISHES),
];

type RecordRow = [ageDays: number, fields: Partial<ManicureRecord>];

/** Seeds one imported manicure without details, and one idea without a photo. */
export function seedSparseJournal(adapters: Adapters): Promise<void> {
  return seedRows(adapters, [[20, { imported: true, photos: createPhotos(1) }]], [{ title: "Tiny pearls" }]);
}

/** Seeds the longest names and the largest counts, a crowded month and an overdue visit. */
export function seedExtremeJournal(adapters: Adapters): Promise<void> {
  const colors = createColors(POLISHES.slice(0, LIMITS.colorsPerRecord));
  const fullRecord: Partial<ManicureRecord> = {
    salonName: LONG_NAME,
    technician: "Alexandria Featherstonehaugh",
    type: "regular-polish",
    shape: "stiletto",
    length: "extra-long",
    price: 123_456_789,
    wearRating: 5,
    favorite: true,
    tagNames: TAG_NAMES,
    photos: createPhotos(LIMITS.photosPerRecord),
    colors,
    nails: NAIL_POSITIONS.map((position, index) => ({
      ...position,
      colorId: colors[index]?.id ?? null,
      note: `Design ${index + 1}: ${LONG_NOTE}`,
    })),
  };
  const shadesOnly = POLISHES.slice(-12, -4).map(({ hex }) => ({ brand: "", code: "", hex }));
  return seedRows(
    adapters,
    [
      [40, fullRecord],
      [41, { imported: true, photos: createPhotos(1) }],
      [42, { colors: createColors(shadesOnly), salonName: "Juniper Nail Bar", wearRating: 2 }],
      [43, { colors: createColors(POLISHES.slice(1, 3)), shape: "coffin" }],
      [60, { imported: true, photos: createPhotos(1) }],
    ],
    [{ title: LONG_NAME, notes: LONG_NOTE, pin: "next", tagNames: TAG_NAMES }],
  );
}

function createPhotos(count: number): Photo[] {
  return range(count).map((index) => createDemoPhoto(crypto.randomUUID(), index === 0 ? "finished" : "closeup"));
}

function createColors(polishes: readonly Polish[]): PolishColor[] {
  return polishes.map((polish) => ({ ...polish, id: crypto.randomUUID() }));
}

async function seedRows(adapters: Adapters, recordRows: RecordRow[], ideaRows: Partial<Idea>[]): Promise<void> {
  const { clock, database, generateId, photoStorage } = adapters;
  const createdAt = clock.getCurrentTime().toISOString();
  const records = recordRows.map(([ageDays, fields]) => {
    const date = addCalendarDays(formatCalendarDate(clock.getCurrentTime()), -ageDays);
    return { ...createBlankRecord({ id: generateId(), date, currency: "USD", createdAt }), ...fields };
  });
  const photos = records.flatMap((record) => record.photos);
  await Promise.all(photos.map(({ fileName }, index) => writeLookFiles(photoStorage, getRandomLook(index), fileName)));
  await database.write(async (transaction) => {
    await insertRecords(transaction, records);
    for (const [sortIndex, fields] of ideaRows.entries()) {
      await upsertIdea(transaction, {
        id: generateId(),
        title: "",
        notes: "",
        pin: "someday",
        tagNames: [],
        photos: [],
        status: "open",
        sortIndex,
        recordId: null,
        createdAt,
        ...fields,
      });
    }
  });
}
