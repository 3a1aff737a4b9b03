import fc from "fast-check";
import times from "lodash-es/times";
import { getRecord } from "@/db/record-queries";
import { upsertRecord } from "@/db/records";
import { buildColor, buildPhoto, buildRecord } from "@/test/support/builders";
import { createTestAdapters } from "@/test/support/test-adapters";

const RING_NAIL = { hand: "left", finger: "ring", colorId: null, note: "Gems" };

function storeAndRead({ database }, record) {
  return database.write(async (transaction) => {
    await upsertRecord(transaction, record);
    return getRecord(transaction, record.id);
  });
}

test("a record with every field set is read back unchanged", async () => {
  const colors = [buildColor({ brand: "Atelier", code: "007" }), buildColor()];
  const record = buildRecord({
    salonName: "Studio Iris",
    technician: "Mina",
    type: "gel",
    shape: "almond",
    length: "extra-long",
    technique: "Marble",
    price: 999_999_999_000,
    currency: "KWD",
    wearRating: 5,
    finishRating: 4,
    designRating: 3,
    notes: "Two\nlines",
    favorite: true,
    imported: true,
    ratingReminderAt: "2025-03-24T12:00:00.000Z",
    tagNames: ["Wedding", "Autumn"],
    photos: [buildPhoto({ role: "before", assetId: "ph://1", takenAt: "2025-03-01T10:00:00.000Z" }), buildPhoto()],
    colors,
    nails: [{ ...RING_NAIL, hand: "right", colorId: colors[1].id }, RING_NAIL],
  });
  expect(await storeAndRead(await createTestAdapters(), record)).toEqual(record);
});

test("any text is stored literally", async () => {
  const adapters = await createTestAdapters();
  const textArbitrary = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("'); DROP TABLE records; --", "null", "1.0", '{"a":1}', "[1]", "\\u0041"),
  );
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const record = buildRecord({ id: "record", notes: text, colors: [buildColor({ code: text })] });
      expect(await storeAndRead(adapters, record)).toEqual(record);
    }),
  );
});

test.each([
  ["an impossible date", { date: "2025-02-30" }],
  ["a rating of 6", { wearRating: 6 }],
  ["an unknown shape", { shape: "lipstick" }],
  ["a negative price", { price: -1 }],
  ["a 13th photo", { photos: times(13, () => buildPhoto()) }],
  ["a 21st color", { colors: times(21, () => buildColor()) }],
  ["a malformed hex value", { colors: [buildColor({ hex: "red" })] }],
  ["two entries for one nail", { nails: [RING_NAIL, RING_NAIL] }],
  ["a nail with an unknown color", { nails: [{ ...RING_NAIL, colorId: "unknown" }] }],
  ["an unknown source record", { sourceRecordId: "unknown" }],
])("the schema rejects %s", async (_, fields) => {
  await expect(storeAndRead(await createTestAdapters(), buildRecord(fields))).rejects.toThrow("constraint failed");
});
