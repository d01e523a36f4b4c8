import { formatNumberText } from "@sheetwright/core/editor/fieldText";
import { changeMaterialBasis } from "@sheetwright/core/quotes/materialLines";
import { formatQuoteDate } from "@sheetwright/core/quotes/quoteDates";
import {
  taxTextSchema,
  validityTextSchema,
} from "@sheetwright/core/quotes/quoteForms";
import { repriceRecutLines } from "@sheetwright/core/quotes/recutLines";
import {
  type MaterialBasis,
  quoteContentSchema,
} from "@sheetwright/core/records/quote";
import type { ReactElement } from "react";
import { ListSection } from "@/components/ListSection";
import { SelectRow } from "@/components/SelectRow";
import type { SelectOption } from "@/components/types";
import type { QuoteEditor } from "../hooks/useQuoteEditor";
import { BusinessDetailsRow } from "./BusinessDetailsRow";
import { PromptRow } from "./PromptRow";

const MATERIAL_BASIS_OPTIONS: SelectOption<MaterialBasis>[] = [
  {
    value: "sheets",
    label: "Whole sheets",
    description: "Every sheet and remnant that you cut into",
  },
  {
    value: "area",
    label: "Area used",
    description: "Only the area of the parts. The offcuts are yours.",
  },
];

export function DetailsSection({
  editor,
}: {
  editor: QuoteEditor;
}): ReactElement {
  const { quote, quotes, savedQuote, source, issuedOn, updateQuote } = editor;
  const { validityDayCount, taxPct } = quote;
  const isNumberInUse = quotes.some(
    (other) => other !== savedQuote && other.number === quote.number,
  );

  return (
    <ListSection
      title="Details"
      footer={
        isNumberInUse
          ? "Another quote of this project has the same number."
          : undefined
      }
    >
      <SelectRow
        title="Charge material by"
        options={MATERIAL_BASIS_OPTIONS}
        value={quote.materialBasis}
        onChange={(basis) =>
          updateQuote(
            repriceRecutLines(
              changeMaterialBasis(quote, source, basis),
              source,
              quote,
            ),
          )
        }
      />
      <PromptRow
        title="Tax"
        valueText={taxPct === null ? "None" : `${taxPct}%`}
        label="Tax on this quote"
        placeholder="No tax"
        hint="Set the rate for all new quotes under Business details."
        suffix="%"
        inputMode="decimal"
        initialValue={formatNumberText(taxPct)}
        schema={taxTextSchema}
        onSubmit={(value) => updateQuote({ taxPct: value })}
      />
      <PromptRow
        title="Number"
        valueText={quote.number}
        label="Quote number"
        autoCapitalize="characters"
        autoCorrect={false}
        initialValue={quote.number}
        schema={quoteContentSchema.shape.number}
        onSubmit={(number) => updateQuote({ number })}
      />
      <PromptRow
        title="Valid until"
        valueText={
          validityDayCount === null
            ? "No end date"
            : formatQuoteDate(issuedOn, validityDayCount)
        }
        label="Days from the quote’s date"
        placeholder="No end date"
        suffix="days"
        inputMode="numeric"
        initialValue={formatNumberText(validityDayCount)}
        schema={validityTextSchema}
        onSubmit={(value) => updateQuote({ validityDayCount: value })}
      />
      <BusinessDetailsRow onTaxChange={updateQuote} />
    </ListSection>
  );
}
