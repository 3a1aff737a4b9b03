import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { mergeClassNames } from "@/components/ui/theme";

const VARIANT_CLASSES = {
  display: "font-serif text-display",
  title: "font-serif text-title",
  heading: "font-serif text-heading",
  body: "font-sans text-body",
  callout: "font-sans text-callout",
  subhead: "font-sans text-subhead",
  footnote: "font-sans text-footnote",
  caption: "font-sans text-caption",
  label: "font-sans-semibold text-label tracking-wide uppercase",
};

/** As in the system's type scale, a title grows less than body text, so that its words still fit on a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

const WEIGHT_CLASSES = {
  medium: "font-sans-medium",
  semibold: "font-sans-semibold",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  background: "text-background",
  muted: "text-muted",
  primary: "text-primary",
  "on-primary": "text-on-primary",
  destructive: "text-destructive",
  "on-scrim": "text-on-scrim",
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Selects a weight of the sans-serif font, also for the serif variants. */
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function Text({ variant = "body", weight, color = "foreground", className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={mergeClassNames(
        VARIANT_CLASSES[variant],
        weight && WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      // Unlike `View`, the native `Text` does not translate `aria-live`.
      accessibilityLiveRegion={props["aria-live"] === "off" ? "none" : props["aria-live"]}
      {...props}
    />
  );
}
