import type { LookName } from "@/dev/demo/demo-looks";
import type { PolishName } from "@/dev/demo/demo-polishes";
import type { Composition } from "@/dev/demo/look";
import type { ManicureRecord, Rating } from "@/domain/record";

export interface Service extends Partial<ManicureRecord> {
  coats?: PolishName[];
}

/** All salons are invented. Prices are in minor units. */
export const DEMO_SERVICES = {
  mina: { salonName: "Petal & Pearl", technician: "Mina", type: "gel", price: 6800 },
  joy: { salonName: "Petal & Pearl", technician: "Joy", type: "gel", price: 5500 },
  camille: { salonName: "Studio Lunula", technician: "Camille", type: "acrylic", price: 8500 },
  tess: { salonName: "Juniper Nail Bar", technician: "Tess", type: "dip", price: 4800 },
  express: { salonName: "Juniper Nail Bar", technician: "Ana", type: "regular-polish", price: 2800 },
  lisbon: { salonName: "Casa Andorinha", technician: "Inês", type: "gel", price: 3500, currency: "EUR" },
  pressOn: { type: "press-on", price: 2200, technique: "Buff, wipe with alcohol, glue and hold for 30 seconds." },
  homeRubberBase: {
    type: "gel",
    technique: "Rubber base, two thin coats, glass top coat. 60 seconds each, cap the edge.",
    coats: ["rubberBase", "glassTop"],
  },
  homePeelOffBase: {
    type: "gel",
    technique: "Peel-off base, two coats, no-wipe top coat. 30 seconds each.",
    coats: ["peelOffBase", "quickTop"],
  },
} satisfies Record<string, Service>;

interface VisitOptions extends Partial<ManicureRecord> {
  photoCount?: 0 | 1 | 2 | 3;
  accentNote?: string;
  /** Replaces the composition of a look that appears more than once. */
  composition?: Composition;
}

export type VisitRow = [
  monthAndDay: string,
  look: LookName,
  service: keyof typeof DEMO_SERVICES | "imported",
  ratings?: [wear?: Rating, finish?: Rating, design?: Rating],
  tagNames?: string[],
  options?: VisitOptions,
];

const LATEST_VISIT_OPTIONS: VisitOptions = {
  technique: "Builder gel overlay, two coats, hearts with a dotting tool, glossy top coat.",
  notes: "Exactly the red I had in mind. Ask for this length again, and book 90 minutes when there is art.",
  accentNote: "Tiny red hearts on a milky base",
  price: 7800,
  favorite: true,
  photoCount: 3,
};

export const LATEST_VISIT: VisitRow = [
  "",
  "cherryHearts",
  "mina",
  [5, 5, 5],
  ["Date night", "Party"],
  LATEST_VISIT_OPTIONS,
];

/** Rows have a month and day but no year, so that looks stay seasonal whatever the current date. */
export const RECENT_YEAR_VISITS: VisitRow[] = [
  ["01-06", "glazed", "mina", [5, 5, 4], ["Office"], { technique: "Pearl powder over one sheer coat." }],
  ["01-25", "milkBath", "homeRubberBase", [5, 4, 3], ["Office"], { notes: "Three weeks without a chip." }],
  ["02-11", "pinkHearts", "pressOn", [3, 4, 5], ["Date night"], { accentNote: "Solid red" }],
  ["02-27", "mauveMarble", "camille", [4, 5, 5], [], { accentNote: "Rose quartz veins" }],
  ["03-19", "wisteria", "imported"],
  ["04-06", "matchaDaisies", "mina", [5, 5, 5], ["Spring"], { favorite: true, accentNote: "Daisies" }],
  ["04-26", "butterDots", "homePeelOffBase", [2, 4, 4], ["Spring"], { notes: "Two lifted on day five." }],
  ["05-14", "classicFrench", "mina", [5, 5, 5], ["Wedding"], { favorite: true, photoCount: 2 }],
  ["06-03", "skySwirl", "joy", [4, 4, 5], ["Summer"], { accentNote: "Blue swirls" }],
  ["06-22", "papaya", "imported"],
  ["07-10", "cobaltTips", "lisbon", [4, 5, 5], ["Vacation", "Summer"], { notes: "To match the tiles." }],
  ["07-30", "sunsetOmbre", "pressOn", [3, 4, 5], ["Summer", "Party"]],
  ["08-16", "bougainvillea", "homeRubberBase", [4, 4, 4], ["Summer"]],
  ["09-05", "terracotta", "tess", [4, 3, 4], ["Office"], { notes: "A little thick at the cuticle." }],
  ["09-24", "tortoiseshell", "mina", [5, 5, 5], ["Fall"], { favorite: true, price: 8200 }],
  ["10-13", "espresso", "imported"],
  ["10-29", "inkStars", "camille", [4, 5, 5], ["Party"], { accentNote: "Silver stars" }],
  ["11-16", "midnightStars", "pressOn", [4, 4, 5], ["Date night"], { accentNote: "Gold glitter" }],
  ["11-29", "emeraldVelvet", "mina", [5, 5, 5], ["Holidays"], { technique: "Magnet at 45° for 10 seconds." }],
  ["12-14", "redSparkle", "joy", [4, 5, 4], ["Holidays", "Party"], { accentNote: "Gold glitter, two coats" }],
];

export const PREVIOUS_YEAR_VISITS: VisitRow[] = [
  ["01-09", "mirror", "pressOn", [2, 4, 4], ["Party"], { notes: "Lost a thumb in a glove." }],
  ["01-27", "blackCherry", "homeRubberBase", [5, 4, 4], ["Office"]],
  ["02-13", "openingNight", "joy", [4, 5, 4], ["Date night"], { favorite: true }],
  ["03-05", "ballet", "express", [2, 4, 3], ["Office"], { notes: "Chipped by the weekend." }],
  ["03-22", "lilacAura", "pressOn", [3, 5, 5], ["Spring"]],
  ["04-10", "milkBath", "homePeelOffBase", [1, 3, 3], [], { photoCount: 0, notes: "Came off in the shower." }],
  ["04-28", "polkaDots", "mina", [5, 5, 4], ["Spring"]],
  ["05-18", "classicFrench", "mina", [5, 5, 4], ["Wedding"], { notes: "Thin smile line.", composition: "bottle" }],
  ["06-08", "babyBoomer", "camille", [5, 4, 4], ["Wedding"], { technique: "Sponged fade, three layers." }],
  ["07-01", "lagoonMarble", "pressOn", [], ["Vacation"]],
  ["07-19", "papaya", "lisbon", [4, 4, 4], ["Vacation", "Summer"], { price: 3000, composition: "closeup" }],
  ["08-10", "ballet", "express", [], [], { photoCount: 0 }],
  ["08-29", "roseChrome", "pressOn", [3, 5, 4], ["Birthday"]],
  ["09-20", "blackCherry", "tess", [4, 4, 4], ["Fall", "Office"], { composition: "bottle" }],
  ["10-12", "plumVelvet", "mina", [5, 5, 5], ["Fall"], { favorite: true }],
  ["11-04", "espresso", "homePeelOffBase", [2, 4, 4], ["Fall"], { composition: "cuff" }],
  ["11-25", "goldTips", "joy", [], ["Holidays"]],
  ["12-22", "champagne", "camille", [4, 5, 5], ["Holidays", "Party"], { price: 9500 }],
];
