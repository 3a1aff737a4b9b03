import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "@/components/ui/theme";

/** Lays out buttons side by side in equal widths, or stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  if (useIsLargeText()) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-2">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
