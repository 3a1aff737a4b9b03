import fc from "fast-check";
import { formatMoney, getMinorUnitsPerMajorUnit } from "@/domain/currency";
import { UserError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { formatPriceText, parsePrice } from "@/domain/price";

const US_DOLLARS = { currency: "USD", decimalSeparator: "." };

describe.each([".", ","])("with the decimal separator %j", (decimalSeparator) => {
  test.each([
    ["45,5", "USD", 4550],
    ["45.50", "USD", 4550],
    [" $45.5 ", "USD", 4550],
    ["45,5", "EUR", 4550],
    ["45.50", "EUR", 4550],
    [" $45.5 ", "EUR", 4550],
    ["1.234,56 €", "EUR", 123456],
    ["1 234,56", "EUR", 123456],
    ["1\u202F234,56", "EUR", 123456],
    ["1,234.56", "EUR", 123456],
    ["1.234.567", "EUR", 123456700],
    ["1’234.50", "CHF", 123450],
    ["1,23,456", "INR", 12345600],
    ["45,-", "EUR", 4500],
    ["45.", "USD", 4500],
    [".5", "USD", 50],
    ["R$ 45,90", "BRL", 4590],
    ["450 kr", "SEK", 45000],
    ["kr. 450", "DKK", 45000],
    ["45 usd", "USD", 4500],
    ["8800円", "JPY", 8800],
    ["8800.00", "JPY", 8800],
    ["٤٥٫٥", "EGP", 4550],
    ["0", "USD", 0],
    ["", "USD", null],
    ["  ", "USD", null],
  ])("%j in %s is %j minor units", (text, currency, expected) => {
    expect(parsePrice(text, { currency, decimalSeparator })).toBe(expected);
  });

  test.each(["45+10", "abc", "45k", "1,2,3", "12 34", "1.2,3.4", "1e3", "$", ".", "40-50"])(
    "%j is rejected",
    (text) => {
      expect(() => parsePrice(text, { currency: "USD", decimalSeparator })).toThrow("Enter the price as one number");
    },
  );
});

test("1.200 is twelve hundred where the decimal separator is a comma", () => {
  expect(parsePrice("1.200", { currency: "EUR", decimalSeparator: "," })).toBe(120000);
});

test("1.200 has too many decimals where the decimal separator is a point", () => {
  expect(() => parsePrice("1.200", US_DOLLARS)).toThrow("Too many decimals");
});

test("full-width yen is parsed", () => {
  expect(parsePrice("￥８，８００", { currency: "JPY", decimalSeparator: "." })).toBe(8800);
});

test("a currency with three decimals keeps all three", () => {
  expect(parsePrice("12.345", { currency: "KWD", decimalSeparator: "." })).toBe(12345);
});

test.each([
  ["45.500", ","],
  ["45,500", "."],
])("%j is ambiguous in a currency with three decimals where the decimal separator is %j", (text, decimalSeparator) => {
  expect(() => parsePrice(text, { currency: "TND", decimalSeparator })).toThrow(
    `TND has 3 decimals, so this could be two amounts. Write 45${decimalSeparator}500 or 45500.`,
  );
});

test.each(["-5", "$-5", "−5"])("%j is rejected as negative", (text) => {
  expect(() => parsePrice(text, US_DOLLARS)).toThrow("can’t be negative");
});

test.each(["GBP", "€", "£", "A$", "kr"])("the unit %s of another currency is named in the error", (unit) => {
  expect(() => parsePrice(`45 ${unit}`, US_DOLLARS)).toThrow(
    `This price is in ${unit}, but the currency is set to USD.`,
  );
});

test("the largest price is accepted", () => {
  expect(parsePrice("999999999", US_DOLLARS)).toBe(99_999_999_900);
});

test("a price above the limit is rejected with the limit", () => {
  expect(() => parsePrice("1000000000", US_DOLLARS)).toThrow("at most 999,999,999");
});

test("formatted price text parses back to the same amount", () => {
  const formatArbitrary = fc.record({
    currency: fc.constantFrom("USD", "JPY", "KWD"),
    decimalSeparator: fc.constantFrom(".", ",", "٫"),
  });
  fc.assert(
    fc.property(formatArbitrary, fc.maxSafeNat(), (format, value) => {
      const minorUnits = value % (LIMITS.priceMajorUnits * getMinorUnitsPerMajorUnit(format.currency));
      expect(parsePrice(formatPriceText(minorUnits, format), format)).toBe(minorUnits);
    }),
  );
});

test("any text gives null, a non-negative integer or a UserError", () => {
  const unit = fc.constantFrom(..."0159.,' -$€kr".split(""));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      let result;
      try {
        result = parsePrice(text, US_DOLLARS) ?? 0;
      } catch (error) {
        result = error;
      }
      expect(result instanceof UserError || (Number.isSafeInteger(result) && result >= 0)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [6800, /68(?![.,]\d)/],
  [6850, /68\.50/],
])("%d cents are displayed as %s", (minorUnits, expected) => {
  expect(formatMoney(minorUnits, "USD", "en-US")).toMatch(expected);
});
