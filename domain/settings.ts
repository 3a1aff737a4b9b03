import { z } from "zod";
import { isKnownCurrency } from "@/domain/currency";
import { parseJson } from "@/domain/json";
import { LIMITS } from "@/domain/limits";

export const settingsSchema = z.object({
  defaultCurrency: z.string().refine(isKnownCurrency),
  reminderDelayDays: z.int().min(1).max(LIMITS.reminderDelayDays),
  /** ISO 8601 instant. */
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(deviceCurrency: string | null): Settings {
  return {
    defaultCurrency: deviceCurrency !== null && isKnownCurrency(deviceCurrency) ? deviceCurrency : "USD",
    reminderDelayDays: 14,
    lastBackupAt: null,
  };
}

/** Parses the JSON in `text`. Each setting that is missing or invalid takes its value from `defaults`. */
export function parseSettings(text: string, defaults: Settings): Settings {
  const { defaultCurrency, reminderDelayDays, lastBackupAt } = settingsSchema.shape;
  return z
    .object({
      defaultCurrency: defaultCurrency.catch(defaults.defaultCurrency),
      reminderDelayDays: reminderDelayDays.catch(defaults.reminderDelayDays),
      lastBackupAt: lastBackupAt.catch(defaults.lastBackupAt),
    })
    .catch(defaults)
    .parse(parseJson(text));
}
