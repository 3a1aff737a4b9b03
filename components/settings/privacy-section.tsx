import type { ReactNode } from "react";
import { View } from "react-native";
import { RowIcon } from "@/components/settings/row-icon";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";

export function PrivacySection(): ReactNode {
  return (
    <Section title="Privacy">
      <Card className="gap-2 p-4">
        <View className="flex-row items-center gap-3">
          <RowIcon name="lock" />
          <Text variant="heading" className="flex-1">
            It stays on your phone
          </Text>
        </View>
        <Text variant="subhead" color="muted">
          There’s no account and no tracking. Your photos, notes and prices are never uploaded, not even to your phone’s
          cloud backup, so save a backup to keep them safe.
        </Text>
        <Text variant="subhead" color="muted">
          Topcoat goes online only to load a list of our other apps.
        </Text>
      </Card>
    </Section>
  );
}
