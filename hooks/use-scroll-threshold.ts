import { useState } from "react";
import type { ScrollViewProps } from "react-native";

interface ScrollThreshold {
  isPastThreshold: boolean;
  scrollProps: Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;
}

/** Tracks whether the scroll view that gets `scrollProps` is scrolled down by more than `thresholdY` points. */
export function useScrollThreshold(thresholdY: number): ScrollThreshold {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  return {
    isPastThreshold,
    scrollProps: {
      onScroll: (event) => setIsPastThreshold(event.nativeEvent.contentOffset.y > thresholdY),
      scrollEventThrottle: 16,
    },
  };
}
