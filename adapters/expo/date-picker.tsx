import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import type { ReactNode } from "react";
import type { DatePickerProps } from "@/adapters/date-picker";
import { useThemeColor } from "@/components/ui/theme";
import { formatCalendarDate, parseCalendarDate } from "@/domain/calendar-date";

/** On Android, mounting the picker opens the system dialog. */
export function NativeDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      value={parseCalendarDate(value)}
      maximumDate={parseCalendarDate(maximumDate)}
      accentColor={useThemeColor("primary")}
      onValueChange={(_event, time) => onChange(formatCalendarDate(time))}
      onDismiss={onDismiss}
    />
  );
}
