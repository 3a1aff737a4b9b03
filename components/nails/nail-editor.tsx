import type { ReactNode } from "react";
import { View } from "react-native";
import { HandDiagram } from "@/components/nails/hand-diagram";
import { NailColorPicker } from "@/components/nails/nail-color-picker";
import { NailNoteField } from "@/components/nails/nail-note-field";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { playHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { NailPosition } from "@/domain/nail";
import { formatPositions } from "@/domain/nail-labels";
import { getAdjacentPosition } from "@/domain/nail-operations";
import type { RecordDraftFields } from "@/domain/record-draft";
import { useNailEditing } from "@/hooks/use-nail-editing";

/** Both hands, above the color and note of the selected nail. */
export function NailEditor({ fields }: { fields: RecordDraftFields }): ReactNode {
  const { selectedNail, selectNail, changeSelectedNail, applyToAll, mirrorHands } = useNailEditing(fields.nails);

  function moveSelection(position: NailPosition): void {
    playHaptic("selection");
    selectNail(position);
  }

  return (
    <>
      <View className="gap-1">
        <HandDiagram design={fields} selectedPosition={selectedNail} onSelect={moveSelection} />
        <View className="flex-row flex-wrap justify-center gap-x-2">
          <Chip label="Apply to all" icon="copy" onPress={applyToAll} />
          <Chip label="Mirror hands" icon="mirror" onPress={mirrorHands} />
        </View>
      </View>
      <Card className="gap-2.5 p-3">
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            aria-label="Previous nail"
            onPress={() => moveSelection(getAdjacentPosition(selectedNail, -1))}
          />
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatPositions([selectedNail])}
          </Text>
          <IconButton
            icon="chevron-right"
            aria-label="Next nail"
            onPress={() => moveSelection(getAdjacentPosition(selectedNail, 1))}
          />
        </View>
        <NailColorPicker nail={selectedNail} fields={fields} onChange={(colorId) => changeSelectedNail({ colorId })} />
        <NailNoteField note={selectedNail.note} onChange={(note) => changeSelectedNail({ note })} />
      </Card>
    </>
  );
}
