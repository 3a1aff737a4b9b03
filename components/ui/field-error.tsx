import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/components/ui/theme";

/** Renders nothing while `message` is undefined. */
export function FieldError({ message, className }: { message: string | undefined; className?: string }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message !== undefined && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="subhead"
      weight="medium"
      color="destructive"
      className={mergeClassNames("px-1 pt-1.5", className)}
    >
      {message}
    </Text>
  );
}
