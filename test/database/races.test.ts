import fc from "fast-check";
import { deleteRecord } from "@/services/delete-record";
import { discardDraft } from "@/services/drafts";
import { saveRecord } from "@/services/save-record";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { seedDraft, seedDraftPair, storeRecordDraft } from "@/test/support/drafts";
import { readJournalState } from "@/test/support/journal-state";
import { seedRecords } from "@/test/support/seed";
import { createTestDevice, type TestDevice } from "@/test/support/test-device";

/** Returns `device` with each database operation and file change delayed until `scheduler` releases it. */
function scheduleSteps(device: TestDevice, scheduler: fc.Scheduler): TestDevice {
  const { database, photoStorage } = device;
  const runStep = <Result>(step: () => Promise<Result>) => scheduler.schedule(Promise.resolve()).then(step);
  return {
    ...device,
    database: {
      ...database,
      read: (operation) => runStep(() => database.read(operation)),
      write: (operation) => runStep(() => database.write(operation)),
      writeDraft: (operation) => runStep(() => database.writeDraft(operation)),
    },
    photoStorage: {
      ...photoStorage,
      copyFile: (source, target) => runStep(() => photoStorage.copyFile(source, target)),
      deleteFile: (fileName) => runStep(() => photoStorage.deleteFile(fileName)),
    },
  };
}

const SOURCE_OPERATIONS = {
  delete: (device) => deleteRecord(device, "source"),
  replacePhoto: async (device) =>
    saveRecord(device, await seedDraft(device, { recordId: "source" }, { photos: [buildPhoto()] })),
};

const DRAFT_OPERATIONS = {
  save: saveRecord,
  saveTwice: (device, draft) => Promise.allSettled([saveRecord(device, draft), saveRecord(device, draft)]),
  discard: (device, draft) => discardDraft(device, draft.initialRecord.id),
  removePhoto: (device, draft) => storeRecordDraft(device, draft, { photos: [] }),
};

test("concurrent operations on a record and two drafts that share its photo lose no file and leave none behind", () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.constantFrom(...Object.keys(SOURCE_OPERATIONS)),
      fc.array(fc.constantFrom(...Object.keys(DRAFT_OPERATIONS)), { minLength: 2, maxLength: 2 }),
      async (scheduler, sourceOperationName, draftOperationNames) => {
        const device = await createTestDevice();
        await seedRecords(device, [buildRecord({ id: "source" })]);
        const drafts = await seedDraftPair(device, { sourceRecordId: "source" });
        const scheduledDevice = scheduleSteps(device, scheduler);

        await scheduler.waitFor(
          Promise.allSettled([
            SOURCE_OPERATIONS[sourceOperationName](scheduledDevice),
            ...draftOperationNames.map((name, index) => DRAFT_OPERATIONS[name](scheduledDevice, drafts[index])),
          ]),
        );

        expect(await readJournalState(device)).toMatchObject({ orphanedFileNames: [] });
      },
    ),
    { numRuns: 25 },
  ));
