import fc from "fast-check";
import { parseExifDateTime } from "@/domain/exif-date";

test.each(["2023:05:14 23:30:05", "2023-05-14T23:30:05", "2023:05:14 23:30:05\0"])("reads %j as local time", (text) => {
  expect(parseExifDateTime(text)).toBe(new Date(2023, 4, 14, 23, 30, 5).toISOString());
});

test.each([null, "", "0000:00:00 00:00:00", "2023:02:30 10:00:00", "    :  :     :  :  "])("%j is no date", (text) => {
  expect(parseExifDateTime(text)).toBeNull();
});

test("any digits give null or an instant with a four-digit year", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{4}:[01]\d:[0-3]\d [0-2]\d:\d\d:\d\d$/), (text) => {
      expect(String(parseExifDateTime(text))).toMatch(/^(null|\d{4}-.+Z)$/);
    }),
  );
});
