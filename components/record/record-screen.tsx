import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RecordActions } from "@/components/record/record-actions";
import { RecordContent, useCoverHeight } from "@/components/record/record-content";
import { TOP_BAR_HEIGHT } from "@/components/record/record-top-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { closeScreen } from "@/components/ui/navigation";
import { LoadFailure } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getRecordDetail } from "@/db/record-detail";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export function RecordScreen({ recordId }: { recordId: string }): ReactNode {
  const { data: detail, hasFailed, retry } = useDatabaseQuery(getRecordDetail, recordId);
  if (detail !== null && !hasFailed) {
    return (
      <Screen isEdgeToEdge footer={<RecordActions recordId={recordId} />}>
        {detail ? <RecordContent key={detail.record.id} detail={detail} /> : <RecordSkeleton />}
      </Screen>
    );
  }
  return (
    <ScrollScreen header={<StackHeader title="Manicure" />}>
      {hasFailed ? (
        <LoadFailure onRetry={retry} />
      ) : (
        <EmptyState icon="delete" title="This manicure was deleted" message="It’s no longer in your journal.">
          <Button label="Back to Journal" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

function RecordSkeleton(): ReactNode {
  const coverHeight = useCoverHeight();
  const topInset = useSafeAreaInsets().top;
  return (
    <View className="flex-1 overflow-hidden">
      <SkeletonGroup>
        <View className="bg-fill" style={{ height: coverHeight }} />
        <Skeleton className="mx-4 mt-2 h-8 w-60" />
        <Skeleton className="mx-4 h-5 w-44" />
        <Skeleton className="mx-4 h-36" />
      </SkeletonGroup>
      <View className="absolute left-4 justify-center" style={{ top: topInset, height: TOP_BAR_HEIGHT }}>
        <IconButton icon="chevron-left" variant="overlay" aria-label="Back" onPress={closeScreen} />
      </View>
    </View>
  );
}
