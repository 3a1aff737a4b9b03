import { addDays } from "date-fns/addDays";
import type { Adapters } from "@/adapters/adapters";
import { listJournalAssetKeys } from "@/db/journal-assets";
import { getRecord } from "@/db/record-queries";
import { upsertRecord } from "@/db/records";
import { formatCalendarDate } from "@/domain/calendar-date";
import { isLowDiskSpaceError } from "@/domain/errors";
import { countAssets, groupAssets, type ImportGroup } from "@/domain/import-plan";
import { isAssetImported, type LibraryAsset } from "@/domain/library-asset";
import type { Photo } from "@/domain/photo";
import { createBlankRecord } from "@/domain/record";
import type { Settings } from "@/domain/settings";
import { releasePhotoFiles } from "@/services/photo-cleanup";
import { storeAsset } from "@/services/store-asset";

type ImportAdapters = Pick<Adapters, "database" | "photoStorage" | "clock" | "generateId">;

/** One import, with the totals of all its attempts. Passing a job to `importPhotos` again retries what remains. */
export interface ImportJob {
  /** The date of the records of undated assets. */
  startDate: string;
  currency: string;
  /** ISO 8601 instant, shared by all records of the import. */
  fireAt: string;
  recordIds: string[];
  importedCount: number;
  undatedCount: number;
  /** The assets that could not be read or saved in the last attempt. */
  failedGroups: ImportGroup[];
  /** The assets that no attempt has finished processing. */
  pendingGroups: ImportGroup[];
  stopReason: "cancelled" | "low-disk" | null;
}

export interface ImportProgress {
  /** The asset being processed, and its zero-based index among `totalCount`. */
  asset: LibraryAsset;
  index: number;
  totalCount: number;
}

interface ImportOptions {
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
}

export function createImportJob(
  { clock, generateId }: Pick<Adapters, "clock" | "generateId">,
  assets: readonly LibraryAsset[],
  options: { combinesSameDay: boolean } & Pick<Settings, "defaultCurrency" | "reminderDelayDays">,
): ImportJob {
  const currentTime = clock.getCurrentTime();
  const startDate = formatCalendarDate(currentTime);
  const groups = groupAssets(assets, { currentDate: startDate, combinesSameDay: options.combinesSameDay });
  return {
    startDate,
    currency: options.defaultCurrency,
    fireAt: addDays(currentTime, options.reminderDelayDays).toISOString(),
    recordIds: [],
    importedCount: 0,
    undatedCount: 0,
    failedGroups: [],
    pendingGroups: groups.map((group) => ({ ...group, recordId: generateId() })),
    stopReason: null,
  };
}

/** Processes the pending and failed assets of `previousJob` one at a time, and commits each record. Never rejects. */
export async function importPhotos(
  adapters: ImportAdapters,
  previousJob: ImportJob,
  { signal, onProgress }: ImportOptions,
): Promise<ImportJob> {
  const groups = [...previousJob.pendingGroups, ...previousJob.failedGroups];
  const totalCount = countAssets(groups);
  const job: ImportJob = { ...previousJob, failedGroups: [], pendingGroups: [], stopReason: null };
  const recordIds = new Set(job.recordIds);
  let finishedCount = 0;

  for (const [groupIndex, group] of groups.entries()) {
    try {
      const { photoCount, failedAssets } = await importGroup(adapters, job, group, signal, (asset) =>
        onProgress({ asset, index: finishedCount + group.assets.indexOf(asset), totalCount }),
      );
      job.importedCount += photoCount;
      job.undatedCount += group.captureDate === null ? photoCount : 0;
      if (photoCount > 0) {
        recordIds.add(group.recordId);
      }
      if (failedAssets.length > 0) {
        job.failedGroups.push({ ...group, assets: failedAssets });
      }
    } catch (error) {
      if (signal.aborted || isLowDiskSpaceError(error)) {
        job.stopReason = signal.aborted ? "cancelled" : "low-disk";
        job.pendingGroups = groups.slice(groupIndex);
        break;
      }
      job.failedGroups.push(group);
    }
    finishedCount += group.assets.length;
  }
  return { ...job, recordIds: [...recordIds] };
}

/** Commits the readable assets of `group` that are not in the journal yet. A rejection leaves no row and no file. */
async function importGroup(
  adapters: ImportAdapters,
  job: ImportJob,
  group: ImportGroup,
  signal: AbortSignal,
  onAssetStart: (asset: LibraryAsset) => void,
): Promise<{ photoCount: number; failedAssets: LibraryAsset[] }> {
  const assetIds = group.assets.map((asset) => asset.id);
  const journalKeys = new Set(
    await adapters.database.read((transaction) => listJournalAssetKeys(transaction, assetIds)),
  );
  const photos: Photo[] = [];
  const failedAssets: LibraryAsset[] = [];
  try {
    for (const asset of group.assets.filter((candidate) => !isAssetImported(candidate, journalKeys))) {
      if (signal.aborted) {
        throw new Error(`The import was aborted before asset ${asset.id}`);
      }
      onAssetStart(asset);
      try {
        photos.push(await storeAsset(adapters, asset, signal));
      } catch (error) {
        if (signal.aborted || isLowDiskSpaceError(error)) {
          throw error;
        }
        failedAssets.push(asset);
      }
    }
    if (photos.length > 0) {
      await commitPhotos(adapters, job, group, photos);
    }
  } catch (error) {
    await releasePhotoFiles(
      adapters,
      photos.map((photo) => photo.fileName),
    );
    throw error;
  }
  return { photoCount: photos.length, failedAssets };
}

/** A retried photo joins the record that the first attempt created for its group. */
function commitPhotos(
  { database, clock }: ImportAdapters,
  { startDate, currency, fireAt }: ImportJob,
  { recordId, captureDate }: ImportGroup,
  photos: readonly Photo[],
): Promise<void> {
  const createdAt = clock.getCurrentTime().toISOString();
  return database.write(async (transaction) => {
    const record = (await getRecord(transaction, recordId)) ?? {
      ...createBlankRecord({ id: recordId, date: captureDate ?? startDate, currency, createdAt }),
      imported: true,
      ratingReminderAt: fireAt,
    };
    await upsertRecord(transaction, { ...record, photos: [...record.photos, ...photos] });
  });
}
