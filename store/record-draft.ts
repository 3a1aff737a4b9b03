import { create } from "zustand";
import { insertPhoto } from "@/domain/draft-prefill";
import type { Photo } from "@/domain/photo";
import type { RecordDraft, RecordDraftFields } from "@/domain/record-draft";

/** The draft that the Record Editor has open, shared with the screens that it presents. */
export const useRecordDraftStore = create<{ draft: RecordDraft | null }>(() => ({ draft: null }));

/** Merges the fields that `getChanges` returns into the open draft. Does nothing when no draft is open. */
export function updateDraftFields(getChanges: (fields: RecordDraftFields) => Partial<RecordDraftFields>): void {
  useRecordDraftStore.setState(({ draft }) => ({
    draft: draft && { ...draft, fields: { ...draft.fields, ...getChanges(draft.fields) } },
  }));
}

export function setDraftFields(changes: Partial<RecordDraftFields>): void {
  updateDraftFields(() => changes);
}

export function addDraftPhoto(photo: Photo): void {
  const { draft } = useRecordDraftStore.getState();
  if (draft !== null) {
    setDraftFields({ photos: insertPhoto(draft, photo) });
  }
}
