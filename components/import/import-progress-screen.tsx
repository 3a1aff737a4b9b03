import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ModalHeader } from "@/components/ui/headers";
import { KeepAwake } from "@/components/ui/keep-awake";
import { ImageFrame } from "@/components/ui/photo-image";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { formatCount, formatNumber } from "@/domain/text";
import { useStopGuard } from "@/hooks/use-stop-guard";
import type { ImportProgress } from "@/services/import-photos";

const PHOTO_CLASSES = "mb-4 size-56 rounded-3xl border-continuous";

interface ImportProgressScreenProps {
  /** Null until the first photo starts. */
  progress: ImportProgress | null;
  onCancel: () => void;
}

export function ImportProgressScreen({ progress, onCancel }: ImportProgressScreenProps): ReactNode {
  // Cancel appears where the Import button was, so without a confirmation a double tap would stop the import.
  const requestStop = useStopGuard(
    {
      title: "Stop importing?",
      message: "The photos imported so far stay in your journal.",
      cancelLabel: "Keep importing",
    },
    onCancel,
  );

  return (
    <ScrollScreen
      header={<ModalHeader title="Import" />}
      footer={<Button label="Cancel" variant="secondary" onPress={requestStop} />}
    >
      <KeepAwake />
      <View className="grow items-center justify-center gap-3 py-8">
        {progress ? (
          <ImageFrame uri={progress.asset.uri} className={PHOTO_CLASSES} />
        ) : (
          <Skeleton className={PHOTO_CLASSES} />
        )}
        <Text role="heading" variant="title" className="text-center">
          Importing
        </Text>
        <Text variant="callout" color="muted" className="text-center tabular-nums">
          {progress
            ? `${formatNumber(progress.index + 1)} of ${formatCount(progress.totalCount, "photo")}`
            : "Getting ready"}
        </Text>
        <View className="w-full px-6">
          <ProgressBar label="Import progress" fraction={progress ? progress.index / progress.totalCount : 0} />
        </View>
        <Text variant="footnote" color="muted" className="mt-1 px-6 text-center">
          Keep Topcoat open. Photos in the cloud can take a little longer.
        </Text>
      </View>
    </ScrollScreen>
  );
}
