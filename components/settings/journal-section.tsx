import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { CurrencySheet } from "@/components/fields/currency-sheet";
import { NAME_LABELS } from "@/components/settings/name-labels";
import { RowIcon } from "@/components/settings/row-icon";
import { Footnote } from "@/components/ui/footnote";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { countNames, type NameTable } from "@/db/names";
import { formatNumber } from "@/domain/text";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { updateSettings, useSettings } from "@/hooks/use-settings";
import { showErrorToast, showToast } from "@/store/toast";

export function JournalSection(): ReactNode {
  const { defaultCurrency } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCurrency(currency: string): void {
    if (currency !== defaultCurrency) {
      updateSettings({ defaultCurrency: currency }).then(
        () => showToast({ message: `New manicures start in ${currency}. Nothing was converted.` }),
        (error: unknown) => showErrorToast(error, "Couldn’t change the currency. Give it another try."),
      );
    }
  }

  return (
    <Section title="Journal">
      <ListGroup>
        <NamesRow table="salons" />
        <NamesRow table="tags" />
        <ListRow
          title="Default currency"
          value={defaultCurrency}
          leading={<RowIcon name="currency" />}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <Footnote>Prices you’ve saved keep their own currency.</Footnote>
      <CurrencySheet
        isVisible={isSheetVisible}
        value={defaultCurrency}
        onSelect={selectCurrency}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}

/** When the count fails to load, the row still opens its list, which offers Retry. */
function NamesRow({ table }: { table: NameTable }): ReactNode {
  const { title, icon } = NAME_LABELS[table];
  const { data: nameCount } = useDatabaseQuery(countNames, table);
  return (
    <ListRow
      title={title}
      value={nameCount === undefined ? undefined : formatNameCount(nameCount)}
      leading={<RowIcon name={icon} />}
      onPress={() => router.navigate(`/settings/${table}`)}
    />
  );
}

function formatNameCount(nameCount: number): string {
  return nameCount === 0 ? "None yet" : formatNumber(nameCount);
}
