import { Group, LinearGradient, Rect, rect, RoundedRect, rrect, vec } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { selectKeyColors } from "@/domain/color-space";

/** With more colors than this, the bands are too thin to tell apart, so the column blends them. */
const MAX_BAND_COUNT = 20;
const MAX_GRADIENT_STOP_COUNT = 10;
const OUTLINE_WIDTH = 1;
const OUTLINE_OPACITY = 0.14;

interface ColorColumnProps {
  x: number;
  width: number;
  height: number;
  /** Top to bottom. */
  hexes: readonly string[];
  emptyColor: string;
  outlineColor: string;
}

/** One month of the color strip, for use inside a Skia canvas. The outline shows white and black polish. */
export function ColorColumn({ x, width, height, hexes, emptyColor, outlineColor }: ColorColumnProps): ReactNode {
  const capsule = rrect(rect(x, OUTLINE_WIDTH, width, height - 2 * OUTLINE_WIDTH), width / 2, width / 2);
  if (hexes.length === 0) {
    return <RoundedRect rect={capsule} color={emptyColor} />;
  }
  const bandHeight = height / hexes.length;
  return (
    <>
      {hexes.length > MAX_BAND_COUNT ? (
        <RoundedRect rect={capsule}>
          <LinearGradient
            start={vec(x, 0)}
            end={vec(x, height)}
            colors={selectKeyColors(hexes, MAX_GRADIENT_STOP_COUNT)}
          />
        </RoundedRect>
      ) : (
        <Group clip={capsule}>
          {/* Each band extends under the next one, so that anti-aliasing leaves no seam between them. */}
          {hexes.map((hex, index) => (
            <Rect key={hex} x={x} y={index * bandHeight} width={width} height={bandHeight + 1} color={hex} />
          ))}
        </Group>
      )}
      <RoundedRect
        rect={capsule}
        color={outlineColor}
        opacity={OUTLINE_OPACITY}
        style="stroke"
        strokeWidth={OUTLINE_WIDTH}
      />
    </>
  );
}
