import { modeLrgb, modeRgb, useMode as registerMode, wcagContrast } from "culori/fn";

registerMode(modeRgb);
registerMode(modeLrgb);

/** Returns true when black text has more contrast on `hex` than white text. The better one is always above 4.5. */
export function isLightColor(hex: string): boolean {
  return wcagContrast(hex, "#000000") > wcagContrast(hex, "#FFFFFF");
}
