import orderBy from "lodash-es/orderBy";
import round from "lodash-es/round";
import { formatCount } from "@/domain/text";

/** The wear ratings of a set of records. */
export interface WearStatistics {
  /** The number of records that have a wear rating. */
  ratedCount: number;
  /** Null when `ratedCount` is 0. */
  meanWearRating: number | null;
}

/** Returns `items` by mean rating, then by rated count, with unrated items last. Ties keep their order. */
export function sortByWear<Item extends WearStatistics>(items: readonly Item[]): Item[] {
  return orderBy(items, [(item) => item.meanWearRating ?? 0, "ratedCount"], ["desc", "desc"]);
}

/** Formats `meanRating` with one decimal. A half rounds up, whereas `toFixed` alone turns 4.35 into "4.3". */
export function formatMeanRating(meanRating: number): string {
  return round(meanRating, 1).toFixed(1);
}

/** Returns the statistics as screen reader text. */
export function describeWear({ meanWearRating, ratedCount }: WearStatistics): string {
  return meanWearRating === null
    ? "not rated"
    : `wear ${formatMeanRating(meanWearRating)} from ${formatCount(ratedCount, "rating")}`;
}

export function formatRatedCount({ ratedCount }: Pick<WearStatistics, "ratedCount">): string {
  return formatCount(ratedCount, "rated", "rated");
}
