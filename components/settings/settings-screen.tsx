import Constants from "expo-constants";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BackupSection } from "@/components/settings/backup-section";
import { ImportSection } from "@/components/settings/import-section";
import { JournalSection } from "@/components/settings/journal-section";
import { MoreAppsSection } from "@/components/settings/more-apps-section";
import { PrivacySection } from "@/components/settings/privacy-section";
import { StackHeader } from "@/components/ui/headers";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { useThemeColor } from "@/components/ui/theme";

export function SettingsScreen(): ReactNode {
  const primaryColor = useThemeColor("primary");
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <JournalSection />
      <ImportSection />
      <BackupSection />
      <PrivacySection />
      {/* Below every other control, so that a late response moves none of them. */}
      <MoreAppsSection />
      <View className="items-center pt-5">
        <NailSwatch fill={primaryColor} shape="almond" length="long" height={40} />
        <Text variant="heading" className="pt-2">
          Topcoat
        </Text>
        <Text variant="footnote" color="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </ScrollScreen>
  );
}
