export interface DeviceLocale {
  /** BCP 47 tag for number and currency formatting. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code, or null when the device reports none. */
  regionCode: string | null;
  /** ISO 4217 code, or null when the device reports none. */
  currencyCode: string | null;
  decimalSeparator: string;
}
