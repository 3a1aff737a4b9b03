import { getPolishKey, parseHexColor } from "@/domain/color";

test.each([
  ["#c2255c", "#C2255C"],
  [" C2255C ", "#C2255C"],
  ["#f0a", "#FF00AA"],
  ["＃Ｃ２２５５Ｃ", "#C2255C"],
  ["#C2255", null],
  ["rose", null],
])("the hex text %j is parsed as %j", (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test("a polish with a code is identified by its brand and code in any case", () => {
  expect(getPolishKey({ brand: "ATELIER ", code: "n-214", hex: "#000000" })).toBe(
    getPolishKey({ brand: "Atelier", code: "N-214", hex: "#14405C" }),
  );
});

test("the same code from two brands is two polishes", () => {
  expect(getPolishKey({ brand: "A", code: "01", hex: "#000000" })).not.toBe(
    getPolishKey({ brand: "B", code: "01", hex: "#000000" }),
  );
});

test("a polish without a code is identified by its hex value", () => {
  expect(getPolishKey({ brand: "Atelier", code: "", hex: "#14405C" })).toBe("#14405C");
});
