import { LowDiskSpaceError } from "@/domain/errors";
import {
  BACKUP_SETTINGS,
  buildAbortingOptions,
  buildArchive,
  createJournal,
  readJournal,
  restoreArchive,
  saveArchive,
} from "@/test/support/backup";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";

/** Restores a backup of `backupContent` into a journal that holds `journalContent`, and returns that journal. */
async function mergeJournals(journalContent, backupContent) {
  const adapters = await createJournal(journalContent);
  await restoreArchive(adapters, await buildArchive(backupContent));
  return readJournal(adapters);
}

describe("merging", () => {
  test("a record edited since the backup keeps its edits and regains no removed photo", async () => {
    const editedRecord = buildRecord({ id: "a", notes: "Edited", photos: [] });
    const journal = await mergeJournals({ records: [editedRecord] }, { records: [buildRecord({ id: "a" })] });
    expect(journal.records).toEqual([editedRecord]);
    expect(journal.files).toEqual({});
  });

  test("salons and tags merge by name and keep the journal's spelling", async () => {
    const journal = await mergeJournals(
      { salonNames: ["Café"], tagNames: ["French"] },
      { records: [buildRecord({ salonName: "CAFÉ", tagNames: ["french", "Party"] })] },
    );
    expect(journal).toMatchObject({
      salonNames: ["Café"],
      tagNames: ["French", "Party"],
      records: [{ salonName: "Café", tagNames: ["French", "Party"] }],
    });
  });

  test("a name that no restored record uses does not return to a journal that has records", async () => {
    const journal = await mergeJournals(
      { records: [buildRecord({ id: "a", salonName: "Belle Nails" })] },
      { records: [buildRecord({ id: "a", salonName: "Café Belle", tagNames: ["Deleted"] })] },
    );
    expect(journal).toMatchObject({ salonNames: ["Belle Nails"], tagNames: [] });
  });

  test("restored ideas follow the existing ones in their own order", async () => {
    const { ideas } = await mergeJournals(
      { ideas: [buildIdea({ id: "existing", sortIndex: 4 })] },
      { ideas: [buildIdea({ id: "second", sortIndex: 4 }), buildIdea({ id: "first", sortIndex: -2 })] },
    );
    expect(ideas.map((idea) => idea.id)).toEqual(["existing", "first", "second"]);
  });

  test("an empty journal receives the backup's settings", async () => {
    const result = await restoreArchive(await createJournal(), await buildArchive({}));
    expect(result?.settings).toEqual(BACKUP_SETTINGS);
  });

  test("a journal with only an idea keeps its settings", async () => {
    const result = await restoreArchive(await createJournal({ ideas: [buildIdea()] }), await buildArchive({}));
    expect(result?.settings).toBeNull();
  });
});

describe("links", () => {
  const record = buildRecord({ id: "record" });
  const linkedContent = {
    records: [{ ...record, fromIdeaId: "idea" }],
    ideas: [buildIdea({ id: "idea", status: "done", recordId: "record" })],
  };

  test("a restored record links to a source that the journal has", async () => {
    const copy = buildRecord({ sourceRecordId: "record" });
    const { records } = await mergeJournals({ records: [record] }, { records: [record, copy] });
    expect(records).toContainEqual(copy);
  });

  test("an idea that is open in the journal stays open, and its restored record has no link to it", async () => {
    const journal = await mergeJournals({ ideas: [buildIdea({ id: "idea" })] }, linkedContent);
    expect(journal).toMatchObject({ records: [{ fromIdeaId: null }], ideas: [{ status: "open", recordId: null }] });
  });

  test("a restored done idea links to a record that the journal has", async () => {
    const journal = await mergeJournals({ records: [record] }, linkedContent);
    expect(journal).toMatchObject({ records: [record], ideas: [{ status: "done", recordId: "record" }] });
  });

  test("a restored idea is reopened when its record completes another idea", async () => {
    const otherIdea = buildIdea({ id: "other", status: "done", recordId: "record" });
    const { ideas } = await mergeJournals({ records: [record], ideas: [otherIdea] }, linkedContent);
    expect(ideas).toMatchObject([{ id: "idea", status: "open", recordId: null }, otherIdea]);
  });
});

describe("collisions", () => {
  test("a color id that another record uses is replaced, also in the nails", async () => {
    const colors = [buildColor({ id: "color" })];
    const nails = [{ hand: "left", finger: "ring", colorId: "color", note: "" } as const];
    const { records } = await mergeJournals(
      { records: [buildRecord({ colors })] },
      { records: [buildRecord({ id: "restored", colors, nails })] },
    );
    const restoredRecord = records.find((record) => record.id === "restored")!;
    expect(restoredRecord.nails[0]?.colorId).toBe(restoredRecord.colors[0]?.id);
    expect(restoredRecord.colors[0]?.id).not.toBe("color");
  });

  test("a photo whose id and file name another record uses gets its own file", async () => {
    const photos = [buildPhoto({ id: "a" })];
    const adapters = await createJournal({ records: [buildRecord({ photos })] });
    await adapters.photoStorage.writeFile("a.jpg", Uint8Array.of(1));

    await restoreArchive(adapters, await buildArchive({ ideas: [buildIdea({ photos })] }));

    const { ideas, files } = await readJournal(adapters);
    expect(files["a.jpg"]).toEqual(Uint8Array.of(1));
    expect(Buffer.from(files[ideas[0]!.photos[0]!.fileName]!).toString()).toBe("a.jpg");
  });

  test("a file that no row references is not overwritten", async () => {
    const adapters = await createJournal();
    await adapters.photoStorage.writeFile("a.jpg", Uint8Array.of(1));
    await restoreArchive(
      adapters,
      await buildArchive({ records: [buildRecord({ photos: [buildPhoto({ id: "a" })] })] }),
    );
    expect(await adapters.photoStorage.readFile("a.jpg")).toEqual(Uint8Array.of(1));
  });
});

describe("missing photo files", () => {
  const content = { records: [buildRecord({ photos: [buildPhoto({ id: "a" })] })] };

  test("a file that the journal has lost is restored", async () => {
    const adapters = await createJournal(content);
    const expectedJournal = await readJournal(adapters);
    const archive = await saveArchive(adapters);
    await adapters.photoStorage.deleteFile("a.jpg");

    await restoreArchive(adapters, archive);

    expect(await readJournal(adapters)).toEqual(expectedJournal);
  });

  test("a file that the backup lacks is counted, and its record is restored", async () => {
    const source = await createJournal(content);
    await source.photoStorage.deleteFile("a.jpg");
    const result = await restoreArchive(await createJournal(), await saveArchive(source));
    expect(result).toMatchObject({ recordCount: 1, photoCount: 0, missingPhotoCount: 1 });
  });
});

test("a pending reminder is scheduled again on a phone that has not been asked for permission", async () => {
  const ratingReminderAt = "2025-03-24T12:00:00.000Z";
  const adapters = await createJournal();
  adapters.reminderScheduler.setPermission("undetermined");
  const records = [buildRecord({ id: "a", imported: true, ratingReminderAt })];

  await restoreArchive(adapters, await buildArchive({ records }));

  expect([...adapters.reminderScheduler.pendingReminders]).toEqual([["a", new Date(ratingReminderAt)]]);
});

describe("an interrupted restore leaves the journal untouched", () => {
  async function expectUntouchedJournal(prepareFailure, expectedError, options?) {
    const archive = await buildArchive({ records: [buildRecord({ salonName: "Iris" })], ideas: [buildIdea()] });
    const adapters = await createJournal({ records: [buildRecord()] });
    const expectedJournal = await readJournal(adapters);
    await prepareFailure(adapters);

    await expect(restoreArchive(adapters, archive, options)).rejects.toThrow(expectedError);

    expect(await readJournal(adapters)).toEqual(expectedJournal);
  }

  test.each(["preparing", "photos", "finishing"])("when cancelled at the %s step", (step) =>
    expectUntouchedJournal(() => undefined, "aborted", buildAbortingOptions(step)),
  );

  test("when the photos do not fit", () =>
    expectUntouchedJournal(({ photoStorage }) => photoStorage.setAvailableBytes(1000), LowDiskSpaceError));

  test("when the transaction fails at its last row", () => {
    const sql = "CREATE TRIGGER failure BEFORE INSERT ON ideas BEGIN SELECT raise(ABORT, 'disk is full'); END";
    return expectUntouchedJournal(
      ({ database }) => database.write((transaction) => transaction.execute(sql)),
      "disk is full",
    );
  });
});
