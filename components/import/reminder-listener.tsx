import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { reconcileReminders } from "@/services/reminders";

/** Keeps the scheduled reminders equal to the database, and opens the rating screen when one is tapped. */
export function ReminderListener(): ReactNode {
  const adapters = useAdapters();

  useForegroundEffect(() => {
    // The next return to the foreground repeats a reconciliation that fails.
    reconcileReminders(adapters).catch(() => undefined);
  });

  useEffect(() => adapters.notificationResponses.subscribe(() => router.navigate("/rate")), [adapters]);

  return null;
}
