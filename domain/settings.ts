import { z } from "zod";
import { isKnownCurrency } from "@/domain/currency";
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
