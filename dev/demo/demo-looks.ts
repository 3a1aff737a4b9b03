import { DEMO_POLISHES, type PolishName } from "@/dev/demo/demo-polishes";
import type { Backdrop, Composition, Finish, Look, NailDesign, SkinTone } from "@/dev/demo/look";
import type { NailLength, NailShape } from "@/domain/nail";
import type { PhotoRole } from "@/domain/photo";

type DesignRow = [finish: Finish, polish: PolishName, detailPolish?: PolishName];
type SceneRow = [composition: Composition, backdrop: Backdrop, backdropHex: string, skinTone: SkinTone];
type LookRow = [shape: NailShape, length: NailLength, scene: SceneRow, design: DesignRow, accentDesign?: DesignRow];

const LOOK_ROWS = {
  cherryHearts: [
    "almond",
    "long",
    ["diagonal", "silk", "#EBD3CB", "light"],
    ["solid", "cherry"],
    ["hearts", "milk", "scarlet"],
  ],
  emeraldVelvet: ["almond", "medium", ["diagonal", "bokeh", "#3B2A22", "tan"], ["cat-eye", "emerald", "gold"]],
  redSparkle: ["oval", "medium", ["cuff", "knit", "#EFE6DA", "fair"], ["solid", "scarlet"], ["glitter", "gold"]],
  midnightStars: [
    "almond",
    "long",
    ["fan", "silk", "#C9D0E4", "light"],
    ["stars", "navy", "gold"],
    ["glitter", "gold"],
  ],
  glazed: ["almond", "medium", ["diagonal", "silk", "#B99A90", "brown"], ["chrome", "pearl"]],
  milkBath: ["squoval", "short", ["bottle", "sunlight", "#C7B8A8", "olive"], ["solid", "milk"]],
  pinkHearts: [
    "oval",
    "medium",
    ["card", "silk", "#D9707F", "fair"],
    ["hearts", "ballet", "scarlet"],
    ["solid", "scarlet"],
  ],
  mauveMarble: [
    "coffin",
    "long",
    ["diagonal", "stone", "#E9E4E0", "tan"],
    ["solid", "mauve"],
    ["marble", "milk", "mauve"],
  ],
  matchaDaisies: [
    "oval",
    "medium",
    ["cuff", "knit", "#F1EBDD", "olive"],
    ["solid", "matcha"],
    ["daisies", "matcha", "white"],
  ],
  lilacAura: [
    "almond",
    "long",
    ["pattern", "sunlight", "#E6DCF2", "fair"],
    ["aura", "ballet", "lilac"],
    ["solid", "lilac"],
  ],
  butterDots: [
    "round",
    "short",
    ["bottle", "sunlight", "#A9C4DD", "deep"],
    ["solid", "butter"],
    ["dots", "milk", "espresso"],
  ],
  classicFrench: ["almond", "medium", ["diagonal", "silk", "#F1E8DF", "olive"], ["french", "nude", "white"]],
  skySwirl: ["almond", "long", ["diagonal", "silk", "#DCE6F0", "brown"], ["solid", "sky"], ["swirl", "milk", "sky"]],
  papaya: ["squoval", "short", ["diagonal", "sunlight", "#8FD0CC", "tan"], ["solid", "coral"]],
  cobaltTips: [
    "square",
    "medium",
    ["bottle", "stone", "#F0ECE6", "light"],
    ["french", "nude", "cobalt"],
    ["solid", "cobalt"],
  ],
  sunsetOmbre: ["coffin", "long", ["fan", "sunlight", "#F8DCC4", "tan"], ["ombre", "coral", "fuchsia"]],
  bougainvillea: ["almond", "medium", ["diagonal", "sunlight", "#F6C9A8", "deep"], ["solid", "fuchsia"]],
  lagoonMarble: [
    "oval",
    "medium",
    ["card", "stone", "#DCCDB8", "light"],
    ["marble", "lagoon", "white"],
    ["glitter", "gold"],
  ],
  terracotta: [
    "squoval",
    "medium",
    ["cuff", "knit", "#D9C3A5", "light"],
    ["solid", "terracotta"],
    ["swirl", "milk", "terracotta"],
  ],
  tortoiseshell: ["almond", "long", ["diagonal", "silk", "#DCC7A8", "fair"], ["tortoiseshell", "amber", "espresso"]],
  espresso: ["square", "short", ["bottle", "silk", "#E3D2C0", "olive"], ["solid", "espresso"]],
  inkStars: [
    "stiletto",
    "extra-long",
    ["diagonal", "silk", "#6B4A78", "light"],
    ["solid", "ink"],
    ["stars", "ink", "silver"],
  ],
  plumVelvet: ["oval", "long", ["cuff", "knit", "#C9A9B0", "brown"], ["cat-eye", "plum", "ballet"]],
  blackCherry: ["squoval", "short", ["cuff", "knit", "#B9B4B2", "fair"], ["solid", "cherry"]],
  champagne: ["almond", "long", ["diagonal", "bokeh", "#4A2630", "deep"], ["glitter", "gold"]],
  mirror: ["coffin", "long", ["pattern", "silk", "#3A3F55", "light"], ["chrome", "silver"], ["glitter", "silver"]],
  babyBoomer: ["coffin", "long", ["diagonal", "silk", "#D8A7A7", "deep"], ["ombre", "ballet", "white"]],
  ballet: ["round", "short", ["bottle", "silk", "#AEBBA6", "light"], ["solid", "ballet"]],
  polkaDots: ["almond", "medium", ["diagonal", "silk", "#C9605A", "olive"], ["dots", "milk", "ink"]],
  openingNight: ["almond", "medium", ["bottle", "sunlight", "#F3D9D2", "brown"], ["solid", "scarlet"]],
  wisteria: [
    "oval",
    "medium",
    ["diagonal", "sunlight", "#DCE3CB", "fair"],
    ["solid", "lilac"],
    ["daisies", "lilac", "white"],
  ],
  goldTips: ["almond", "long", ["diagonal", "silk", "#1F5548", "tan"], ["french", "nude", "gold"]],
  roseChrome: ["almond", "long", ["fan", "silk", "#F0DEDA", "light"], ["chrome", "mauve"]],
} satisfies Record<string, LookRow>;

export type LookName = keyof typeof LOOK_ROWS;

export const DEMO_LOOK_NAMES = Object.keys(LOOK_ROWS) as LookName[];

function createDesign([finish, polish, detailPolish = polish]: DesignRow): NailDesign {
  return { finish, hex: DEMO_POLISHES[polish].hex, detailHex: DEMO_POLISHES[detailPolish].hex };
}

export function getDemoLook(name: LookName): Look {
  const [shape, length, [composition, backdrop, backdropHex, skinTone], design, accentDesign = design]: LookRow =
    LOOK_ROWS[name];
  return {
    shape,
    length,
    design: createDesign(design),
    accentDesign: createDesign(accentDesign),
    composition,
    backdrop,
    backdropHex,
    skinTone,
    seed: DEMO_LOOK_NAMES.indexOf(name),
  };
}

/** Returns the same look for the same integer `seed`. Consecutive seeds have different designs. */
export function getRandomLook(seed: number): Look {
  const name = DEMO_LOOK_NAMES[(seed * 7) % DEMO_LOOK_NAMES.length] ?? "cherryHearts";
  return { ...getDemoLook(name), seed };
}

/** Returns the photo of `look` that has `role`. */
export function getLookForRole(look: Look, role: PhotoRole): Look {
  if (role === "before") {
    const design: NailDesign = { finish: "bare", hex: "#E3AFA4", detailHex: "#F6E6DB" };
    const scene = { composition: "diagonal", backdrop: "stone", backdropHex: "#E9E4E0" } as const;
    return { ...look, ...scene, shape: "round", length: "short", design, accentDesign: design };
  }
  return role === "closeup" ? { ...look, composition: "closeup" } : look;
}
