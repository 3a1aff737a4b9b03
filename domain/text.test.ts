import fc from "fast-check";
import { countGraphemes } from "unicode-segmenter/grapheme";
import {
  exceedsLength,
  formatCount,
  getNameKey,
  createSearchMatcher,
  normalizeSearchText,
  truncateGraphemes,
  sortByName,
} from "@/domain/text";

test.each([" CAFÉ ", "Cafe\u0301", "Ｃａｆé"])("the name %j has the same key as Café", (name) => {
  expect(getNameKey(name)).toBe(getNameKey("Café"));
});

test("inner whitespace does not distinguish names", () => {
  expect(getNameKey("Studio \t Iris")).toBe("studio iris");
});

test.each([
  ["cafe", "Café"],
  ["ногти", "НОГТИ"],
  ["strasse", "Straße"],
  ["ﾈｲﾙ", "ネイルサロン"],
  ["ｼﾞｪﾙ", "ジェル"],
  ["O'Neil", "O’Neil"],
  ["iris,", "Studio Iris"],
  ["n214", "N-214"],
  ["n-214", "N 214"],
  ["lodz", "Łódź"],
  ["mong", "Móng đẹp"],
  ["istanbul", "İSTANBUL"],
  ["οδοσ", "ΟΔΟΣ"],
])("the query %j matches %j", (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test.each([
  ["シェル", "ジェル"],
  ["シ", "ジェル"],
  ["мои", "мой"],
])("the query %j does not match %j, whose mark makes a different letter", (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(false);
});

test("composed and decomposed text normalize equally", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeSearchText(text.normalize("NFD"))).toBe(normalizeSearchText(text.normalize("NFC")));
    }),
  );
});

test("120 emoji with a skin tone are within a limit of 120", () => {
  expect(exceedsLength("💅🏽".repeat(120), 120)).toBe(false);
});

test("121 emoji exceed a limit of 120", () => {
  expect(exceedsLength("💅🏽".repeat(121), 120)).toBe(true);
});

test("truncation keeps a prefix of whole graphemes", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom("a", "💅🏽", "e\u0301", "👩‍👩‍👧", "🇯🇵")), fc.nat(12), (graphemes, maxCount) => {
      const truncatedText = truncateGraphemes(graphemes.join(""), maxCount);
      expect(truncatedText).toBe(graphemes.slice(0, maxCount).join(""));
      expect(countGraphemes(truncatedText)).toBeLessThanOrEqual(maxCount);
    }),
  );
});

test.each([
  [1, "1 photo"],
  [2000, "2,000 photos"],
])("the count %d is formatted as %j", (count, expected) => {
  expect(formatCount(count, "photo")).toBe(expected);
});

test("sortByName compares the numbers in names by value", () => {
  const items = [{ name: "Trip 10" }, { name: "Trip 2" }];
  expect(sortByName(items)).toEqual([{ name: "Trip 2" }, { name: "Trip 10" }]);
});
