import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useThemeColor } from "@/components/ui/theme";
import { RATING_VALUES } from "@/domain/record";

const STAR_BOX_SIZE = 24;

function buildStarPaths(values: readonly number[]): string {
  const outline = "l2.7 7.1 7.6.4-5.9 4.8 2 7.3-6.4-4.1-6.4 4.1 2-7.3-5.9-4.8 7.6-.4z";
  return values.map((value) => `M${(value - 0.5) * STAR_BOX_SIZE} 2.2${outline}`).join("");
}

interface StarsProps {
  filledCount: number;
  /** The number of stars to draw. */
  totalCount?: number;
  /** The width and height of one star. */
  size: number;
  /** Outlines the empty stars, for the contrast that a control needs. */
  hasOutline?: boolean;
}

/** A decorative row of stars in one SVG view, which is cheap enough for list cells. */
export function Stars({
  filledCount,
  totalCount = RATING_VALUES.length,
  size,
  hasOutline = false,
}: StarsProps): ReactNode {
  const filledColor = useThemeColor("star");
  const emptyColor = useThemeColor("border");
  const outlineColor = useThemeColor(hasOutline ? "muted" : "border");
  const values = RATING_VALUES.slice(0, totalCount);
  return (
    <Svg
      width={size * totalCount}
      height={size}
      viewBox={`0 0 ${STAR_BOX_SIZE * totalCount} ${STAR_BOX_SIZE}`}
      strokeWidth={1.2}
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d={buildStarPaths(values.slice(0, filledCount))} fill={filledColor} stroke={filledColor} />
      <Path
        d={buildStarPaths(values.slice(filledCount))}
        fill={hasOutline ? "none" : emptyColor}
        stroke={outlineColor}
      />
    </Svg>
  );
}
