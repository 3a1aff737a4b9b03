import fc from "fast-check";
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatDisplayDate,
  isCalendarDate,
  parseCalendarDate,
} from "@/domain/calendar-date";
import { describeInTimeZones } from "@/test/support/time-zones";

const LOCAL_DATES_AT_10_UTC = {
  "Pacific/Kiritimati": "2025-03-02",
  "America/Los_Angeles": "2025-03-01",
  "Europe/Berlin": "2025-03-01",
};
const dayCountArbitrary = fc.integer({ min: -5000, max: 5000 });

describeInTimeZones((timeZone) => {
  test("an instant has the date of the local calendar", () => {
    expect(formatCalendarDate(new Date("2025-03-01T10:00Z"))).toBe(LOCAL_DATES_AT_10_UTC[timeZone]);
  });

  test("2025-03-01 is shown as March 1", () => {
    expect(formatDisplayDate("2025-03-01", "long")).toBe("March 1, 2025");
  });

  test("adding days agrees with arithmetic in UTC, which has no daylight saving time", () => {
    fc.assert(
      fc.property(dayCountArbitrary, (dayCount) => {
        const expectedDate = new Date(Date.UTC(2025, 2, 1 + dayCount)).toISOString().slice(0, 10);
        expect(addCalendarDays("2025-03-01", dayCount)).toBe(expectedDate);
      }),
    );
  });

  test("counting days is the inverse of adding them", () => {
    fc.assert(
      fc.property(dayCountArbitrary, (dayCount) => {
        expect(countDaysBetween("2025-03-01", addCalendarDays("2025-03-01", dayCount))).toBe(dayCount);
      }),
    );
  });

  test.each(["2025-03-09", "2025-03-30", "2025-10-26", "2025-11-02"])("the transition day %s round-trips", (date) => {
    expect(formatCalendarDate(parseCalendarDate(date))).toBe(date);
  });
});

test.each([
  ["2024-02-29", true],
  ["2025-02-29", false],
  ["2025-3-1", false],
  ["2025-03-01T00:00", false],
])("whether %j is a calendar date is %s", (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
