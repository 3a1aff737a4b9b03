import { DEMO_IDEAS } from "@/dev/demo/demo-ideas";
import { getDemoLook, getLookForRole, type LookName } from "@/dev/demo/demo-looks";
import { DEMO_POLISHES } from "@/dev/demo/demo-polishes";
import {
  DEMO_SERVICES,
  LATEST_VISIT,
  PREVIOUS_YEAR_VISITS,
  RECENT_YEAR_VISITS,
  type Service,
  type VisitRow,
} from "@/dev/demo/demo-visits";
import { createDemoPhoto, DEMO_PHOTO_ROLES, type Look } from "@/dev/demo/look";
import { createRandom, type Random } from "@/dev/demo/random";
import { addCalendarDays, parseCalendarDate } from "@/domain/calendar-date";
import type { PolishColor } from "@/domain/color";
import type { Idea } from "@/domain/idea";
import { FINGERS, HANDS, type NailEntry } from "@/domain/nail";
import type { Photo, PhotoRole } from "@/domain/photo";
import { createBlankRecord, type ManicureRecord } from "@/domain/record";

const LATEST_VISIT_AGE_DAYS = 11;
const MINIMUM_SEASONAL_VISIT_AGE_DAYS = 24;

export interface DemoJournal {
  /** Newest first. */
  records: ManicureRecord[];
  ideas: Idea[];
  looksByFileName: Map<string, Look>;
}

interface BuildContext {
  currency: string;
  random: Random;
  looksByFileName: Map<string, Look>;
}

/** Returns the last date with `monthAndDay` that is not after `maximumDate`, minus `yearOffset` years. */
function findLastOccurrence(monthAndDay: string, maximumDate: string, yearOffset: number): string {
  const year = Number(maximumDate.slice(0, 4)) - (monthAndDay > maximumDate.slice(5) ? 1 : 0);
  return `${year - yearOffset}-${monthAndDay}`;
}

function addPhoto({ random, looksByFileName }: BuildContext, look: Look, role: PhotoRole): Photo {
  const photo = createDemoPhoto(random.generateUuid(), role);
  looksByFileName.set(photo.fileName, getLookForRole(look, role));
  return photo;
}

function buildColors({ design, accentDesign }: Look, coats: Service["coats"] = [], random: Random): PolishColor[] {
  const hexValues = new Set([design.hex, design.detailHex, accentDesign.hex, accentDesign.detailHex]);
  const polishes = [...hexValues].flatMap((hex) => Object.values(DEMO_POLISHES).filter((polish) => polish.hex === hex));
  return [...polishes, ...coats.map((name) => DEMO_POLISHES[name])].map((polish) => ({
    ...polish,
    id: random.generateUuid(),
  }));
}

function buildNails(look: Look, colors: PolishColor[], accentNote: string): NailEntry[] {
  return HANDS.flatMap((hand) =>
    FINGERS.map((finger) => {
      const { hex } = finger === "ring" ? look.accentDesign : look.design;
      const colorId = colors.find((color) => color.hex === hex)?.id ?? null;
      return { hand, finger, colorId, note: finger === "ring" ? accentNote : "" };
    }),
  );
}

function buildRecord(context: BuildContext, date: string, row: VisitRow): ManicureRecord {
  const [, lookName, serviceName, ratings = [], tagNames = [], options = {}] = row;
  const { photoCount = 1, accentNote = "", composition, ...overrides } = options;
  const { currency, random } = context;
  const demoLook = getDemoLook(lookName);
  const look = { ...demoLook, composition: composition ?? demoLook.composition };
  const createdAt = parseCalendarDate(date).toISOString();
  const record = {
    ...createBlankRecord({ id: random.generateUuid(), date, currency, createdAt }),
    photos: DEMO_PHOTO_ROLES.slice(0, photoCount).map((role) => addPhoto(context, look, role)),
  };
  if (serviceName === "imported") {
    return { ...record, imported: true };
  }

  const { coats, ...serviceFields }: Service = DEMO_SERVICES[serviceName];
  const [wearRating = null, finishRating = null, designRating = null] = ratings;
  const colors = buildColors(look, coats, random);
  return {
    ...record,
    ...serviceFields,
    shape: look.shape,
    length: look.length,
    wearRating,
    finishRating,
    designRating,
    tagNames,
    colors,
    nails: buildNails(look, colors, accentNote),
    ...overrides,
  };
}

/** Returns two years of records that end shortly before `currentDate`, and a wishlist. Ids are the same on every call. */
export function buildDemoJournal(currentDate: string, currency: string): DemoJournal {
  const context: BuildContext = { currency, random: createRandom(1), looksByFileName: new Map() };
  const maximumDate = addCalendarDays(currentDate, -MINIMUM_SEASONAL_VISIT_AGE_DAYS);
  const visits = [
    { date: addCalendarDays(currentDate, -LATEST_VISIT_AGE_DAYS), row: LATEST_VISIT },
    ...RECENT_YEAR_VISITS.map((row) => ({ date: findLastOccurrence(row[0], maximumDate, 0), row })),
    ...PREVIOUS_YEAR_VISITS.map((row) => ({ date: findLastOccurrence(row[0], maximumDate, 1), row })),
  ]
    .map(({ date, row }) => ({ lookName: row[1], record: buildRecord(context, date, row) }))
    .sort((first, second) => second.record.date.localeCompare(first.record.date));

  const findRecords = (name: LookName): ManicureRecord[] =>
    visits.filter(({ lookName }) => lookName === name).map(({ record }) => record);

  const [copy, source] = findRecords("classicFrench");
  if (copy && source) {
    copy.sourceRecordId = source.id;
  }

  const ideas = DEMO_IDEAS.map(({ look, compositions, isDone, ...fields }, index): Idea => {
    const id = context.random.generateUuid();
    const record = isDone ? findRecords(look)[0] : undefined;
    if (record) {
      record.fromIdeaId = id;
    }
    return {
      ...fields,
      id,
      status: record ? "done" : "open",
      sortIndex: index,
      recordId: record?.id ?? null,
      createdAt: parseCalendarDate(addCalendarDays(record?.date ?? currentDate, -3 - index * 4)).toISOString(),
      photos: compositions.map((composition) => addPhoto(context, { ...getDemoLook(look), composition }, "other")),
    };
  });

  return { records: visits.map(({ record }) => record), ideas, looksByFileName: context.looksByFileName };
}
