import fc from "fast-check";
import { IDEA_PINS } from "@/domain/idea";
import { getStoredFileNames } from "@/domain/photo";
import { applyIdeaMove } from "@/domain/wishlist";
import { deleteRecord } from "@/services/delete-record";
import { saveRecord } from "@/services/save-record";
import { deleteIdea, getWishlist, listDoneIdeas, moveIdea } from "@/services/wishlist";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { failNextWrite, readRecords, seedDraft } from "@/test/support/drafts";
import { readIdeas, readIdeaTitles, seedDoneIdea, seedIdeas } from "@/test/support/ideas";
import { createTestAdapters } from "@/test/support/test-adapters";

let adapters;
beforeEach(async () => {
  adapters = await createTestAdapters();
});

describe("moveIdea", () => {
  const ideaIds = ["A", "B", "C", "D"];
  beforeEach(() =>
    seedIdeas(
      adapters,
      ideaIds.map((id) => buildIdea({ id, title: id, pin: id === "D" ? "next" : "someday" })),
    ),
  );

  test("stores the idea at the index", async () => {
    await moveIdea(adapters, { ideaId: "A", pin: "someday", index: 1 });
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["B", "A", "C"]);
  });

  test("moves the idea to the other section", async () => {
    await moveIdea(adapters, { ideaId: "B", pin: "next", index: 0 });
    expect(await readIdeaTitles(adapters, "next")).toEqual(["B", "D"]);
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["A", "C"]);
  });

  test("does not change a done idea", async () => {
    await seedDoneIdea(adapters, buildIdea({ id: "done" }), buildRecord());
    await moveIdea(adapters, { ideaId: "done", pin: "next", index: 0 });
    expect(await readIdeas(adapters, "done")).toMatchObject([{ pin: "someday" }]);
  });

  test("stores the order that applyIdeaMove predicts", async () => {
    const moves = fc.record({
      ideaId: fc.constantFrom(...ideaIds),
      pin: fc.constantFrom(...IDEA_PINS),
      index: fc.nat(5),
    });
    const property = fc.asyncProperty(moves, async (move) => {
      const expectedIdeas = applyIdeaMove(await readIdeas(adapters), move);
      await moveIdea(adapters, move);
      for (const pin of IDEA_PINS) {
        const expectedTitles = expectedIdeas.filter((idea) => idea.pin === pin).map((idea) => idea.title);
        expect(await readIdeaTitles(adapters, pin)).toEqual(expectedTitles);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe("done ideas", () => {
  test("are counted apart from the open ideas", async () => {
    await seedIdeas(adapters, [buildIdea({ title: "Open" })]);
    await seedDoneIdea(adapters, buildIdea(), buildRecord());
    expect(await adapters.database.read(getWishlist)).toMatchObject({ openIdeas: [{ title: "Open" }], doneCount: 1 });
  });

  test("are listed by the date of their record, newest first", async () => {
    for (const date of ["2025-01-10", "2025-03-01", "2024-12-24"]) {
      await seedDoneIdea(adapters, buildIdea({ title: date }), buildRecord({ date }));
    }
    const doneIdeas = await adapters.database.read(listDoneIdeas);
    expect(doneIdeas.map(({ idea }) => idea.title)).toEqual(["2025-03-01", "2025-01-10", "2024-12-24"]);
  });

  test("reopen when their record is deleted", async () => {
    await seedDoneIdea(adapters, buildIdea({ title: "Chrome" }), buildRecord({ id: "record" }));
    await deleteRecord(adapters, "record");
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["Chrome"]);
  });
});

describe("deleteIdea", () => {
  const idea = buildIdea({ photos: [buildPhoto()], tagNames: ["Wedding"] });

  test("deletes the idea and its files", async () => {
    await seedIdeas(adapters, [idea]);
    await deleteIdea(adapters, idea.id);
    expect(await readIdeas(adapters)).toEqual([]);
    expect(adapters.photoStorage.getFileNames()).toEqual([]);
  });

  test("leaves the record of a done idea whole, without its link", async () => {
    const record = buildRecord({ tagNames: ["Wedding"] });
    await seedDoneIdea(adapters, idea, record);
    await deleteIdea(adapters, idea.id);
    expect(await readRecords(adapters)).toEqual([{ ...record, fromIdeaId: null }]);
    expect(adapters.photoStorage.getFileNames()).toEqual(getStoredFileNames(record.photos[0].fileName).sort());
  });

  test("keeps the photos that an unfinished record took from the idea", async () => {
    await seedIdeas(adapters, [idea]);
    const recordDraft = await seedDraft(adapters, { ideaId: idea.id });
    await deleteIdea(adapters, idea.id);
    await saveRecord(adapters, recordDraft);
    const [record] = await readRecords(adapters);
    expect(adapters.photoStorage.hasFile(record.photos[0].fileName)).toBe(true);
  });

  test("keeps the idea and its files after a failed write", async () => {
    await seedIdeas(adapters, [idea]);
    failNextWrite(adapters);
    await expect(deleteIdea(adapters, idea.id)).rejects.toThrow("disk I/O error");
    expect(await readIdeas(adapters)).toEqual([idea]);
    expect(adapters.photoStorage.getFileNames()).toHaveLength(2);
  });
});
