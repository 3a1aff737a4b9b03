import type { Settings } from "@/domain/settings";
import { saveSettings } from "@/services/settings";
import { useSettingsStore } from "@/store/settings";

export function useSettings(): Settings {
  return useSettingsStore();
}

/** Applies `changes` at once and stores them. Restores the previous values and rejects when storing fails. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  const previousSettings = useSettingsStore.getState();
  useSettingsStore.setState(changes);
  try {
    await saveSettings(useSettingsStore.getState());
  } catch (error) {
    useSettingsStore.setState(previousSettings);
    throw error;
  }
}
