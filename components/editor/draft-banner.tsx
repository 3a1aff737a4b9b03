import { router } from "expo-router";
import type { ReactNode } from "react";
import { DraftCard } from "@/components/fields/draft-card";
import { listRecordDrafts } from "@/db/drafts";
import { formatDisplayDate } from "@/domain/calendar-date";
import { findCoverPhoto } from "@/domain/photo";
import type { RecordDraft } from "@/domain/record-draft";
import { formatCount } from "@/domain/text";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** Offers the most recently changed stored draft. An older one appears once that is saved or discarded. */
export function DraftBanner(): ReactNode {
  const draft = useDatabaseQuery(listRecordDrafts).data?.[0];
  if (draft === undefined) {
    return null;
  }
  const draftId = draft.initialRecord.id;
  const isEdit = draft.origin === "edit";
  return (
    <DraftCard
      draftId={draftId}
      title={isEdit ? "Unsaved changes" : "Unfinished manicure"}
      summary={formatDraftSummary(draft)}
      cover={findCoverPhoto(draft.fields.photos)}
      discardMessage={isEdit ? "The saved manicure stays as it was." : "What you entered won’t be saved."}
      onContinue={() => router.navigate({ pathname: "/editor", params: { draftId } })}
    />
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
