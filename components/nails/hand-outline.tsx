import { type ReactNode, useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { type ColorToken, useThemeColor } from "@/components/ui/theme";
import type { Hand } from "@/domain/nail";
import { HAND_PATH, HAND_SIZE } from "@/domain/nail-geometry";

/** A hand without nails, for use inside an `Svg`. The wrist fades to transparent, so it suits any background. */
export function HandOutline({ hand }: { hand: Hand }): ReactNode {
  const fillId = useId();
  const strokeId = useId();
  return (
    <>
      <Defs>
        <WristGradient id={fillId} color="fill" />
        <WristGradient id={strokeId} color="border" />
      </Defs>
      <Path
        d={HAND_PATH}
        fill={`url(#${fillId})`}
        stroke={`url(#${strokeId})`}
        transform={hand === "left" ? `translate(${HAND_SIZE.width} 0) scale(-1 1)` : undefined}
      />
    </>
  );
}

function WristGradient({ id, color }: { id: string; color: ColorToken }): ReactNode {
  const stopColor = useThemeColor(color);
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0.72" stopColor={stopColor} />
      <Stop offset="0.97" stopColor={stopColor} stopOpacity={0} />
    </LinearGradient>
  );
}
