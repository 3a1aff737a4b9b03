import { createBlankIdeaDraft, createIdeaDraft } from "@/domain/idea-draft";
import { persistDraft } from "@/services/drafts";
import { listIdeaDrafts, openIdeaDraft, saveIdea } from "@/services/idea-drafts";
import { moveIdea } from "@/services/wishlist";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { failNextWrite } from "@/test/support/drafts";
import { readIdeas, readIdeaTitles, seedDoneIdea, seedIdeas } from "@/test/support/ideas";
import { seedPhotoFiles } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

let adapters;
beforeEach(async () => {
  adapters = await createTestAdapters();
});

function buildIdeaDraft(changes, idea = null) {
  const draft = idea ? createIdeaDraft(idea) : createBlankIdeaDraft("new");
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

function storeDraft(draft) {
  return persistDraft(adapters, { id: draft.id, kind: "idea", content: draft, photos: draft.fields.photos });
}

function openDraft(ideaId) {
  return adapters.database.read((transaction) => openIdeaDraft(transaction, ideaId));
}

describe("saveIdea", () => {
  test("stores normalized fields", async () => {
    await saveIdea(
      adapters,
      buildIdeaDraft({ title: " Mocha   chrome ", notes: "Short\n", tagNames: ["Fall", "fall"] }),
    );
    expect(await readIdeas(adapters)).toMatchObject([{ title: "Mocha chrome", notes: "Short", tagNames: ["Fall"] }]);
  });

  test("refuses a new photo whose file is missing", async () => {
    const draft = buildIdeaDraft({ photos: [buildPhoto()] });
    await expect(saveIdea(adapters, draft)).rejects.toThrow("Photo 1 is no longer on this phone");
    expect(await readIdeas(adapters)).toEqual([]);
  });

  test("accepts a photo without a title", async () => {
    const photos = [buildPhoto()];
    await seedPhotoFiles(adapters, photos);
    await saveIdea(adapters, buildIdeaDraft({ photos }));
    expect(await readIdeas(adapters)).toMatchObject([{ title: "", photos }]);
  });

  test.each([
    [{ title: "Add a title or a photo." }, { title: "  ", notes: "Only notes" }],
    [{ title: "A title can have up to 100 characters." }, { title: "a".repeat(101) }],
    [{ notes: "Notes can have up to 10,000 characters." }, { title: "A", notes: "a".repeat(10_001) }],
    [{ photos: "You can add up to 6 photos." }, { photos: Array.from({ length: 7 }, () => buildPhoto()) }],
  ])("returns %j and stores nothing", async (expectedErrors, changes) => {
    expect(await saveIdea(adapters, buildIdeaDraft(changes))).toEqual(expectedErrors);
    expect(await readIdeas(adapters)).toEqual([]);
  });

  test("creates one idea when called twice", async () => {
    const draft = buildIdeaDraft({ title: "Chrome" });
    await Promise.all([saveIdea(adapters, draft), saveIdea(adapters, draft)]);
    expect(await readIdeas(adapters)).toHaveLength(1);
  });

  test("puts a new idea first", async () => {
    await seedIdeas(adapters, [buildIdea({ title: "A" }), buildIdea({ title: "B" })]);
    await saveIdea(adapters, buildIdeaDraft({ title: "New" }));
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["New", "A", "B"]);
  });

  test("keeps the position of an edited idea", async () => {
    const idea = buildIdea({ title: "B" });
    await seedIdeas(adapters, [buildIdea({ title: "A" }), idea]);
    await saveIdea(adapters, buildIdeaDraft({ title: "Edited" }, idea));
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["A", "Edited"]);
  });

  test("puts an idea with a changed pin first", async () => {
    const idea = buildIdea({ title: "B" });
    await seedIdeas(adapters, [buildIdea({ title: "A", pin: "next" }), idea]);
    await saveIdea(adapters, buildIdeaDraft({ pin: "next" }, idea));
    expect(await readIdeaTitles(adapters, "next")).toEqual(["B", "A"]);
  });

  test("keeps a done idea linked to its record", async () => {
    const idea = buildIdea();
    await seedDoneIdea(adapters, idea, buildRecord({ id: "record" }));
    await saveIdea(adapters, buildIdeaDraft({ title: "Edited" }, idea));
    expect(await readIdeas(adapters, "done")).toMatchObject([{ title: "Edited", recordId: "record" }]);
  });

  test("deletes the files of a removed photo", async () => {
    const idea = buildIdea({ photos: [buildPhoto()] });
    await seedIdeas(adapters, [idea]);
    await saveIdea(adapters, buildIdeaDraft({ photos: [] }, idea));
    expect(adapters.photoStorage.getFileNames()).toEqual([]);
  });

  test("accepts an unchanged idea on a full disk", async () => {
    const idea = buildIdea();
    await seedIdeas(adapters, [idea]);
    adapters.photoStorage.setAvailableBytes(0);
    expect(await saveIdea(adapters, createIdeaDraft(idea))).toBeNull();
  });

  test("deletes the stored draft", async () => {
    const draft = buildIdeaDraft({ title: "Chrome" });
    await storeDraft(draft);
    await saveIdea(adapters, draft);
    expect(await adapters.database.read(listIdeaDrafts)).toEqual([]);
  });

  test("keeps the stored draft after a failed write", async () => {
    const draft = buildIdeaDraft({ title: "Chrome" });
    await storeDraft(draft);
    failNextWrite(adapters);
    await expect(saveIdea(adapters, draft)).rejects.toThrow("disk I/O error");
    expect(await adapters.database.read(listIdeaDrafts)).toEqual([draft]);
  });
});

describe("openIdeaDraft", () => {
  test("returns null for an unknown id", async () => {
    expect(await openDraft("unknown")).toBeNull();
  });

  test("restores the draft of an idea that was never saved", async () => {
    const draft = buildIdeaDraft({ title: "Chrome" });
    await storeDraft(draft);
    expect(await openDraft(draft.id)).toEqual({ draft, isRestored: true, record: null });
  });

  test("keeps a pin that changed after the draft was stored", async () => {
    const idea = buildIdea();
    await seedIdeas(adapters, [idea]);
    await storeDraft(buildIdeaDraft({ title: "Edited" }, idea));
    await moveIdea(adapters, { ideaId: idea.id, pin: "next", index: 0 });
    expect((await openDraft(idea.id)).draft.fields).toMatchObject({ title: "Edited", pin: "next" });
  });
});
