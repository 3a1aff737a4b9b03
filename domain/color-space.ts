import { convertRgbToOklab, type Oklab, parseHex } from "culori/fn";
import sortBy from "lodash-es/sortBy";

/** Below this OKLab chroma, a color reads as white, gray or black, and its hue is noise. */
const MAX_GRAY_CHROMA = 0.02;
/** Hue order starts between purple and pink. Starting at 0° would split the pinks between both ends. */
const FIRST_HUE_DEGREES = 335;
/** Greater than every hue offset. */
const GRAY_SORT_KEY = 360;

export function convertHexToOklab(hex: string): Oklab {
  const rgb = parseHex(hex);
  if (rgb === undefined) {
    throw new Error(`hex must be #RRGGBB, received "${hex}"`);
  }
  return convertRgbToOklab(rgb);
}

/** Returns the Euclidean distance in OKLab, where black to white is 1 and about 0.02 is just noticeable. */
export function getColorDistance(first: Oklab, second: Oklab): number {
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

/** Returns `items` in hue order from pink through red and green to purple, then the grays from dark to light. */
export function sortByHue<Item>(items: readonly Item[], getHex: (item: Item) => string): Item[] {
  return sortBy(items, (item) => getHueSortKey(convertHexToOklab(getHex(item))));
}

function getHueSortKey({ l: lightness, a, b }: Oklab): number {
  if (Math.hypot(a, b) < MAX_GRAY_CHROMA) {
    return GRAY_SORT_KEY + lightness;
  }
  const hueDegrees = (Math.atan2(b, a) * 180) / Math.PI;
  return (hueDegrees - FIRST_HUE_DEGREES + 720) % 360;
}
