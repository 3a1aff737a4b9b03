import type { Adapters } from "@/adapters/adapters";
import { createDatabase } from "@/db/database";
import { createMemoryPhotoLibrary } from "@/dev/stand-ins/memory-photo-library";
import { createMemoryReminderScheduler } from "@/dev/stand-ins/memory-reminder-scheduler";
import type { StoreListing } from "@/domain/store-listing";
import { generateTestId } from "@/test/support/generate-test-id";
import { createMemoryBackupStorage } from "@/test/support/memory-backup-storage";
import { createMemoryPhotoStorage } from "@/test/support/memory-photo-storage";
import { createScriptedDialogs } from "@/test/support/scripted-dialogs";
import { createScriptedPhotoPicker } from "@/test/support/scripted-photo-picker";
import { openSqlJsConnection } from "@/test/support/sql-js-connection";
import { createTestClock } from "@/test/support/test-clock";
import { TestDatePicker } from "@/test/support/test-date-picker";

async function openEmptyDatabase() {
  const database = createDatabase(() => openSqlJsConnection());
  await database.open();
  return database;
}

function createDefaultAdapters(database: Adapters["database"]) {
  const clock = createTestClock();
  const reminderScheduler = createMemoryReminderScheduler({ permission: "granted" });
  return {
    database,
    clock,
    photoStorage: createMemoryPhotoStorage(clock),
    photoPicker: createScriptedPhotoPicker(),
    photoLibrary: createMemoryPhotoLibrary(),
    reminderScheduler,
    reminderRegistry: reminderScheduler.registry,
    notificationResponses: reminderScheduler.responses,
    backupStorage: createMemoryBackupStorage(),
    moreApps: { list: jest.fn<Promise<StoreListing[]>, []>(async () => []) },
    dialogs: createScriptedDialogs(),
    DatePicker: TestDatePicker,
    locale: { languageTag: "en-US", regionCode: "US", currencyCode: "USD", decimalSeparator: "." },
    generateId: generateTestId,
    openSettings: jest.fn(async () => {}),
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createDefaultAdapters>;

/** Returns adapters with an empty, migrated database, no photos, a US locale and the clock at 2025-03-10. */
export async function createTestAdapters(overrides: Partial<Adapters> = {}): Promise<TestAdapters> {
  return Object.assign(createDefaultAdapters(overrides.database ?? (await openEmptyDatabase())), overrides);
}
