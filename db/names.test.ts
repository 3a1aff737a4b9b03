import { listJournalTags } from "@/db/journal";
import { listNames, listNameUsages } from "@/db/names";
import { listSalonStatistics } from "@/db/trends";
import { buildRecord } from "@/test/support/builders";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

test.each([
  ["listNames", (transaction) => listNames(transaction, "salons")],
  ["listNameUsages", (transaction) => listNameUsages(transaction, "tags")],
  ["listJournalTags", listJournalTags],
  ["listSalonStatistics", listSalonStatistics],
])("%s sorts an accented letter with its base letter", async (_, query) => {
  const adapters = await createTestAdapters();
  const records = ["Zen", "Été", "fall", "Date"].map((name) => buildRecord({ salonName: name, tagNames: [name] }));
  await seedRecords(adapters, records);
  const rows = await adapters.database.read<({ name: string } | string)[]>(query);
  expect(rows.map((row) => (typeof row === "string" ? row : row.name))).toEqual(["Date", "Été", "fall", "Zen"]);
});
