import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";

interface CardHintProps {
  icon: IconName;
  title: string;
  /** Says what to add to fill the card. */
  message: string;
}

/** The content of a card that has no data. */
export function CardHint({ icon, title, message }: CardHintProps): ReactNode {
  return (
    <View className={useIsLargeText() ? "gap-3" : "flex-row items-center gap-3"}>
      <View className="size-11 items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} color="primary" />
      </View>
      <View className="shrink">
        <Text variant="subhead" weight="semibold">
          {title}
        </Text>
        <Text variant="footnote" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
