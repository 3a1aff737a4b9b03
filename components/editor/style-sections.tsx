import type { ReactNode } from "react";
import { View } from "react-native";
import { ShapePicker } from "@/components/editor/shape-picker";
import { Chip } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { NAIL_LENGTH_LABELS, NAIL_LENGTHS } from "@/domain/nail";
import { MANICURE_TYPE_LABELS, MANICURE_TYPES, type RecordFields } from "@/domain/record";
import { setDraftFields } from "@/store/record-draft";

/** Shape, length and type. Each is optional, so pressing the selected choice clears it. */
export function StyleSections({ shape, length, type }: Pick<RecordFields, "shape" | "length" | "type">): ReactNode {
  return (
    <>
      <Section title="Shape">
        <ShapePicker value={shape} onPress={(value) => setDraftFields({ shape: value === shape ? null : value })} />
      </Section>
      <Section title="Length">
        <SegmentedControl
          aria-label="Length"
          options={NAIL_LENGTHS}
          labels={NAIL_LENGTH_LABELS}
          value={length}
          onChange={(value) => setDraftFields({ length: value === length ? null : value })}
        />
      </Section>
      <Section title="Type">
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {MANICURE_TYPES.map((value) => (
            <Chip
              key={value}
              label={MANICURE_TYPE_LABELS[value]}
              isSelected={value === type}
              onPress={() => setDraftFields({ type: value === type ? null : value })}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
