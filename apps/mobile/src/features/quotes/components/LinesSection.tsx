import { isPriceMissing } from "@sheetwright/core/quotes/pricing";
import {
  createExtraLine,
  upsertLine,
} from "@sheetwright/core/quotes/quoteForms";
import {
  MAX_QUOTE_LINE_COUNT,
  type QuoteLine,
} from "@sheetwright/core/records/quote";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { ListSection } from "@/components/ListSection";
import { useRecordStore } from "@/records/recordStoreContext";
import type { QuoteEditor } from "../hooks/useQuoteEditor";
import { LineForm } from "./LineForm";
import { LineRow } from "./LineRow";

export function LinesSection({
  editor,
}: {
  editor: QuoteEditor;
}): ReactElement {
  const { quote, totals, updateQuote } = editor;
  const store = useRecordStore();
  const [editedLine, setEditedLine] = useState<QuoteLine | null>(null);
  const unpricedLines = quote.lines.filter(isPriceMissing);

  return (
    <>
      {unpricedLines.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unpricedLines.length, "price")} missing`}
          message="The PDF needs every price. Enter 0 for no charge."
          action={{
            label: "Add price",
            onPress: () => setEditedLine(unpricedLines[0]),
          }}
        />
      )}
      <ListSection
        title="Materials and work"
        action={{
          label: "Add line",
          icon: PlusIcon,
          disabled: quote.lines.length >= MAX_QUOTE_LINE_COUNT,
          onPress: () => setEditedLine(createExtraLine(store.createId())),
        }}
      >
        {totals.lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            currency={quote.currency}
            onPress={() => setEditedLine(line)}
            onChange={(changedLine) =>
              updateQuote(upsertLine(quote, changedLine))
            }
          />
        ))}
      </ListSection>
      {editedLine && (
        <LineForm
          editor={editor}
          line={editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
