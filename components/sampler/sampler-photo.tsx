import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useZoom } from "@/components/photos/use-zoom";
import { ZoomButton } from "@/components/photos/zoom-button";
import { ZoomedPhoto } from "@/components/photos/zoomed-photo";
import { Loupe } from "@/components/sampler/loupe";
import { useSamplerGestures } from "@/components/sampler/use-sampler-gestures";
import type { Photo } from "@/domain/photo";
import { clampPoint, fitImage, type Point, type Size, toImagePoint, toViewportPoint } from "@/domain/viewport";

/** In points, so that a step is finer on a zoomed photo. */
const STEP = 16;
const SCREEN_READER_ACTIONS = [
  { name: "activate", label: "Pick the shade here", x: 0, y: 0 },
  { name: "moveUp", label: "Move up", x: 0, y: -STEP },
  { name: "moveDown", label: "Move down", x: 0, y: STEP },
  { name: "moveLeft", label: "Move left", x: -STEP, y: 0 },
  { name: "moveRight", label: "Move right", x: STEP, y: 0 },
];

interface SamplerPhotoProps {
  photo: Photo;
  viewport: Size;
  hex: string | null;
  onImagePointChange: (point: Point | null) => void;
}

/** The zoomable photo with its loupe. It keeps its own zoom and marker, so give it the photo's id as `key`. */
export function SamplerPhoto({ photo, viewport, hex, onImagePointChange }: SamplerPhotoProps): ReactNode {
  const layout = fitImage(photo, viewport);
  const zoom = useZoom(layout);
  const { transform, isZoomed, toggleZoom, panBy } = zoom;
  const { gesture, imagePoint, setImagePoint } = useSamplerGestures(layout, zoom, onImagePointChange);

  /** Returns the viewport's center before the first sample. */
  function getMarkerPosition(): Point {
    const point = imagePoint.get();
    return point ? toViewportPoint(layout, transform.get(), point) : { x: viewport.width / 2, y: viewport.height / 2 };
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = SCREEN_READER_ACTIONS.find(({ name }) => name === nativeEvent.actionName) ?? { x: 0, y: 0 };
    const marker = getMarkerPosition();
    const target = { x: marker.x + step.x, y: marker.y + step.y };
    setImagePoint(toImagePoint(layout, transform.get(), target));
    const visibleTarget = clampPoint(target, viewport);
    panBy({ x: visibleTarget.x - target.x, y: visibleTarget.y - target.y });
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Photo to pick a shade from"
          accessibilityValue={{ text: hex ?? undefined }}
          accessibilityHint="Picks the shade in the middle. Use the actions to move the spot."
          accessibilityActions={SCREEN_READER_ACTIONS.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          style={viewport}
        >
          <ZoomedPhoto fileName={photo.fileName} size={layout.content} transform={transform} />
          <Loupe photo={photo} layout={layout} transform={transform} imagePoint={imagePoint} hex={hex} />
        </View>
      </GestureDetector>
      <ZoomButton isZoomed={isZoomed} onPress={() => toggleZoom(getMarkerPosition())} />
    </>
  );
}
