import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { PhotoImage } from "@/components/ui/photo-image";
import type { Size, ZoomTransform } from "@/domain/viewport";

interface ZoomedPhotoProps {
  fileName: string;
  /** The photo's size at scale 1. */
  size: Size;
  transform: DerivedValue<ZoomTransform>;
}

/** A full-size photo, centered in its parent. The system's image view draws it, and so applies its color profile. */
export function ZoomedPhoto({ fileName, size, transform }: ZoomedPhotoProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const centeredStyle = { ...size, marginLeft: -size.width / 2, marginTop: -size.height / 2 };
  return (
    <Animated.View style={[styles.photo, centeredStyle, animatedStyle]}>
      <PhotoImage fileName={fileName} resolution="full" contentFit="contain" className="flex-1" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { position: "absolute", left: "50%", top: "50%", pointerEvents: "none" },
});
