import { router } from "expo-router";
import pick from "lodash-es/pick";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { DraftNotice } from "@/components/editor/draft-notice";
import { EditorHeader } from "@/components/editor/editor-header";
import { ERROR_FIELDS, type ErrorField, RecordFormFields } from "@/components/editor/record-form-fields";
import { useFieldAnchors } from "@/components/editor/use-field-anchors";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { playHaptic } from "@/components/ui/haptics";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { LIMITS } from "@/domain/limits";
import { hasDraftChanges, type RecordDraft, type RecordFieldErrors, validateRecordDraft } from "@/domain/record-draft";
import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentDate } from "@/hooks/use-clock";
import { useEditorSession } from "@/hooks/use-editor-session";
import type { OpenedDraft } from "@/services/open-record-draft";
import { saveRecord } from "@/services/save-record";
import { addDraftPhoto, useRecordDraftStore } from "@/store/record-draft";
import { hideToast } from "@/store/toast";

export const EDITOR_TITLES: Record<RecordDraft["origin"], string> = {
  new: "New manicure",
  edit: "Edit manicure",
  "wear-again": "Wear again",
  idea: "New manicure",
};

/** The other fields can be invalid merely because they are incomplete, so their errors wait for the first Save. */
const IMMEDIATE_ERROR_FIELDS = ["date", "technique", "technician", "notes"] as const;

export function RecordForm({ draft, isRestored }: OpenedDraft): ReactNode {
  const adapters = useAdapters();
  const currentDate = useCurrentDate();
  const { scrollViewRef, contentRef, getAnchorRef, scrollToField } = useFieldAnchors<ErrorField>();
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const recordId = draft.initialRecord.id;
  const { photoIntake, isSaving, saveErrorMessage, saveDraft } = useEditorSession({
    draft: { id: recordId, kind: "record", content: draft, photos: draft.fields.photos },
    hasChanges: hasDraftChanges(draft),
    isRestored,
    maxPhotoCount: LIMITS.photosPerRecord,
    onPhotoStored: addDraftPhoto,
  });

  // The actions of the editor's toasts apply to its draft.
  useEffect(() => hideToast, []);

  const { decimalSeparator } = adapters.locale;
  const errors = validateRecordDraft(draft, { currentDate, decimalSeparator }).errors ?? {};

  function revealFirstError(fieldErrors: RecordFieldErrors): void {
    setHasTriedSaving(true);
    const field = ERROR_FIELDS.find((name) => name in fieldErrors) ?? "photos";
    scrollToField(field);
    AccessibilityInfo.announceForAccessibility(fieldErrors[field] ?? "");
  }

  async function commitRecord(): Promise<boolean> {
    const fieldErrors = await saveRecord(adapters, useRecordDraftStore.getState().draft ?? draft);
    if (fieldErrors !== null) {
      revealFirstError(fieldErrors);
    }
    return fieldErrors === null;
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    const recordRoute = { pathname: "/record/[id]", params: { id: recordId } } as const;
    const outcome = await saveDraft(commitRecord);
    playHaptic(outcome === "saved" ? "success" : "error");
    if (outcome === "photo-failed") {
      scrollToField("photos");
    } else if (outcome === "saved" && draft.origin === "edit") {
      // Returns to the record's screen, or opens it when the draft was continued from the Journal.
      router.dismissTo(recordRoute);
    } else if (outcome === "saved") {
      router.replace(recordRoute);
    }
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<EditorHeader title={EDITOR_TITLES[draft.origin]} />}
      footer={
        <>
          <FieldError message={saveErrorMessage} className="text-center" />
          <Button label={isSaving ? "Saving…" : "Save"} isBusy={isSaving} onPress={() => void submitForm()} />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} className={isSaving ? "pointer-events-none gap-3" : "gap-3"}>
        <DraftNotice origin={draft.origin} isRestored={isRestored} />
        <RecordFormFields
          draft={draft}
          errors={hasTriedSaving ? errors : pick(errors, IMMEDIATE_ERROR_FIELDS)}
          photoIntake={photoIntake}
          getAnchorRef={getAnchorRef}
        />
      </View>
    </ScrollScreen>
  );
}
