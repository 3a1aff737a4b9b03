import type { ReactNode } from "react";
import { View } from "react-native";
import { SalonLayout } from "@/components/salon-view/salon-layout";
import { Text } from "@/components/ui/text";
import type { Idea } from "@/domain/idea";

export function IdeaSalonView({ idea: { photos, title, notes } }: { idea: Idea }): ReactNode {
  return (
    <SalonLayout photos={photos}>
      <View className="gap-2">
        {title !== "" && (
          <Text role="heading" variant="display">
            {title}
          </Text>
        )}
        {notes !== "" && (
          <Text variant="heading" weight="medium">
            {notes}
          </Text>
        )}
      </View>
    </SalonLayout>
  );
}
