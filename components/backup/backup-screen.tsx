import type { ReactNode } from "react";
import { BackupOutcomeView } from "@/components/backup/backup-outcome";
import { BackupOverview } from "@/components/backup/backup-overview";
import { BackupProgressView } from "@/components/backup/backup-progress";
import { useBackup } from "@/hooks/use-backup";

export function BackupScreen(): ReactNode {
  const { activeTask, outcome, startTask, cancelTask, dismissOutcome } = useBackup();

  if (activeTask?.progress) {
    return <BackupProgressView {...activeTask} progress={activeTask.progress} onCancel={cancelTask} />;
  }
  if (outcome) {
    return <BackupOutcomeView outcome={outcome} onRetry={startTask} onDismiss={dismissOutcome} />;
  }
  return <BackupOverview pendingOperation={activeTask?.operation} onStart={startTask} />;
}
