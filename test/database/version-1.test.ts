import { readFileSync } from "node:fs";
import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { readJournalSnapshot } from "@/db/backup";
import { getIdea } from "@/db/ideas";
import { listJournalPage } from "@/db/journal";
import { listNames, resolveNames } from "@/db/names";
import { listPolishes } from "@/db/polishes";
import { getRecord } from "@/db/record-queries";
import { openIdeaDraft, saveIdea } from "@/services/idea-drafts";
import { openRecordDraft } from "@/services/open-record-draft";
import { saveRecord } from "@/services/save-record";
import { loadSettings } from "@/services/settings";
import { buildPhoto } from "@/test/support/builders";
import { seedPhotoFiles } from "@/test/support/seed";
import { openDevice, runLaunchTasks, type TestDevice } from "@/test/support/test-device";

// Users hold data like this. Never regenerate a released fixture: add one for each new schema version.
const FIXTURE_PATH = join(__dirname, "../fixtures/database-version-1");
/** Only drafts reference photo-7 and photo-8. */
const PHOTO_IDS = ["photo-1", "photo-2", "photo-3", "photo-4", "photo-7", "photo-8"];

let device: TestDevice;

beforeEach(async () => {
  device = await openDevice(new Uint8Array(readFileSync(`${FIXTURE_PATH}.db`)));
  await seedPhotoFiles(
    device,
    PHOTO_IDS.map((id) => buildPhoto({ id })),
  );
  await runLaunchTasks(device);
});

function readSchema({ connection }: TestDevice) {
  return connection.execute("SELECT type, name, sql FROM sqlite_schema ORDER BY name");
}

async function saveRecordDraft(draftId: string) {
  await saveRecord(device, (await openRecordDraft(device, { draftId }, "USD"))!.draft);
  return device.database.read((transaction) => getRecord(transaction, draftId));
}

test("the migrated schema equals that of a new database", async () => {
  expect(await readSchema(device)).toEqual(await readSchema(await openDevice()));
});

test("every record, idea, salon and tag is read", async () => {
  const expectedJournal = JSON.parse(readFileSync(`${FIXTURE_PATH}.expected.json`, "utf8"));
  expect(await device.database.read(readJournalSnapshot)).toEqual(expectedJournal);
});

test("the settings are read", async () => {
  await AsyncStorage.setItem("settings", readFileSync(`${FIXTURE_PATH}.settings.json`, "utf8"));
  expect(await loadSettings(device)).toEqual({
    defaultCurrency: "EUR",
    reminderDelayDays: 21,
    lastBackupAt: "2025-03-02T10:00:00.000Z",
  });
});

test("the launch keeps both files of every photo", () => {
  expect(device.photoStorage.getFileNames()).toHaveLength(12);
});

test("the launch schedules the pending reminder", () => {
  expect([...device.reminderScheduler.pendingReminders]).toEqual([["record-3", new Date("2025-03-22T12:00:00.000Z")]]);
});

test("a search matches the stored search text", async () => {
  const filter = { searchText: "CAFE eclat wedding gems" };
  const page = await device.database.read((transaction) => listJournalPage(transaction, filter, { limit: 10 }));
  expect(page).toMatchObject([{ id: "record-1", coverFileName: "photo-2.jpg" }]);
});

test("the stored polish keys group the spellings of a polish", async () => {
  expect(await device.database.read(listPolishes)).toMatchObject([
    { code: "a1", wornCount: 2 },
    { hex: "#0F5F48", wornCount: 1 },
  ]);
});

test("the stored name keys match another spelling of a name", async () => {
  await device.database.write((transaction) => resolveNames(transaction, "salons", ["CAFÉ IRIS"]));
  const salonNames = await device.database.read((transaction) => listNames(transaction, "salons"));
  expect(salonNames).toEqual(["Café Iris", "Unused Salon"]);
});

test("the draft of a new record is continued and saved", async () => {
  expect(await saveRecordDraft("record-4")).toMatchObject({
    date: "2025-03-05",
    sourceRecordId: "record-1",
    salonName: "Café Iris",
    price: 5250,
    currency: "EUR",
    notes: "Unsaved notes",
    designRating: 5,
    tagNames: ["Wedding", "Office"],
    photos: [{ fileName: "photo-7.jpg", role: "closeup" }, { role: "before" }, { role: "finished" }],
    colors: [
      { id: "color-5", hex: "#C8102E" },
      { id: "color-6", hex: "#0F5F48" },
    ],
    nails: [
      { colorId: "color-6", note: "Gems at base" },
      { colorId: null, note: "Repaired" },
    ],
  });
});

test("the draft of an edit is continued and saved", async () => {
  expect(await saveRecordDraft("record-2")).toMatchObject({ technician: "Noor", salonName: "Lune", price: 0 });
});

test("the draft of an idea is continued and saved", async () => {
  const opened = await device.database.read((transaction) => openIdeaDraft(transaction, "idea-3"));
  await saveIdea(device, opened!.draft);
  expect(await device.database.read((transaction) => getIdea(transaction, "idea-3"))).toMatchObject({
    title: "Tortoiseshell",
    notes: "For autumn",
    pin: "someday",
    tagNames: ["Office", "Autumn"],
    photos: [{ fileName: "photo-8.jpg" }],
  });
});
