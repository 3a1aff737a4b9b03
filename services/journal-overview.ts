import type { Transaction } from "@/adapters/database";
import { type JournalTag, listJournalPage, listJournalTags, type RecordSummary } from "@/db/journal";
import { listRecentVisitDates } from "@/db/visits";
import { suggestNextVisit } from "@/domain/next-visit";

/** What the Journal shows above its grid. */
export interface JournalOverview {
  newestRecord: RecordSummary;
  nextVisitDate: string | null;
  tags: JournalTag[];
}

/** Returns null when the journal has no records. */
export async function getJournalOverview(transaction: Transaction): Promise<JournalOverview | null> {
  const [newestRecord] = await listJournalPage(transaction, {}, { limit: 1 });
  if (newestRecord === undefined) {
    return null;
  }
  return {
    newestRecord,
    nextVisitDate: suggestNextVisit(await listRecentVisitDates(transaction))?.date ?? null,
    tags: await listJournalTags(transaction),
  };
}
