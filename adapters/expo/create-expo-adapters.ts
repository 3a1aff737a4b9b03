import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { defaultDatabaseDirectory } from "expo-sqlite";
import type { Adapters } from "@/adapters/adapters";
import type { SqlConnection } from "@/adapters/database";
import { excludeFromBackup } from "@/adapters/expo/backup-exclusion";
import { deleteInterruptedBackup, expoBackupStorage } from "@/adapters/expo/backup-storage";
import { NativeDatePicker } from "@/adapters/expo/date-picker";
import { readDeviceLocale } from "@/adapters/expo/device-locale";
import { nativeDialogs } from "@/adapters/expo/dialogs";
import { createExpoMoreApps } from "@/adapters/expo/more-apps";
import { createExpoNotificationResponses } from "@/adapters/expo/notification-responses";
import { expoPhotoLibrary } from "@/adapters/expo/photo-library";
import { expoPhotoPicker } from "@/adapters/expo/photo-picker";
import { expoPhotoStorage, photoDirectory } from "@/adapters/expo/photo-storage";
import { createExpoReminderScheduler } from "@/adapters/expo/reminder-scheduler";
import { openSqliteConnection } from "@/adapters/expo/sqlite-connection";
import { createDatabase } from "@/db/database";

/** Runs when the database opens, so that a failure reaches the start-up screen and its Retry button. */
async function openDeviceStorage(): Promise<SqlConnection> {
  photoDirectory.create({ intermediates: true, idempotent: true });
  const connection = await openSqliteConnection();
  await excludeFromBackup([photoDirectory.uri, defaultDatabaseDirectory]);
  return connection;
}

export function createExpoAdapters(): Adapters {
  // A restore refuses a partial file that cannot be deleted.
  deleteInterruptedBackup().catch(() => undefined);
  const reminderScheduler = createExpoReminderScheduler();
  return {
    database: createDatabase(openDeviceStorage),
    photoStorage: expoPhotoStorage,
    photoPicker: expoPhotoPicker,
    photoLibrary: expoPhotoLibrary,
    reminderScheduler,
    reminderRegistry: reminderScheduler.registry,
    notificationResponses: createExpoNotificationResponses(),
    backupStorage: expoBackupStorage,
    moreApps: createExpoMoreApps(process.env.EXPO_PUBLIC_MORE_APPS_URL),
    dialogs: nativeDialogs,
    DatePicker: NativeDatePicker,
    clock: { getCurrentTime: () => new Date() },
    locale: readDeviceLocale(),
    generateId: randomUUID,
    openSettings,
  };
}
