import { convertHexToOklch } from "@/domain/color-space";

interface HueRange {
  /** The exclusive upper bound, in OKLCH degrees. */
  maxHue: number;
  name: string;
  /** Replaces `name` below `maxLightness`. */
  dark?: { name: string; maxLightness: number };
}

const HUE_RANGES: readonly HueRange[] = [
  { maxHue: 12, name: "Pink", dark: { name: "Red", maxLightness: 0.5 } },
  { maxHue: 30, name: "Pink", dark: { name: "Red", maxLightness: 0.68 } },
  { maxHue: 35, name: "Orange", dark: { name: "Red", maxLightness: 0.68 } },
  { maxHue: 80, name: "Orange", dark: { name: "Brown", maxLightness: 0.66 } },
  { maxHue: 100, name: "Yellow", dark: { name: "Brown", maxLightness: 0.62 } },
  { maxHue: 115, name: "Yellow", dark: { name: "Green", maxLightness: 0.75 } },
  { maxHue: 175, name: "Green" },
  { maxHue: 215, name: "Teal" },
  { maxHue: 285, name: "Blue" },
  { maxHue: 335, name: "Purple" },
];
const LAST_HUE_RANGE: HueRange = { maxHue: 360, name: "Pink", dark: { name: "Purple", maxLightness: 0.5 } };

const NUDE_RANGE = { minHue: 30, maxHue: 95, minLightness: 0.65, maxChroma: 0.07 };
const MAX_BLACK_LIGHTNESS = 0.3;
const MIN_WHITE_LIGHTNESS = 0.9;

/** Returns an everyday name for `hex`, such as "Pink", for screen readers and for polishes without a name. */
export function getColorFamily(hex: string): string {
  const { lightness, chroma, hue } = convertHexToOklch(hex);
  if (hue === null) {
    return getGrayName(lightness);
  }
  const { minHue, maxHue, minLightness, maxChroma } = NUDE_RANGE;
  if (hue >= minHue && hue < maxHue && lightness >= minLightness && chroma < maxChroma) {
    return "Nude";
  }
  const { name, dark } = HUE_RANGES.find((range) => hue < range.maxHue) ?? LAST_HUE_RANGE;
  return dark !== undefined && lightness < dark.maxLightness ? dark.name : name;
}

function getGrayName(lightness: number): string {
  if (lightness < MAX_BLACK_LIGHTNESS) {
    return "Black";
  }
  return lightness < MIN_WHITE_LIGHTNESS ? "Gray" : "White";
}
