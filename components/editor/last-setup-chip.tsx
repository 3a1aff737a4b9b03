import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { playHaptic } from "@/components/ui/haptics";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { getLastVisitSetup } from "@/db/editor-suggestions";
import { getStyleLabels } from "@/domain/record";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { setDraftFields } from "@/store/record-draft";

/** Fills in the last salon, technician, type, shape and length. Renders nothing when no record has any of them. */
export function LastSetupChip(): ReactNode {
  const setup = useDatabaseQuery(getLastVisitSetup).data;
  const isLargeText = useIsLargeText();
  if (!setup) {
    return null;
  }
  const parts = [setup.salonName, setup.technician, ...getStyleLabels(setup)].filter(Boolean);
  return (
    <View className={isLargeText ? "items-start" : "-my-1 flex-row items-center gap-3"}>
      <Chip
        icon="history"
        label="Same as last time"
        aria-label={`Same as last time: ${parts.join(", ")}`}
        onPress={() => {
          playHaptic("selection");
          setDraftFields(setup);
        }}
      />
      <Text variant="footnote" color="muted" numberOfLines={isLargeText ? 4 : 2} aria-hidden className="shrink">
        {parts.join(" · ")}
      </Text>
    </View>
  );
}
