import type { Polish } from "@/domain/color";

/** A polish, as it was entered in its newest record, and its statistics over the records that use it. */
export interface PolishUsage extends Polish {
  /** The result of `getPolishKey`. */
  key: string;
  /** The number of records, however many times each one lists the polish. */
  wornCount: number;
  lastWornDate: string;
  /** The number of those records that have a wear rating. */
  ratedCount: number;
  meanWearRating: number | null;
}
