import { computeQuoteTotals } from "@sheetwright/core/quotes/pricing";
import { sortNewestFirst } from "@sheetwright/core/quotes/quoteDrafts";
import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Quote } from "@sheetwright/core/records/quote";
import { formatDay } from "@sheetwright/core/text/formatDate";
import { formatMinorUnits } from "@sheetwright/core/units/money";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { getQuoteRoute } from "@/lib/projectRoutes";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useRecords } from "@/records/useRecords";
import type { QuoteEditor } from "../hooks/useQuoteEditor";

/** Lists the quotes of all of the project's runs. */
export function SavedQuotesSheet({
  editor,
  onClose,
}: {
  editor: QuoteEditor;
  onClose: () => void;
}): ReactElement {
  const { project, runId } = editor.source;
  const now = useCurrentTime();
  const { data: runs } = useRecords(getRunCollection(project.id));

  function describeQuote(quote: Quote): string {
    const run = runs?.find(({ id }) => id === quote.runId);
    return [
      quote.number,
      run && `Run ${run.number}`,
      formatDay(quote.createdAt, now),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  function openQuote(quote: Quote): void {
    onClose();
    if (quote.runId === runId) editor.openQuote(quote.id);
    else router.replace(getQuoteRoute(project.id, quote.runId, quote.id));
  }

  return (
    <BottomSheet visible title="Saved quotes" onClose={onClose}>
      <ListSection>
        {sortNewestFirst(editor.quotes).map((quote) => (
          <ListRow
            key={quote.id}
            title={quote.customer || "No customer"}
            subtitle={describeQuote(quote)}
            value={formatMinorUnits(
              computeQuoteTotals(quote).totalMinor,
              quote.currency,
            )}
            selected={quote === editor.savedQuote}
            onPress={() => openQuote(quote)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
