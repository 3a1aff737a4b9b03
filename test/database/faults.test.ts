import assert from "node:assert/strict";
import { listNameUsages, type NameTable } from "@/db/names";
import { deleteRecord } from "@/services/delete-record";
import { discardDraft } from "@/services/drafts";
import { deleteName, mergeNames, updateName } from "@/services/edit-names";
import { saveIdea } from "@/services/idea-drafts";
import { reconcileReminders } from "@/services/reminders";
import { saveRecord } from "@/services/save-record";
import { deleteIdea } from "@/services/wishlist";
import { buildArchive, restoreArchive } from "@/test/support/backup";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { seedDraft, seedIdeaDraft } from "@/test/support/drafts";
import { expectRecoveryAtEachStep, IO_ERROR, PROCESS_EXIT } from "@/test/support/fault-injection";
import { seedDoneIdea, seedIdeas } from "@/test/support/ideas";
import { readJournalState } from "@/test/support/journal-state";
import { seedRecords } from "@/test/support/seed";
import { cloneDevice, createTestDevice, runLaunchTasks, type TestDevice } from "@/test/support/test-device";

type Operation = (device: TestDevice) => Promise<unknown>;

const REMINDER_FIELDS = { imported: true, ratingReminderAt: "2025-03-24T12:00:00.000Z" };

function buildDetails(salonName: string, tagNames: string[]) {
  const color = buildColor({ brand: "Mochi", code: "A1" });
  const nails = [{ hand: "left", finger: "ring", colorId: color.id, note: "Gems" } as const];
  return { salonName, tagNames, colors: [color], nails, photos: [buildPhoto()] };
}

async function createSeededDevice() {
  const device = await createTestDevice();
  await seedDoneIdea(
    device,
    buildIdea({ tagNames: ["Party"] }),
    buildRecord({ id: "record", ...REMINDER_FIELDS, ...buildDetails("Iris", ["Party", "Office"]) }),
  );
  await seedRecords(device, [
    buildRecord({ id: "imported", ...REMINDER_FIELDS, salonName: "Lune", sourceRecordId: "record" }),
  ]);
  await seedIdeas(device, [buildIdea({ id: "idea", tagNames: ["Party"], photos: [buildPhoto()] })]);
  await reconcileReminders(device);
  return device;
}

function prepareRecordSave(target, changes) {
  return async (device: TestDevice): Promise<Operation> => {
    const draft = await seedDraft(device, target, changes);
    return async (adapters) => expect(await saveRecord(adapters, draft)).toBeNull();
  };
}

function prepareIdeaSave(ideaId: string) {
  return async (device: TestDevice): Promise<Operation> => {
    const draft = await seedIdeaDraft(device, ideaId, { pin: "next", tagNames: ["Bridal"], photos: [buildPhoto()] });
    return async (adapters) => expect(await saveIdea(adapters, draft)).toBeNull();
  };
}

/** Gives the record and the idea an unsaved edit with a photo of its own. */
function prepareWithDrafts(operation: Operation) {
  return async (device: TestDevice) => {
    await seedDraft(device, { recordId: "record" }, { photos: [buildPhoto()] });
    await seedIdeaDraft(device, "idea", { photos: [buildPhoto()] });
    return operation;
  };
}

function prepareNameEdit(table: NameTable, editName) {
  return async (device: TestDevice): Promise<Operation> => {
    await seedDraft(device, { recordId: "record" }, { notes: "Unsaved" });
    const [source, target] = await device.database.read((transaction) => listNameUsages(transaction, table));
    return (adapters) => editName(adapters, table, source!.id, target!.id);
  };
}

async function prepareRestore(): Promise<Operation> {
  const archive = await buildArchive({
    records: [buildRecord({ id: "record" }), buildRecord({ ...REMINDER_FIELDS, ...buildDetails("Opal", ["Party"]) })],
    ideas: [buildIdea({ photos: [buildPhoto()] })],
  });
  return (adapters) => restoreArchive(adapters, archive);
}

const renameRow = (adapters, table, id) => updateName(adapters, table, id, "Renamed");
const mergeRows = (adapters, table, sourceId, targetId) => mergeNames(adapters, table, { sourceId, targetId });

/** Each function adds what its operation needs to the seeded device, and returns the operation. */
const SCENARIOS: Record<string, (device: TestDevice) => Promise<Operation>> = {
  "saving a new record": prepareRecordSave({}, buildDetails("Opal", ["Party", "Bridal"])),
  "editing a record": prepareRecordSave({ recordId: "imported" }, { wearRating: 4, ...buildDetails("Opal", []) }),
  "Wear Again": prepareRecordSave({ sourceRecordId: "record" }, {}),
  "marking an idea as done": prepareRecordSave({ ideaId: "idea" }, {}),
  "deleting a record": prepareWithDrafts((adapters) => deleteRecord(adapters, "record")),
  "discarding a draft": prepareWithDrafts((adapters) => discardDraft(adapters, "record")),
  "saving a new idea": prepareIdeaSave("new-idea"),
  "editing an idea": prepareIdeaSave("idea"),
  "deleting an idea": prepareWithDrafts((adapters) => deleteIdea(adapters, "idea")),
  "renaming a salon": prepareNameEdit("salons", renameRow),
  "merging salons": prepareNameEdit("salons", mergeRows),
  "deleting a salon": prepareNameEdit("salons", deleteName),
  "renaming a tag": prepareNameEdit("tags", renameRow),
  "merging tags": prepareNameEdit("tags", mergeRows),
  "deleting a tag": prepareNameEdit("tags", deleteName),
  "restoring a backup": prepareRestore,
};

async function readState(device: TestDevice) {
  return { ...(await readJournalState(device)), reminders: new Map(device.reminderScheduler.pendingReminders) };
}

/** Runs a thousand times, and `assert` is several times faster than `toEqual`. */
async function expectState(device: TestDevice, expectedState) {
  assert.deepEqual(await readState(device), expectedState);
}

describe.each(Object.entries(SCENARIOS))("%s", (_, prepareOperation) => {
  let initialDevice, runOperation, oldState, newState;

  beforeAll(async () => {
    initialDevice = await createSeededDevice();
    runOperation = await prepareOperation(initialDevice);
    const device = await cloneDevice(initialDevice);
    oldState = await readState(device);
    await runOperation(device);
    newState = await readState(device);
  });

  test("changes the journal and leaves no orphaned file", () => {
    expect(newState).not.toEqual(oldState);
    expect(newState).toMatchObject({ orphanedFileNames: [], foreignKeyViolations: [] });
  });

  async function verifyState(device: TestDevice, outcome: PromiseSettledResult<unknown>) {
    if (outcome.status === "rejected") {
      await expectState(device, oldState);
      await runOperation(device);
    } else {
      // A fault after the commit can leave a replaced file or a stale reminder until the next launch.
      await runLaunchTasks(device);
    }
    await expectState(device, newState);
  }

  test.each([IO_ERROR, PROCESS_EXIT])("is atomic and can be retried after $name at any step", (fault) =>
    expectRecoveryAtEachStep({ fault, createDevice: () => cloneDevice(initialDevice), runOperation, verifyState }),
  );
});
