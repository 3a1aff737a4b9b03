import type { ReactNode } from "react";
import { View } from "react-native";
import { CardHint } from "@/components/trends/card-hint";
import { SpendingChart } from "@/components/trends/spending-chart";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { formatMoney } from "@/domain/currency";
import { formatCount } from "@/domain/text";
import { getMonthlyAverage, type Spending } from "@/domain/trends";
import { useAdapters } from "@/hooks/use-adapters";

export function SpendingCard({ spending }: { spending: Spending }): ReactNode {
  const { locale } = useAdapters();
  const isLargeText = useIsLargeText();
  const { currency, months, totalAmount, otherCurrencyRecordCount } = spending;
  const formatAmount = (minorUnits: number): string => formatMoney(minorUnits, currency, locale.languageTag);

  return (
    <Section title="Spending">
      <Card className="gap-3 p-4">
        {months.some(({ amount }) => amount !== null) ? (
          <>
            <View accessible>
              <Text variant={isLargeText ? "heading" : "title"}>{formatAmount(totalAmount)}</Text>
              <Text variant="footnote" color="muted">
                {`Last 12 months · ${formatAmount(getMonthlyAverage(spending))} a month`}
              </Text>
            </View>
            <View className="-mx-1.5">
              <SpendingChart months={months} formatAmount={formatAmount} />
            </View>
          </>
        ) : (
          <CardHint
            icon="currency"
            title={`No ${currency} prices in the last 12 months`}
            message="Add a price to a recent manicure to see what you spend."
          />
        )}
        {otherCurrencyRecordCount > 0 && (
          <Text variant="footnote" color="muted">
            {`${formatCount(otherCurrencyRecordCount, "record")} in other currencies`}
          </Text>
        )}
      </Card>
    </Section>
  );
}
