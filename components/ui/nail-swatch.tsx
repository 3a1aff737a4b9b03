import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useThemeColor } from "@/components/ui/theme";
import type { NailLength, NailShape } from "@/domain/nail";
import { DEFAULT_NAIL_LENGTH, DEFAULT_NAIL_SHAPE, getNailPath, NAIL_HEIGHTS, NAIL_WIDTH } from "@/domain/nail-geometry";

/** The margin for the outline on each side of the nail, in path units. */
const MARGIN = 1;

interface NailPathsProps {
  /** Any CSS color. */
  fill: string;
  shape?: NailShape | null;
  length?: NailLength | null;
}

/** A glossy nail for use inside an `Svg`, with its cuticle at the origin. The outline shows white and black polish. */
export function NailPaths({ fill, shape, length }: NailPathsProps): ReactNode {
  const outlineColor = useThemeColor("foreground");
  const glossColor = useThemeColor("on-scrim");
  const glossHeight = NAIL_HEIGHTS[length ?? DEFAULT_NAIL_LENGTH] * 0.36;
  return (
    <>
      <Path
        d={getNailPath(shape ?? DEFAULT_NAIL_SHAPE, length ?? DEFAULT_NAIL_LENGTH)}
        fill={fill}
        stroke={outlineColor}
        strokeOpacity={0.28}
        strokeWidth={0.6}
      />
      <Path
        d={`M-5.4 -7q-1 ${-glossHeight / 2} 0.8 ${-glossHeight}`}
        fill="none"
        stroke={glossColor}
        strokeOpacity={0.55}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </>
  );
}

/** A decorative color swatch in the form of a nail. */
export function NailSwatch({ height = 36, ...pathProps }: NailPathsProps & { height?: number }): ReactNode {
  const boxWidth = NAIL_WIDTH + 2 * MARGIN;
  const boxHeight = NAIL_HEIGHTS[pathProps.length ?? DEFAULT_NAIL_LENGTH] + 2 * MARGIN;
  return (
    <Svg
      width={(height * boxWidth) / boxHeight}
      height={height}
      viewBox={`${-boxWidth / 2} ${MARGIN - boxHeight} ${boxWidth} ${boxHeight}`}
      aria-hidden
    >
      <NailPaths {...pathProps} />
    </Svg>
  );
}
