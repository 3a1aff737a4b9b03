import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Adapters } from "@/adapters/adapters";
import { getDefaultSettings, type Settings, settingsSchema } from "@/domain/settings";

const STORAGE_KEY = "settings";

/** A setting that the user never changed has its default value. */
export async function loadSettings({ locale }: Pick<Adapters, "locale">): Promise<Settings> {
  const storedSettings = settingsSchema
    .partial()
    .safeParse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}"));
  return { ...getDefaultSettings(locale.currencyCode), ...storedSettings.data };
}

export async function saveSettings(settings: Settings): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settingsSchema.parse(settings)));
}
