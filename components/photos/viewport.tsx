import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { Size } from "@/domain/viewport";

/** Fills the free space, clips its content, and renders `children` once its size is known. */
export function Viewport({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="photo-viewport"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && children(size)}
    </View>
  );
}
