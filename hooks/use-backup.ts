import { useEffect, useRef, useState } from "react";
import type { BackupProgress, BackupTaskOptions } from "@/domain/backup-format";
import type { Settings } from "@/domain/settings";
import { useAdapters } from "@/hooks/use-adapters";
import { updateSettings, useSettings } from "@/hooks/use-settings";
import { restoreBackup, type RestoredBackup } from "@/services/backup/restore-backup";
import { saveBackup, type SavedBackup } from "@/services/backup/save-backup";
import { showErrorToast } from "@/store/toast";

export type BackupOperation = "save" | "restore";

export type BackupOutcome =
  | { status: "saved"; backup: SavedBackup }
  | { status: "restored"; backup: RestoredBackup }
  | { status: "cancelled"; operation: BackupOperation }
  | { status: "failed"; operation: BackupOperation; error: unknown };

export interface ActiveBackupTask {
  operation: BackupOperation;
  /** Null while the system's picker is open. */
  progress: BackupProgress | null;
  isCancelling: boolean;
}

interface BackupControls {
  activeTask: ActiveBackupTask | null;
  outcome: BackupOutcome | null;
  startTask: (operation: BackupOperation) => void;
  cancelTask: () => void;
  dismissOutcome: () => void;
}

/** A failure to store settings does not undo the backup or restore that preceded it. */
function applySettings(changes: Partial<Settings>): Promise<void> {
  return updateSettings(changes).catch((error: unknown) => showErrorToast(error, "Your settings couldn’t be updated."));
}

/** Runs one backup or restore at a time, and cancels it on unmount. */
export function useBackup(): BackupControls {
  const adapters = useAdapters();
  const settings = useSettings();
  const [activeTask, setActiveTask] = useState<ActiveBackupTask | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runSave(options: BackupTaskOptions): Promise<BackupOutcome | null> {
    const backup = await saveBackup(adapters, settings, options);
    if (backup) {
      await applySettings({ lastBackupAt: backup.createdAt });
    }
    return backup && { status: "saved", backup };
  }

  async function runRestore(options: BackupTaskOptions): Promise<BackupOutcome | null> {
    const backup = await restoreBackup(adapters, options);
    if (backup?.settings) {
      await applySettings({ ...backup.settings, lastBackupAt: backup.createdAt });
    }
    return backup && { status: "restored", backup };
  }

  async function runTask(operation: BackupOperation): Promise<void> {
    // A double tap arrives before the button is disabled.
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: BackupProgress | null): void =>
      setActiveTask({ operation, progress, isCancelling: signal.aborted });

    setOutcome(null);
    onProgress(null);
    const result = await (operation === "save" ? runSave : runRestore)({ signal, onProgress }).catch(
      (error: unknown): BackupOutcome =>
        signal.aborted ? { status: "cancelled", operation } : { status: "failed", operation, error },
    );
    controllerRef.current = null;
    setActiveTask(null);
    setOutcome(result);
  }

  return {
    activeTask,
    outcome,
    startTask: (operation) => void runTask(operation),
    cancelTask() {
      controllerRef.current?.abort();
      setActiveTask((task) => task && { ...task, isCancelling: true });
    },
    dismissOutcome: () => setOutcome(null),
  };
}
