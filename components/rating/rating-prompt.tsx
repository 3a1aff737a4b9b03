import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { PhotoImage } from "@/components/ui/photo-image";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StarRating } from "@/components/ui/star-rating";
import { Text } from "@/components/ui/text";
import type { RecordSummary } from "@/db/journal";
import { formatDisplayDate } from "@/domain/calendar-date";
import { type Rating, RATING_LABELS } from "@/domain/record";
import { useAdapters } from "@/hooks/use-adapters";
import { rateRecord } from "@/services/update-record";
import { showErrorToast } from "@/store/toast";

const WEAR_DESCRIPTIONS: Record<Rating, string> = {
  1: "Chipped right away",
  2: "Didn’t last long",
  3: "Held up okay",
  4: "Held up well",
  5: "Flawless to the end",
};

/** The photo takes the height that the text leaves, so the stars stay in view on a small phone. */
const PHOTO_CLASSES = "max-h-120 min-h-40 grow rounded-3xl border-continuous";

export function RatingPrompt({ record }: { record: RecordSummary }): ReactNode {
  const adapters = useAdapters();
  const dateText = formatDisplayDate(record.date, "long");

  function saveRating(rating: Rating | null): void {
    rateRecord(adapters, record.id, "wearRating", rating).catch((error: unknown) =>
      showErrorToast(error, "Couldn’t save that rating. Try again."),
    );
  }

  return (
    <>
      {record.coverFileName === null ? (
        <RecordCover record={record} className={PHOTO_CLASSES} />
      ) : (
        <PhotoImage
          fileName={record.coverFileName}
          resolution="full"
          label={`Manicure from ${dateText}`}
          className={PHOTO_CLASSES}
        />
      )}
      <View className="items-center gap-1.5 pt-3">
        <Text role="heading" variant="title" className="text-center">
          How well did it last?
        </Text>
        <Text variant="callout" color="muted" className="mb-1.5 text-center">
          {dateText}
        </Text>
        <StarRating label={RATING_LABELS.wearRating} value={record.wearRating} onChange={saveRating} starSize={48} />
        <Text variant="subhead" weight="semibold" color="muted" aria-live="polite" className="text-center">
          {record.wearRating === null ? "Tap a star" : WEAR_DESCRIPTIONS[record.wearRating]}
        </Text>
      </View>
    </>
  );
}

export function RatingSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="grow">
      <Skeleton className={PHOTO_CLASSES} />
      <Skeleton className="mx-12 mt-3 h-8" />
      <Skeleton className="mx-8 mt-10 mb-6 h-12" />
    </SkeletonGroup>
  );
}
