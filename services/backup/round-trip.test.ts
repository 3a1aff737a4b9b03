import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import mapKeys from "lodash-es/mapKeys";
import { getSearchTerms } from "@/domain/text";
import { buildArchive, createJournal, readJournal, restoreArchive, saveArchive } from "@/test/support/backup";
import { journalArbitrary } from "@/test/support/backup-arbitraries";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import type { TestAdapters } from "@/test/support/test-adapters";

const FIXTURE_PATH = join(__dirname, "../../test/fixtures/backup-version-1");

async function restoreIntoEmptyJournal(archive: Uint8Array) {
  const adapters = await createJournal();
  await restoreArchive(adapters, archive);
  return readJournal(adapters);
}

/** Omits the ids that SQLite generates, and the repeated terms of the search text, which no search can observe. */
function formatRow(table: string, { id, salon_id, tag_id, search_text = "", ...columns }) {
  const hasGeneratedId = ["salons", "tags", "nails"].includes(table);
  return JSON.stringify([table, hasGeneratedId ? null : id, columns, getSearchTerms(search_text)]);
}

/** Reads every table without the backup's own queries, so that a column which they omit fails the comparison. */
function dumpTables({ database }: TestAdapters) {
  return database.read(async (transaction) => {
    const tables = await transaction.execute<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rows: string[] = [];
    for (const { name } of tables) {
      rows.push(...(await transaction.execute(`SELECT * FROM ${name}`)).map((row) => formatRow(name, row)));
    }
    return rows.sort();
  });
}

test("a backup restored into an empty app reproduces any journal exactly", async () => {
  const photoBytes = fc.uint8Array({ maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(journalArbitrary, fc.infiniteStream(photoBytes), async (content, fileContents) => {
      const source = await createJournal(content);
      for (const fileName of source.photoStorage.getFileNames()) {
        await source.photoStorage.writeFile(fileName, fileContents.next().value);
      }
      const target = await createJournal();

      await restoreArchive(target, await saveArchive(source));

      expect(await readJournal(target)).toEqual(await readJournal(source));
      expect(await dumpTables(target)).toEqual(await dumpTables(source));
    }),
    { numRuns: 60 },
  );
});

test("restoring any backup a second time changes nothing", async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (content) => {
      const archive = await buildArchive(content);
      const target = await createJournal({ records: [buildRecord()], ideas: [buildIdea()] });
      await restoreArchive(target, archive);
      const expectedJournal = await readJournal(target);

      await restoreArchive(target, archive);

      expect(await readJournal(target)).toEqual(expectedJournal);
    }),
    { numRuns: 20 },
  );
});

test("links between records on different pages survive", async () => {
  const records = Array.from({ length: 250 }, (_, index) =>
    buildRecord({ id: `record-${index}`, sourceRecordId: `record-${249 - index}`, photos: [] }),
  );
  const source = await createJournal({ records });
  expect(await restoreIntoEmptyJournal(await saveArchive(source))).toEqual(await readJournal(source));
});

test("a photo that contains zip signatures survives", async () => {
  const source = await createJournal({ records: [buildRecord({ photos: [buildPhoto({ id: "a" })] })] });
  await source.photoStorage.writeFile("a.jpg", Buffer.from("PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06".repeat(9)));
  expect(await restoreIntoEmptyJournal(await saveArchive(source))).toEqual(await readJournal(source));
});

test("a backup that a computer extracted and compressed again restores", async () => {
  const source = await createJournal({ records: [buildRecord()] });
  const archive = zipSync({
    "Sauvegarde é/": new Uint8Array(),
    ...mapKeys(unzipSync(await saveArchive(source)), (_, name) => `Sauvegarde é/${name}`),
    "Sauvegarde é/.DS_Store": new Uint8Array(8),
    "__MACOSX/Sauvegarde é/._manifest.json": new Uint8Array(8),
  });
  expect(await restoreIntoEmptyJournal(archive)).toEqual(await readJournal(source));
});

test("Info-ZIP's unzip -t accepts a backup", async () => {
  const directory = mkdtempSync(join(tmpdir(), "topcoat-"));
  const path = join(directory, "backup.zip");
  try {
    writeFileSync(path, await buildArchive({ records: [buildRecord()], ideas: [buildIdea()] }));
    expect(execFileSync("unzip", ["-t", path], { encoding: "utf8" })).toContain("No errors detected");
  } finally {
    rmSync(directory, { recursive: true });
  }
});

// Users hold files like this one. Never regenerate it: add a fixture for each new format version.
describe("the version 1 fixture", () => {
  const archive = new Uint8Array(readFileSync(`${FIXTURE_PATH}.zip`));
  const { settings, ...expectedRows } = JSON.parse(readFileSync(`${FIXTURE_PATH}.expected.json`, "utf8"));

  test("restores every row", async () => {
    expect(await restoreIntoEmptyJournal(archive)).toMatchObject(expectedRows);
  });

  test("restores every photo file", async () => {
    const photoEntries = unzipSync(archive, { filter: ({ name }) => name.startsWith("photos/") });
    const { files } = await restoreIntoEmptyJournal(archive);
    expect(Object.keys(files)).toHaveLength(6);
    expect(mapKeys(files, (_, name) => `photos/${name}`)).toEqual(photoEntries);
  });

  test("restores its settings", async () => {
    expect(await restoreArchive(await createJournal(), archive)).toMatchObject({ settings });
  });
});
