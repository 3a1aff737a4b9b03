import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { ICON_GLYPHS, type IconProps } from "@/components/ui/icon-names";
import { useThemeColor } from "@/components/ui/theme";

export function Icon({ name, size = 22, color = "foreground" }: IconProps): ReactNode {
  const [, glyphName] = ICON_GLYPHS[name];
  return <MaterialCommunityIcons name={glyphName} size={size} color={useThemeColor(color)} aria-hidden />;
}
