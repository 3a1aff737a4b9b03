import omit from "lodash-es/omit";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { createStore, useStore } from "zustand";
import { playHaptic } from "@/components/ui/haptics";
import { closeScreen } from "@/components/ui/navigation";
import { ERROR_FIELDS, type ErrorField } from "@/components/wishlist/idea-form-fields";
import { UserError } from "@/domain/errors";
import { getFieldErrors } from "@/domain/field-schemas";
import { type IdeaFields, ideaFieldsSchema } from "@/domain/idea";
import { hasIdeaChanges, type IdeaDraft, type IdeaFieldErrors } from "@/domain/idea-draft";
import { LIMITS } from "@/domain/limits";
import { trimText } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import { useEditorSession } from "@/hooks/use-editor-session";
import type { PhotoIntake } from "@/hooks/use-photo-intake";
import { type OpenedIdeaDraft, saveIdea } from "@/services/idea-drafts";
import { deleteIdea } from "@/services/wishlist";
import { showToast } from "@/store/toast";

interface IdeaFormState {
  draft: IdeaDraft;
  errors: IdeaFieldErrors;
  photoIntake: PhotoIntake;
  isSaving: boolean;
  saveErrorMessage: string | undefined;
  changeFields: (changes: Partial<IdeaFields>) => void;
  /** Saves the draft, then calls `leaveScreen`, which must remove the editor. Stays open when the save fails. */
  saveAndLeave: (leaveScreen: () => void) => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function useIdeaForm(opened: OpenedIdeaDraft, scrollToField: (field: ErrorField) => void): IdeaFormState {
  const adapters = useAdapters();
  // A store instead of state, because a save reads the draft after it has waited for the photos in progress.
  const [draftStore] = useState(() => createStore(() => opened.draft));
  const draft = useStore(draftStore);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  function changeFields(changes: Partial<IdeaFields>): void {
    draftStore.setState(({ fields }) => ({ fields: { ...fields, ...changes } }));
  }

  const { saveDraft, ...session } = useEditorSession({
    draft: { id: draft.id, kind: "idea", content: draft, photos: draft.fields.photos },
    hasChanges: hasIdeaChanges(draft),
    isRestored: opened.isRestored,
    maxPhotoCount: LIMITS.photosPerIdea,
    // An inspiration photo is not a finished look, also once "Mark as done" has copied it into a record.
    onPhotoStored: (photo) =>
      changeFields({ photos: [...draftStore.getState().fields.photos, { ...photo, role: "other" }] }),
  });

  async function commitIdea(): Promise<boolean> {
    const fieldErrors = await saveIdea(adapters, draftStore.getState());
    if (fieldErrors !== null) {
      const field = ERROR_FIELDS.find((name) => name in fieldErrors) ?? "title";
      setHasTriedSaving(true);
      scrollToField(field);
      AccessibilityInfo.announceForAccessibility(fieldErrors[field] ?? "");
    }
    return fieldErrors === null;
  }

  async function commitDeletion(): Promise<boolean> {
    await deleteIdea(adapters, draft.id).catch(() => {
      throw new UserError("Couldn’t delete the idea. It’s still here, so try again.");
    });
    return true;
  }

  async function saveAndLeave(leaveScreen: () => void): Promise<void> {
    Keyboard.dismiss();
    const outcome = await saveDraft(commitIdea);
    playHaptic(outcome === "saved" ? "success" : "error");
    if (outcome === "saved") {
      leaveScreen();
    } else if (outcome === "photo-failed") {
      scrollToField("photos");
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: "Delete this idea?",
      message: opened.record ? "The manicure stays in your journal. You can’t undo this." : "You can’t undo this.",
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
      isDestructive: true,
    });
    // Committing through the session stops draft writes and disables the discard confirmation.
    if (isConfirmed && (await saveDraft(commitDeletion)) === "saved") {
      closeScreen();
      showToast({ message: "Idea deleted" });
    }
  }

  const errors: IdeaFieldErrors = getFieldErrors(ideaFieldsSchema.safeParse(draft.fields).error);
  // An empty title is merely incomplete until the first save.
  const isTitleErrorHidden = !hasTriedSaving && trimText(draft.fields.title) === "";
  return {
    ...session,
    draft,
    errors: isTitleErrorHidden ? omit(errors, "title") : errors,
    changeFields,
    saveAndLeave,
    confirmDeletion,
  };
}
