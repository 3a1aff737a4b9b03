import type { ComponentType, ReactNode } from "react";
import { AppRoot } from "@/components/app/app-root";
import { createPreviewAdapters } from "@/dev/create-preview-adapters";
import { loadDataset } from "@/dev/load-dataset";
import { previewControls, useMountStore } from "@/dev/preview-controls";
import type { Dataset } from "@/dev/preview-parameters";
import { previewRoutes } from "@/dev/preview-routes";
import { AlertHost } from "@/dev/stand-ins/alert-dialogs";
import { injectFaults } from "@/dev/stand-ins/inject-faults";
import { waitForDatabaseAccess } from "@/dev/wait-for-database-access";

/** Opens the stand-ins, loads `pendingDataset` and returns the root component. */
export async function createPreviewRoot(pendingDataset: Dataset | null): Promise<ComponentType> {
  await waitForDatabaseAccess();
  const adapters = await createPreviewAdapters();
  if (pendingDataset) {
    await loadDataset(adapters, pendingDataset);
  }
  window.previewAdapters = injectFaults(adapters);
  window.previewControls = previewControls;
  return PreviewRoot;
}

function PreviewRoot(): ReactNode {
  const mountCount = useMountStore((state) => state.mountCount);
  return (
    <>
      <AppRoot key={mountCount} adapters={window.previewAdapters} routes={previewRoutes} />
      <AlertHost />
    </>
  );
}
