import upperFirst from "lodash-es/upperFirst";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HAND_ASPECT_RATIO, HandDrawing, type HandDrawingProps } from "@/components/nails/hand-drawing";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { FINGER_DISPLAY_ORDER, getNail, HANDS, isSamePosition, type NailPosition } from "@/domain/nail";
import { FINGER_STRIP_WIDTHS } from "@/domain/nail-geometry";
import { formatNailLabel } from "@/domain/nail-labels";

interface HandDiagramProps extends Omit<HandDrawingProps, "hand"> {
  /** Makes the nails selectable. */
  onSelect?: (position: NailPosition) => void;
}

/** Both hands, with one screen reader element per nail. */
export function HandDiagram({ onSelect, ...drawingProps }: HandDiagramProps): ReactNode {
  return (
    <View
      role={onSelect ? "radiogroup" : "group"}
      aria-label="Nail map"
      className="w-full max-w-md flex-row gap-2 self-center"
    >
      {HANDS.map((hand) => (
        <View key={hand} className="flex-1">
          <View style={{ aspectRatio: HAND_ASPECT_RATIO }}>
            <HandDrawing hand={hand} {...drawingProps} />
            <View className="absolute inset-0 flex-row">
              {FINGER_DISPLAY_ORDER[hand].map((finger) => (
                <FingerStrip key={finger} position={{ hand, finger }} onSelect={onSelect} {...drawingProps} />
              ))}
            </View>
          </View>
          <Text aria-hidden variant="subhead" color="muted" className="-mt-2 text-center">
            {upperFirst(hand)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Ten 44-point targets do not fit across a phone, so each nail's target spans the full height of the hand. */
function FingerStrip({
  position,
  design,
  selectedPosition,
  onSelect,
}: HandDiagramProps & { position: NailPosition }): ReactNode {
  const label = formatNailLabel(getNail(design.nails, position), design.colors);
  const style = { flex: FINGER_STRIP_WIDTHS[position.finger] };
  if (onSelect === undefined) {
    return <View accessible role="img" aria-label={label} style={style} />;
  }
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selectedPosition !== undefined && isSamePosition(selectedPosition, position)}
      onPress={() => onSelect(position)}
      style={style}
      className="rounded-full active:bg-primary/10"
    />
  );
}
