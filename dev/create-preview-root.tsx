import type { ComponentType } from "react";
import { AppRoot } from "@/components/app/app-root";
import { createPreviewAdapters } from "@/dev/create-preview-adapters";
import { loadDataset } from "@/dev/load-dataset";
import type { Dataset } from "@/dev/preview-parameters";
import { previewRoutes } from "@/dev/preview-routes";
import { AlertHost } from "@/dev/stand-ins/alert-dialogs";
import { waitForDatabaseAccess } from "@/dev/wait-for-database-access";

/** Opens the stand-ins, loads `pendingDataset` and returns the root component. */
export async function createPreviewRoot(pendingDataset: Dataset | null): Promise<ComponentType> {
  await waitForDatabaseAccess();
  const adapters = await createPreviewAdapters();
  if (pendingDataset) {
    await loadDataset(adapters, pendingDataset);
  }
  window.previewAdapters = adapters;
  return () => (
    <>
      <AppRoot adapters={adapters} routes={previewRoutes} />
      <AlertHost />
    </>
  );
}
