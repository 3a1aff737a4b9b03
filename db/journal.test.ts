import fc from "fast-check";
import orderBy from "lodash-es/orderBy";
import { listJournalPage, listJournalTags, listRecordSummaries } from "@/db/journal";
import { listNames } from "@/db/names";
import { getSeason, SEASONS } from "@/domain/season";
import { buildColor, buildPhoto, buildRecord } from "@/test/support/builders";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

async function createJournal(records) {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, records);
  const { read } = adapters.database;
  const listPage = (filter, page = { limit: 100 }) => read((transaction) => listJournalPage(transaction, filter, page));
  const listIds = async (filter) => (await listPage(filter)).map((record) => record.id).sort();
  return { read, listPage, listIds };
}

async function isFound(searchText, fields) {
  const { listIds } = await createJournal([buildRecord(fields)]);
  return (await listIds({ searchText })).length === 1;
}

const dateArbitrary = fc
  .date({ min: new Date("2024-01-01"), max: new Date("2024-12-31"), noInvalidDate: true })
  .map((time) => time.toISOString().slice(0, 10));

describe("search", () => {
  test.each([
    ["cafe", { salonName: "Café" }],
    ["MINA", { technician: "Mina" }],
    ["atelier", { colors: [buildColor({ brand: "Atelier Gel" })] }],
    ["n-21", { colors: [buildColor({ code: "N-214" })] }],
    ["marb", { technique: "Marble" }],
    ["wedd", { tagNames: ["Wedding"] }],
    ["gems", { nails: [{ hand: "left", finger: "ring", colorId: null, note: "Gems at base" }] }],
    ["press-on", { type: "press-on" }],
    ["extra long", { length: "extra-long" }],
    ["alm", { shape: "almond" }],
    ["oval", { shape: "squoval", notes: "Next time oval" }],
    ["ногти", { notes: "НОГТИ" }],
    ["strasse", { salonName: "Straße" }],
    ["ﾈｲﾙ", { salonName: "ネイルサロン" }],
    ["美甲 红色", { notes: "红色猫眼美甲" }],
    ["100%", { notes: "100% chrome" }],
    ["_", { notes: "base_coat" }],
    ["O'Neil", { technician: "O’Neil" }],
    ["bubble bath,", { colors: [buildColor({ code: "Bubble Bath" })] }],
    ["“bubble bath”", { colors: [buildColor({ code: "Bubble Bath" })] }],
    ["wedding,almond.", { tagNames: ["Wedding"], shape: "almond" }],
    ["美甲，红色。", { notes: "红色猫眼美甲" }],
    ["?", { notes: "Too thick?" }],
    ["n 214", { colors: [buildColor({ code: "N-214" })] }],
    ["N214", { colors: [buildColor({ code: "N-214" })] }],
    ["N-214", { colors: [buildColor({ code: "N214" })] }],
    ["DND751", { colors: [buildColor({ brand: "DND", code: "751" })] }],
    ["O’Neil", { technician: "O'Neil" }],
    ["iris almond", { salonName: "Studio Iris", shape: "almond" }],
  ])("%j finds %j", async (searchText, fields) => {
    expect(await isFound(searchText, fields)).toBe(true);
  });

  test.each([
    ["oval", { shape: "squoval" }],
    ["シェル", { notes: "ジェル" }],
    ["100%", { notes: "100 percent" }],
    ["_", { notes: "base coat" }],
    ["?", { notes: "plain" }],
    ["1,5", { notes: "1 coat, 5 days" }],
    ["N214", { colors: [buildColor({ brand: "Neon", code: "B-214" })] }],
    ["N214", { colors: [buildColor({ brand: "Neon", code: "214" })] }],
    ["iris chrome", { salonName: "Studio Iris" }],
    ["' OR 1=1 --", { notes: "plain" }],
  ])("%j does not find %j", async (searchText, fields) => {
    expect(await isFound(searchText, fields)).toBe(false);
  });
});

test("three spellings of a salon are one salon with the first spelling", async () => {
  const { read } = await createJournal(["Café", "CAFÉ", "Cafe\u0301"].map((salonName) => buildRecord({ salonName })));
  expect(await read((transaction) => listNames(transaction, "salons"))).toEqual(["Café"]);
});

test("selected tags combine with AND", async () => {
  const { read, listIds } = await createJournal([
    buildRecord({ id: "both", tagNames: ["Wedding", "Office"] }),
    buildRecord({ id: "one", tagNames: ["Wedding"] }),
  ]);
  const tagIds = (await read(listJournalTags)).map((tag) => tag.id);
  expect(await listIds({ tagIds })).toEqual(["both"]);
});

test("the season filter agrees with getSeason in both hemispheres", async () => {
  const records = fc.sample(dateArbitrary, 40).map((date) => buildRecord({ date }));
  const { listIds } = await createJournal(records);
  await fc.assert(
    fc.asyncProperty(
      fc.subarray([...SEASONS], { minLength: 1 }),
      fc.constantFrom("US", "AU", null),
      async (seasons, regionCode) => {
        const expectedRecords = records.filter((record) => seasons.includes(getSeason(record.date, regionCode)));
        expect(await listIds({ seasons, regionCode })).toEqual(expectedRecords.map((record) => record.id).sort());
      },
    ),
  );
});

test("pages of any size list each record once, by date, creation time and id", async () => {
  const sortKeyArbitrary = fc.record({
    date: fc.constantFrom("2024-12-31", "2025-01-01"),
    createdAt: fc.constantFrom("2025-01-01T08:00:00.000Z", "2025-01-01T09:00:00.000Z"),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(sortKeyArbitrary), fc.integer({ min: 1, max: 5 }), async (sortKeys, limit) => {
      const records = sortKeys.map((sortKey) => buildRecord(sortKey));
      const { listPage } = await createJournal(records);
      const pagedRecords = [];
      for (let pageIndex = 0; pageIndex <= records.length / limit; pageIndex += 1) {
        pagedRecords.push(...(await listPage({}, { cursor: pagedRecords.at(-1), limit })));
      }
      const expectedRecords = orderBy(records, ["date", "createdAt", "id"], ["desc", "desc", "desc"]);
      expect(pagedRecords.map((record) => record.id)).toEqual(expectedRecords.map((record) => record.id));
    }),
    { numRuns: 25 },
  );
});

test.each([
  [["before", "finished", "finished"], "1.jpg"],
  [["before", "closeup"], "0.jpg"],
  [[], null],
])("the cover of photos with the roles %j is %j", async (roles, expected) => {
  const photos = roles.map((role, index) => buildPhoto({ id: String(index), role }));
  const { listPage } = await createJournal([buildRecord({ photos })]);
  expect(await listPage({})).toMatchObject([{ coverFileName: expected }]);
});

test.each([
  ["only the colors on the nails", [{ hand: "left", finger: "ring", colorId: "navy", note: "" }], ["#14405C"]],
  [
    "all colors when no nail has one",
    [{ hand: "left", finger: "ring", colorId: null, note: "Gems" }],
    ["#FFFFFF", "#14405C"],
  ],
])("a summary has %s", async (_, nails, hexes) => {
  const colors = [buildColor({ hex: "#FFFFFF" }), buildColor({ id: "navy", hex: "#14405C" })];
  const { listPage } = await createJournal([buildRecord({ colors, nails })]);
  expect(await listPage({})).toMatchObject([{ hexes }]);
});

test("summaries follow the order of the requested ids and omit unknown ids", async () => {
  const { read } = await createJournal([buildRecord({ id: "a" }), buildRecord({ id: "b" })]);
  const summaries = await read((transaction) => listRecordSummaries(transaction, ["b", "unknown", "a"]));
  expect(summaries.map((summary) => summary.id)).toEqual(["b", "a"]);
});
