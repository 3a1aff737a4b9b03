import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/components/ui/theme";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View className={mergeClassNames("overflow-hidden rounded-2xl border-continuous bg-card", className)} {...props} />
  );
}
