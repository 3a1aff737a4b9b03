import type { ReactNode } from "react";
import { ImportProgressScreen } from "@/components/import/import-progress-screen";
import { ImportResultScreen } from "@/components/import/import-result-screen";
import { LibraryPermissionScreen } from "@/components/import/library-permission-screen";
import { PhotoSelectionScreen } from "@/components/import/photo-selection-screen";
import { useImport } from "@/hooks/use-import";
import { useLibraryPermission } from "@/hooks/use-library-permission";

export function ImportScreen(): ReactNode {
  const permission = useLibraryPermission();
  const { state, startImport, resumeImport, cancelImport } = useImport();

  if (state.status === "importing") {
    return <ImportProgressScreen progress={state.progress} onCancel={cancelImport} />;
  }
  if (state.status === "finished") {
    return <ImportResultScreen job={state.job} onResume={() => resumeImport(state.job)} />;
  }
  if (permission.data === "granted" || permission.data === "limited") {
    return <PhotoSelectionScreen isLimited={permission.data === "limited"} onImport={startImport} />;
  }
  return <LibraryPermissionScreen permission={permission} onRequest={permission.requestPermission} />;
}
