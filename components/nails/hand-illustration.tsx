import type { ReactNode } from "react";
import Svg, { G } from "react-native-svg";
import { HandOutline } from "@/components/nails/hand-outline";
import { ILLUSTRATION_SHADES } from "@/components/nails/illustration-shades";
import { NailPaths } from "@/components/ui/nail-swatch";
import { FINGERS } from "@/domain/nail";
import { getNailTransform, HAND_SIZE } from "@/domain/nail-geometry";

/** A decorative manicured hand for empty states. */
export function HandIllustration(): ReactNode {
  return (
    <Svg {...HAND_SIZE} viewBox={`0 0 ${HAND_SIZE.width} ${HAND_SIZE.height}`} aria-hidden>
      <HandOutline hand="right" />
      {FINGERS.map((finger) => (
        <G key={finger} transform={getNailTransform({ hand: "right", finger })}>
          <NailPaths fill={ILLUSTRATION_SHADES[finger]} />
        </G>
      ))}
    </Svg>
  );
}
