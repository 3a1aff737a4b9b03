import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";

/** The alternative to a pinch or a double tap. It is positioned in the bottom right corner of its parent. */
export function ZoomButton({ isZoomed, onPress }: { isZoomed: boolean; onPress: () => void }): ReactNode {
  return (
    <IconButton
      icon={isZoomed ? "zoom-out" : "zoom-in"}
      aria-label={isZoomed ? "Zoom out" : "Zoom in"}
      variant="overlay"
      className="absolute right-4 bottom-3 bg-fill/80"
      onPress={() => onPress()}
    />
  );
}
