import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isTransformZoomed, type Zoom } from "@/components/photos/use-zoom";
import { playHaptic } from "@/components/ui/haptics";
import { isTouchOnLoupe } from "@/domain/loupe";
import { clampPoint, type ImageLayout, type Point, toImagePoint, toViewportPoint } from "@/domain/viewport";

/** A touch that moves farther than this is a drag, not a tap. */
const TOUCH_SLOP = 8;
/** A long press samples too, when the finger lifts. */
const MAX_TAP_DURATION_MS = 10_000;

interface MarkerDrag {
  /** The marker's position if the drag started on it or on the loupe. Otherwise the marker jumps to the finger. */
  grabbedAt: Point | null;
  previousImagePoint: Point | null;
}

interface SamplerGestures {
  gesture: ComposedGesture;
  /** The sampled point, as fractions of the image's size. */
  imagePoint: SharedValue<Point | null>;
  /** A worklet that can be called on either thread. */
  setImagePoint: (point: Point | null) => void;
}

/**
 * A tap samples. A one-finger drag moves the marker, except on a zoomed photo, where it pans unless it starts on the
 * marker or the loupe. Two fingers always zoom and pan. Zooming and panning never change the sample.
 */
export function useSamplerGestures(
  layout: ImageLayout,
  { transform, panBy, applyMomentum, pinchGesture, doubleTapGesture }: Zoom,
  onImagePointChange: (point: Point | null) => void,
): SamplerGestures {
  const imagePoint = useSharedValue<Point | null>(null);
  const markerDrag = useSharedValue<MarkerDrag | null>(null);

  const setImagePoint = (point: Point | null): void => {
    "worklet";
    imagePoint.set(point);
    scheduleOnRN(onImagePointChange, point);
  };

  const moveMarker = (viewportPoint: Point): void => {
    "worklet";
    setImagePoint(toImagePoint(layout, transform.get(), clampPoint(viewportPoint, layout.viewport)));
  };

  const tapGesture = useTapGesture({
    testID: "sampler-tap",
    maxDistance: TOUCH_SLOP,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => {
      "worklet";
      moveMarker({ x, y });
      scheduleOnRN(playHaptic, "selection");
    },
  });

  const panGesture = usePanGesture({
    testID: "sampler-pan",
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      "worklet";
      const previousImagePoint = imagePoint.get();
      const marker = previousImagePoint && toViewportPoint(layout, transform.get(), previousImagePoint);
      const grabbedAt = marker && isTouchOnLoupe({ x, y }, marker, layout.viewport) ? marker : null;
      markerDrag.set(grabbedAt || !isTransformZoomed(transform.get()) ? { grabbedAt, previousImagePoint } : null);
    },
    onUpdate: ({ x, y, changeX, changeY, translationX, translationY, numberOfPointers }) => {
      "worklet";
      const drag = markerDrag.get();
      if (drag === null) {
        panBy({ x: changeX, y: changeY });
      } else if (numberOfPointers > 1) {
        // The first finger of a pinch often moves before the second one touches down.
        setImagePoint(drag.previousImagePoint);
        markerDrag.set(null);
      } else if (drag.grabbedAt) {
        moveMarker({ x: drag.grabbedAt.x + translationX, y: drag.grabbedAt.y + translationY });
      } else {
        moveMarker({ x, y });
      }
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      "worklet";
      if (markerDrag.get() === null && !canceled) {
        applyMomentum({ x: velocityX, y: velocityY });
      }
    },
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinchGesture, panGesture),
    useExclusiveGestures(doubleTapGesture, tapGesture),
  );
  return { gesture, imagePoint, setImagePoint };
}
