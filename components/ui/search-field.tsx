import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";
import { useIsLargeText } from "@/components/ui/theme";

interface SearchFieldProps extends TextInputProps {
  value: string;
  /** Replaces `placeholder` at large text sizes, where only about ten letters fit. */
  shortPlaceholder?: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, shortPlaceholder = "Search", ...props }: SearchFieldProps): ReactNode {
  const { value, onChangeText } = props;
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-2 rounded-2xl border-continuous bg-fill pl-3">
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        placeholder={isLargeText ? shortPlaceholder : placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-w-0 flex-1 py-2"
        {...props}
      />
      {value !== "" && (
        <Pressable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          className="size-11 items-center justify-center"
        >
          <Icon name="clear" size={18} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
