import { create } from "zustand";
import { getDefaultSettings, type Settings } from "@/domain/settings";

/** Holds the stored settings. Startup loads them before any screen renders. */
export const useSettingsStore = create<Settings>(() => getDefaultSettings(null));
