import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { useThemeColor } from "@/components/ui/theme";
import { NAIL_LENGTHS } from "@/domain/nail";
import { NAIL_HEIGHTS } from "@/domain/nail-geometry";

const NAIL_SCALE = 2.3;

export function EmptyTrends(): ReactNode {
  return (
    <EmptyState
      illustration={<NailChartIllustration />}
      title="No trends yet"
      message="Add your first manicure to see your colors, your pace and your best sets."
    >
      <Button label="Add a manicure" icon="add" onPress={() => router.navigate("/editor")} />
      <Button label="Import from photos" icon="photos" variant="secondary" onPress={() => router.navigate("/import")} />
    </EmptyState>
  );
}

/** Nails of increasing length, arranged as a bar chart. */
function NailChartIllustration(): ReactNode {
  const fill = useThemeColor("primary");
  return (
    <View className="mb-4 flex-row items-end gap-2">
      {NAIL_LENGTHS.map((length, index) => (
        <View key={length} style={{ opacity: (index + 1) / NAIL_LENGTHS.length }}>
          <NailSwatch fill={fill} length={length} height={NAIL_HEIGHTS[length] * NAIL_SCALE} />
        </View>
      ))}
    </View>
  );
}
