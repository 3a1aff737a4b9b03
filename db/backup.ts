import chunk from "lodash-es/chunk";
import type { Transaction } from "@/adapters/database";
import { listIdeas, upsertIdea } from "@/db/ideas";
import { listNames, resolveNames } from "@/db/names";
import { listRecordsById } from "@/db/record-queries";
import { insertRecords } from "@/db/records";
import { selectColumn } from "@/db/rows";
import { BACKUP_PAGE_SIZE, type BackupCounts, type JournalSnapshot } from "@/domain/backup-format";
import type { ManicureRecord } from "@/domain/record";
import type { JournalKeys } from "@/domain/restore-plan";

export async function countJournalItems(transaction: Transaction): Promise<BackupCounts> {
  const [counts] = await transaction.execute<BackupCounts>(
    `SELECT (SELECT count(*) FROM records) AS recordCount, (SELECT count(*) FROM ideas) AS ideaCount,
       (SELECT count(*) FROM photos) AS photoCount`,
  );
  return counts ?? { recordCount: 0, ideaCount: 0, photoCount: 0 };
}

/** Reads the records in pages, so that no single result blocks the JavaScript thread while it is parsed. */
export async function readJournalSnapshot(transaction: Transaction): Promise<JournalSnapshot> {
  const records: ManicureRecord[] = [];
  const recordIds = await selectColumn<string>(transaction, "SELECT id FROM records ORDER BY id");
  for (const pageIds of chunk(recordIds, BACKUP_PAGE_SIZE)) {
    records.push(...(await listRecordsById(transaction, pageIds)));
  }
  return {
    salonNames: await listNames(transaction, "salons"),
    tagNames: await listNames(transaction, "tags"),
    records,
    ideas: [...(await listIdeas(transaction, "open")), ...(await listIdeas(transaction, "done"))],
  };
}

export async function readJournalKeys(transaction: Transaction): Promise<JournalKeys> {
  const photos = await transaction.execute<{ id: string; file_name: string }>("SELECT id, file_name FROM photos");
  const [lastIdea] = await transaction.execute<{ value: number | null }>("SELECT max(sort_index) AS value FROM ideas");
  return {
    recordIds: new Set(await selectColumn<string>(transaction, "SELECT id FROM records")),
    ideaIds: new Set(await selectColumn<string>(transaction, "SELECT id FROM ideas")),
    colorIds: new Set(await selectColumn<string>(transaction, "SELECT id FROM colors")),
    linkedRecordIds: new Set(
      await selectColumn<string>(transaction, "SELECT record_id FROM ideas WHERE status = 'done'"),
    ),
    fileNamesByPhotoId: new Map(photos.map((photo) => [photo.id, photo.file_name])),
    maxIdeaSortIndex: lastIdea?.value ?? null,
  };
}

/**
 * Inserts `journal`, none of whose ids may exist. The foreign keys between records and ideas are deferred, so their
 * order is irrelevant. `onPageStart` receives the number of records inserted so far, and can throw to roll back.
 */
export async function insertJournal(
  transaction: Transaction,
  journal: JournalSnapshot,
  onPageStart: (insertedCount: number) => void,
): Promise<void> {
  await resolveNames(transaction, "salons", journal.salonNames);
  await resolveNames(transaction, "tags", journal.tagNames);
  for (const [pageIndex, records] of chunk(journal.records, BACKUP_PAGE_SIZE).entries()) {
    onPageStart(pageIndex * BACKUP_PAGE_SIZE);
    await insertRecords(transaction, records);
  }
  for (const idea of journal.ideas) {
    await upsertIdea(transaction, idea);
  }
}
