import type { DeviceLocale } from "@/adapters/device-locale";

// Intl has no mapping from region to currency. Any other region reports no currency, as a phone can.
const REGIONS_BY_CURRENCY = {
  AUD: ["AU"],
  BRL: ["BR"],
  CAD: ["CA"],
  CHF: ["CH"],
  EUR: ["AT", "BE", "DE", "ES", "FI", "FR", "IE", "IT", "NL", "PT"],
  GBP: ["GB"],
  INR: ["IN"],
  JPY: ["JP"],
  KRW: ["KR"],
  KWD: ["KW"],
  MXN: ["MX"],
  NZD: ["NZ"],
  SEK: ["SE"],
  USD: ["US"],
  ZAR: ["ZA"],
};

/** Returns the locale of a phone that is set to `regionCode` and to that region's most common language. */
export function createPreviewLocale(regionCode: string): DeviceLocale {
  const { language } = new Intl.Locale("und", { region: regionCode }).maximize();
  const languageTag = `${language}-${regionCode}`;
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1.5);
  return {
    languageTag,
    regionCode,
    currencyCode: Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => regions.includes(regionCode))?.[0] ?? null,
    decimalSeparator: numberParts.find((part) => part.type === "decimal")?.value ?? ".",
  };
}
