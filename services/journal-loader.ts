import isEqual from "lodash-es/isEqual";
import type { Adapters } from "@/adapters/adapters";
import type { Transaction } from "@/adapters/database";
import { listJournalPage, type RecordSummary } from "@/db/journal";
import type { JournalFilter } from "@/domain/journal-filter";

export const JOURNAL_PAGE_SIZE = 30;

type JournalLoader = (transaction: Transaction, filter: JournalFilter, count: number) => Promise<RecordSummary[]>;

/**
 * Returns a query for the first `count` records that match `filter`. While the filter and the revision are
 * unchanged, a larger `count` fetches only the records after the last one that it returned.
 */
export function createJournalLoader({ database }: Pick<Adapters, "database">): JournalLoader {
  let previous: { filter: JournalFilter; revision: number; records: RecordSummary[] } | undefined;

  return async (transaction, filter, count) => {
    const revision = database.getRevision();
    const loadedRecords =
      previous?.revision === revision && isEqual(previous.filter, filter) ? previous.records.slice(0, count) : [];
    const page = await listJournalPage(transaction, filter, {
      cursor: loadedRecords.at(-1),
      limit: count - loadedRecords.length,
    });
    previous = { filter, revision, records: [...loadedRecords, ...page] };
    return previous.records;
  };
}
