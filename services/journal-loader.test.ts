import { createJournalLoader } from "@/services/journal-loader";
import { buildRecord } from "@/test/support/builders";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

let adapters;
let loadRecords;

beforeEach(async () => {
  adapters = await createTestAdapters();
  await seedRecords(
    adapters,
    ["1", "2", "3", "4"].map((id) => buildRecord({ id, favorite: id === "1" })),
  );
  const loader = createJournalLoader(adapters);
  loadRecords = (filter, count) => adapters.database.read((transaction) => loader(transaction, filter, count));
});

const getIds = (records) => records.map((record) => record.id);

test("a larger count appends the next records", async () => {
  await loadRecords({}, 2);
  expect(getIds(await loadRecords({}, 3))).toEqual(["4", "3", "2"]);
});

test("a larger count does not fetch the loaded records again", async () => {
  const [firstRecord] = await loadRecords({}, 2);
  expect((await loadRecords({}, 3))[0]).toBe(firstRecord);
});

test("a write reloads from the first record", async () => {
  await loadRecords({}, 2);
  await seedRecords(adapters, [buildRecord({ id: "5" })]);
  expect(getIds(await loadRecords({}, 2))).toEqual(["5", "4"]);
});

test("a different filter reloads from the first record", async () => {
  await loadRecords({}, 2);
  expect(getIds(await loadRecords({ isFavorite: true }, 2))).toEqual(["1"]);
});
