import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ReminderDelayPicker } from "@/components/settings/reminder-delay-picker";
import { RowIcon } from "@/components/settings/row-icon";
import { Footnote } from "@/components/ui/footnote";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { OpenSettingsButton } from "@/components/ui/open-settings-button";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { formatCount } from "@/domain/text";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useSettings } from "@/hooks/use-settings";

export function ImportSection(): ReactNode {
  const { reminderDelayDays } = useSettings();
  const isPermissionDenied = useNotificationPermission() === "denied";
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Section title="Past manicures">
      <ListGroup>
        <ListRow
          title="Import from photos"
          leading={<RowIcon name="photos" />}
          onPress={() => router.navigate("/import")}
        />
        <View>
          <ListRow
            title="Rating reminder"
            subtitle={isPermissionDenied ? "Notifications off" : undefined}
            value={formatCount(reminderDelayDays, "day")}
            leading={<RowIcon name={isPermissionDenied ? "bell-off" : "bell"} />}
            onPress={() => setIsSheetVisible(true)}
          />
          {isPermissionDenied && (
            <View className="gap-3 px-4 pt-1 pb-4">
              <Text variant="subhead" color="muted">
                Allow notifications to get reminders. Until then, imported manicures show a Rate badge.
              </Text>
              <OpenSettingsButton variant="secondary" size="small" />
            </View>
          )}
        </View>
      </ListGroup>
      {!isPermissionDenied && <Footnote>After an import, Topcoat reminds you to rate how each set wore.</Footnote>}
      <Sheet isVisible={isSheetVisible} title="Rating reminder" onClose={() => setIsSheetVisible(false)}>
        <ReminderDelayPicker />
      </Sheet>
    </Section>
  );
}
