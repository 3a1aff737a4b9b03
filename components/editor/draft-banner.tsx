import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PhotoImage } from "@/components/ui/photo-image";
import { Text } from "@/components/ui/text";
import { listRecordDrafts } from "@/db/drafts";
import { formatDisplayDate } from "@/domain/calendar-date";
import { findCoverPhoto } from "@/domain/photo";
import type { RecordDraft } from "@/domain/record-draft";
import { formatCount } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { discardDraft } from "@/services/drafts";
import { showErrorToast } from "@/store/toast";

const THUMBNAIL_CLASSES = "size-12 rounded-xl border-continuous";

/** Offers the most recently changed stored draft. An older one appears once that is saved or discarded. */
export function DraftBanner(): ReactNode {
  const adapters = useAdapters();
  const draft = useDatabaseQuery(listRecordDrafts).data?.[0];
  if (draft === undefined) {
    return null;
  }
  const draftId = draft.initialRecord.id;
  const isEdit = draft.origin === "edit";
  const cover = findCoverPhoto(draft.fields.photos);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: "Discard this draft?",
      message: isEdit ? "The saved manicure stays as it was." : "What you entered won’t be saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(adapters, draftId).catch((error: unknown) =>
        showErrorToast(error, "The draft wasn’t discarded. Try again."),
      );
    }
  }

  return (
    <Card>
      <View className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          {cover ? (
            <PhotoImage fileName={cover.fileName} className={THUMBNAIL_CLASSES} />
          ) : (
            <View className={`${THUMBNAIL_CLASSES} items-center justify-center bg-primary-tint`}>
              <Icon name="edit" color="primary" />
            </View>
          )}
          <View className="flex-1">
            <Text weight="semibold">{isEdit ? "Unsaved changes" : "Unfinished manicure"}</Text>
            <Text variant="footnote" color="muted">
              {formatDraftSummary(draft)}
            </Text>
          </View>
        </View>
        <ButtonRow>
          <Button
            label="Discard"
            aria-label="Discard draft"
            variant="secondary"
            size="small"
            onPress={() => void confirmDiscard()}
          />
          <Button
            label="Continue"
            aria-label="Continue draft"
            size="small"
            onPress={() => router.navigate({ pathname: "/editor", params: { draftId } })}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

function formatDraftSummary({ fields: { date, photos, colors } }: RecordDraft): string {
  const parts = [
    formatDisplayDate(date, "medium"),
    photos.length > 0 && formatCount(photos.length, "photo"),
    colors.length > 0 && formatCount(colors.length, "color"),
  ];
  return parts.filter(Boolean).join(" · ");
}
