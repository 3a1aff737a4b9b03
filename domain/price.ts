import { getFractionDigitCount, getMinorUnitsPerMajorUnit, isKnownCurrency } from "@/domain/currency";
import { UserError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { formatNumber } from "@/domain/text";

export interface PriceFormat {
  currency: string;
  decimalSeparator: string;
}

/** A currency sign with an optional country prefix, a local abbreviation, or a three-letter code. */
const UNIT_PATTERN = String.raw`[a-z]{0,2}\p{Sc}|(?:kr|fr|zł|kč|ft|lei|rs|rp|rm|r|руб|грн|円|元|원)\.?|[a-z]{3}`;
/** Captures the leading unit, the number and the trailing unit. A final ",-" or ".-" means no minor units. */
const PRICE_PATTERN = new RegExp(`^(${UNIT_PATTERN})? ?([\\d.,' ]*?\\d[.,]?)(?:[.,][-–])? ?(${UNIT_PATTERN})?$`, "iu");
/** Digits that are either ungrouped, or grouped by one separator in threes or in the Indian system. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;
/** Arabic-Indic, Persian, Devanagari and Bengali digits, which decimal keypads produce in those locales. */
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const LOCAL_ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

/** The currencies that each sign can stand for. A bare "$" is absent, since people type it for any currency. */
const CURRENCIES_BY_SIGN: Readonly<Record<string, readonly string[]>> = {
  "€": ["EUR"],
  "£": ["GBP", "EGP", "FKP", "GIP", "LBP", "SDG", "SHP", "SSP", "SYP"],
  "¥": ["JPY", "CNY"],
  "₹": ["INR"],
  "₩": ["KRW", "KPW"],
  "₽": ["RUB"],
  "₴": ["UAH"],
  "₺": ["TRY"],
  "₪": ["ILS"],
  "₫": ["VND"],
  "฿": ["THB"],
  円: ["JPY"],
  원: ["KRW"],
  ZŁ: ["PLN"],
  KČ: ["CZK"],
  KR: ["SEK", "NOK", "DKK", "ISK"],
  LEI: ["RON", "MDL"],
  US$: ["USD"],
  A$: ["AUD"],
  AU$: ["AUD"],
  CA$: ["CAD"],
  HK$: ["HKD"],
  NZ$: ["NZD"],
  R$: ["BRL"],
};

/** Returns the price in minor units, or null for blank text. Throws a `UserError` for invalid or ambiguous text. */
export function parsePrice(text: string, format: PriceFormat): number | null {
  const normalizedText = normalizePriceText(text);
  if (normalizedText === "") {
    return null;
  }
  if (/^\D*[-−–]\D*\d/.test(normalizedText)) {
    throw new UserError("A price can’t be negative.");
  }

  const [, leadingUnit, numberText, trailingUnit] = PRICE_PATTERN.exec(normalizedText) ?? [];
  if (numberText === undefined) {
    throw createFormatError(format);
  }
  assertMatchingCurrency(leadingUnit, format);
  assertMatchingCurrency(trailingUnit, format);

  const [integerText, fractionText] = splitAtDecimalSeparator(numberText, format);
  if (!INTEGER_PATTERN.test(integerText) || !/^\d*$/.test(fractionText)) {
    throw createFormatError(format);
  }

  const scale = getMinorUnitsPerMajorUnit(format.currency);
  const minorUnits = Number(integerText.replace(/\D/g, "")) * scale + parseFraction(fractionText, format.currency);
  if (minorUnits > LIMITS.priceMajorUnits * scale) {
    throw new UserError(`A price can be at most ${formatNumber(LIMITS.priceMajorUnits)}.`);
  }
  return minorUnits;
}

/** Returns editable text that `parsePrice` maps back to `minorUnits`. */
export function formatPriceText(minorUnits: number | null, { currency, decimalSeparator }: PriceFormat): string {
  if (minorUnits === null) {
    return "";
  }
  const majorUnits = minorUnits / getMinorUnitsPerMajorUnit(currency);
  const fractionDigitCount = Number.isInteger(majorUnits) ? 0 : getFractionDigitCount(currency);
  return majorUnits.toFixed(fractionDigitCount).replace(".", decimalSeparator);
}

function normalizePriceText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(LOCAL_DIGIT_PATTERN, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - (LOCAL_ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? 0));
    })
    .replaceAll("٫", ".")
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

function assertMatchingCurrency(unit: string | undefined, format: PriceFormat): void {
  const sign = unit?.toUpperCase().replace(".", "") ?? "";
  const currencies = CURRENCIES_BY_SIGN[sign] ?? (isKnownCurrency(sign) ? [sign] : undefined);
  if (currencies === undefined && /^[A-Z]{3}$/.test(sign)) {
    throw createFormatError(format);
  }
  if (currencies !== undefined && !currencies.includes(format.currency)) {
    throw new UserError(`This price is in ${unit}, but the currency is set to ${format.currency}.`);
  }
}

/** The last "." or "," is the decimal separator, unless it repeats or can only be a thousands separator here. */
function splitAtDecimalSeparator(
  numberText: string,
  { currency, decimalSeparator }: PriceFormat,
): [integer: string, fraction: string] {
  const index = Math.max(numberText.lastIndexOf("."), numberText.lastIndexOf(","));
  const separator = numberText.charAt(index);
  const isRepeated = numberText.indexOf(separator) !== index;
  const isThousandsSeparator =
    separator !== normalizePriceText(decimalSeparator) && /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  if (isThousandsSeparator && getFractionDigitCount(currency) === 3) {
    const readings = [decimalSeparator, ""].map((replacement) => numberText.replace(separator, replacement));
    throw new UserError(`${currency} has 3 decimals, so this could be two amounts. Write ${readings.join(" or ")}.`);
  }
  if (index === -1 || isRepeated || isThousandsSeparator) {
    return [numberText, ""];
  }
  return [numberText.slice(0, index), numberText.slice(index + 1)];
}

function parseFraction(fractionText: string, currency: string): number {
  const digitCount = getFractionDigitCount(currency);
  if (/^0{0,2}$/.test(fractionText)) {
    return 0;
  }
  if (fractionText.length > digitCount) {
    const allowance = digitCount === 0 ? "none" : digitCount;
    throw new UserError(`Too many decimals: ${currency} has ${allowance}. Write thousands without a separator.`);
  }
  return Number(fractionText.padEnd(digitCount, "0"));
}

function createFormatError({ currency, decimalSeparator }: PriceFormat): UserError {
  const example = getFractionDigitCount(currency) === 0 ? "4500" : `45${decimalSeparator}50`;
  return new UserError(`Enter the price as one number, like ${example}.`);
}
