import type { ReactNode } from "react";
import { View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { SectionLabel } from "@/components/ui/section";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";
import { mergeClassNames } from "@/components/ui/theme";

interface TextFieldProps extends Omit<TextInputProps, "aria-label" | "className"> {
  label: string;
  error?: string;
}

/** An input on a card, with its label above and its error below. */
export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View>
      <SectionLabel title={label} />
      <TextInput
        aria-label={label}
        className={mergeClassNames(
          "rounded-2xl border border-continuous bg-card px-4 py-3",
          inputProps.multiline ? "min-h-28" : "min-h-12",
          error === undefined ? "border-card" : "border-destructive",
        )}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
