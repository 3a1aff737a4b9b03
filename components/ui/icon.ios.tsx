import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { ICON_GLYPHS, type IconProps } from "@/components/ui/icon-names";
import { useThemeColor } from "@/components/ui/theme";

/** An SF Symbol fills its frame, whereas a Material glyph has a margin. This inset gives both the same visual size. */
const SYMBOL_SCALE = 0.84;

export function Icon({ name, size = 22, color = "foreground" }: IconProps): ReactNode {
  const [symbolName] = ICON_GLYPHS[name];
  return (
    <SymbolView
      name={symbolName}
      size={size * SYMBOL_SCALE}
      style={{ margin: (size * (1 - SYMBOL_SCALE)) / 2 }}
      tintColor={useThemeColor(color)}
      aria-hidden
    />
  );
}
