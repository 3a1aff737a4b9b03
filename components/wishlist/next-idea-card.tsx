import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { PhotoImage } from "@/components/ui/photo-image";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import { formatIdeaSummary, IdeaButton, type IdeaItemProps } from "@/components/wishlist/idea-button";
import { IdeaControls } from "@/components/wishlist/idea-controls";
import { formatIdeaTitle } from "@/domain/idea";
import type { Photo } from "@/domain/photo";

const MAX_STRIP_PHOTO_COUNT = 3;

export function NextIdeaCard(props: IdeaItemProps): ReactNode {
  const { idea, isSortable } = props;
  const isLargeText = useIsLargeText();
  const title = formatIdeaTitle(idea);
  const summary = formatIdeaSummary(idea);
  const params = { ideaId: idea.id };
  const hasPhotos = idea.photos.length > 0;
  return (
    <Card>
      <IdeaButton {...props} className="active:scale-100">
        {hasPhotos && <PhotoStrip photos={idea.photos} />}
        <View
          className={mergeClassNames(
            "justify-center py-3 pr-14 pl-3.5",
            isLargeText ? "min-h-26" : "min-h-16",
            !isLargeText && isSortable && "pr-24",
          )}
        >
          <Text variant="heading">{title}</Text>
          {summary !== "" && (
            <Text variant="footnote" color="muted" numberOfLines={isLargeText ? 3 : 2}>
              {summary}
            </Text>
          )}
        </View>
      </IdeaButton>
      {/* Positioned over the button, because screen readers cannot reach a control that is nested in another. */}
      <View className={mergeClassNames("absolute top-2.5 right-1", hasPhotos && "mt-36")}>
        <IdeaControls {...props} />
      </View>
      <View className="px-3.5 pb-3.5">
        <ButtonRow>
          <Button
            label="Mark as done"
            aria-label={`Mark as done, ${title}`}
            icon="check"
            size="small"
            className="grow"
            onPress={() => router.navigate({ pathname: "/editor", params })}
          />
          <Button
            label="Show at salon"
            aria-label={`Show at salon, ${title}`}
            icon="expand"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => router.navigate({ pathname: "/salon-view", params })}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  const hiddenCount = photos.length - MAX_STRIP_PHOTO_COUNT;
  return (
    <View className="h-36 flex-row gap-0.5">
      {photos.slice(0, MAX_STRIP_PHOTO_COUNT).map((photo) => (
        <PhotoImage key={photo.id} fileName={photo.fileName} className="flex-1" />
      ))}
      {hiddenCount > 0 && (
        <View className="absolute right-2 bottom-2 rounded-full bg-scrim/60 px-2.5 py-1">
          <Text variant="footnote" weight="semibold" color="on-scrim">
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}
