import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CurrencySheet } from "@/components/fields/currency-sheet";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { mergeClassNames } from "@/components/ui/theme";
import { setDraftFields } from "@/store/record-draft";

interface PriceFieldProps {
  priceText: string;
  currency: string;
  error: string | undefined;
}

export function PriceField({ priceText, currency, error }: PriceFieldProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Section title="Price">
      <View className="flex-row gap-2">
        <TextInput
          aria-label="Price"
          placeholder="Amount"
          inputMode="decimal"
          returnKeyType="done"
          value={priceText}
          onChangeText={(text) => setDraftFields({ priceText: text })}
          className={mergeClassNames(
            "min-h-12 min-w-0 flex-1 rounded-2xl border border-continuous bg-card px-4 py-3",
            error === undefined ? "border-card" : "border-destructive",
          )}
        />
        <Pressable
          aria-label={`Currency, ${currency}`}
          onPress={() => setIsSheetVisible(true)}
          className="flex-row items-center gap-1 rounded-2xl border-continuous bg-card pr-3 pl-4"
        >
          <Text weight="medium">{currency}</Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </Pressable>
      </View>
      <FieldError message={error} />
      <CurrencySheet
        isVisible={isSheetVisible}
        value={currency}
        onSelect={(code) => setDraftFields({ currency: code })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
