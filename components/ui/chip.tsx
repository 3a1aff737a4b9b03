import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/components/ui/theme";

interface PillProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

/** A read-only label in the form of a chip. */
export function Pill({ label, icon, isSelected = false }: PillProps): ReactNode {
  const color = isSelected ? "on-primary" : "foreground";
  return (
    <View
      className={mergeClassNames(
        "min-h-8.5 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1",
        isSelected ? "border-primary bg-primary" : "border-border bg-card",
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="subhead" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A pill with a 44-point target. It is a checkbox when `isSelected` is given, else a button. */
export function Chip({
  onPress,
  "aria-label": accessibleLabel,
  ...pillProps
}: PillProps & { onPress: () => void; "aria-label"?: string }): ReactNode {
  return (
    <Pressable
      role={pillProps.isSelected === undefined ? "button" : "checkbox"}
      aria-label={accessibleLabel ?? pillProps.label}
      aria-checked={pillProps.isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full min-w-11 justify-center py-1"
    >
      <Pill {...pillProps} />
    </Pressable>
  );
}
