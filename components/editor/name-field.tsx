import type { ReactNode } from "react";
import { View } from "react-native";
import { SuggestionRow } from "@/components/editor/suggestion-row";
import { Chip } from "@/components/ui/chip";
import { TextField } from "@/components/ui/text-field";
import { suggestNames } from "@/domain/suggestions";

interface NameFieldProps {
  label: string;
  placeholder: string;
  value: string;
  /** Earlier values, the most relevant first. */
  knownNames: readonly string[];
  error: string | undefined;
  onChange: (name: string) => void;
}

/** A one-line field that offers the earlier values that complete its text. */
export function NameField({ knownNames, onChange, ...fieldProps }: NameFieldProps): ReactNode {
  const { label, value } = fieldProps;
  return (
    <View>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
        {...fieldProps}
      />
      <SuggestionRow>
        {suggestNames(knownNames, value).map((name) => (
          <Chip key={name} label={name} aria-label={`${label}: ${name}`} onPress={() => onChange(name)} />
        ))}
      </SuggestionRow>
    </View>
  );
}
