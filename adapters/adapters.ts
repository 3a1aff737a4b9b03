import type { ComponentType } from "react";
import type { BackupStorage } from "@/adapters/backup-storage";
import type { Database } from "@/adapters/database";
import type { DatePickerProps } from "@/adapters/date-picker";
import type { DeviceLocale } from "@/adapters/device-locale";
import type { Dialogs } from "@/adapters/dialogs";
import type { MoreApps } from "@/adapters/more-apps";
import type { NotificationResponses } from "@/adapters/notification-responses";
import type { PhotoLibrary } from "@/adapters/photo-library";
import type { PhotoPicker } from "@/adapters/photo-picker";
import type { PhotoStorage } from "@/adapters/photo-storage";
import type { ReminderRegistry } from "@/adapters/reminder-registry";
import type { ReminderScheduler } from "@/adapters/reminder-scheduler";

/** The capabilities that differ between the phone, the preview and tests. An entry point builds one instance. */
export interface Adapters {
  database: Database;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  photoLibrary: PhotoLibrary;
  reminderScheduler: ReminderScheduler;
  reminderRegistry: ReminderRegistry;
  notificationResponses: NotificationResponses;
  backupStorage: BackupStorage;
  moreApps: MoreApps;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  clock: { getCurrentTime(): Date };
  locale: DeviceLocale;
  /** Returns a new lowercase UUID. */
  generateId: () => string;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}
