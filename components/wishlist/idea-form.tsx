import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DraftNotice } from "@/components/editor/draft-notice";
import { EditorHeader } from "@/components/editor/editor-header";
import { useFieldAnchors } from "@/components/editor/use-field-anchors";
import { RecordCover } from "@/components/journal/record-cover";
import { openSampler } from "@/components/sampler/open-sampler";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { closeScreen } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { IdeaActions } from "@/components/wishlist/idea-actions";
import { type ErrorField, IdeaFormFields } from "@/components/wishlist/idea-form-fields";
import { useIdeaForm } from "@/components/wishlist/use-idea-form";
import { formatDisplayDate } from "@/domain/calendar-date";
import type { OpenedIdeaDraft } from "@/services/idea-drafts";

export function IdeaForm({ opened }: { opened: OpenedIdeaDraft }): ReactNode {
  const { scrollViewRef, contentRef, getAnchorRef, scrollToField } = useFieldAnchors<ErrorField>();
  const { draft, errors, photoIntake, isSaving, saveErrorMessage, changeFields, saveAndLeave, confirmDeletion } =
    useIdeaForm(opened, scrollToField);
  const { record, isRestored } = opened;

  /** The other screens read the stored idea, and a pushed screen cannot appear above this modal. */
  function saveAndReplace(href: Href): void {
    void saveAndLeave(() => router.replace(href));
  }

  function saveAndOpenRecord(id: string): void {
    // Returns to the record when it opened this screen, and otherwise replaces this screen.
    void saveAndLeave(() => router.dismissTo({ pathname: "/record/[id]", params: { id } }));
  }

  function findByColor(initialPhotoId?: string): void {
    openSampler({
      photos: draft.fields.photos,
      initialPhotoId,
      confirmLabel: "Find this shade",
      onConfirm: (hex) => saveAndReplace({ pathname: "/find-by-color", params: { hex } }),
    });
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<EditorHeader title={draft.isNew ? "New idea" : "Edit idea"} />}
      footer={
        <>
          <FieldError message={saveErrorMessage} className="text-center" />
          <Button
            label={isSaving ? "Saving…" : "Save"}
            isBusy={isSaving}
            onPress={() => void saveAndLeave(closeScreen)}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} className={isSaving ? "pointer-events-none gap-3" : "gap-3"}>
        <DraftNotice origin="edit" isRestored={isRestored} />
        {record && (
          <ListGroup>
            <ListRow
              title="See the manicure"
              subtitle={`Worn ${formatDisplayDate(record.date, "long")}`}
              leading={<RecordCover record={record} className="size-11 rounded-xl" />}
              onPress={() => saveAndOpenRecord(record.id)}
            />
          </ListGroup>
        )}
        <IdeaFormFields
          fields={draft.fields}
          errors={errors}
          showsPin={record === null}
          photoIntake={photoIntake}
          getAnchorRef={getAnchorRef}
          onChange={changeFields}
          onSample={(photo) => findByColor(photo.id)}
        />
        <IdeaActions
          draft={draft}
          isDone={record !== null}
          onMarkDone={() => saveAndReplace({ pathname: "/editor", params: { ideaId: draft.id } })}
          onShowAtSalon={() => saveAndReplace({ pathname: "/salon-view", params: { ideaId: draft.id } })}
          onFindByColor={() => findByColor()}
        />
        {!draft.isNew && (
          <Button
            label="Delete idea"
            icon="delete"
            variant="destructive"
            onPress={() => void confirmDeletion()}
            className="mt-3 bg-card"
          />
        )}
      </View>
    </ScrollScreen>
  );
}
