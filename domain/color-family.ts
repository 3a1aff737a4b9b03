import { convertHexToOklch } from "@/domain/color-space";

/** Each OKLCH hue range by its upper bound in degrees, with its names for dark and for light colors. */
const HUE_RANGES = [
  { maxHue: 12, darkName: "Berry", lightName: "Pink", minLightness: 0.56 },
  { maxHue: 35, darkName: "Red", lightName: "Pink", minLightness: 0.7 },
  { maxHue: 80, darkName: "Brown", lightName: "Orange", minLightness: 0.62 },
  { maxHue: 112, darkName: "Olive", lightName: "Yellow", minLightness: 0.68 },
  { maxHue: 175, darkName: "Green", lightName: "Green", minLightness: 0 },
  { maxHue: 215, darkName: "Teal", lightName: "Teal", minLightness: 0 },
  { maxHue: 285, darkName: "Blue", lightName: "Blue", minLightness: 0 },
  { maxHue: 335, darkName: "Purple", lightName: "Lilac", minLightness: 0.72 },
] as const;

const NUDE_RANGE = { minHue: 35, maxHue: 95, minLightness: 0.65, maxChroma: 0.075 };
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
  // A hue past the last range wraps around to the first.
  const range = HUE_RANGES.find((candidate) => hue < candidate.maxHue) ?? HUE_RANGES[0];
  return lightness >= range.minLightness ? range.lightName : range.darkName;
}

function getGrayName(lightness: number): string {
  if (lightness < MAX_BLACK_LIGHTNESS) {
    return "Black";
  }
  return lightness < MIN_WHITE_LIGHTNESS ? "Gray" : "White";
}
