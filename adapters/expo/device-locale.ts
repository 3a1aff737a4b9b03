import { getLocales } from "expo-localization";
import type { DeviceLocale } from "@/adapters/device-locale";

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return { languageTag, regionCode, currencyCode, decimalSeparator: decimalSeparator ?? "." };
}
