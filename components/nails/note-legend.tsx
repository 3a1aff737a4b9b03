import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { NailEntry } from "@/domain/nail";
import { formatPositions, groupNailNotes } from "@/domain/nail-labels";

interface NoteLegendProps {
  nails: readonly NailEntry[];
  /** Sets the notes in a size that is legible across a table. */
  isLarge?: boolean;
}

/** Lists the notes behind the numbered markers of `HandDiagram`. Renders nothing when no nail has a note. */
export function NoteLegend({ nails, isLarge = false }: NoteLegendProps): ReactNode {
  return groupNailNotes(nails).map(({ number, note, positions }) => (
    <View
      key={number}
      accessible
      role="group"
      aria-label={`${formatPositions(positions)}: ${note}`}
      className="flex-row items-start gap-3"
    >
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-foreground px-1">
        <Text variant="footnote" weight="semibold" color="background" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant={isLarge ? "body" : "subhead"} weight="medium" color="muted" className="pt-0.5">
          {formatPositions(positions)}
        </Text>
        <Text variant={isLarge ? "heading" : "body"} weight="medium">
          {note}
        </Text>
      </View>
    </View>
  ));
}
