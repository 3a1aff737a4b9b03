import { get, set } from "idb-keyval";
import type { Dataset } from "@/dev/preview-parameters";

// The value persists until seeding completes, so a reload during seeding starts it again.
const STORAGE_KEY = "pending-dataset";

/** Returns the dataset that must replace the stored data: `demo` on the first start, null when none is pending. */
export async function getPendingDataset(): Promise<Dataset | null> {
  const dataset = await get<Dataset | null>(STORAGE_KEY);
  return dataset === undefined ? "demo" : dataset;
}

export function setPendingDataset(dataset: Dataset | null): Promise<void> {
  return set(STORAGE_KEY, dataset);
}
