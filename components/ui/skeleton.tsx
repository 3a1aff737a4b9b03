import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/components/ui/theme";

/** One placeholder block. It is static because a local query resolves before an animation would be visible. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={mergeClassNames("rounded-2xl border-continuous bg-fill", className)} />;
}

/** Presents its `Skeleton` children to screen readers as one loading indicator. Without children, shows three cards. */
export function SkeletonGroup({ className, children }: { className?: string; children?: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={mergeClassNames("gap-3", className)}>
      {children ?? (
        <>
          <Skeleton className="h-20" />
          <Skeleton className="h-40" />
          <Skeleton className="h-28" />
        </>
      )}
    </View>
  );
}
