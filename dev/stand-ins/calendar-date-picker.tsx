import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactNode, useState } from "react";
import type { DatePickerProps } from "@/adapters/date-picker";
import { SystemDialog } from "@/dev/stand-ins/system-dialog";

const WEEKDAY_LABELS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

const MONTH_STEPS = [
  { label: "Previous year", monthCount: -12, iconPath: "M12 6l-6 6 6 6M18 6l-6 6 6 6" },
  { label: "Previous month", monthCount: -1, iconPath: "M15 6l-6 6 6 6" },
  { label: "Next month", monthCount: 1, iconPath: "M9 6l6 6-6 6" },
  { label: "Next year", monthCount: 12, iconPath: "M12 6l6 6-6 6M6 6l6 6-6 6" },
];

/** A month calendar. Choosing a day calls `onChange` at once. */
export function CalendarDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const lastMonth = startOfMonth(parseISO(maximumDate));

  function stepMonth(monthCount: number): void {
    const targetMonth = addMonths(month, monthCount);
    setMonth(targetMonth > lastMonth ? lastMonth : targetMonth);
  }

  const stepButtons = MONTH_STEPS.map(({ label, monthCount, iconPath }) => (
    <button
      key={label}
      type="button"
      aria-label={label}
      disabled={monthCount > 0 && month >= lastMonth}
      onClick={() => stepMonth(monthCount)}
    >
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d={iconPath} />
      </svg>
    </button>
  ));

  return (
    <SystemDialog onDismiss={onDismiss}>
      <section className="system-calendar" aria-label="Choose a date">
        <header>
          {stepButtons.slice(0, 2)}
          <h2 aria-live="polite">{format(month, "MMMM yyyy")}</h2>
          {stepButtons.slice(2)}
        </header>
        <div className="system-calendar-days">
          {WEEKDAY_LABELS.map((label) => (
            <span key={label} aria-hidden>
              {label}
            </span>
          ))}
          {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
            const date = format(day, "yyyy-MM-dd");
            return (
              <button
                key={date}
                type="button"
                style={{ gridColumn: day.getDay() + 1 }}
                aria-label={format(day, "MMMM d, yyyy")}
                aria-pressed={date === value}
                disabled={date > maximumDate}
                onClick={() => onChange(date)}
              >
                {day.getDate()}
              </button>
            );
          })}
        </div>
        <div className="system-actions">
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
        </div>
      </section>
    </SystemDialog>
  );
}
