import type { ReactNode } from "react";
import { View } from "react-native";
import { HandDiagram } from "@/components/nails/hand-diagram";
import { NoteLegend } from "@/components/nails/note-legend";
import { ColorCode } from "@/components/salon-view/color-code";
import { SalonLayout } from "@/components/salon-view/salon-layout";
import { ShadeShowcase } from "@/components/salon-view/shade-showcase";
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
      <SalonLayout photos={photos}>
        <Text role="heading" variant="title" className="text-center">
          {formatDisplayDate(record.date, "long")}
        </Text>
      </SalonLayout>
    );
  }
  return (
    <SalonLayout photos={photos} hasCompactPhotos={nails.length > 0 || colors.length > 2}>
      {photos.length === 0 && nails.length === 0 && colors.length > 0 && <ShadeShowcase {...record} />}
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
      {styleLabels.length > 0 && (
        <Text variant="heading" weight="semibold">
          {styleLabels.join(" · ")}
        </Text>
      )}
      {nails.length > 0 && (
        <View className="gap-3">
          <HandDiagram design={record} hasColorLetters={hasColorLetters} />
          <NoteLegend nails={nails} isLarge />
        </View>
      )}
      {technique !== "" && <Text>{technique}</Text>}
    </SalonLayout>
  );
}
