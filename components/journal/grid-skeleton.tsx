import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

/** Two rows of placeholder cards, below the placeholders in `children`. */
export function GridSkeleton({ className, children }: { className?: string; children?: ReactNode }): ReactNode {
  const row = (
    <View className="flex-row gap-3">
      <Skeleton className="aspect-3/4 flex-1" />
      <Skeleton className="aspect-3/4 flex-1" />
    </View>
  );
  return (
    <SkeletonGroup className={className}>
      {children}
      {row}
      {row}
    </SkeletonGroup>
  );
}
