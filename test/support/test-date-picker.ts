import { createElement, type ReactNode } from "react";
import type { DatePickerProps } from "@/adapters/date-picker";

/**
 * Renders a host element that has the picker's props. Drive it with
 * `fireEvent(screen.getByLabelText("Date picker"), "change", "2025-03-01")`, or with the event "dismiss".
 */
export function TestDatePicker(props: DatePickerProps): ReactNode {
  return createElement("DatePicker", { accessibilityLabel: "Date picker", ...props });
}
