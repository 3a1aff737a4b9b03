import { randomUUID } from "node:crypto";
import { getIdeaPrefill, getSuggestedDate, getWearAgainPrefill, insertPhoto } from "@/domain/draft-prefill";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { buildDraft } from "@/test/support/drafts";

describe("getWearAgainPrefill", () => {
  test("carries only the look and the setup", () => {
    expect(Object.keys(getWearAgainPrefill(buildRecord(), randomUUID)).sort()).toEqual(
      "colors length nails photos salonName shape sourceRecordId tagNames technician technique type".split(" "),
    );
  });

  test("remaps nails to the copied colors", () => {
    const source = buildRecord({
      colors: [buildColor({ id: "base" }), buildColor({ id: "accent" })],
      nails: [
        { hand: "left", finger: "ring", colorId: "accent", note: "" },
        { hand: "left", finger: "thumb", colorId: null, note: "Gem" },
      ],
    });
    const { colors, nails } = getWearAgainPrefill(source, randomUUID);
    expect(colors![1]!.id).not.toBe("accent");
    expect(nails!.map((nail) => nail.colorId)).toEqual([colors![1]!.id, null]);
  });

  test("a copied photo has a new id and no library asset id", () => {
    const photo = buildPhoto({ assetId: "ph://1" });
    const { photos } = getWearAgainPrefill(buildRecord({ photos: [photo] }), () => "copy");
    expect(photos).toEqual([{ ...photo, id: "copy", assetId: null }]);
  });
});

test.each([
  ["Chrome", "Short", "Chrome\n\nShort"],
  ["Chrome", "", "Chrome"],
  ["", "Short", "Short"],
])("getIdeaPrefill joins the title %j and the notes %j", (title, notes, expectedNotes) => {
  expect(getIdeaPrefill(buildIdea({ title, notes }), randomUUID).notes).toBe(expectedNotes);
});

describe("insertPhoto", () => {
  const [initialPhoto, firstPhoto, secondPhoto] = [buildPhoto(), buildPhoto(), buildPhoto()];
  const record = buildRecord({ photos: [initialPhoto] });

  test.each(["wear-again", "idea"] as const)("new photos go before the copied ones of a %s draft", (origin) => {
    const draft = buildDraft({ photos: [firstPhoto, initialPhoto] }, origin, record);
    expect(insertPhoto(draft, secondPhoto)).toEqual([firstPhoto, secondPhoto, initialPhoto]);
  });

  test("a new photo goes last in an edit", () => {
    expect(insertPhoto(buildDraft({}, "edit", record), firstPhoto)).toEqual([initialPhoto, firstPhoto]);
  });
});

describe("getSuggestedDate", () => {
  const buildPhotos = (day) => [buildPhoto({ takenAt: new Date(2025, 2, day, 23, 59).toISOString() })];

  test("is the local day of an earlier photo", () => {
    expect(getSuggestedDate(buildDraft({ photos: buildPhotos(1) }))).toBe("2025-03-01");
  });

  test.each([
    ["a photo from today", buildDraft({ photos: buildPhotos(10) })],
    ["a photo from the future", buildDraft({ photos: buildPhotos(11) })],
    ["an undated photo", buildDraft({ photos: [buildPhoto()] })],
    ["a date that the user chose", buildDraft({ photos: buildPhotos(1), date: "2025-03-05" })],
    ["a saved record", buildDraft({ photos: buildPhotos(1) }, "edit")],
    ["a copied photo", buildDraft({}, "wear-again", buildRecord({ date: "2025-03-10", photos: buildPhotos(1) }))],
  ])("is null for %s", (_name, draft) => {
    expect(getSuggestedDate(draft)).toBeNull();
  });
});
