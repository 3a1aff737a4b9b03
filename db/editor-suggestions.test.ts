import { getLastVisitSetup, listFrequentTagNames, listTechnicians } from "@/db/editor-suggestions";
import { buildRecord } from "@/test/support/builders";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

async function queryRecords(fieldSets, query) {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, fieldSets.map(buildRecord));
  return adapters.database.read(query);
}

test("technicians are listed once, the most recently visited first", async () => {
  const fieldSets = [
    { technician: "Mina", date: "2025-01-01" },
    { technician: "Ana", date: "2025-02-01" },
    { technician: "Mina", date: "2025-03-01" },
    { technician: "" },
  ];
  expect(await queryRecords(fieldSets, listTechnicians)).toEqual(["Mina", "Ana"]);
});

test("the most used tags come first", async () => {
  const fieldSets = [{ tagNames: ["Work", "Beach", "Art"] }, { tagNames: ["Work"] }];
  expect(await queryRecords(fieldSets, (transaction) => listFrequentTagNames(transaction, 2))).toEqual(["Work", "Art"]);
});

test("the last setup skips a newer record that has none", async () => {
  const setup = { salonName: "Studio Iris", technician: "Mina", type: "gel", shape: "oval", length: null };
  const fieldSets = [{ date: "2025-01-01", type: "dip" }, { date: "2025-02-01", ...setup }, { date: "2025-03-01" }];
  expect(await queryRecords(fieldSets, getLastVisitSetup)).toEqual(setup);
});
