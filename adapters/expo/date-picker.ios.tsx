import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import type { DatePickerProps } from "@/adapters/date-picker";
import { Sheet } from "@/components/ui/sheet";
import { useThemeColor } from "@/components/ui/theme";
import { formatCalendarDate, parseCalendarDate } from "@/domain/calendar-date";

/** The iOS calendar also reports each step of its month and year wheels, so the date applies when the sheet closes. */
export function NativeDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet isVisible title="Date" onClose={() => (selectedDate === value ? onDismiss() : onChange(selectedDate))}>
      <ScrollView alwaysBounceVertical={false}>
        <DateTimePicker
          display="inline"
          value={parseCalendarDate(selectedDate)}
          maximumDate={parseCalendarDate(maximumDate)}
          accentColor={useThemeColor("primary")}
          onValueChange={(_event, time) => setSelectedDate(formatCalendarDate(time))}
        />
      </ScrollView>
    </Sheet>
  );
}
