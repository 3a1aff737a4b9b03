import type { ReactNode } from "react";
import { View } from "react-native";
import { openPolish } from "@/components/polishes/open-polish";
import { MeanRating } from "@/components/trends/mean-rating";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { getPolishName } from "@/domain/color";
import { getPolishSubtitle, type PolishUsage } from "@/domain/polish-usage";
import { describeWear, formatRatedCount } from "@/domain/wear-statistics";

interface PolishRowProps {
  polish: PolishUsage;
  /** The line below the name and brand. */
  detail: string;
}

/** A polish with its mean wear rating. A tap opens the polish. */
export function PolishRow({ polish, detail }: PolishRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const name = getPolishName(polish);
  const subtitle = getPolishSubtitle(polish);
  return (
    <Pressable
      aria-label={[name, subtitle, detail, describeWear(polish)].join(", ")}
      feedback="highlight"
      onPress={() => openPolish(polish.key)}
      className="flex-row items-center gap-3.5 px-4 py-2.5"
    >
      <NailSwatch fill={polish.hex} height={48} />
      <View className={isLargeText ? "flex-1 gap-1" : "flex-1 flex-row items-center justify-between gap-2"}>
        <View className="shrink">
          <Text variant="callout" weight="semibold">
            {name}
          </Text>
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
          <Text variant="footnote" color="muted">
            {detail}
          </Text>
        </View>
        <View className={isLargeText ? "flex-row flex-wrap items-center gap-x-2" : "items-end"}>
          {polish.meanWearRating !== null && <MeanRating rating={polish.meanWearRating} />}
          <Text variant="footnote" color="muted">
            {polish.ratedCount > 0 ? formatRatedCount(polish) : "Not rated"}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
