import fc from "fast-check";
import { listDrafts, upsertDraft } from "@/db/drafts";
import { getIdea, upsertIdea } from "@/db/ideas";
import { listJournalPage } from "@/db/journal";
import { listNames, listNameUsages } from "@/db/names";
import { insertRecords } from "@/db/records";
import { generateRecords } from "@/dev/demo/generate-journal";
import { createIdeaDraft } from "@/domain/idea-draft";
import { buildSearchText } from "@/domain/search-text";
import { deleteName, mergeNames, updateName } from "@/services/edit-names";
import { buildIdea, buildRecord } from "@/test/support/builders";
import { failNextWrite, readDrafts, readRecords, seedDraft } from "@/test/support/drafts";
import { createTestAdapters } from "@/test/support/test-adapters";

const RECORDS = [
  { id: "first", date: "2025-03-03", salonName: "Iris", tagNames: ["Bridal", "Chrome"] },
  { id: "second", date: "2025-03-02", salonName: "Iris", tagNames: ["Wedding", "Bridal"] },
  { id: "third", date: "2025-03-01", salonName: "Lune", tagNames: ["Wedding"] },
];

let adapters;

async function seedJournal(records) {
  adapters = await createTestAdapters();
  await adapters.database.write(async (transaction) => {
    await insertRecords(transaction, records.map(buildRecord));
    await upsertIdea(transaction, buildIdea({ id: "idea", tagNames: ["Bridal", "Wedding"] }));
  });
}

const readUsages = (table) => adapters.database.read((transaction) => listNameUsages(transaction, table));
const readNames = (table) => adapters.database.read((transaction) => listNames(transaction, table));
const readIdea = () => adapters.database.read((transaction) => getIdea(transaction, "idea"));
const readField = async (field) => (await readRecords(adapters)).map((record) => record[field]);
const findId = async (table, name) => (await readUsages(table)).find((usage) => usage.name === name).id;
const renameByName = async (table, name, text) => updateName(adapters, table, await findId(table, name), text);
const deleteByName = async (table, name) => deleteName(adapters, table, await findId(table, name));

async function mergeByName(table, sourceName, targetName) {
  const ids = { sourceId: await findId(table, sourceName), targetId: await findId(table, targetName) };
  await mergeNames(adapters, table, ids);
}

async function searchRecordIds(searchText) {
  const page = await adapters.database.read((transaction) =>
    listJournalPage(transaction, { searchText }, { limit: 9 }),
  );
  return page.map((record) => record.id);
}

async function expectCurrentSearchTexts() {
  const rows = await adapters.database.read((transaction) =>
    transaction.execute("SELECT id, search_text FROM records"),
  );
  const expectedEntries = (await readRecords(adapters)).map((record) => [record.id, buildSearchText(record)]);
  expect(new Map(rows.map((row) => [row.id, row.search_text]))).toEqual(new Map(expectedEntries));
}

beforeEach(() => seedJournal(RECORDS));

describe("usage counts", () => {
  test("a salon counts its records", async () => {
    expect(await readUsages("salons")).toMatchObject([
      { name: "Iris", recordCount: 2, ideaCount: 0 },
      { name: "Lune", recordCount: 1, ideaCount: 0 },
    ]);
  });

  test("a tag counts its records and its ideas", async () => {
    expect((await readUsages("tags"))[0]).toMatchObject({ name: "Bridal", recordCount: 2, ideaCount: 1 });
  });
});

describe.each([
  { table: "salons", name: "Iris", otherName: "Lune" },
  { table: "tags", name: "Bridal", otherName: "Wedding" },
])("$table", ({ table, name, otherName }) => {
  test("after a rename, search finds the new name and not the old one", async () => {
    await renameByName(table, name, "Café Opal");
    expect(await searchRecordIds("cafe opal")).toEqual(["first", "second"]);
    expect(await searchRecordIds(name)).toEqual([]);
  });

  test("after a merge, search finds the target and not the source", async () => {
    await mergeByName(table, name, otherName);
    expect(await searchRecordIds(otherName)).toEqual(["first", "second", "third"]);
    expect(await searchRecordIds(name)).toEqual([]);
  });

  test("after a deletion, search does not find the name", async () => {
    await deleteByName(table, name);
    expect(await searchRecordIds(name)).toEqual([]);
  });

  test("a merge deletes the source", async () => {
    await mergeByName(table, name, otherName);
    expect(await readNames(table)).not.toContain(name);
  });

  test("a change of case alone is a rename", async () => {
    await renameByName(table, name, name.toUpperCase());
    expect(await readNames(table)).toContain(name.toUpperCase());
  });

  test("a rename to the name of another row is refused, whatever its case and spacing", async () => {
    await expect(renameByName(table, name, ` ${otherName.toUpperCase()} `)).rejects.toThrow("is already in your list");
  });

  test("a merge into itself is refused", async () => {
    await expect(mergeByName(table, name, name)).rejects.toThrow("sourceId and targetId");
  });

  test("a merge into a missing row is refused", async () => {
    const ids = { sourceId: await findId(table, name), targetId: "missing" };
    await expect(mergeNames(adapters, table, ids)).rejects.toThrow('no row with id "missing"');
  });

  test("a failed merge changes neither the names nor the search results", async () => {
    failNextWrite(adapters);
    await expect(mergeByName(table, name, otherName)).rejects.toThrow("disk I/O error");
    expect(await readNames(table)).toContain(name);
    expect(await searchRecordIds(name)).toEqual(["first", "second"]);
  });
});

test.each([
  ["  Opal   Nails ", "Opal Nails"],
  [`O'Hara "50%"; --`, `O'Hara "50%"; --`],
  ["💅🏽".repeat(100), "💅🏽".repeat(100)],
])("a valid name is stored with only its whitespace changed (%#)", async (text, expectedName) => {
  await renameByName("salons", "Lune", text);
  expect(await readField("salonName")).toEqual(["Iris", "Iris", expectedName]);
});

test.each([
  ["   ", "Enter a name."],
  ["a".repeat(101), "A salon name can have up to 100 characters."],
])("an invalid name is refused with its cause (%#)", async (text, expectedMessage) => {
  await expect(renameByName("salons", "Iris", text)).rejects.toThrow(expectedMessage);
});

test("search still finds the old name where the notes contain it", async () => {
  await seedJournal([{ id: "first", salonName: "Iris", notes: "Iris petals on the thumb" }]);
  await renameByName("salons", "Iris", "Opal");
  expect(await searchRecordIds("iris")).toEqual(["first"]);
});

test("merging tags leaves one link on a record or idea that had both", async () => {
  await mergeByName("tags", "Bridal", "Wedding");
  expect(await readField("tagNames")).toEqual([["Wedding", "Chrome"], ["Wedding"], ["Wedding"]]);
  expect((await readIdea()).tagNames).toEqual(["Wedding"]);
});

test("merging tags gives the target to an idea that had only the source", async () => {
  await mergeByName("tags", "Bridal", "Chrome");
  expect((await readIdea()).tagNames).toEqual(["Chrome", "Wedding"]);
});

test("deleting a salon keeps its records", async () => {
  await deleteByName("salons", "Iris");
  expect(await readField("salonName")).toEqual([null, null, "Lune"]);
});

test("deleting a tag keeps its records and ideas, and their other tags", async () => {
  await deleteByName("tags", "Bridal");
  expect(await readField("tagNames")).toEqual([["Chrome"], ["Wedding"], ["Wedding"]]);
  expect((await readIdea()).tagNames).toEqual(["Wedding"]);
});

describe("drafts", () => {
  test("a rename changes the salon of a draft, and no other field", async () => {
    const draft = await seedDraft(adapters, {}, { salonName: "iris", notes: "Iris", tagNames: ["Iris"] });
    await renameByName("salons", "Iris", "Opal");
    expect(await readDrafts(adapters)).toEqual([{ ...draft, fields: { ...draft.fields, salonName: "Opal" } }]);
  });

  test("a deletion clears the salon of a draft", async () => {
    await seedDraft(adapters, {}, { salonName: "Iris" });
    await deleteByName("salons", "Iris");
    expect((await readDrafts(adapters))[0].fields.salonName).toBeNull();
  });

  test("a merge leaves one tag on a draft that had both", async () => {
    await seedDraft(adapters, {}, { tagNames: ["Bridal", "Chrome", "Wedding"] });
    await mergeByName("tags", "Bridal", "Wedding");
    expect((await readDrafts(adapters))[0].fields.tagNames).toEqual(["Wedding", "Chrome"]);
  });

  test("a deletion removes the tag from an idea draft", async () => {
    const draft = { id: "idea", kind: "idea", content: createIdeaDraft(await readIdea()), photos: [], updatedAt: "" };
    await adapters.database.writeDraft((transaction) => upsertDraft(transaction, draft));
    await deleteByName("tags", "Bridal");
    const [storedDraft] = await adapters.database.read((transaction) => listDrafts(transaction, "idea"));
    expect(storedDraft.fields.tagNames).toEqual(["Wedding"]);
  });
});

test("a rename rebuilds the search text of more records than one batch holds", async () => {
  const records = generateRecords({ recordCount: 520, seed: 1, currentDate: "2025-03-10" });
  await seedJournal(records.map((record) => ({ ...record, salonName: "Iris" })));
  await renameByName("salons", "Iris", "Opal");
  await expectCurrentSearchTexts();
});

test("after any edit, the search text of every record equals the text that saving it would store", async () => {
  const editArbitrary = fc.record({
    seed: fc.nat(),
    table: fc.constantFrom("salons", "tags"),
    action: fc.constantFrom("rename", "merge", "delete"),
    text: fc.string({ unit: "grapheme", maxLength: 20 }),
  });
  const property = fc.asyncProperty(editArbitrary, async ({ seed, table, action, text }) => {
    await seedJournal(generateRecords({ recordCount: 20, seed, currentDate: "2025-03-10" }));
    const [sourceName, targetName] = await readNames(table);
    await {
      rename: () => renameByName(table, sourceName, `New ${text}`),
      merge: () => mergeByName(table, sourceName, targetName),
      delete: () => deleteByName(table, sourceName),
    }[action]();
    await expectCurrentSearchTexts();
  });
  await fc.assert(property, { numRuns: 25 });
});
