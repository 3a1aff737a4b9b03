import { Canvas } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/domain/viewport";

/**
 * A decorative Skia canvas that fills its parent and lets touches through. Each canvas owns a GPU surface, so a chart
 * draws all of its bars on one. `children` run in Skia's own React tree, where no context (such as the theme) exists.
 */
export function ChartCanvas({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab can report an empty layout, for which Skia has no surface.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <Canvas style={StyleSheet.absoluteFill}>{children(size)}</Canvas>}
    </View>
  );
}
