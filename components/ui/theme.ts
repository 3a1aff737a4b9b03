import { type ClassValue, clsx } from "clsx";
import { useWindowDimensions } from "react-native";
import { extendTailwindMerge } from "tailwind-merge";
import { useCSSVariable } from "uniwind";

/** The `--color-*` tokens in globals.css. `scrim` and `on-scrim` are for content on top of a photo. */
export type ColorToken =
  | "background"
  | "card"
  | "fill"
  | "border"
  | "foreground"
  | "muted"
  | "primary"
  | "on-primary"
  | "primary-tint"
  | "star"
  | "destructive"
  | "scrim"
  | "on-scrim";

const LARGE_FONT_SCALE = 1.35;
const MIN_REGULAR_WIDTH = 340;

const mergeTailwindClasses = extendTailwindMerge<"border-curve">({
  extend: {
    // Without its own group, this class counts as a border color, and one of the two is removed.
    classGroups: { "border-curve": ["border-continuous"] },
    theme: { text: ["display", "title", "heading", "body", "callout", "subhead", "footnote", "label", "caption"] },
  },
});

/** Joins conditional class names. Of two classes that set the same property, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}

/** Returns the value of `token` in the current theme, for props that do not take a class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

/** Returns true when the system text size is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns the window's width divided by the font scale: the width that fits as much text at the default text size. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns true when a line holds little text, because the screen is narrow or the text is enlarged. */
export function useIsCompact(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
