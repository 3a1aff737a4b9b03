import clamp from "lodash-es/clamp";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { G } from "react-native-svg";
import { HandOutline } from "@/components/nails/hand-outline";
import { ILLUSTRATION_SHADES } from "@/components/nails/illustration-shades";
import { NailPaths } from "@/components/ui/nail-swatch";
import { FINGERS } from "@/domain/nail";
import { getNailTransform, HAND_SIZE } from "@/domain/nail-geometry";

/** The height that the empty Journal needs for everything but the hand, in points. */
const RESERVED_HEIGHT = 560;
const MIN_HEIGHT = 100;

/** A decorative manicured hand for the empty Journal. It shrinks on a small phone, so that the actions stay on screen. */
export function HandIllustration(): ReactNode {
  const height = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_HEIGHT, HAND_SIZE.height);
  return (
    <Svg width={HAND_SIZE.width} height={height} viewBox={`0 0 ${HAND_SIZE.width} ${HAND_SIZE.height}`} aria-hidden>
      <HandOutline hand="right" />
      {FINGERS.map((finger) => (
        <G key={finger} transform={getNailTransform({ hand: "right", finger })}>
          <NailPaths fill={ILLUSTRATION_SHADES[finger]} />
        </G>
      ))}
    </Svg>
  );
}
