import { getSeason } from "@/domain/season";
import { describeInTimeZones } from "@/test/support/time-zones";

describeInTimeZones(() => {
  test.each([
    ["2025-12-15", "AU", "summer"],
    ["2025-12-15", "US", "winter"],
    ["2025-12-15", null, "winter"],
    ["2025-02-28", "US", "winter"],
    ["2025-03-01", "US", "spring"],
    ["2025-03-01", "BR", "autumn"],
    ["2025-06-01", "DE", "summer"],
    ["2025-11-30", "NZ", "spring"],
  ])("%s in the region %s is in %s", (date, regionCode, expected) => {
    expect(getSeason(date, regionCode)).toBe(expected);
  });
});
