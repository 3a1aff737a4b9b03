import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useThemeColor } from "@/components/ui/theme";
import { RATING_VALUES } from "@/domain/record";

const STAR_BOX_SIZE = 24;

function buildStarPaths(values: readonly number[], cellWidth: number): string {
  const outline = "l2.7 7.1 7.6.4-5.9 4.8 2 7.3-6.4-4.1-6.4 4.1 2-7.3-5.9-4.8 7.6-.4z";
  return values.map((value) => `M${(value - 0.5) * cellWidth} 2.2${outline}`).join("");
}

interface StarsProps {
  filledCount: number;
  /** The number of stars to draw. */
  totalCount?: number;
  /** The width and height of one star. */
  size: number;
  /** The distance between the centers of two stars. Defaults to `size`. */
  spacing?: number;
  /** Outlines the empty stars, for the contrast that a control needs. */
  hasOutline?: boolean;
}

/** A decorative row of stars in one SVG view, which is cheap enough for list cells. */
export function Stars({
  filledCount,
  totalCount = RATING_VALUES.length,
  size,
  spacing = size,
  hasOutline = false,
}: StarsProps): ReactNode {
  const filledColor = useThemeColor("star");
  const emptyColor = useThemeColor(hasOutline ? "muted" : "border");
  const cellWidth = (STAR_BOX_SIZE * spacing) / size;
  const filledPath = buildStarPaths(RATING_VALUES.slice(0, filledCount), cellWidth);
  const emptyPath = buildStarPaths(RATING_VALUES.slice(filledCount, totalCount), cellWidth);
  return (
    <Svg
      width={spacing * totalCount}
      height={size}
      viewBox={`0 0 ${cellWidth * totalCount} ${STAR_BOX_SIZE}`}
      strokeWidth={1.2}
      strokeLinejoin="round"
      aria-hidden
    >
      {filledPath !== "" && <Path d={filledPath} fill={filledColor} stroke={filledColor} />}
      {emptyPath !== "" && <Path d={emptyPath} fill={hasOutline ? "none" : emptyColor} stroke={emptyColor} />}
    </Svg>
  );
}
