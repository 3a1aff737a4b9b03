import { listDueRecordIds } from "@/db/reminders";
import { isRatingDue } from "@/domain/record";
import { reconcileReminders, scheduleImportReminder } from "@/services/reminders";
import { buildRecord } from "@/test/support/builders";
import { readRecords } from "@/test/support/drafts";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";
import { DEFAULT_TIME } from "@/test/support/test-clock";

const fireAt = new Date("2025-03-24T12:00").toISOString();
const pendingRecord = buildRecord({ imported: true, ratingReminderAt: fireAt });
const reminder = { recordIds: [pendingRecord.id], fireAt };

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
  await seedRecords(adapters, [pendingRecord]);
});

describe("reconcileReminders", () => {
  test("schedules a stored reminder that the scheduler lacks, and no past one", async () => {
    await seedRecords(adapters, [buildRecord({ imported: true, ratingReminderAt: DEFAULT_TIME.toISOString() })]);

    await reconcileReminders(adapters);

    expect([...adapters.reminderScheduler.pendingReminders]).toEqual([[pendingRecord.id, new Date(fireAt)]]);
  });

  test("cancels the reminders of rated and deleted records", async () => {
    await seedRecords(adapters, [{ ...pendingRecord, wearRating: 4 }]);
    await adapters.reminderScheduler.schedule(pendingRecord.id, new Date(fireAt));
    await adapters.reminderScheduler.schedule("deleted-record", new Date(fireAt));

    await reconcileReminders(adapters);

    expect(adapters.reminderScheduler.pendingReminders.size).toBe(0);
  });

  test("does not prompt", async () => {
    adapters.reminderScheduler.setPermission("undetermined");

    await reconcileReminders(adapters);

    expect(await adapters.reminderRegistry.getPermission()).toBe("undetermined");
  });

  test("clears the reminder time after a denial", async () => {
    adapters.reminderScheduler.setPermission("denied");

    await reconcileReminders(adapters);

    expect(await readRecords(adapters)).toMatchObject([{ ratingReminderAt: null }]);
  });

  test("does not write to the journal when every reminder is scheduled", async () => {
    const revision = adapters.database.getRevision();

    await reconcileReminders(adapters);

    expect(adapters.database.getRevision()).toBe(revision);
  });
});

describe("scheduleImportReminder", () => {
  test("treats a failure as a denial", async () => {
    jest.spyOn(adapters.reminderScheduler, "schedule").mockRejectedValue(new Error("Alarm limit reached"));

    expect(await scheduleImportReminder(adapters, reminder)).toBe("denied");
    expect(await readRecords(adapters)).toMatchObject([{ ratingReminderAt: null }]);
  });

  test("restores the reminder once the permission is granted", async () => {
    adapters.reminderScheduler.setPermission("undetermined");
    await scheduleImportReminder(adapters, reminder);
    adapters.reminderScheduler.setPermission("granted");

    expect(await scheduleImportReminder(adapters, reminder)).toBe("granted");
    expect(await readRecords(adapters)).toMatchObject([{ ratingReminderAt: fireAt }]);
  });
});

test("the rating queue holds exactly the records that have the Rate badge", async () => {
  const reminderTimes = [null, "2025-01-01T00:00:00.000Z", DEFAULT_TIME.toISOString(), fireAt];
  const records = reminderTimes.flatMap((ratingReminderAt) => [
    buildRecord({ ratingReminderAt, imported: true }),
    buildRecord({ ratingReminderAt, imported: true, wearRating: 3 }),
    buildRecord({ ratingReminderAt, imported: false }),
  ]);
  await seedRecords(adapters, records);

  const dueIds = await adapters.database.read((transaction) => listDueRecordIds(transaction, DEFAULT_TIME, null));

  const expectedIds = records.filter((record) => isRatingDue(record, DEFAULT_TIME)).map((record) => record.id);
  expect(dueIds.sort()).toEqual(expectedIds.sort());
});
