import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { useThemeColor } from "@/components/ui/theme";

/**
 * A nail without the gloss, which would run into a letter on top of it. Without `hex` it is a dashed outline,
 * since any fill would look like polish. For use inside an `Svg`.
 */
export function MatteNail({ path, hex }: { path: string; hex: string | undefined }): ReactNode {
  const skinColor = useThemeColor("fill");
  return (
    <Path
      d={path}
      fill={hex ?? skinColor}
      stroke={useThemeColor("muted")}
      strokeWidth={0.8}
      strokeDasharray={hex === undefined ? "2.5 2.5" : undefined}
    />
  );
}
