import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Adapters } from "@/adapters/adapters";
import { getDefaultSettings, parseSettings, type Settings, settingsSchema } from "@/domain/settings";

const STORAGE_KEY = "settings";

/** A setting that is missing or unreadable has its default value. */
export async function loadSettings({ locale }: Pick<Adapters, "locale">): Promise<Settings> {
  return parseSettings((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}", getDefaultSettings(locale.currencyCode));
}

export async function saveSettings(settings: Settings): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settingsSchema.parse(settings)));
}
