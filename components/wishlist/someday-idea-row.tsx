import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Separator } from "@/components/ui/list-group";
import { PhotoImage } from "@/components/ui/photo-image";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import { formatIdeaSummary, IdeaButton, type IdeaItemProps } from "@/components/wishlist/idea-button";
import { IdeaControls } from "@/components/wishlist/idea-controls";
import { formatIdeaTitle } from "@/domain/idea";

const THUMBNAIL_CLASSES = "size-14 rounded-xl border-continuous";

export function SomedayIdeaRow(props: IdeaItemProps): ReactNode {
  const { idea, index } = props;
  const isLargeText = useIsLargeText();
  const [cover] = idea.photos;
  const summary = formatIdeaSummary(idea);
  return (
    <View className="rounded-2xl border-continuous bg-card">
      {/* Out of the layout flow, so that a row's height does not depend on its index. */}
      <View className="absolute inset-x-0 top-0">{index > 0 && <Separator />}</View>
      <View className="flex-row items-center pr-1">
        <IdeaButton
          {...props}
          className={mergeClassNames("flex-1 gap-3 py-2.5 pl-3.5", !isLargeText && "flex-row items-center")}
        >
          {cover ? (
            <PhotoImage fileName={cover.fileName} className={THUMBNAIL_CLASSES} />
          ) : (
            <View className={`${THUMBNAIL_CLASSES} items-center justify-center bg-primary-tint`}>
              <Icon name="sparkles" size={24} color="primary" />
            </View>
          )}
          <View className={isLargeText ? "" : "flex-1"}>
            <Text variant="callout" weight="semibold" numberOfLines={isLargeText ? undefined : 2}>
              {formatIdeaTitle(idea)}
            </Text>
            {summary !== "" && (
              <Text variant="footnote" color="muted" numberOfLines={isLargeText ? 2 : 1}>
                {summary}
              </Text>
            )}
          </View>
        </IdeaButton>
        <IdeaControls {...props} />
      </View>
    </View>
  );
}
