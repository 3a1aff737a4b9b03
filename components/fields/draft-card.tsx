import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PhotoImage } from "@/components/ui/photo-image";
import { Text } from "@/components/ui/text";
import type { Photo } from "@/domain/photo";
import { useAdapters } from "@/hooks/use-adapters";
import { discardDraft } from "@/services/drafts";
import { showErrorToast } from "@/store/toast";

const THUMBNAIL_CLASSES = "size-12 rounded-xl border-continuous";

interface DraftCardProps {
  draftId: string;
  title: string;
  summary: string;
  cover: Photo | undefined;
  /** The message of the confirmation that Discard opens. */
  discardMessage: string;
  onContinue: () => void;
}

/** Offers to continue or discard the stored draft of a record or an idea. */
export function DraftCard({ draftId, title, summary, cover, discardMessage, onContinue }: DraftCardProps): ReactNode {
  const adapters = useAdapters();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: "Discard this draft?",
      message: discardMessage,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(adapters, draftId).catch((error: unknown) =>
        showErrorToast(error, "The draft wasn’t discarded. Try again."),
      );
    }
  }

  return (
    <Card>
      <View className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          {cover ? (
            <PhotoImage fileName={cover.fileName} className={THUMBNAIL_CLASSES} />
          ) : (
            <View className={`${THUMBNAIL_CLASSES} items-center justify-center bg-primary-tint`}>
              <Icon name="edit" color="primary" />
            </View>
          )}
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            <Text variant="footnote" color="muted" numberOfLines={3}>
              {summary}
            </Text>
          </View>
        </View>
        <ButtonRow>
          <Button
            label="Discard"
            aria-label="Discard draft"
            variant="secondary"
            size="small"
            onPress={() => void confirmDiscard()}
          />
          <Button label="Continue" aria-label="Continue draft" size="small" onPress={onContinue} />
        </ButtonRow>
      </View>
    </Card>
  );
}
