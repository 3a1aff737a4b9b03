import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import omit from "lodash-es/omit";
import { BackupError } from "@/domain/backup-errors";
import { BACKUP_LIMITS } from "@/domain/backup-format";
import { buildArchive, createJournal, editArchiveDocument, readJournal, restoreArchive } from "@/test/support/backup";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";

const CONTENT = {
  records: [
    buildRecord({ id: "first", photos: [buildPhoto({ id: "a" })], colors: [buildColor()], salonName: "Iris" }),
    buildRecord({ id: "second", photos: [buildPhoto({ id: "b" })] }),
  ],
  ideas: [buildIdea()],
};

let archive: Uint8Array;

beforeAll(async () => {
  archive = await buildArchive(CONTENT);
});

async function expectRefusal(bytes: Uint8Array, reason: string) {
  const adapters = await createJournal({ records: [buildRecord()] });
  const expectedJournal = await readJournal(adapters);
  await expect(restoreArchive(adapters, bytes)).rejects.toMatchObject({ reason });
  expect(await readJournal(adapters)).toEqual(expectedJournal);
}

const replaceEntries = (entries) => zipSync({ ...unzipSync(archive), ...entries });
const editManifest = (editDocument) => editArchiveDocument(archive, "manifest.json", editDocument);

/** Returns the archive with `value` at `fieldOffset` in its last central directory header, the manifest's. */
function patchManifestHeader(fieldOffset: number, value: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt16LE(value, bytes.lastIndexOf("PK\x01\x02") + fieldOffset);
  return bytes;
}

describe("a refused file leaves the journal untouched", () => {
  test("a file that is not a zip", () => expectRefusal(strToU8("Shopping list"), "unknown-format"));

  test("another app's zip", () => expectRefusal(zipSync({ "notes.txt": strToU8("Hello") }), "unknown-format"));

  test("another app's zip with a manifest", () =>
    expectRefusal(zipSync({ "manifest.json": strToU8('{"version":3}') }), "unknown-format"));

  test("a truncated backup", () => expectRefusal(archive.slice(0, -1), "truncated"));

  test("a newer format", () =>
    expectRefusal(zipSync({ "manifest.json": strToU8('{"format":"topcoat-backup","version":2}') }), "newer-version"));

  test("a photo that was replaced with a zip tool", () =>
    expectRefusal(replaceEntries({ "photos/a.jpg": strToU8("A.JPG") }), "corrupt"));

  test("a photo that was removed with a zip tool", () =>
    expectRefusal(zipSync(omit(unzipSync(archive), ["photos/b.jpg"])), "corrupt"));

  test("a damaged last photo, after earlier photos were extracted", () => {
    const bytes = Buffer.from(archive);
    const entryName = "photos/thumbnail-b.jpg";
    bytes.writeUInt8(0, bytes.indexOf(entryName) + entryName.length);
    return expectRefusal(bytes, "corrupt");
  });

  test.each(["../a.jpg", "photos/../../a.jpg", "/a.jpg", "..\\a.jpg", "C:/a.jpg"])("an entry named %s", (name) =>
    expectRefusal(replaceEntries({ [name]: strToU8("a") }), "unsafe-name"),
  );

  test("a zip with a password", () => expectRefusal(patchManifestHeader(8, 1), "unsupported-encoding"));

  test("a zip compressed with LZMA", () => expectRefusal(patchManifestHeader(10, 14), "unsupported-encoding"));

  test("a manifest past the entry size limit", () => expectRefusal(patchManifestHeader(26, 0x0500), "entry-too-large"));

  test("a listed entry past the entry size limit", () =>
    expectRefusal(
      editManifest(({ entries }) => (entries.at(-1).size = BACKUP_LIMITS.entryBytes + 1)),
      "entry-too-large",
    ));

  test("documents past their total size limit", () => {
    const entries = Array.from({ length: 5 }, () => ({ name: "a.json", size: BACKUP_LIMITS.entryBytes, crc32: 0 }));
    return expectRefusal(
      editManifest((manifest) => manifest.entries.push(...entries)),
      "documents-too-large",
    );
  });

  test("more entries than the limit", () => {
    jest.replaceProperty(BACKUP_LIMITS as Record<string, number>, "entryCount", 7);
    return expectRefusal(archive, "too-many-entries");
  });

  test.each([
    ["an impossible date", { date: "2025-02-30" }],
    ["a rating out of range", { wearRating: 6 }],
    ["a duplicate id", { id: "second" }],
    ["a source that is not in the backup", { sourceRecordId: "absent" }],
    ["an idea that is not in the backup", { fromIdeaId: "absent" }],
    ["a nail with an unknown color", { nails: [{ hand: "left", finger: "ring", colorId: "absent", note: "" }] }],
    ["a file name that escapes the directory", { photos: [buildPhoto({ fileName: "../a.jpg" })] }],
    ["another photo's file name", { photos: [buildPhoto({ fileName: "b.jpg" })] }],
    ["a thumbnail's file name", { photos: [buildPhoto({ fileName: "thumbnail-b.jpg" })] }],
  ])("a record with %s", (_, fields) =>
    expectRefusal(
      editArchiveDocument(archive, "records/1.json", (records) => Object.assign(records[0], fields)),
      "corrupt",
    ),
  );
});

test("a backup with any one bit flipped is refused or restores exactly", async () => {
  const emptyJournal = await readJournal(await createJournal());
  const fullJournal = await readJournal(await createJournal(CONTENT));
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(archive.length * 8 - 1)), async (bitIndex) => {
      const bytes = archive.slice();
      bytes[bitIndex >> 3]! ^= 1 << (bitIndex % 8);
      const adapters = await createJournal();

      const result = await restoreArchive(adapters, bytes).catch((error) => error);

      expect(await readJournal(adapters)).toEqual(result instanceof BackupError ? emptyJournal : fullJournal);
    }),
  );
});
