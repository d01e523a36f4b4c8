import { findOtherCurrency } from "@sheetwright/core/quotes/quoteSource";
import { quoteContentSchema } from "@sheetwright/core/records/quote";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { describeError } from "@/lib/describeError";
import type { QuoteEditor } from "../hooks/useQuoteEditor";
import { DetailsSection } from "./DetailsSection";
import { LinesSection } from "./LinesSection";
import { MarginSection } from "./MarginSection";
import { RecutsSection } from "./RecutsSection";

export function QuoteForm({ editor }: { editor: QuoteEditor }): ReactElement {
  const { quote, source, draftError, updateQuote } = editor;
  const otherCurrency = findOtherCurrency(source, quote.currency);

  function getFieldProps(name: "customer" | "notes"): Partial<TextFieldProps> {
    return {
      value: quote[name],
      error: quoteContentSchema.shape[name].safeParse(quote[name]).error
        ?.issues[0].message,
      onChangeText: (text) => updateQuote({ [name]: text }),
    };
  }

  return (
    <ScreenScrollView>
      {draftError && (
        <Banner
          tone="error"
          title="Couldn’t keep this draft"
          message={describeError(draftError)}
        />
      )}
      {otherCurrency && (
        <Banner
          tone="warning"
          title={`Priced in ${otherCurrency}, quoted in ${quote.currency}`}
          message="Prices are not converted. Check each line before you send this quote."
        />
      )}
      <TextField
        label="Customer"
        placeholder="Name or company"
        autoCapitalize="words"
        enterKeyHint="done"
        {...getFieldProps("customer")}
      />
      <LinesSection editor={editor} />
      <RecutsSection editor={editor} />
      <MarginSection editor={editor} />
      <DetailsSection editor={editor} />
      <TextField
        label="Notes"
        placeholder="Payment terms, delivery, lead time"
        multiline
        {...getFieldProps("notes")}
      />
    </ScreenScrollView>
  );
}
