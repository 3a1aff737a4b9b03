import type { Adapters } from "@/adapters/adapters";
import { listRecordDrafts } from "@/db/drafts";
import { getIdea } from "@/db/ideas";
import { getRecord } from "@/db/record-queries";
import { formatCalendarDate } from "@/domain/calendar-date";
import { getIdeaPrefill, getWearAgainPrefill } from "@/domain/draft-prefill";
import { createBlankRecord, type ManicureRecord } from "@/domain/record";
import { createRecordDraft, rebaseDraft, type RecordDraft } from "@/domain/record-draft";

/** At most one is set. With none, the editor opens a blank record. */
export type EditorTarget = Partial<Record<"recordId" | "draftId" | "sourceRecordId" | "ideaId", string>>;

export interface OpenedDraft {
  draft: RecordDraft;
  /** True when `draft` continues a stored draft. */
  isRestored: boolean;
}

/** Returns the draft to edit, without storing anything. Resolves to null when `target` no longer exists. */
export function openRecordDraft(
  { database, clock, locale, generateId }: Pick<Adapters, "database" | "clock" | "locale" | "generateId">,
  target: EditorTarget,
  defaultCurrency: string,
): Promise<OpenedDraft | null> {
  const { recordId, draftId, sourceRecordId, ideaId } = target;

  function startDraft(origin: RecordDraft["origin"], prefill?: Partial<ManicureRecord>): OpenedDraft {
    const currentTime = clock.getCurrentTime();
    const blankRecord = createBlankRecord({
      id: generateId(),
      date: formatCalendarDate(currentTime),
      currency: defaultCurrency,
      createdAt: currentTime.toISOString(),
    });
    const draft = createRecordDraft(origin, { ...blankRecord, ...prefill }, locale.decimalSeparator);
    return { draft, isRestored: false };
  }

  return database.read(async (transaction) => {
    const storedDraft = (await listRecordDrafts(transaction)).find((draft) => isDraftOfTarget(draft, target));
    const existingId = storedDraft?.initialRecord.id ?? recordId ?? draftId;
    if (existingId !== undefined) {
      return openExisting(await getRecord(transaction, existingId), storedDraft, locale.decimalSeparator);
    }
    if (sourceRecordId !== undefined) {
      const source = await getRecord(transaction, sourceRecordId);
      return source && startDraft("wear-again", getWearAgainPrefill(source, generateId));
    }
    if (ideaId !== undefined) {
      const idea = await getIdea(transaction, ideaId);
      return idea?.status === "open" ? startDraft("idea", getIdeaPrefill(idea, generateId)) : null;
    }
    return startDraft("new");
  });
}

/** A draft has the id of the record that it saves to. Wear Again and Mark as done continue the draft they started. */
function isDraftOfTarget({ origin, initialRecord }: RecordDraft, target: EditorTarget): boolean {
  return (
    initialRecord.id === (target.recordId ?? target.draftId) ||
    (origin === "wear-again" && initialRecord.sourceRecordId === target.sourceRecordId) ||
    (origin === "idea" && initialRecord.fromIdeaId === target.ideaId)
  );
}

function openExisting(
  record: ManicureRecord | null,
  storedDraft: RecordDraft | undefined,
  decimalSeparator: string,
): OpenedDraft | null {
  if (storedDraft === undefined) {
    return record && { draft: createRecordDraft("edit", record, decimalSeparator), isRestored: false };
  }
  return { draft: record ? rebaseDraft(storedDraft, record, decimalSeparator) : storedDraft, isRestored: true };
}
