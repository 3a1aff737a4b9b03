import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { ZoomedPhoto } from "@/components/photos/zoomed-photo";
import { PATCH_SIZE } from "@/domain/color-sample";
import { getLoupeCenter, isMarkerVisible, LOUPE_RADIUS } from "@/domain/loupe";
import type { Photo } from "@/domain/photo";
import { clampNumber, type ImageLayout, type Point, toViewportPoint, type ZoomTransform } from "@/domain/viewport";

const MAGNIFICATION = 3;
const MARKER_RADIUS = 12;
const MIN_RETICLE_SIZE = 14;
const MAX_RETICLE_SIZE = 56;

interface LoupeProps {
  photo: Photo;
  layout: ImageLayout;
  transform: SharedValue<ZoomTransform>;
  imagePoint: SharedValue<Point | null>;
  /** The color of the loupe's rim. */
  hex: string | null;
}

/** A marker on the sampled point and a magnified view of it. Both follow `imagePoint` on the UI thread. */
export function Loupe({ photo, layout, transform, imagePoint, hex }: LoupeProps): ReactNode {
  const { viewport, content } = layout;
  const patchSize = (PATCH_SIZE * content.width) / photo.width;

  const marker = useDerivedValue(() => toViewportPoint(layout, transform.get(), imagePoint.get() ?? { x: 0, y: 0 }));
  const magnifiedTransform = useDerivedValue(() => {
    const { x, y } = imagePoint.get() ?? { x: 0, y: 0 };
    const scale = transform.get().scale * MAGNIFICATION;
    return { scale, x: (0.5 - x) * content.width * scale, y: (0.5 - y) * content.height * scale };
  });

  const overlayStyle = useAnimatedStyle(() => ({
    opacity: imagePoint.get() !== null && isMarkerVisible(marker.get(), viewport) ? 1 : 0,
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: marker.get().x }, { translateY: marker.get().y }],
  }));
  const loupeStyle = useAnimatedStyle(() => {
    const { x, y } = getLoupeCenter(marker.get(), viewport);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const reticleStyle = useAnimatedStyle(() => {
    const size = clampNumber(patchSize * transform.get().scale * MAGNIFICATION, MIN_RETICLE_SIZE, MAX_RETICLE_SIZE);
    return { width: size, height: size };
  });

  return (
    <Animated.View style={[styles.overlay, overlayStyle]}>
      <Animated.View style={[getCircleStyle(MARKER_RADIUS), markerStyle]}>
        <Outline className="rounded-full" />
      </Animated.View>
      <Animated.View testID="loupe" style={[getCircleStyle(LOUPE_RADIUS), loupeStyle]}>
        <View className="flex-1 rounded-full bg-background shadow-lg shadow-scrim/40">
          <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
            <ZoomedPhoto fileName={photo.fileName} size={content} transform={magnifiedTransform} />
            {hex !== null && (
              <View className="absolute inset-0 rounded-full border-[12px]" style={{ borderColor: hex }} />
            )}
            <Animated.View style={reticleStyle}>
              <Outline className="rounded" />
            </Animated.View>
          </View>
        </View>
        <Outline className="rounded-full" />
      </Animated.View>
    </Animated.View>
  );
}

/** A light line with a dark edge, which shows on any polish. */
function Outline({ className }: { className: string }): ReactNode {
  return (
    <>
      <View className={`absolute -inset-px border border-scrim/35 ${className}`} />
      <View className={`absolute inset-0 border-2 border-on-scrim ${className}`} />
    </>
  );
}

/** Centers a square of side 2 × `radius` on the overlay's origin. */
function getCircleStyle(radius: number): ViewStyle {
  return { position: "absolute", left: -radius, top: -radius, width: 2 * radius, height: 2 * radius };
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
