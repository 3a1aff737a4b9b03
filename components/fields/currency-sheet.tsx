import sortBy from "lodash-es/sortBy";
import { type ReactNode, useState } from "react";
import { OptionList } from "@/components/fields/option-list";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { CURRENCY_NAMES } from "@/domain/currency-names";
import { createSearchMatcher } from "@/domain/text";
import { useSettings } from "@/hooks/use-settings";

interface CurrencySheetProps {
  isVisible: boolean;
  /** The selected ISO 4217 code. */
  value: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

/** A searchable list of currencies, which closes when one is chosen. */
export function CurrencySheet({ isVisible, value, onSelect, onClose }: CurrencySheetProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Currency" closeLabel="Cancel" height="full" onClose={onClose}>
      <CurrencyList
        value={value}
        onSelect={(currency) => {
          onClose();
          onSelect(currency);
        }}
      />
    </Sheet>
  );
}

function CurrencyList({ value, onSelect }: Pick<CurrencySheetProps, "value" | "onSelect">): ReactNode {
  const { defaultCurrency } = useSettings();
  const [searchText, setSearchText] = useState("");
  const isMatch = createSearchMatcher(searchText);
  const options = Object.entries(CURRENCY_NAMES)
    .filter(([code, name]) => isMatch(`${code} ${name}`))
    .map(([code, name]) => ({ key: code, title: name, subtitle: code, isSelected: code === value }));
  const typedCode = searchText.trim().toUpperCase();
  return (
    <>
      <SearchField
        aria-label="Search currencies"
        placeholder="Name or code"
        value={searchText}
        onChangeText={setSearchText}
      />
      <OptionList
        options={sortBy(options, [
          ({ key }) => key !== typedCode,
          ({ key }) => key !== value,
          ({ key }) => key !== defaultCurrency,
          "title",
        ])}
        optionRole="radio"
        emptyMessage="No currency matches. Try a code such as EUR."
        onPress={onSelect}
      />
    </>
  );
}
