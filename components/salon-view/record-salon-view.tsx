import type { ReactNode } from "react";
import { View } from "react-native";
import { HandDiagram } from "@/components/nails/hand-diagram";
import { NoteLegend } from "@/components/nails/note-legend";
import { ColorCode } from "@/components/salon-view/color-code";
import { SalonLayout } from "@/components/salon-view/salon-layout";
import { Text } from "@/components/ui/text";
import { formatDisplayDate } from "@/domain/calendar-date";
import { getColorLetter } from "@/domain/nail-labels";
import { getStyleLabels, type ManicureRecord } from "@/domain/record";
import { hasDesignDetails, sortCoverFirst } from "@/domain/record-display";

/** Omits the salon, price, ratings and notes, which are not for a technician to read. */
export function RecordSalonView({ record }: { record: ManicureRecord }): ReactNode {
  const { colors, nails, technique } = record;
  const photos = sortCoverFirst(record.photos);
  const styleLabels = getStyleLabels(record);
  const hasColorLetters = colors.length > 1 && nails.some((nail) => nail.colorId !== null);

  if (!hasDesignDetails(record)) {
    return (
      <SalonLayout photos={photos} photoHeightFraction={0.76}>
        <Text role="heading" variant="title" className="text-center">
          {formatDisplayDate(record.date, "long")}
        </Text>
      </SalonLayout>
    );
  }
  return (
    <SalonLayout photos={photos} photoHeightFraction={nails.length > 0 ? 0.36 : 0.56}>
      {colors.length > 0 && (
        <View className="gap-2.5">
          {colors.map((color, index) => (
            <ColorCode
              key={color.id}
              color={color}
              letter={hasColorLetters ? getColorLetter(index) : undefined}
              record={record}
            />
          ))}
        </View>
      )}
      {(styleLabels.length > 0 || technique !== "") && (
        <Text variant="heading" weight="medium">
          {[styleLabels.join(" · "), technique].filter(Boolean).join("\n")}
        </Text>
      )}
      {nails.length > 0 && (
        <View className="gap-3">
          <HandDiagram design={record} hasColorLetters={hasColorLetters} />
          <NoteLegend nails={nails} isLarge />
        </View>
      )}
    </SalonLayout>
  );
}
