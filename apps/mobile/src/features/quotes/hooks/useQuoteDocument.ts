import {
  type RenderedDocument,
  renderDocument,
} from "@sheetwright/core/documents/printDocument";
import type { Resumable } from "@sheetwright/core/documents/resumable";
import { buildCustomerQuote } from "@sheetwright/core/quotes/customerQuote";
import { buildQuoteDocument } from "@sheetwright/core/quotes/document/quoteDocument";
import { useMemo } from "react";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { useHasFeature } from "@/features/plans/hooks/useFeature";
import { useBusinessSettings } from "@/records/useBusinessSettings";
import { usePaperSize } from "@/records/usePaperSize";
import type { QuoteEditor } from "./useQuoteEditor";

interface QuoteDocument {
  hasWatermark: boolean;
  build: () => Resumable<RenderedDocument>;
}

/** Returns the customer's PDF. Without a business name, its letterhead has the workspace's. */
export function useQuoteDocument({
  quote,
  source,
  issuedOn,
}: QuoteEditor): QuoteDocument {
  const settings = useBusinessSettings();
  const workspaceName = useCurrentWorkspace()?.name ?? "";
  const paperSize = usePaperSize();
  const hasWatermark = !useHasFeature("cleanExports");

  return useMemo(() => {
    const letterhead = {
      businessName: settings.businessName || workspaceName,
      contactDetails: settings.contactDetails,
    };
    return {
      hasWatermark,
      build: () =>
        renderDocument(
          buildQuoteDocument(
            buildCustomerQuote({ ...quote, issuedOn }, source, letterhead),
            { paperSize, hasWatermark },
          ),
        ),
    };
  }, [
    quote,
    source,
    issuedOn,
    settings,
    workspaceName,
    paperSize,
    hasWatermark,
  ]);
}
