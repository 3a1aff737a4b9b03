import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-names";
import { useIsLargeText } from "@/components/ui/theme";

export function RowIcon({ name }: { name: IconName }): ReactNode {
  if (useIsLargeText()) {
    return null;
  }
  return (
    <View className="my-0.5 size-8 items-center justify-center rounded-[10px] border-continuous bg-primary-tint">
      <Icon name={name} size={18} color="primary" />
    </View>
  );
}
