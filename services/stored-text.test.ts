import fc from "fast-check";
import { listJournalPage } from "@/db/journal";
import { saveRecord } from "@/services/save-record";
import { buildColor } from "@/test/support/builders";
import { buildDraft, readDrafts, readRecords, seedDraft } from "@/test/support/drafts";
import { createTestAdapters } from "@/test/support/test-adapters";

/** Saves a record that has `text` in a salon, a tag, a polish, a nail note and the notes. */
async function saveText(text: string) {
  const adapters = await createTestAdapters();
  const draft = buildDraft({
    salonName: text,
    tagNames: [text],
    notes: text,
    colors: [buildColor({ brand: text, code: text })],
    nails: [{ hand: "left", finger: "ring", colorId: null, note: text }],
  });
  await saveRecord(adapters, draft);
  return adapters;
}

test.each([
  ["a NUL character", "Ir\0is", "Iris"],
  ["an unpaired high surrogate", "Iris\uD83D", "Iris"],
  ["an unpaired low surrogate", "Ir\uDC85is", "Iris"],
  ["a surrogate pair after an unpaired surrogate", "\uD83D💅", "💅"],
  ["SQL syntax", "'); DROP TABLE tags; --", "'); DROP TABLE tags; --"],
  ["JSON syntax", '["\\u0000"]', '["\\u0000"]'],
  ["only digits", "007", "007"],
])("text with %s is stored as valid text", async (_, text, expectedText) => {
  expect(await readRecords(await saveText(text))).toMatchObject([
    {
      salonName: expectedText,
      tagNames: [expectedText],
      notes: expectedText,
      colors: [{ brand: expectedText, code: expectedText }],
      nails: [{ note: expectedText }],
    },
  ]);
});

test("a draft keeps NUL and unpaired surrogates as typed", async () => {
  const adapters = await createTestAdapters();
  const draft = await seedDraft(adapters, {}, { notes: "a\0b\uD83D" });
  expect(await readDrafts(adapters)).toEqual([draft]);
});

test("a search for any saved sequence of UTF-16 code units finds its record", async () => {
  const unit = fc.constantFrom("\0", "\uD83D", "\uDC85", "\uFEFF", "\uFFFF", "\u0301", "İ", "%", "\\", '"', " ", "a");
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (suffix) => {
      const searchText = `x${suffix}`;
      const { database } = await saveText(searchText);
      const page = await database.read((transaction) => listJournalPage(transaction, { searchText }, { limit: 1 }));
      expect(page).toHaveLength(1);
    }),
    { numRuns: 20 },
  );
});
