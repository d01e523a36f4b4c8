import { formatNumberText } from "@sheetwright/core/editor/fieldText";
import { pricesFormSchema } from "@sheetwright/core/editor/pricesForm";
import { getTaxName } from "@sheetwright/core/quotes/customerQuote";
import { marginPctSchema } from "@sheetwright/core/records/fields";
import { formatMinorUnits } from "@sheetwright/core/units/money";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ListSection } from "@/components/ListSection";
import { Stepper } from "@/components/Stepper";
import { Text } from "@/components/Text";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { useThemeColors } from "@/lib/theme";
import type { QuoteEditor } from "../hooks/useQuoteEditor";
import { AmountRow } from "./AmountRow";

const MARGIN_STEP_PCT = 5;

export function MarginSection({
  editor: { quote, totals, updateQuote },
}: {
  editor: QuoteEditor;
}): ReactElement {
  const { gray } = useThemeColors();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const formatAmount = (amountMinor: number): string =>
    formatMinorUnits(amountMinor, quote.currency);
  const setMargin = (marginPct: number): void => updateQuote({ marginPct });

  return (
    <View className="gap-2.5">
      <ListSection title="Your margin">
        <AmountRow
          title="Cost to you"
          amount={formatAmount(totals.costMinor)}
        />
        <AmountRow
          title="Margin"
          subtitle="Added to cost"
          amount={formatAmount(totals.marginMinor)}
          onPress={() => setIsPromptOpen(true)}
          stepper={
            <Stepper
              name="margin"
              value={quote.marginPct}
              valueText={`${quote.marginPct}%`}
              step={MARGIN_STEP_PCT}
              isAllowed={(marginPct) =>
                marginPctSchema.safeParse(marginPct).success
              }
              onChange={setMargin}
            />
          }
        />
        {quote.taxPct !== null && (
          <AmountRow
            title={getTaxName(quote)}
            subtitle={`${quote.taxPct}% of ${formatAmount(totals.subtotalMinor)}`}
            amount={formatAmount(totals.taxMinor)}
          />
        )}
      </ListSection>
      <View className="flex-row gap-2 px-1">
        <EyeSlashIcon size={16} color={gray[10]} />
        <Text variant="caption" className="text-gray-10 flex-1">
          Your customer never sees the margin. It is spread across the prices on
          the PDF.
        </Text>
      </View>
      <TextPromptSheet
        visible={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        title="Margin"
        label="Margin (added to cost)"
        suffix="%"
        inputMode="decimal"
        initialValue={formatNumberText(quote.marginPct)}
        schema={pricesFormSchema.shape.marginPct}
        onSubmit={setMargin}
      />
    </View>
  );
}
