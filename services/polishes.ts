import orderBy from "lodash-es/orderBy";
import partition from "lodash-es/partition";
import type { Transaction } from "@/adapters/database";
import { listPolishesWornWith } from "@/db/polishes";
import type { PolishUsage } from "@/domain/polish-usage";
import { sortByWear } from "@/domain/wear-statistics";

const MAX_COMPANION_COUNT = 20;

export interface PolishDetail {
  polish: PolishUsage;
  /** The polishes most often worn with it, each with statistics over the records that use both. */
  companions: PolishUsage[];
}

/** Returns null when no record uses `polishKey`. */
export async function loadPolishDetail(transaction: Transaction, polishKey: string): Promise<PolishDetail | null> {
  const [[polish], companions] = partition(await listPolishesWornWith(transaction, polishKey), { key: polishKey });
  if (polish === undefined) {
    return null;
  }
  return { polish, companions: orderBy(sortByWear(companions), "wornCount", "desc").slice(0, MAX_COMPANION_COUNT) };
}
