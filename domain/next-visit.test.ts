import fc from "fast-check";
import { addCalendarDays } from "@/domain/calendar-date";
import { suggestNextVisit } from "@/domain/next-visit";
import { describeInTimeZones } from "@/test/support/time-zones";

function getDatesIn2025(...monthDays) {
  return monthDays.map((monthDay) => `2025-${monthDay}`);
}

describeInTimeZones(() => {
  test("equal gaps suggest one more such gap", () => {
    expect(suggestNextVisit(getDatesIn2025("01-01", "01-29", "02-26"))).toEqual({
      date: "2025-03-26",
      intervalDays: 28,
    });
  });

  test("a leap day counts as a day", () => {
    expect(suggestNextVisit(["2024-01-01", "2024-01-29", "2024-02-26"]).date).toBe("2024-03-25");
  });

  test("the newest gap has the greatest weight", () => {
    expect(suggestNextVisit(getDatesIn2025("01-01", "01-29", "02-12")).date).toBe("2025-03-03");
  });

  test("a mean gap of exactly 25.5 days rounds up", () => {
    expect(suggestNextVisit(getDatesIn2025("01-01", "02-03", "02-24")).date).toBe("2025-03-22");
  });

  test("only the last 7 visits count", () => {
    const dates = ["2024-06-01", ...getDatesIn2025("01-01", "02-05", "03-05", "04-02", "04-23", "05-14", "05-28")];
    expect(suggestNextVisit(dates).date).toBe("2025-06-17");
  });

  test("three records on two days give no suggestion", () => {
    expect(suggestNextVisit(getDatesIn2025("01-01", "01-01", "01-29"))).toBeNull();
  });

  test("the end of daylight saving time does not shift the date", () => {
    expect(suggestNextVisit(getDatesIn2025("09-28", "10-12", "10-26")).date).toBe("2025-11-09");
  });

  test("the order and repetition of the dates do not change the suggestion", () => {
    const dateArbitrary = fc.nat(400).map((dayCount) => addCalendarDays("2024-01-01", dayCount));
    fc.assert(
      fc.property(fc.array(dateArbitrary, { maxLength: 12 }), (dates) => {
        expect(suggestNextVisit([...dates, ...dates])).toEqual(suggestNextVisit([...dates].sort()));
      }),
    );
  });
});
