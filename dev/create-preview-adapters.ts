import type { Adapters } from "@/adapters/adapters";
import type { SqlConnection } from "@/adapters/database";
import { openSqliteConnection } from "@/adapters/expo/sqlite-connection";
import { createDatabase } from "@/db/database";
import { getPreviewParameters } from "@/dev/preview-parameters";
import { alertDialogs } from "@/dev/stand-ins/alert-dialogs";
import { CalendarDatePicker } from "@/dev/stand-ins/calendar-date-picker";
import { downloadBackupStorage } from "@/dev/stand-ins/download-backup-storage";
import { fileChooserPhotoPicker } from "@/dev/stand-ins/file-chooser-photo-picker";
import { type IndexedDbPhotoStorage, openIndexedDbPhotoStorage } from "@/dev/stand-ins/indexed-db-photo-storage";
import { openPreviewSettings } from "@/dev/stand-ins/open-preview-settings";
import { createPreviewClock } from "@/dev/stand-ins/preview-clock";
import { createPreviewLocale } from "@/dev/stand-ins/preview-locale";
import { previewMoreApps } from "@/dev/stand-ins/preview-more-apps";
import { createPreviewPhotoLibrary } from "@/dev/stand-ins/preview-photo-library";
import { createPreviewReminders } from "@/dev/stand-ins/preview-reminders";

export interface PreviewAdapters extends Adapters {
  photoStorage: IndexedDbPhotoStorage;
}

async function openPreviewConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  // A browser pays about 2 ms per page access, whatever the page size.
  await connection.executeScript("PRAGMA page_size = 65536; PRAGMA temp_store = MEMORY;");
  return connection;
}

export async function createPreviewAdapters(): Promise<PreviewAdapters> {
  const parameters = getPreviewParameters();
  const clock = createPreviewClock(parameters.currentDate);
  const photoStorage = await openIndexedDbPhotoStorage(clock);
  return {
    database: createDatabase(openPreviewConnection),
    photoStorage,
    photoPicker: fileChooserPhotoPicker,
    photoLibrary: createPreviewPhotoLibrary(clock),
    ...createPreviewReminders(),
    backupStorage: downloadBackupStorage,
    moreApps: previewMoreApps,
    dialogs: alertDialogs,
    DatePicker: CalendarDatePicker,
    clock,
    locale: createPreviewLocale(parameters.regionCode),
    generateId: () => crypto.randomUUID(),
    openSettings: openPreviewSettings,
  };
}
