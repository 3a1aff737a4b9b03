import type { ReactNode } from "react";
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from "react-native";
import { mergeClassNames } from "@/components/ui/theme";

export interface PressableProps extends NativePressableProps {
  "aria-label": string;
  /** "highlight" suits a full-width row, which would look distorted when scaled. */
  feedback?: "scale" | "highlight";
}

const FEEDBACK_CLASSES = {
  scale: "active:scale-[0.97] active:opacity-80",
  highlight: "active:bg-fill",
};

/** The base of every control. Its type requires a label, and its role defaults to "button". */
export function Pressable({ feedback = "scale", role = "button", className, ...props }: PressableProps): ReactNode {
  return <NativePressable role={role} className={mergeClassNames(FEEDBACK_CLASSES[feedback], className)} {...props} />;
}
