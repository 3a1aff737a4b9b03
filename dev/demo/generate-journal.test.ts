import { listRecordsById } from "@/db/record-queries";
import { insertRecords } from "@/db/records";
import { generateRecords } from "@/dev/demo/generate-journal";
import { createTestAdapters } from "@/test/support/test-adapters";

const OPTIONS = { recordCount: 200, seed: 1, currentDate: "2025-03-10" };

test("the same seed generates the same records", () => {
  expect(generateRecords(OPTIONS)).toEqual(generateRecords(OPTIONS));
});

test("another seed generates other records", () => {
  expect(generateRecords({ ...OPTIONS, seed: 2 })[0].id).not.toBe(generateRecords(OPTIONS)[0].id);
});

test("dates are within the ten years up to the current date", () => {
  const dates = generateRecords(OPTIONS).map((record) => record.date);
  expect(dates.filter((date) => date < "2015-03-10" || date > "2025-03-10")).toEqual([]);
});

test("the database stores every generated record", async () => {
  const { database } = await createTestAdapters();
  const records = generateRecords(OPTIONS);
  const recordIds = records.map((record) => record.id);

  await database.write((transaction) => insertRecords(transaction, records));

  expect(await database.read((transaction) => listRecordsById(transaction, recordIds))).toHaveLength(200);
});
