import type { ComponentRef, ReactNode, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { mergeClassNames, useThemeColor } from "@/components/ui/theme";

export interface TextInputProps extends NativeTextInputProps {
  "aria-label": string;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

/** An input without a frame, in the body font. */
export function TextInput({ className, ...props }: TextInputProps): ReactNode {
  const caretColor = useThemeColor("primary");
  return (
    <NativeTextInput
      placeholderTextColor={useThemeColor("muted")}
      selectionColor={caretColor}
      cursorColor={caretColor}
      textAlignVertical={props.multiline ? "top" : "center"}
      // A line height shifts the text of an iOS input off center, so only the font size is set.
      className={mergeClassNames("min-h-11 p-0 font-sans text-(length:--text-body) text-foreground", className)}
      {...props}
    />
  );
}
