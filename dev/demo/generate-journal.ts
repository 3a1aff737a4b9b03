import { DEMO_POLISHES } from "@/dev/demo/demo-polishes";
import { createDemoPhoto, DEMO_PHOTO_ROLES } from "@/dev/demo/look";
import { createRandom, type Random } from "@/dev/demo/random";
import { addCalendarDays } from "@/domain/calendar-date";
import type { Polish, PolishColor } from "@/domain/color";
import { FINGERS, HANDS, NAIL_LENGTHS, NAIL_SHAPES, type NailEntry } from "@/domain/nail";
import { createBlankRecord, MANICURE_TYPES, RATING_VALUES, type ManicureRecord, type Rating } from "@/domain/record";

const DAY_COUNT = 3652;
const POLISH_COUNT = 320;

const SALON_NAMES = ["Petal", "Lunula", "Juniper", "Marigold", "Opaline", "Éclat", "Hazel", "Willow"].flatMap((name) =>
  ["Nail Bar", "Studio", "Atelier", "Spa", "& Co."].map((suffix) => `${name} ${suffix}`),
);
const TECHNICIANS = ["Mina", "Joy", "Camille", "Tess", "Ana", "Inês", "Yuki", "Priya", "Zoë", "Linh", ""];
const OCCASION_TAGS = ["Office", "Wedding", "Vacation", "Party", "Date night", "Birthday", "Holidays", "Everyday"];
const STYLE_TAGS = ["French", "Chrome", "Glitter", "Ombré", "Floral", "Minimal", "Cat-eye", "Marble", "Neon", "Nude"];
const TECHNIQUES = [
  "Rubber base, two thin coats, glass top coat.",
  "Builder gel overlay with a sponged fade.",
  "Chrome powder over a no-wipe top coat.",
  "Hand-painted details with a liner brush.",
  "",
];
const NOTES = [
  "Three weeks without a chip. Ask for the same base next time.",
  "Darker than it looked in the bottle, and better for it.",
  "The left thumb lifted after ten days.",
  "So many compliments. Book 90 minutes when there is art, and bring the photo from last spring.",
  "",
  "",
];
const NAIL_NOTES = ["Gold foil", "Tiny hearts", "One rhinestone", "Matte top coat"];

export interface GenerationOptions {
  recordCount: number;
  seed: number;
  /** `YYYY-MM-DD`. No record is later. */
  currentDate: string;
}

/** Returns `hex` with a random offset on each channel. */
function varyHex(hex: string, random: Random): string {
  return hex.replace(/[0-9A-F]{2}/g, (channel) => {
    const value = Math.min(255, Math.max(0, Number.parseInt(channel, 16) + random.getInteger(-18, 18)));
    return value.toString(16).padStart(2, "0").toUpperCase();
  });
}

function generatePolishes(random: Random): Polish[] {
  const templates = Object.values(DEMO_POLISHES).filter(({ code }) => /\d/.test(code));
  return Array.from({ length: POLISH_COUNT }, (_, index) => {
    const { brand, code, hex } = random.pickItem(templates);
    return { brand, code: code.replace(/^\S+/, String(100 + index)), hex: varyHex(hex, random) };
  });
}

function generateColor(polishes: Polish[], random: Random): PolishColor {
  // Drawing from a prefix of random length makes the first polishes the most worn.
  const polish = random.pickItem(polishes.slice(0, random.getInteger(1, polishes.length)));
  const isSampled = random.getBoolean(0.08);
  const id = random.generateUuid();
  return isSampled ? { id, brand: "", code: "", hex: varyHex(polish.hex, random) } : { id, ...polish };
}

function generateNails(colors: PolishColor[], random: Random): NailEntry[] {
  const accentNote = random.getBoolean(0.3) ? random.pickItem(NAIL_NOTES) : "";
  return FINGERS.flatMap((finger) => {
    const colorId = random.pickItem(colors).id;
    return HANDS.map((hand) => ({ hand, finger, colorId, note: finger === "ring" ? accentNote : "" }));
  });
}

function generateRating(random: Random): Rating | null {
  return random.getBoolean(0.15) ? null : random.pickItem(RATING_VALUES.slice(random.getInteger(0, 3)));
}

/** Returns the same records for the same options, spread over ten years in random order. */
export function generateRecords({ recordCount, seed, currentDate }: GenerationOptions): ManicureRecord[] {
  const random = createRandom(seed);
  const polishes = generatePolishes(random);

  return Array.from({ length: recordCount }, () => {
    const date = addCalendarDays(currentDate, -random.getInteger(0, DAY_COUNT));
    const colors = Array.from({ length: 3 }, () => generateColor(polishes, random));
    const hasSalon = random.getBoolean(0.8);
    return {
      ...createBlankRecord({
        id: random.generateUuid(),
        date,
        currency: random.getBoolean(0.95) ? "USD" : "EUR",
        createdAt: new Date(Date.parse(date) + random.getInteger(0, 86_399) * 1000).toISOString(),
      }),
      salonName: hasSalon ? random.pickItem(SALON_NAMES) : null,
      technician: hasSalon ? random.pickItem(TECHNICIANS) : "",
      type: random.pickItem(MANICURE_TYPES),
      shape: random.pickItem(NAIL_SHAPES),
      length: random.pickItem(NAIL_LENGTHS),
      technique: random.pickItem(TECHNIQUES),
      price: hasSalon ? random.getInteger(25, 120) * 100 : null,
      wearRating: generateRating(random),
      finishRating: generateRating(random),
      designRating: generateRating(random),
      notes: random.pickItem(NOTES),
      tagNames: [random.pickItem(OCCASION_TAGS), random.pickItem(STYLE_TAGS)],
      photos: DEMO_PHOTO_ROLES.map((role) => createDemoPhoto(random.generateUuid(), role)),
      colors,
      nails: generateNails(colors, random),
      favorite: random.getBoolean(0.12),
    };
  });
}
