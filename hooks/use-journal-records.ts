import { useState } from "react";
import type { RecordSummary } from "@/db/journal";
import type { JournalFilter } from "@/domain/journal-filter";
import { useAdapters } from "@/hooks/use-adapters";
import { type QueryResult, useDatabaseQuery } from "@/hooks/use-database-query";
import { createJournalLoader, JOURNAL_PAGE_SIZE } from "@/services/journal-loader";

/** Loads the records that match `filter` one page at a time. A different filter starts again at the first page. */
export function useJournalRecords(filter: JournalFilter): QueryResult<RecordSummary[]> & { loadNextPage: () => void } {
  const adapters = useAdapters();
  const [loadRecords] = useState(() => createJournalLoader(adapters));
  const [request, setRequest] = useState({ filterKey: "", count: JOURNAL_PAGE_SIZE });
  const filterKey = JSON.stringify(filter);
  const count = request.filterKey === filterKey ? request.count : JOURNAL_PAGE_SIZE;
  const query = useDatabaseQuery(loadRecords, filter, count);

  function loadNextPage(): void {
    if (query.data?.length === count) {
      setRequest({ filterKey, count: count + JOURNAL_PAGE_SIZE });
    }
  }

  return { ...query, loadNextPage };
}
