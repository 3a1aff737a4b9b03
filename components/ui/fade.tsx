import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { type ColorToken, mergeClassNames, useThemeColor } from "@/components/ui/theme";

interface FadeProps {
  /** The edge at which `color` is strongest. The opposite edge is transparent. */
  edge: "top" | "bottom";
  color?: ColorToken;
  opacity?: number;
  /** Must set the height and the vertical position. */
  className: string;
}

/** A full-width vertical gradient overlay that ignores touches. */
export function Fade({ edge, color = "background", opacity = 1, className }: FadeProps): ReactNode {
  const gradientId = useId();
  const stopColor = useThemeColor(color);
  return (
    <View className={mergeClassNames("pointer-events-none absolute inset-x-0", className)}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stopColor} stopOpacity={edge === "top" ? opacity : 0} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={edge === "top" ? 0 : opacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
