import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { playHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { getUserMessage } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/text";
import { updateSettings, useSettings } from "@/hooks/use-settings";

const PRESET_DAY_COUNTS = [7, 14, 21, 30, 60, LIMITS.reminderDelayDays];

/** Stores each change at once. */
export function ReminderDelayPicker(): ReactNode {
  const { reminderDelayDays } = useSettings();
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeDelay(dayCount: number): void {
    playHaptic("selection");
    setErrorMessage(undefined);
    updateSettings({ reminderDelayDays: dayCount }).catch((error: unknown) =>
      setErrorMessage(getUserMessage(error, "Couldn’t save that. Give it another try.")),
    );
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3">
      <Card className="flex-row items-center gap-3 p-4">
        <IconButton
          icon="minus"
          aria-label="One day sooner"
          disabled={reminderDelayDays === 1}
          onPress={() => changeDelay(reminderDelayDays - 1)}
        />
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="display" className="text-center">
            {reminderDelayDays}
          </Text>
          <Text variant="footnote" color="muted" className="text-center">
            {reminderDelayDays === 1 ? "day" : "days"} after an import
          </Text>
        </View>
        <IconButton
          icon="add"
          aria-label="One day later"
          disabled={reminderDelayDays === LIMITS.reminderDelayDays}
          onPress={() => changeDelay(reminderDelayDays + 1)}
        />
      </Card>
      <FieldError message={errorMessage} className="pt-0" />
      <View className="max-w-80 flex-row flex-wrap justify-center gap-x-2 self-center">
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={formatCount(dayCount, "day")}
            isSelected={dayCount === reminderDelayDays}
            onPress={() => changeDelay(dayCount)}
          />
        ))}
      </View>
      <Text variant="footnote" color="muted" className="px-4 text-center">
        Applies to your next import. Reminders that are already set keep their date.
      </Text>
    </ScrollView>
  );
}
