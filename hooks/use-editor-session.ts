import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DraftRow } from "@/db/drafts";
import { getUserMessage } from "@/domain/errors";
import type { Photo } from "@/domain/photo";
import { useAdapters } from "@/hooks/use-adapters";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { type PhotoIntake, usePhotoIntake } from "@/hooks/use-photo-intake";
import { discardDraft, persistDraft } from "@/services/drafts";

interface EditorSessionOptions {
  /** Persisted whenever the identity of `draft.content` changes. */
  draft: Omit<DraftRow, "updatedAt">;
  hasChanges: boolean;
  /** True when `draft` was read from the `drafts` table. */
  isRestored: boolean;
  maxPhotoCount: number;
  /** Must update state functionally. */
  onPhotoStored: (photo: Photo) => void;
}

/** "photo-failed" sets `photoIntake.failure`, and "failed" sets `saveErrorMessage`. */
type SaveOutcome = "saved" | "invalid" | "photo-failed" | "failed";

interface EditorSession {
  photoIntake: PhotoIntake;
  isSaving: boolean;
  saveErrorMessage: string | undefined;
  /**
   * Waits for the photos in progress, then calls `commit`, which must read the draft at that time and resolve to
   * false when it is invalid. After "saved", the screen can close without a confirmation.
   */
  saveDraft: (commit: () => Promise<boolean>) => Promise<SaveOutcome>;
}

/** The life cycle that the record and idea editors share: draft persistence, new photos, discarding and saving. */
export function useEditorSession(options: EditorSessionOptions): EditorSession {
  const { draft, hasChanges, isRestored, maxPhotoCount, onPhotoStored } = options;
  const adapters = useAdapters();
  const [status, setStatus] = useState<"editing" | "awaiting-photos" | "committing">("editing");
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const hasStoredRow = useRef(isRestored);
  // Set before the next render, because a write that is queued after the commit would recreate the draft row.
  const isRowFrozen = useRef(false);

  // The message can name a photo by its position, which is another photo's after a removal.
  const [previousPhotos, setPreviousPhotos] = useState(draft.photos);
  if (previousPhotos !== draft.photos) {
    setPreviousPhotos(draft.photos);
    setSaveErrorMessage(undefined);
  }

  // A failed write is not reported here: the next change writes again, and Save reports its own failure.
  function storeRow(): Promise<void> {
    hasStoredRow.current = true;
    return persistDraft(adapters, draft).catch(() => undefined);
  }

  function deleteRow(): void {
    if (hasStoredRow.current) {
      hasStoredRow.current = false;
      discardDraft(adapters, draft.id).catch(() => undefined);
    }
  }

  const photoIntake = usePhotoIntake({
    photoCount: draft.photos.length,
    maxPhotoCount,
    collectsPendingImages: isRestored,
    onBeforePick: storeRow,
    onPhotoStored,
  });

  // A restored row is kept even without changes, because it can hold the last reference to a photo's file.
  const needsRow = hasChanges || isRestored || photoIntake.isBusy;
  const isCommitting = status === "committing";
  const synchronizeRow = useEffectEvent(() => (needsRow ? storeRow() : deleteRow()));
  useEffect(() => {
    if (!isRowFrozen.current) {
      void synchronizeRow();
    }
  }, [draft.content, needsRow, isCommitting]);

  const disableGuard = useDiscardGuard({
    hasChanges: needsRow,
    isLocked: isCommitting,
    onDiscard() {
      isRowFrozen.current = true;
      deleteRow();
    },
  });

  async function commitAfterPhotos(commit: () => Promise<boolean>): Promise<SaveOutcome> {
    setStatus("awaiting-photos");
    if (!(await photoIntake.waitForPhotos())) {
      return "photo-failed";
    }
    setStatus("committing");
    isRowFrozen.current = true;
    return (await commit()) ? "saved" : "invalid";
  }

  async function saveDraft(commit: () => Promise<boolean>): Promise<SaveOutcome> {
    setSaveErrorMessage(undefined);
    const outcome = await commitAfterPhotos(commit).catch((error: unknown): SaveOutcome => {
      setSaveErrorMessage(getUserMessage(error, "That didn’t save. Nothing is lost, so try again."));
      return "failed";
    });
    if (outcome === "saved") {
      disableGuard();
    } else {
      isRowFrozen.current = false;
      setStatus("editing");
    }
    return outcome;
  }

  return { photoIntake, isSaving: status !== "editing", saveErrorMessage, saveDraft };
}
