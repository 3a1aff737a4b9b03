import { createRecordDraft, hasDraftChanges, rebaseDraft, validateRecordDraft } from "@/domain/record-draft";
import { polishFormSchema } from "@/domain/record-schema";
import { buildColor, buildPhoto, buildRecord } from "@/test/support/builders";
import { buildDraft } from "@/test/support/drafts";

const CONTEXT = { currentDate: "2025-03-10", decimalSeparator: "." };
const validateChanges = (changes) => validateRecordDraft(buildDraft({ photos: [buildPhoto()], ...changes }), CONTEXT);

describe("validateRecordDraft", () => {
  test("a photo alone is valid", () => {
    expect(validateChanges({}).errors).toBeUndefined();
  });

  test("a color alone is valid", () => {
    expect(validateChanges({ photos: [], colors: [buildColor()] }).errors).toBeUndefined();
  });

  test.each([
    ["no photo and no color", { photos: [] }, { photos: "Add a photo or a color" }],
    ["a future date", { date: "2025-03-11" }, { date: "The date can’t be in the future." }],
    ["a date that does not exist", { date: "2025-02-30" }, { date: "Choose a date." }],
    [
      "13 photos",
      { photos: Array.from({ length: 13 }, () => buildPhoto()) },
      { photos: "You can add up to 12 photos." },
    ],
    [
      "21 colors",
      { colors: Array.from({ length: 21 }, () => buildColor()) },
      { colors: "You can add up to 20 colors." },
    ],
    ["a negative price", { priceText: "-5" }, { price: "A price can’t be negative." }],
    ["long notes", { notes: "a".repeat(10_001) }, { notes: "Notes can have up to 10,000 characters." }],
    ["a long technique", { technique: "a".repeat(501) }, { technique: "The technique can have up to 500 characters." }],
  ])("refuses %s", (_name, changes, expectedErrors) => {
    expect(validateChanges(changes).errors).toEqual(expectedErrors);
  });

  test("reports every invalid field at once", () => {
    const { errors } = validateChanges({ photos: [], priceText: "abc", notes: "a".repeat(10_001) });
    expect(Object.keys(errors!).sort()).toEqual(["notes", "photos", "price"]);
  });

  test("accepts an unchanged date that is in the future after travel to an earlier time zone", () => {
    const draft = buildDraft({ notes: "Edited in Honolulu" }, "edit", buildRecord({ date: "2025-03-10" }));
    expect(validateRecordDraft(draft, { ...CONTEXT, currentDate: "2025-03-09" }).fields?.date).toBe("2025-03-10");
  });

  test("counts graphemes toward a limit", () => {
    expect(validateChanges({ technique: "💅🏽".repeat(500) }).errors).toBeUndefined();
  });

  test("normalizes names, tags and the price", () => {
    const { fields } = validateChanges({ technician: "  Mei   Lin ", tagNames: ["Café", " CAFÉ"], priceText: "45,5" });
    expect(fields).toMatchObject({ technician: "Mei Lin", tagNames: ["Café"], price: 4550 });
  });

  test("drops a nail that has only whitespace as its note", () => {
    const nails = [{ hand: "left", finger: "ring", colorId: null, note: "  " }];
    expect(validateChanges({ nails }).fields?.nails).toEqual([]);
  });
});

describe("createRecordDraft", () => {
  test("shows the price with the device's decimal separator", () => {
    expect(createRecordDraft("edit", buildRecord({ price: 4550 }), ",").fields.priceText).toBe("45,50");
  });

  test("has no changes after a round trip through JSON", () => {
    expect(hasDraftChanges(JSON.parse(JSON.stringify(buildDraft())))).toBe(false);
  });
});

test("rebaseDraft combines the draft's changes with newer stored values", () => {
  const record = buildRecord();
  const draft = rebaseDraft(buildDraft({ notes: "Typed" }, "edit", record), { ...record, wearRating: 5 }, ".");
  expect(draft.fields).toMatchObject({ notes: "Typed", wearRating: 5 });
});

describe("polishFormSchema", () => {
  const parseHexText = (hex) => polishFormSchema.safeParse({ brand: "", code: "", hex });

  test.each(["#aa2255", " AA2255 ", "#a25", "＃ＡＡ２２５５"])("reads %j as #AA2255", (text) => {
    expect(parseHexText(text).data?.hex).toBe("#AA2255");
  });

  test.each([
    ["", "Choose a shade."],
    ["#12", "Enter a color like #C2255C."],
    ["red", "Enter a color like #C2255C."],
  ])("refuses %j", (text, expectedMessage) => {
    expect(parseHexText(text).error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
  });
});
