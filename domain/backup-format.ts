import { lightFormat } from "date-fns/lightFormat";
import chunk from "lodash-es/chunk";
import sumBy from "lodash-es/sumBy";
import { BackupError } from "@/domain/backup-errors";
import type { Idea } from "@/domain/idea";
import type { Photo } from "@/domain/photo";
import type { ManicureRecord } from "@/domain/record";
import type { Settings } from "@/domain/settings";

// docs/backup-format.md describes the archive.

export const BACKUP_FORMAT = "topcoat-backup";
export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = "manifest.json";
export const METADATA_NAME = "journal.json";

const MEBIBYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  entryCount: 300_000,
  /** Applies to each entry after decompression, and to the zip's central directory. */
  entryBytes: 64 * MEBIBYTE,
  /** Applies to the sum of the JSON documents, which are held in memory together. */
  documentBytes: 256 * MEBIBYTE,
} as const;

/** The number of records or ideas that are processed without returning to the event loop. */
export const BACKUP_PAGE_SIZE = 100;

export type BackupSettings = Omit<Settings, "lastBackupAt">;

/** Everything that the database holds, except drafts. */
export interface JournalSnapshot {
  salonNames: string[];
  tagNames: string[];
  records: ManicureRecord[];
  ideas: Idea[];
}

export interface BackupContent extends JournalSnapshot {
  /** ISO 8601 instant. */
  createdAt: string;
  settings: BackupSettings;
}

export interface ManifestEntry {
  name: string;
  size: number;
  /** Unsigned CRC-32 of the uncompressed bytes. */
  crc32: number;
}

export interface BackupProgress {
  step: "preparing" | "photos" | "finishing";
  completedCount: number;
  totalCount: number;
}

export interface BackupTaskOptions {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

export interface BackupCounts {
  recordCount: number;
  ideaCount: number;
  photoCount: number;
}

/** Uses local time, which is what the user sees beside the file. */
export function getBackupFileName(time: Date): string {
  return `${BACKUP_FORMAT}-${lightFormat(time, "yyyy-MM-dd-HHmmss")}.zip`;
}

export function getPhotoEntryName(storedFileName: string): string {
  return `photos/${storedFileName}`;
}

export function listJournalPhotos({ records, ideas }: Pick<JournalSnapshot, "records" | "ideas">): Photo[] {
  return [...records, ...ideas].flatMap((owner) => owner.photos);
}

/** Splits `content` into the JSON documents of the archive. */
export function listBackupDocuments({ records, ideas, ...metadata }: BackupContent): { name: string; value: object }[] {
  return [
    { name: METADATA_NAME, value: metadata },
    ...chunk(records, BACKUP_PAGE_SIZE).map((value, index) => ({ name: `records/${index + 1}.json`, value })),
    ...chunk(ideas, BACKUP_PAGE_SIZE).map((value, index) => ({ name: `ideas/${index + 1}.json`, value })),
  ];
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > BACKUP_LIMITS.entryCount) {
    throw new BackupError("too-many-entries");
  }
}

export function assertEntrySizes(entries: readonly Pick<ManifestEntry, "name" | "size">[]): void {
  if (entries.some((entry) => entry.size > BACKUP_LIMITS.entryBytes)) {
    throw new BackupError("entry-too-large");
  }
  if (sumBy(entries, (entry) => (entry.name.endsWith(".json") ? entry.size : 0)) > BACKUP_LIMITS.documentBytes) {
    throw new BackupError("documents-too-large");
  }
}
