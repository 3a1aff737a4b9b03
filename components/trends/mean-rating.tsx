import type { ReactNode } from "react";
import { View } from "react-native";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { formatMeanRating } from "@/domain/wear-statistics";

/** A star followed by `rating` with one decimal. */
export function MeanRating({ rating }: { rating: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Stars filledCount={1} totalCount={1} size={17} />
      <Text weight="semibold" className="tabular-nums">
        {formatMeanRating(rating)}
      </Text>
    </View>
  );
}
