import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useIsLargeText } from "@/components/ui/theme";
import type { IdeaItemProps } from "@/components/wishlist/idea-button";
import { formatIdeaTitle } from "@/domain/idea";

/** The pin and the drag handle: side by side, or stacked at large text sizes. */
export function IdeaControls({ idea, isSortable, onTogglePin }: IdeaItemProps): ReactNode {
  const title = formatIdeaTitle(idea);
  const isNext = idea.pin === "next";
  return (
    <View className={useIsLargeText() ? "" : "flex-row"}>
      <IconButton
        icon={isNext ? "pin-filled" : "pin"}
        variant="plain"
        aria-label={isNext ? `Move ${title} to Someday` : `Pin ${title} as Next`}
        onPress={onTogglePin}
      />
      {isSortable && (
        <Sortable.Handle>
          <View aria-hidden testID={`drag-handle-${idea.title}`} className="size-11 items-center justify-center">
            <Icon name="drag-handle" color="muted" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}
