import { strFromU8 } from "fflate";
import minBy from "lodash-es/minBy";
import type { BackupReader } from "@/adapters/backup-storage";
import { BackupError } from "@/domain/backup-errors";
import { assertEntrySizes, type BackupContent, MANIFEST_NAME, METADATA_NAME } from "@/domain/backup-format";
import {
  assertJournalIntegrity,
  ideaPageSchema,
  metadataSchema,
  parseDocument,
  parseManifest,
  recordPageSchema,
} from "@/domain/backup-schema";
import { readZipDirectory, type ZipEntry } from "@/services/backup/zip-directory";
import { readZipEntry } from "@/services/backup/zip-entry";

/** Matches an absolute path, a drive letter or a ".." segment. */
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface BackupArchive {
  file: BackupReader;
  content: BackupContent;
  /** The entries that the manifest lists, by their name in it. The data of photo entries is not verified yet. */
  entries: ReadonlyMap<string, ZipEntry>;
}

/** Validates the structure and every JSON document of `file`. Throws a `BackupError` that names the defect. */
export async function openArchive(file: BackupReader, signal: AbortSignal): Promise<BackupArchive> {
  const entries = await readListedEntries(file);

  async function readText(name: string): Promise<string> {
    signal.throwIfAborted();
    const entry = entries.get(name);
    if (!entry) {
      throw new BackupError("corrupt");
    }
    return strFromU8(await readZipEntry(file, entry));
  }

  const content: BackupContent = {
    ...parseDocument(metadataSchema, await readText(METADATA_NAME)),
    records: [],
    ideas: [],
  };
  for (const name of entries.keys()) {
    if (name.startsWith("records/")) {
      content.records.push(...parseDocument(recordPageSchema, await readText(name)));
    } else if (name.startsWith("ideas/")) {
      content.ideas.push(...parseDocument(ideaPageSchema, await readText(name)));
    }
  }
  assertJournalIntegrity(content);
  return { file, content, entries };
}

/** An archive that a computer extracted and compressed again can have a parent directory and unlisted files. */
async function readListedEntries(file: BackupReader): Promise<Map<string, ZipEntry>> {
  const zipEntries = await readZipDirectory(file);
  assertSafeNames(zipEntries);
  const manifestEntry = minBy(
    zipEntries.filter(({ name }) => name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`)),
    ({ name }) => name.length,
  );
  if (!manifestEntry) {
    throw new BackupError("unknown-format");
  }
  const listedEntries = parseManifest(strFromU8(await readZipEntry(file, manifestEntry)));
  assertSafeNames(listedEntries);
  assertEntrySizes(listedEntries);

  const rootPath = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const zipEntriesByName = new Map(zipEntries.map((entry) => [entry.name, entry]));
  return new Map(
    listedEntries.map(({ name, size, crc32 }) => {
      const entry = zipEntriesByName.get(rootPath + name);
      // A zip tool writes a valid CRC for an edited file, so only the manifest reveals the edit.
      if (entry?.size !== size || entry.crc32 !== crc32) {
        throw new BackupError("corrupt");
      }
      return [name, entry];
    }),
  );
}

function assertSafeNames(entries: readonly { name: string }[]): void {
  if (entries.some((entry) => UNSAFE_NAME_PATTERN.test(entry.name))) {
    throw new BackupError("unsafe-name");
  }
}
