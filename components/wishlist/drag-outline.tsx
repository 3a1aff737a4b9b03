import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useItemContext } from "react-native-sortables";

/** Outlines the enclosing sortable item while it is dragged. The library's shadow is invisible on a black background. */
export function DragOutline(): ReactNode {
  const { activationAnimationProgress } = useItemContext();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className="flex-1 rounded-2xl border-2 border-continuous border-primary" />
    </Animated.View>
  );
}
