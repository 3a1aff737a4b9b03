import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { ColorLetter, LETTER_DISTANCE } from "@/components/nails/color-letter";
import { DiagramText } from "@/components/nails/diagram-text";
import { HandOutline } from "@/components/nails/hand-outline";
import { MatteNail } from "@/components/nails/matte-nail";
import { NailPaths } from "@/components/ui/nail-swatch";
import { useThemeColor } from "@/components/ui/theme";
import { FINGERS, getNail, type Hand, isSamePosition, type NailPosition } from "@/domain/nail";
import {
  DEFAULT_NAIL_LENGTH,
  DEFAULT_NAIL_SHAPE,
  getNailPath,
  getNailTransform,
  getPointOnFinger,
  HAND_SIZE,
} from "@/domain/nail-geometry";
import { getColorLetter, groupNailNotes } from "@/domain/nail-labels";
import type { RecordFields } from "@/domain/record";

/** The margin above the hand for the selection ring of an extra-long nail, in path units. */
const TOP_MARGIN = 6;
export const HAND_ASPECT_RATIO = HAND_SIZE.width / (HAND_SIZE.height + TOP_MARGIN);

/** Distance of a marker's center from the cuticle, in path units. */
const MARKER_DISTANCE = -17;

type NailDesign = Pick<RecordFields, "shape" | "length" | "colors" | "nails">;

export interface HandDrawingProps {
  hand: Hand;
  design: NailDesign;
  selectedPosition?: NailPosition;
  /** Writes the letter of its color on each nail, to tell similar shades apart. */
  hasColorLetters?: boolean;
}

/** One hand with its nails and note markers. It fills its parent, which must have `HAND_ASPECT_RATIO`. */
export function HandDrawing({ hand, design, selectedPosition, hasColorLetters }: HandDrawingProps): ReactNode {
  const { shape, length } = design;
  const nailPath = getNailPath(shape ?? DEFAULT_NAIL_SHAPE, length ?? DEFAULT_NAIL_LENGTH);
  const noteGroups = groupNailNotes(design.nails);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${-TOP_MARGIN} ${HAND_SIZE.width} ${HAND_SIZE.height + TOP_MARGIN}`}
      aria-hidden
    >
      <HandOutline hand={hand} />
      {FINGERS.map((finger) => {
        const nail = getNail(design.nails, { hand, finger });
        const colorIndex = design.colors.findIndex(({ id }) => id === nail.colorId);
        const hex = design.colors[colorIndex]?.hex;
        const noteGroup = noteGroups.find(({ positions }) => positions.some((other) => isSamePosition(other, nail)));
        const isSelected = selectedPosition !== undefined && isSamePosition(selectedPosition, nail);
        return (
          <G key={finger}>
            <G transform={getNailTransform(nail)}>
              {isSelected && <SelectionRing path={nailPath} />}
              {hasColorLetters || hex === undefined ? (
                <MatteNail path={nailPath} hex={hex} />
              ) : (
                <NailPaths fill={hex} shape={shape} length={length} />
              )}
            </G>
            {hasColorLetters && hex !== undefined && (
              <ColorLetter {...getPointOnFinger(nail, LETTER_DISTANCE)} letter={getColorLetter(colorIndex)} hex={hex} />
            )}
            {noteGroup && <NoteMarker position={nail} number={noteGroup.number} />}
          </G>
        );
      })}
    </Svg>
  );
}

function SelectionRing({ path }: { path: string }): ReactNode {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={path} stroke={useThemeColor("primary")} strokeWidth={9} />
      <Path d={path} stroke={useThemeColor("fill")} strokeWidth={4.5} />
    </G>
  );
}

function NoteMarker({ position, number }: { position: NailPosition; number: number }): ReactNode {
  const { x, y } = getPointOnFinger(position, MARKER_DISTANCE);
  return (
    <>
      <Circle cx={x} cy={y} r={9.5} fill={useThemeColor("foreground")} />
      <DiagramText x={x} y={y} fontSize={12} color="background">
        {String(number)}
      </DiagramText>
    </>
  );
}
