import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { DiagramText } from "@/components/nails/diagram-text";
import { HandOutline } from "@/components/nails/hand-outline";
import { NailPaths } from "@/components/ui/nail-swatch";
import { useThemeColor } from "@/components/ui/theme";
import { isLightColor } from "@/domain/color-contrast";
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

/** Room above the hand for the selection ring of an extra-long nail, in path units. */
const TOP_MARGIN = 6;
export const HAND_ASPECT_RATIO = HAND_SIZE.width / (HAND_SIZE.height + TOP_MARGIN);

/** Distances from the cuticle, in path units. */
const LETTER_DISTANCE = 13;
const MARKER_DISTANCE = -17;

export type NailDesign = Pick<RecordFields, "shape" | "length" | "colors" | "nails">;

export interface HandDrawingProps {
  hand: Hand;
  design: NailDesign;
  selectedPosition?: NailPosition;
  /** Writes the letter of its color on each nail, to tell similar shades apart. */
  hasColorLetters?: boolean;
}

/** One hand with its nails and note markers. It fills its parent, which must have `HAND_ASPECT_RATIO`. */
export function HandDrawing({ hand, design, selectedPosition, hasColorLetters }: HandDrawingProps): ReactNode {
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
              <Nail design={design} hex={hex} isSelected={isSelected} />
            </G>
            {hasColorLetters && hex !== undefined && (
              <DiagramText
                {...getPointOnFinger(nail, LETTER_DISTANCE)}
                fontSize={14}
                color={isLightColor(hex) ? "scrim" : "on-scrim"}
              >
                {getColorLetter(colorIndex)}
              </DiagramText>
            )}
            {noteGroup && <NoteMarker position={nail} number={noteGroup.number} />}
          </G>
        );
      })}
    </Svg>
  );
}

/** A nail without `hex` is a dashed outline, since any fill would look like polish. */
function Nail({ design, hex, isSelected }: { design: NailDesign; hex?: string; isSelected: boolean }): ReactNode {
  const ringColor = useThemeColor("primary");
  const skinColor = useThemeColor("fill");
  const dashColor = useThemeColor("muted");
  const { shape, length } = design;
  const path = getNailPath(shape ?? DEFAULT_NAIL_SHAPE, length ?? DEFAULT_NAIL_LENGTH);
  return (
    <>
      {isSelected && (
        <G fill="none" strokeLinejoin="round">
          <Path d={path} stroke={ringColor} strokeWidth={9} />
          <Path d={path} stroke={skinColor} strokeWidth={4.5} />
        </G>
      )}
      {hex === undefined ? (
        <Path d={path} fill={skinColor} stroke={dashColor} strokeWidth={0.9} strokeDasharray="2.5 2.5" />
      ) : (
        <NailPaths fill={hex} shape={shape} length={length} />
      )}
    </>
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
