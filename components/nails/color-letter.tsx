import type { ReactNode } from "react";
import Svg from "react-native-svg";
import { DiagramText } from "@/components/nails/diagram-text";
import { MatteNail } from "@/components/nails/matte-nail";
import { isLightColor } from "@/domain/color-contrast";
import type { NailShape } from "@/domain/nail";
import { DEFAULT_NAIL_SHAPE, getNailPath, NAIL_HEIGHTS, NAIL_WIDTH } from "@/domain/nail-geometry";

/** Distance of a letter's center from the cuticle, in path units. */
export const LETTER_DISTANCE = 13;
/** A medium nail, plus one unit on each side for its outline. */
const SWATCH_SIZE = { width: NAIL_WIDTH + 2, height: NAIL_HEIGHTS.medium + 2 };

interface ColorLetterProps {
  letter: string;
  /** The color behind the letter. */
  hex: string;
}

/** A letter in black or white, centered on a point inside an `Svg`. */
export function ColorLetter({ letter, hex, x, y }: ColorLetterProps & { x: number; y: number }): ReactNode {
  return (
    <DiagramText x={x} y={y} fontSize={14} color={isLightColor(hex) ? "scrim" : "on-scrim"}>
      {letter}
    </DiagramText>
  );
}

/** The key to the letters on `HandDiagram`. */
export function LetteredSwatch({
  shape,
  height,
  ...letterProps
}: ColorLetterProps & { shape: NailShape | null; height: number }): ReactNode {
  return (
    <Svg
      width={(height * SWATCH_SIZE.width) / SWATCH_SIZE.height}
      height={height}
      viewBox={`${-SWATCH_SIZE.width / 2} ${1 - SWATCH_SIZE.height} ${SWATCH_SIZE.width} ${SWATCH_SIZE.height}`}
      aria-hidden
    >
      <MatteNail path={getNailPath(shape ?? DEFAULT_NAIL_SHAPE, "medium")} hex={letterProps.hex} />
      <ColorLetter x={0} y={-LETTER_DISTANCE} {...letterProps} />
    </Svg>
  );
}
