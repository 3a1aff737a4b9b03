import { useState } from "react";
import { type PinchGesture, type TapGesture, usePinchGesture, useTapGesture } from "react-native-gesture-handler";
import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  IDENTITY_TRANSFORM,
  type ImageLayout,
  panTransform,
  type Point,
  type ZoomTransform,
  zoomTransform,
} from "@/domain/viewport";

const TOGGLED_SCALE = 3;
/** A pinch can end slightly above scale 1. Below this scale, the image counts as not zoomed. */
const MIN_ZOOMED_SCALE = 1.05;
const ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A released pan continues as far as its velocity carries it in this time. */
const MOMENTUM_SECONDS = 0.09;

export function isTransformZoomed(transform: ZoomTransform): boolean {
  "worklet";
  return transform.scale >= MIN_ZOOMED_SCALE;
}

/** The functions are worklets, and can be called on either thread. Destructure them before use in a worklet. */
export interface Zoom {
  transform: SharedValue<ZoomTransform>;
  isZoomed: boolean;
  pinchGesture: PinchGesture;
  doubleTapGesture: TapGesture;
  panBy: (offset: Point) => void;
  /** `velocity` is in points per second. */
  applyMomentum: (velocity: Point) => void;
  /** Zooms in on the viewport point `focus`, or back out. */
  toggleZoom: (focus: Point) => void;
}

/** Pinch and double tap zoom on the UI thread. The caller owns the pan gesture, since a drag has other uses too. */
export function useZoom(layout: ImageLayout): Zoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => isTransformZoomed(transform.get()),
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== (wasZoomed ?? false)) {
        scheduleOnRN(setIsZoomed, isNowZoomed);
      }
    },
  );

  const panBy = (offset: Point): void => {
    "worklet";
    transform.set(panTransform(layout, transform.get(), offset));
  };

  const applyMomentum = (velocity: Point): void => {
    "worklet";
    const offset = { x: velocity.x * MOMENTUM_SECONDS, y: velocity.y * MOMENTUM_SECONDS };
    transform.set(withTiming(panTransform(layout, transform.get(), offset), ANIMATION));
  };

  const toggleZoom = (focus: Point): void => {
    "worklet";
    const targetScale = isTransformZoomed(transform.get()) ? 1 : TOGGLED_SCALE;
    transform.set(withTiming(zoomTransform(layout, transform.get(), targetScale, focus), ANIMATION));
  };

  const pinchGesture = usePinchGesture({
    testID: "zoom-pinch",
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const current = transform.get();
      transform.set(zoomTransform(layout, current, current.scale * scaleChange, { x: focalX, y: focalY }));
    },
  });

  const doubleTapGesture = useTapGesture({
    testID: "zoom-double-tap",
    numberOfTaps: 2,
    // A single tap is reported only after this gesture has failed, so these limits are its latency.
    maxDelay: 200,
    maxDuration: 250,
    maxDistance: 32,
    onActivate: ({ x, y }) => {
      "worklet";
      toggleZoom({ x, y });
    },
  });

  return { transform, isZoomed, pinchGesture, doubleTapGesture, panBy, applyMomentum, toggleZoom };
}
