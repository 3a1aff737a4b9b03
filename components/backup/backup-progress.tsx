import { usePreventRemove } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { KeepAwake } from "@/components/ui/keep-awake";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import type { BackupProgress } from "@/domain/backup-format";
import { formatCount } from "@/domain/text";
import { useAdapters } from "@/hooks/use-adapters";
import type { BackupOperation } from "@/hooks/use-backup";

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
  const { dialogs } = useAdapters();
  const texts = OPERATION_TEXTS[operation];
  const { step, completedCount, totalCount } = progress;
  const [start, end] = STEP_RANGES[step];
  const stepText =
    step === "photos"
      ? `${(completedCount + 1).toLocaleString("en-US")} of ${formatCount(totalCount, "photo")}`
      : texts[step];

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: texts.stopTitle,
      message: texts.stopMessage,
      confirmLabel: "Stop",
      cancelLabel: "Keep going",
      isDestructive: true,
    });
    if (isConfirmed) {
      onCancel();
    }
  }

  // The removal is not repeated: the task can finish while the dialog is open, and its outcome must be shown.
  usePreventRemove(true, () => void confirmCancel());

  return (
    <ScrollScreen
      header={<StackHeader title="Backup" />}
      footer={<Button label="Cancel" variant="secondary" isBusy={isCancelling} onPress={onCancel} />}
    >
      <KeepAwake />
      <View className="grow justify-center pb-8">
        <Card className="items-center gap-3 px-6 py-8">
          <View className="mb-1 size-20 items-center justify-center rounded-full bg-primary-tint">
            <Icon name={operation === "save" ? "backup" : "restore"} size={36} color="primary" />
          </View>
          <Text role="heading" variant="heading" className="text-center">
            {texts.title}
          </Text>
          <ProgressBar label={texts.title} fraction={start + ((end - start) * completedCount) / (totalCount || 1)} />
          <Text variant="callout" color="muted" className="text-center tabular-nums">
            {isCancelling ? "Stopping" : stepText}
          </Text>
        </Card>
        <Text variant="footnote" color="muted" className="mt-3 text-center">
          Keep Topcoat open until it’s done.
        </Text>
      </View>
    </ScrollScreen>
  );
}
