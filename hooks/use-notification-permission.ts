import { useState } from "react";
import type { NotificationPermission } from "@/adapters/reminder-registry";
import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";

/** Reads the permission, without prompting, on mount and on each return to the foreground. Null while unknown. */
export function useNotificationPermission(): NotificationPermission | null {
  const { reminderRegistry } = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  useForegroundEffect(() => {
    reminderRegistry.getPermission().then(setPermission, () => setPermission(null));
  });
  return permission;
}
