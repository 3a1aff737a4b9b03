import { interpolate, wcagContrast } from "culori";
import { readThemeTokens } from "@/test/support/theme-tokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
/** The lowest opacity of a scrim that has text on it. */
const TEXT_SCRIM_OPACITY = 0.6;

const SURFACES = ["background", "card", "fill", "primary-tint"];
const TEXT_PAIRS = [
  ...["foreground", "muted", "primary"].flatMap((token) => SURFACES.map((surface) => [token, surface])),
  ...["background", "card", "fill"].map((surface) => ["destructive", surface]),
  ["on-primary", "primary"],
  // A toast and a note marker.
  ["background", "foreground"],
  // The selected segment in the dark theme.
  ["foreground", "border"],
] as [string, string][];

describe.each(["light", "dark"] as const)("the %s theme", (theme) => {
  const getColor = (token: string) => readThemeTokens(theme)[`--color-${token}`]!;

  test.each(TEXT_PAIRS)("%s text on %s meets WCAG AA", (token, surface) => {
    expect(wcagContrast(getColor(token), getColor(surface))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(["background", "card"])("a star on %s meets WCAG AA for graphics", (surface) => {
    expect(wcagContrast(getColor("star"), getColor(surface))).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test("text on a scrim over a white photo meets WCAG AA", () => {
    const scrim = interpolate(["white", getColor("scrim")])(TEXT_SCRIM_OPACITY);
    expect(wcagContrast(getColor("on-scrim"), scrim)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
