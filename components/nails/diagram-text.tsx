import type { ReactNode } from "react";
import { Text as SvgText } from "react-native-svg";
import { type ColorToken, useThemeColor } from "@/components/ui/theme";

const FONT_FAMILY = "Inter_600SemiBold";
/** Half of the font's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.364;

interface DiagramTextProps {
  x: number;
  y: number;
  fontSize: number;
  color: ColorToken;
  children: string;
}

/** Digits or capitals centered on a point, for use inside an `Svg`. */
export function DiagramText({ x, y, fontSize, color, children }: DiagramTextProps): ReactNode {
  return (
    <SvgText
      transform={`translate(${x} ${y + fontSize * BASELINE_OFFSET})`}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      textAnchor="middle"
      fill={useThemeColor(color)}
    >
      {children}
    </SvgText>
  );
}
