import { useEffect, useRef, useState } from "react";
import type { LibraryAsset } from "@/domain/library-asset";
import { useAdapters } from "@/hooks/use-adapters";
import { useSettings } from "@/hooks/use-settings";
import { createImportJob, type ImportJob, importPhotos, type ImportProgress } from "@/services/import-photos";

type ImportState =
  | { status: "selecting" }
  | { status: "importing"; progress: ImportProgress | null }
  | { status: "finished"; job: ImportJob };

interface ImportControls {
  state: ImportState;
  startImport: (assets: readonly LibraryAsset[], combinesSameDay: boolean) => void;
  resumeImport: (job: ImportJob) => void;
  cancelImport: () => void;
}

/** Runs one import at a time, and cancels it on unmount. */
export function useImport(): ImportControls {
  const adapters = useAdapters();
  const settings = useSettings();
  const [state, setState] = useState<ImportState>({ status: "selecting" });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runJob(job: ImportJob): Promise<void> {
    // A double tap arrives before the button unmounts.
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    setState({ status: "importing", progress: null });
    const finishedJob = await importPhotos(adapters, job, {
      signal: controllerRef.current.signal,
      onProgress: (progress) => setState({ status: "importing", progress }),
    });
    controllerRef.current = null;
    setState({ status: "finished", job: finishedJob });
  }

  return {
    state,
    startImport: (assets, combinesSameDay) =>
      void runJob(createImportJob(adapters, assets, { ...settings, combinesSameDay })),
    resumeImport: (job) => void runJob(job),
    cancelImport: () => controllerRef.current?.abort(),
  };
}
