import type { ReactNode } from "react";
import { Platform, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { mergeClassNames, useThemeColor } from "@/components/ui/theme";

/** The alpha channel of a selection highlight, which Android draws in the given color and iOS makes translucent. */
const HIGHLIGHT_ALPHA_HEX = "4D";

export interface TextInputProps extends NativeTextInputProps {
  "aria-label": string;
}

/** An input without a frame, in the body font. */
export function TextInput({ className, ...props }: TextInputProps): ReactNode {
  const caretColor = useThemeColor("primary");
  return (
    <NativeTextInput
      placeholderTextColor={useThemeColor("muted")}
      selectionColor={Platform.OS === "android" ? caretColor + HIGHLIGHT_ALPHA_HEX : caretColor}
      selectionHandleColor={caretColor}
      cursorColor={caretColor}
      textAlignVertical={props.multiline ? "top" : "center"}
      // A line height shifts the text of an iOS input off center, so only the font size is set.
      // On a phone, `p-0` compiles to four side paddings, which would override a `px-*` or `py-*` in `className`.
      className={mergeClassNames("min-h-11 px-0 py-0 font-sans text-(length:--text-body) text-foreground", className)}
      {...props}
    />
  );
}
