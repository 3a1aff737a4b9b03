import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

/** Invites the user to complete a record that has only photos. */
export function AddDetailsCard({ isImported, onEdit }: { isImported: boolean; onEdit: () => void }): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {isImported ? "Remember this set?" : "Make it easy to repeat"}
        </Text>
        <Text variant="subhead" color="muted">
          {isImported && "It came from your photos. "}Add the shade, salon and shape to find it and wear it again.
        </Text>
      </View>
      <Button
        label="Add details"
        icon="add"
        variant="plain"
        size="small"
        className="bg-primary-tint"
        onPress={onEdit}
      />
    </Card>
  );
}
