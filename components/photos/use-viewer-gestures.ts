import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isTransformZoomed, type Zoom } from "@/components/photos/use-zoom";
import { clampNumber, IDENTITY_TRANSFORM } from "@/domain/viewport";

const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
/** A swipe counts as if it had continued at its final velocity for this time. */
const PROJECTION_SECONDS = 0.2;
const DISMISS_DISTANCE = 160;
/** The share of a drag that applies before the first photo and after the last. */
const OVERSCROLL_RATIO = 0.3;

interface ViewerGestureOptions {
  zoom: Zoom;
  index: number;
  photoCount: number;
  pageWidth: number;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** The distance of a downward swipe, in points. */
  dismissOffset: SharedValue<number>;
  showPhoto: (index: number) => void;
}

/** A drag pans a zoomed photo. Otherwise, a sideways drag changes the photo and a downward one dismisses the viewer. */
export function useViewerGestures(options: ViewerGestureOptions): ViewerGestures {
  const { zoom, index, photoCount, pageWidth, onIndexChange, onDismiss } = options;
  const { transform, panBy, applyMomentum, pinchGesture, doubleTapGesture } = zoom;
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<"undecided" | "pan" | "page" | "dismiss">("undecided");

  const showPhoto = (requestedIndex: number): void => {
    "worklet";
    const targetIndex = clampNumber(requestedIndex, 0, photoCount - 1);
    position.set(withTiming(targetIndex, ANIMATION));
    if (targetIndex !== index) {
      transform.set(IDENTITY_TRANSFORM);
      scheduleOnRN(onIndexChange, targetIndex);
    }
  };

  const panGesture = usePanGesture({
    testID: "viewer-pan",
    averageTouches: true,
    onActivate: () => {
      "worklet";
      dragMode.set("undecided");
    },
    onUpdate: ({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      "worklet";
      if (numberOfPointers > 1 || isTransformZoomed(transform.get())) {
        dragMode.set("pan");
      } else if (dragMode.get() === "undecided" && Math.hypot(translationX, translationY) > 4) {
        dragMode.set(Math.abs(translationX) >= Math.abs(translationY) ? "page" : "dismiss");
      }
      if (dragMode.get() === "pan") {
        panBy({ x: changeX, y: changeY });
      } else if (dragMode.get() === "page") {
        const isOverscrolled = position.get() < 0 || position.get() > photoCount - 1;
        position.set(position.get() - (changeX / pageWidth) * (isOverscrolled ? OVERSCROLL_RATIO : 1));
      } else if (dragMode.get() === "dismiss") {
        dismissOffset.set(Math.max(0, translationY));
      }
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      "worklet";
      const mode = canceled ? "undecided" : dragMode.get();
      if (mode === "dismiss" && dismissOffset.get() + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
        return;
      }
      if (mode === "pan") {
        applyMomentum({ x: velocityX, y: velocityY });
      }
      const projectedIndex = Math.round(position.get() - (velocityX * PROJECTION_SECONDS) / pageWidth);
      showPhoto(mode === "page" ? clampNumber(projectedIndex, index - 1, index + 1) : index);
      dismissOffset.set(withTiming(0, ANIMATION));
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pinchGesture, panGesture), doubleTapGesture);
  return { gesture, position, dismissOffset, showPhoto };
}
