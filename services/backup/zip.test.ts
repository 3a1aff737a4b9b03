import fc from "fast-check";
import { strToU8, ZipPassThrough, zipSync } from "fflate";
import type { BackupReader } from "@/adapters/backup-storage";
import { BackupError } from "@/domain/backup-errors";
import { readZipDirectory } from "@/services/backup/zip-directory";
import { readZipEntry } from "@/services/backup/zip-entry";
import { createZipWriter } from "@/services/backup/zip-writer";
import { createMemoryReader } from "@/test/support/memory-backup-storage";

const entryContents = fc.array(fc.uint8Array({ maxLength: 300, max: 7, size: "max" }), { minLength: 1, maxLength: 4 });

async function writeStoredZip(contents: Uint8Array[]) {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter({ writeBytes: async (bytes) => void chunks.push(bytes) });
  for (const [index, bytes] of contents.entries()) {
    await zip.addEntry(`${index}.bin`, bytes);
  }
  await zip.finishArchive();
  return new Uint8Array(Buffer.concat(chunks));
}

async function writeDeflatedZip(contents: Uint8Array[]) {
  return zipSync(Object.fromEntries(contents.map((bytes, index) => [`${index}.bin`, bytes])));
}

async function readContents(archive: Uint8Array) {
  const file = createMemoryReader(archive);
  const contents: Uint8Array[] = [];
  for (const entry of await readZipDirectory(file)) {
    contents.push(await readZipEntry(file, entry));
  }
  return contents;
}

describe.each([
  ["stored", writeStoredZip],
  ["deflated", writeDeflatedZip],
])("%s entries", (_, writeZip) => {
  test("are read back unchanged", () =>
    fc.assert(
      fc.asyncProperty(entryContents, async (contents) => {
        expect(await readContents(await writeZip(contents))).toEqual(contents);
      }),
    ));

  test("any truncation is reported as one", () =>
    fc.assert(
      fc.asyncProperty(entryContents, fc.nat(), async (contents, length) => {
        const archive = await writeZip(contents);
        const truncatedArchive = archive.slice(0, length % archive.length);
        await expect(readContents(truncatedArchive)).rejects.toMatchObject({ reason: "truncated" });
      }),
    ));

  test("any flipped bit gives a BackupError or the original data", () =>
    fc.assert(
      fc.asyncProperty(entryContents, fc.noBias(fc.nat()), fc.nat(7), async (contents, offset, bitIndex) => {
        const archive = await writeZip(contents);
        archive[offset % archive.length]! ^= 1 << bitIndex;
        const result = await readContents(archive).catch((error) => (error instanceof BackupError ? contents : error));
        expect(result).toEqual(contents);
      }),
      { numRuns: 500 },
    ));
});

test("an archive with a comment is read", async () => {
  const archive = Buffer.concat([await writeStoredZip([strToU8("a")]), strToU8("Hello")]);
  archive.writeUInt16LE(5, archive.length - 7);
  expect(await readContents(archive)).toEqual([strToU8("a")]);
});

test("an archive with more than 65,535 entries is listed whole", async () => {
  const archive = await writeStoredZip(Array.from({ length: 65_536 }, () => new Uint8Array()));
  expect((await readZipDirectory(createMemoryReader(archive))).length).toBe(65_536);
});

test("an entry beyond 4 GiB is read", async () => {
  const chunksByOffset = new Map<number, Uint8Array>();
  let size = 0;
  const zip = createZipWriter({
    async writeBytes(bytes) {
      chunksByOffset.set(size, bytes);
      size += bytes.length;
    },
  });
  // Computing the CRC of 4 GiB takes half a minute, so the padding reports its length without having any bytes.
  const padding = { length: 2 ** 31 } as Uint8Array;
  jest.spyOn(ZipPassThrough.prototype, "push").mockImplementationOnce(pushPadding).mockImplementationOnce(pushPadding);
  await zip.addEntry("first.bin", padding);
  await zip.addEntry("second.bin", padding);
  await zip.addEntry("last.bin", strToU8("last"));
  await zip.finishArchive();
  const file = createSparseReader(chunksByOffset, size);

  const lastEntry = (await readZipDirectory(file)).at(-1)!;

  expect(lastEntry.headerOffset).toBeGreaterThan(2 ** 32);
  expect(await readZipEntry(file, lastEntry)).toEqual(strToU8("last"));
});

function pushPadding(this: ZipPassThrough, padding) {
  this.size = padding.length;
  this.ondata(null, padding, true);
}

function createSparseReader(chunksByOffset: Map<number, Uint8Array>, size: number): BackupReader {
  const chunks = [...chunksByOffset];
  function getByte(offset: number) {
    const [chunkOffset, bytes] = chunks.findLast(([start]) => start <= offset)!;
    return bytes[offset - chunkOffset] ?? 0;
  }
  return {
    size,
    readBytes: async (offset, length) => Uint8Array.from({ length }, (_, index) => getByte(offset + index)),
    close: async () => undefined,
  };
}
