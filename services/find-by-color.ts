import sortBy from "lodash-es/sortBy";
import type { Transaction } from "@/adapters/database";
import { listClosestRecordIds, listDistinctHexes } from "@/db/color-search";
import { listRecordSummaries, type RecordSummary } from "@/db/journal";
import { listPolishesWithHexes } from "@/db/polishes";
import { convertHexToOklab, getColorDistance } from "@/domain/color-space";
import type { PolishUsage } from "@/domain/polish-usage";

/** The largest OKLab distance of a match. Pastels of unrelated hues are only about 0.1 apart. */
export const MAX_MATCH_DISTANCE = 0.08;
/** Applies to the polishes and to the records separately. */
export const MAX_MATCH_COUNT = 20;

export interface PolishMatch {
  polish: PolishUsage;
  distance: number;
}

/** Both lists are closest first. Ties go to the most recently worn. */
export interface ColorMatches {
  /** Matched by the swatch that each polish shows, which is that of its newest record. */
  polishes: PolishMatch[];
  /** Matched by the closest color of each record. */
  records: RecordSummary[];
}

export async function findByColor(transaction: Transaction, targetHex: string): Promise<ColorMatches> {
  const target = convertHexToOklab(targetHex);
  const distancesByHex = Object.fromEntries(
    (await listDistinctHexes(transaction))
      .map((hex) => [hex, getColorDistance(target, convertHexToOklab(hex))] as const)
      .filter(([, distance]) => distance <= MAX_MATCH_DISTANCE),
  );

  const polishes = await listPolishesWithHexes(transaction, Object.keys(distancesByHex));
  const polishMatches = polishes.flatMap((polish) => {
    const distance = distancesByHex[polish.hex];
    return distance === undefined ? [] : { polish, distance };
  });
  const recordIds = await listClosestRecordIds(transaction, distancesByHex, MAX_MATCH_COUNT);
  return {
    polishes: sortBy(polishMatches, "distance").slice(0, MAX_MATCH_COUNT),
    records: await listRecordSummaries(transaction, recordIds),
  };
}
