import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { KeepAwake } from "@/components/ui/keep-awake";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import type { BackupProgress } from "@/domain/backup-format";
import { formatCount, formatNumber } from "@/domain/text";
import type { BackupOperation } from "@/hooks/use-backup";
import { useStopGuard } from "@/hooks/use-stop-guard";

const OPERATION_TEXTS = {
  save: {
    title: "Saving your backup",
    preparing: "Getting ready",
    finishing: "Finishing up",
    stopTitle: "Stop this backup?",
    stopMessage: "No file will be saved.",
  },
  restore: {
    title: "Restoring your journal",
    preparing: "Checking the file",
    finishing: "Adding to your journal",
    stopTitle: "Stop restoring?",
    stopMessage: "Your journal will stay as it was.",
  },
};

/** The part of the progress bar that each step fills. */
const STEP_RANGES = { preparing: [0, 0], photos: [0, 0.9], finishing: [0.9, 1] } as const;

interface BackupProgressViewProps {
  operation: BackupOperation;
  progress: BackupProgress;
  isCancelling: boolean;
  onCancel: () => void;
}

export function BackupProgressView({
  operation,
  progress,
  isCancelling,
  onCancel,
}: BackupProgressViewProps): ReactNode {
  const texts = OPERATION_TEXTS[operation];
  const { step, completedCount, totalCount } = progress;
  const [start, end] = STEP_RANGES[step];
  const stepText =
    step === "photos" ? `${formatNumber(completedCount + 1)} of ${formatCount(totalCount, "photo")}` : texts[step];

  useStopGuard({ title: texts.stopTitle, message: texts.stopMessage, cancelLabel: "Keep going" }, onCancel);

  return (
    <ScrollScreen
      header={<StackHeader title="Backup" />}
      footer={<Button label="Cancel" variant="secondary" isBusy={isCancelling} onPress={onCancel} />}
    >
      <KeepAwake />
      <EmptyState
        icon={operation === "save" ? "backup" : "restore"}
        title={texts.title}
        message={isCancelling ? "Stopping" : stepText}
      >
        <ProgressBar label={texts.title} fraction={start + ((end - start) * completedCount) / (totalCount || 1)} />
        <Text variant="footnote" color="muted" className="mt-1 text-center">
          Keep Topcoat open until it’s done.
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
