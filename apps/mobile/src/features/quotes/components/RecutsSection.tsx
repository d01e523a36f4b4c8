import { upsertLine } from "@sheetwright/core/quotes/quoteForms";
import { listUnchargedRecutLines } from "@sheetwright/core/quotes/recutLines";
import type { QuoteLine } from "@sheetwright/core/records/quote";
import { formatMinorUnits } from "@sheetwright/core/units/money";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import type { QuoteEditor } from "../hooks/useQuoteEditor";

function describeCost({ unitCostMinor }: QuoteLine, currency: string): string {
  if (unitCostMinor === null) return "no price";
  return unitCostMinor === 0
    ? "no extra material"
    : formatMinorUnits(unitCostMinor, currency);
}

/** Offers the job's recuts as lines of the quote. */
export function RecutsSection({
  editor: { quote, source, updateQuote },
}: {
  editor: QuoteEditor;
}): ReactElement | null {
  const lines = listUnchargedRecutLines(quote, source);
  if (lines.length === 0) return null;

  return (
    <ListSection
      title="Recuts not charged"
      footer="A spoiled part is your cost unless you charge it."
    >
      {lines.map((line) => (
        <ListRow
          key={line.id}
          title={line.label}
          subtitle={`${line.detail} · ${describeCost(line, quote.currency)}`}
          trailing={
            <Button
              label="Charge"
              variant="secondary"
              size="compact"
              onPress={() => updateQuote(upsertLine(quote, line))}
            />
          }
        />
      ))}
    </ListSection>
  );
}
