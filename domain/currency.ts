import { CURRENCY_NAMES } from "@/domain/currency-names";

// ISO 4217 minor units. Stored prices depend on these values, so they do not come from the system's locale data.
const ZERO_DECIMAL_CURRENCIES = new Set("BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" "));
const THREE_DECIMAL_CURRENCIES = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

export function isKnownCurrency(code: string): boolean {
  return Object.hasOwn(CURRENCY_NAMES, code);
}

export function getFractionDigitCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function getMinorUnitsPerMajorUnit(currency: string): number {
  return 10 ** getFractionDigitCount(currency);
}

/** Formats `minorUnits` for display. A whole amount has no decimals. */
export function formatMoney(minorUnits: number, currency: string, languageTag: string): string {
  const majorUnits = minorUnits / getMinorUnitsPerMajorUnit(currency);
  const fractionDigitCount = Number.isInteger(majorUnits) ? 0 : getFractionDigitCount(currency);
  return new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(majorUnits);
}
