import { saveRecord } from "@/services/save-record";
import { buildColor } from "@/test/support/builders";
import { readRecords, seedDraft } from "@/test/support/drafts";
import { createTestAdapters } from "@/test/support/test-adapters";
import { describeInTimeZones, setTimeZone } from "@/test/support/time-zones";

async function saveNewRecordAt(time) {
  const adapters = await createTestAdapters();
  adapters.clock.setCurrentTime(time);
  await saveRecord(adapters, await seedDraft(adapters, {}, { colors: [buildColor()] }));
  return adapters;
}

describeInTimeZones(() => {
  test.each([
    [0, 1],
    [23, 59],
  ])("a record saved at %d:%d has the local date", async (hour, minute) => {
    const adapters = await saveNewRecordAt(new Date(2025, 2, 1, hour, minute));
    expect(await readRecords(adapters)).toMatchObject([{ date: "2025-03-01" }]);
  });
});

test("a record saved on March 10 in Auckland keeps its date when edited on March 9 in Honolulu", async () => {
  setTimeZone("Pacific/Auckland");
  const adapters = await saveNewRecordAt(new Date("2025-03-09T22:00Z"));
  const [{ id: recordId }] = await readRecords(adapters);

  setTimeZone("Pacific/Honolulu");
  await saveRecord(adapters, await seedDraft(adapters, { recordId }, { notes: "Edited in transit" }));

  expect(await readRecords(adapters)).toMatchObject([{ date: "2025-03-10", notes: "Edited in transit" }]);
});
