import { convertLabToLch, convertRgbToOklab, type Oklab, parseHex } from "culori/fn";
import chunk from "lodash-es/chunk";
import maxBy from "lodash-es/maxBy";
import sortBy from "lodash-es/sortBy";

/** Below this OKLab chroma, a color reads as white, gray or black, and its hue is noise. */
const MAX_GRAY_CHROMA = 0.02;
/** Hue order starts between purple and pink. Starting at 0° would split the pinks between both ends. */
const FIRST_HUE = 335;
const FULL_TURN = 360;

export function convertHexToOklab(hex: string): Oklab {
  const rgb = parseHex(hex);
  if (rgb === undefined) {
    throw new Error(`hex must be #RRGGBB, received "${hex}"`);
  }
  return convertRgbToOklab(rgb);
}

/** Returns OKLCH coordinates. `hue` is in degrees, and is null for white, gray and black. */
export function convertHexToOklch(hex: string): { lightness: number; chroma: number; hue: number | null } {
  const { l: lightness, c: chroma, h: hue = 0 } = convertLabToLch(convertHexToOklab(hex), "oklch");
  return { lightness, chroma, hue: chroma < MAX_GRAY_CHROMA ? null : hue };
}

/** Returns the Euclidean distance in OKLab, where black to white is 1 and about 0.02 is just noticeable. */
export function getColorDistance(first: Oklab, second: Oklab): number {
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

/** Returns `items` in hue order from pink through red and green to purple, then the grays from dark to light. */
export function sortByHue<Item>(items: readonly Item[], getHex: (item: Item) => string): Item[] {
  return sortBy(items, (item) => {
    const { lightness, hue } = convertHexToOklch(getHex(item));
    return hue === null ? FULL_TURN + lightness : (hue - FIRST_HUE + FULL_TURN) % FULL_TURN;
  });
}

/** Reduces `hexes` to at most `maxCount` of them, in order: the most saturated of each run of neighbors. */
export function selectKeyColors(hexes: readonly string[], maxCount: number): string[] {
  return chunk(hexes, Math.ceil(hexes.length / maxCount)).flatMap(
    (neighbors) => maxBy(neighbors, (hex) => convertHexToOklch(hex).chroma) ?? [],
  );
}
