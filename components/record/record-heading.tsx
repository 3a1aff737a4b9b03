import type { ReactNode } from "react";
import { View } from "react-native";
import { Pill } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { formatDisplayDate } from "@/domain/calendar-date";
import { formatMoney } from "@/domain/currency";
import { getStyleLabels, type ManicureRecord } from "@/domain/record";
import { useAdapters } from "@/hooks/use-adapters";

/** The date, the visit (salon, technician, price) and the style of a record. */
export function RecordHeading({ record }: { record: ManicureRecord }): ReactNode {
  const { languageTag } = useAdapters().locale;
  const { salonName, technician, price, currency } = record;
  const visitParts = [
    salonName,
    technician && `${salonName === null ? "With" : "with"} ${technician}`,
    price !== null && formatMoney(price, currency, languageTag),
  ].filter(Boolean);
  const styleLabels = getStyleLabels(record);

  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="title">
          {formatDisplayDate(record.date, "long")}
        </Text>
        {visitParts.length > 0 && (
          <Text variant="callout" color="muted">
            {visitParts.join(" · ")}
          </Text>
        )}
      </View>
      {styleLabels.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {styleLabels.map((label) => (
            <Pill key={label} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
