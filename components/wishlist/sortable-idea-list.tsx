import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type AnimatedRef, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import Sortable, { useItemContext } from "react-native-sortables";
import { playHaptic } from "@/components/ui/haptics";
import { useBottomPadding } from "@/components/ui/screen";
import type { Idea } from "@/domain/idea";

/** The distance from the visible edge of the list at which a drag starts to scroll, in points. */
const AUTO_SCROLL_OFFSET = 64;

export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

interface SortableIdeaListProps {
  ideas: Idea[];
  rowGap: number;
  scrollViewRef: ScrollViewRef;
  renderIdea: (idea: Idea, index: number) => ReactNode;
  onReorder: (ideaId: string, index: number) => void;
}

export function SortableIdeaList({
  ideas,
  rowGap,
  scrollViewRef,
  renderIdea,
  onReorder,
}: SortableIdeaListProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const bottomPadding = useBottomPadding();
  const isFocused = useIsFocused();
  return (
    <Sortable.Grid
      data={ideas}
      renderItem={({ item, index }) => (
        <View>
          {renderIdea(item, index)}
          <DragOutline />
        </View>
      )}
      rowGap={rowGap}
      customHandle
      scrollableRef={scrollViewRef}
      // Auto-scroll runs a callback on every frame from the moment it mounts, and a tab stays mounted when it is left.
      autoScrollEnabled={isFocused}
      autoScrollActivationOffset={[AUTO_SCROLL_OFFSET, AUTO_SCROLL_OFFSET + bottomPadding]}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={isMotionReduced ? 1 : 1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => playHaptic("impact")}
      onOrderChange={() => playHaptic("selection")}
      onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(key, toIndex)}
    />
  );
}

/** Outlines the dragged item, because the library's shadow is invisible on a black background. */
function DragOutline(): ReactNode {
  const { activationAnimationProgress } = useItemContext();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className="flex-1 rounded-2xl border-2 border-continuous border-primary" />
    </Animated.View>
  );
}
