import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RecordCover } from "@/components/journal/record-cover";
import { PhotoPager } from "@/components/photos/photo-pager";
import { AddDetailsCard } from "@/components/record/add-details-card";
import { DeleteRecordButton } from "@/components/record/delete-record-button";
import { RatingRows } from "@/components/record/rating-rows";
import { RecordColors } from "@/components/record/record-colors";
import { RecordHeading } from "@/components/record/record-heading";
import { RecordOrigin } from "@/components/record/record-origin";
import { RecordSections } from "@/components/record/record-sections";
import { RecordTopBar, TOP_BAR_HEIGHT } from "@/components/record/record-top-bar";
import { Deferred } from "@/components/ui/deferred";
import type { RecordDetail } from "@/db/record-detail";
import { getVisibleHexes, isBareRecord, sortCoverFirst } from "@/domain/record-display";
import { useOptimisticRecord } from "@/hooks/use-optimistic-record";
import { useScrollThreshold } from "@/hooks/use-scroll-threshold";

const COVER_HEIGHT_FRACTION = 0.46;
/** Lower than on a card, so that the nails clear the top bar. */
const DRAWN_COVER_BASELINE_Y = 112;

export function useCoverHeight(): number {
  return Math.round(useWindowDimensions().height * COVER_HEIGHT_FRACTION);
}

export function RecordContent({ detail }: { detail: RecordDetail }): ReactNode {
  const { record, changeRating, toggleFavorite } = useOptimisticRecord(detail.record);
  const coverHeight = useCoverHeight();
  const { isPastThreshold, scrollProps } = useScrollThreshold(coverHeight - useSafeAreaInsets().top - TOP_BAR_HEIGHT);

  function openEditor(): void {
    router.navigate({ pathname: "/editor", params: { recordId: record.id } });
  }

  return (
    <>
      <RecordTopBar record={record} isOpaque={isPastThreshold} onToggleFavorite={toggleFavorite} onEdit={openEditor} />
      <ScrollView {...scrollProps}>
        {record.photos.length > 0 ? (
          <PhotoPager photos={sortCoverFirst(record.photos)} height={coverHeight} />
        ) : (
          <View style={{ height: coverHeight }}>
            <RecordCover
              record={{ coverFileName: null, hexes: getVisibleHexes(record), shape: record.shape }}
              baselineY={DRAWN_COVER_BASELINE_Y}
              className="flex-1"
            />
          </View>
        )}
        <View className="gap-3 px-4 pt-4 pb-6">
          <RecordHeading record={detail.record} />
          {isBareRecord(record) && <AddDetailsCard isImported={record.imported} onEdit={openEditor} />}
          <RatingRows ratings={record} onChange={changeRating} />
          <RecordColors record={detail.record} />
          <Deferred>
            <RecordSections record={detail.record} />
            <RecordOrigin sourceRecord={detail.sourceRecord} idea={detail.idea} />
            <DeleteRecordButton record={record} />
          </Deferred>
        </View>
      </ScrollView>
    </>
  );
}
