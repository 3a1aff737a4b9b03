import type { ReactNode } from "react";
import { View } from "react-native";
import { ColorStripCard } from "@/components/trends/color-strip-card";
import { CountTiles } from "@/components/trends/count-tiles";
import { EmptyTrends } from "@/components/trends/empty-trends";
import { NextVisitCard } from "@/components/trends/next-visit-card";
import { SalonRatingsCard } from "@/components/trends/salon-ratings-card";
import { SalonVisitsCard } from "@/components/trends/salon-visits-card";
import { SpendingCard } from "@/components/trends/spending-card";
import { TopRecordsCard } from "@/components/trends/top-records-card";
import { TabHeader } from "@/components/ui/headers";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useCurrentDate } from "@/hooks/use-clock";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSettings } from "@/hooks/use-settings";
import { loadTrends } from "@/services/trends";

export function TrendsScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const { defaultCurrency } = useSettings();
  const query = useDatabaseQuery(loadTrends, currentDate, defaultCurrency);

  return (
    <ScrollScreen header={<TabHeader title="Trends" />}>
      <QueryContent query={query} skeleton={<TrendsSkeleton />}>
        {(trends) =>
          trends.recordCount === 0 ? (
            <EmptyTrends />
          ) : (
            <>
              <CountTiles
                recordCount={trends.recordCount}
                polishCount={trends.polishCount}
                salonCount={trends.salonsByVisits.length}
              />
              <NextVisitCard visitDates={trends.recentVisitDates} currentDate={currentDate} />
              <ColorStripCard monthColors={trends.monthColors} />
              <TopRecordsCard topRecords={trends.topRecords} />
              <SalonVisitsCard salons={trends.salonsByVisits} />
              <SalonRatingsCard salons={trends.salonsByWear} />
              <SpendingCard spending={trends.spending} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function TrendsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <View className="flex-row gap-2">
        <Skeleton className="h-18 flex-1" />
        <Skeleton className="h-18 flex-1" />
        <Skeleton className="h-18 flex-1" />
      </View>
      <Skeleton className="h-21" />
      <Skeleton className="mt-8 h-37" />
      <Skeleton className="mt-8 h-52" />
    </SkeletonGroup>
  );
}
