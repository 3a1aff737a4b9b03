import { deleteDatabaseAsync } from "expo-sqlite";
import type { Adapters } from "@/adapters/adapters";
import { DATABASE_NAME } from "@/adapters/expo/sqlite-connection";
import type { PreviewAdapters } from "@/dev/create-preview-adapters";
import { seedDemoJournal } from "@/dev/demo/seed-demo-journal";
import { seedExtremeJournal, seedSparseJournal } from "@/dev/demo/seed-edge-cases";
import { seedLargeJournal } from "@/dev/demo/seed-large-journal";
import { setPendingDataset } from "@/dev/pending-dataset";
import type { Dataset } from "@/dev/preview-parameters";

const SEED_FUNCTIONS: Record<Dataset, (adapters: Adapters) => Promise<void>> = {
  empty: () => Promise.resolve(),
  sparse: seedSparseJournal,
  demo: seedDemoJournal,
  extreme: seedExtremeJournal,
  large: seedLargeJournal,
};

/** Replaces the database and the photos with `dataset`. `adapters.database` must not have been opened. */
export async function loadDataset(adapters: PreviewAdapters, dataset: Dataset): Promise<void> {
  await deleteDatabaseAsync(DATABASE_NAME);
  await adapters.database.open();
  await adapters.photoStorage.replaceFiles(() => SEED_FUNCTIONS[dataset](adapters));
  await setPendingDataset(null);
}
