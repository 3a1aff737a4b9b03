import type { Adapters } from "@/adapters/adapters";
import { getPreviewParameters, updatePreviewParameters } from "@/dev/preview-parameters";
import { alertDialogs } from "@/dev/stand-ins/alert-dialogs";
import { createMemoryReminderScheduler } from "@/dev/stand-ins/memory-reminder-scheduler";
import { subscribeToForeground } from "@/hooks/use-foreground-effect";

async function showPrompt(): Promise<boolean> {
  const isAllowed = await alertDialogs.requestConfirmation({
    title: "Notifications",
    message: "Allow Topcoat to send you notifications?",
    confirmLabel: "Allow",
    cancelLabel: "Don’t Allow",
    isDestructive: false,
  });
  updatePreviewParameters({ notificationPermission: isAllowed ? "granted" : "denied" });
  return isAllowed;
}

/** Returns in-memory reminders that follow `notificationPermission`. `launchSource=notification` taps one at launch. */
export function createPreviewReminders(): Pick<
  Adapters,
  "reminderScheduler" | "reminderRegistry" | "notificationResponses"
> {
  const { notificationPermission, launchSource } = getPreviewParameters();
  const scheduler = createMemoryReminderScheduler({ permission: notificationPermission, showPrompt });
  subscribeToForeground(() => scheduler.setPermission(getPreviewParameters().notificationPermission));
  if (launchSource === "notification") {
    updatePreviewParameters({ launchSource: "icon" });
    scheduler.tapNotification();
  }
  return {
    reminderScheduler: scheduler,
    reminderRegistry: scheduler.registry,
    notificationResponses: scheduler.responses,
  };
}
