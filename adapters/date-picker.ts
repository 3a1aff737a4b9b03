/** Mounted only while the user chooses a date. Dates are local calendar dates in `YYYY-MM-DD` format. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}
