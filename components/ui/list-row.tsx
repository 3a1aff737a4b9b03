import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Pressable, type PressableProps } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";

const ROW_CLASSES = "min-h-12 flex-row items-center gap-3 px-4 py-2.5";

interface ListRowProps extends Partial<Pick<PressableProps, "aria-checked" | "role">> {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. It moves below the title at large text sizes. */
  value?: string;
  /** Omitted at large text sizes, to leave the width to the text. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for no accessory. */
  trailing?: ReactNode;
  color?: "foreground" | "primary" | "destructive";
  titleWeight?: "semibold";
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = "foreground",
  titleWeight,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={color === "destructive" ? color : "primary"} />}
      {leading}
      <View className={isLargeText ? "flex-1" : "flex-1 flex-row items-center justify-between gap-3"}>
        <View className="shrink">
          <Text color={color} weight={titleWeight}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <View className={isLargeText ? "" : "max-w-[66%]"}>
            <Text color="muted" numberOfLines={isLargeText ? undefined : 1}>
              {value}
            </Text>
          </View>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );

  if (onPress === undefined) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      feedback="highlight"
      onPress={() => onPress()}
      className={ROW_CLASSES}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
