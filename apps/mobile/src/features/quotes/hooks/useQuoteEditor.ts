import {
  createQuote,
  formatQuoteNumber,
} from "@sheetwright/core/quotes/createQuote";
import {
  computeQuoteTotals,
  type QuoteTotals,
} from "@sheetwright/core/quotes/pricing";
import { formatIsoDay } from "@sheetwright/core/quotes/quoteDates";
import {
  createDraftFromQuote,
  findUnchangedQuote,
  listDrafts,
  type QuoteDraft,
  saveQuote,
} from "@sheetwright/core/quotes/quoteDrafts";
import type { QuoteSource } from "@sheetwright/core/quotes/quoteSource";
import { buildDeleteChange } from "@sheetwright/core/records/changes";
import { getQuoteCollection } from "@sheetwright/core/records/collections";
import {
  type Quote,
  type QuoteContent,
  quoteContentSchema,
} from "@sheetwright/core/records/quote";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useRecordStore } from "@/records/recordStoreContext";
import { useBusinessSettings } from "@/records/useBusinessSettings";
import { useCurrency } from "@/records/useCurrency";

export interface QuoteEditorInput {
  source: QuoteSource;
  /** The saved quotes of all of the project's runs. */
  quotes: Quote[];
  /** This run's drafts on the device, the last edited first. */
  unsavedDrafts: QuoteDraft[];
  writeUnsavedDrafts: (drafts: QuoteDraft[]) => Promise<void>;
  initialQuoteId?: string;
}

export interface QuoteEditor
  extends Pick<QuoteEditorInput, "source" | "quotes"> {
  quote: QuoteContent;
  totals: QuoteTotals;
  /** The record that `quote` started from; undefined for a new quote. */
  savedQuote: Quote | undefined;
  isSaved: boolean;
  /** Today, unless `isSaved`. */
  issuedOn: string;
  /** Why the last edit could not be kept on the device. */
  draftError: Error | null;
  updateQuote: (values: Partial<QuoteContent>) => void;
  /** Opens a saved quote of this run, or with null a new one. Unsaved edits stay in their drafts. */
  openQuote: (quoteId: string | null) => void;
  discardChanges: () => void;
  /** Resolves to whether the quote is saved. A failure is shown as a toast. */
  saveChanges: () => Promise<boolean>;
  deleteQuote: (quote: Quote) => Promise<boolean>;
}

/** Holds the open quote. Each edit is also written to the device, so leaving the screen loses nothing. */
export function useQuoteEditor({
  source,
  quotes,
  unsavedDrafts,
  writeUnsavedDrafts,
  initialQuoteId,
}: QuoteEditorInput): QuoteEditor {
  const store = useRecordStore();
  const now = useCurrentTime();
  const defaults = { ...useBusinessSettings(), currency: useCurrency() };
  const draftWrite = useMutation({ mutationFn: writeUnsavedDrafts, gcTime: 0 });
  const isSavingRef = useRef(false);
  const drafts = listDrafts(unsavedDrafts, quotes, source.runId);
  const [defaultDraft] = useState(createDraft);
  const [selectedDraft, setSelectedDraft] = useState<QuoteDraft>();
  // Until the user edits or opens a quote, the screen follows the ones that sync delivers.
  const draft =
    selectedDraft ?? findDraft(initialQuoteId) ?? drafts.at(0) ?? defaultDraft;
  const otherDrafts = unsavedDrafts.filter(
    ({ quoteId }) => quoteId !== draft.quoteId,
  );
  const savedQuote = quotes.find(({ id }) => id === draft.quoteId);
  const unchangedQuote = findUnchangedQuote(draft, quotes);

  function findDraft(quoteId?: string | null): QuoteDraft | undefined {
    return drafts.find((candidate) => candidate.quoteId === quoteId);
  }

  function createDraft(): QuoteDraft {
    return {
      quoteId: null,
      content: createQuote(
        source,
        defaults,
        formatQuoteNumber(store.createId()),
      ),
    };
  }

  function updateQuote(values: Partial<QuoteContent>): void {
    const nextDraft = { ...draft, content: { ...draft.content, ...values } };
    setSelectedDraft(nextDraft);
    draftWrite.mutate([nextDraft, ...otherDrafts]);
  }

  /** Removes the open draft from the device and opens `nextDraft`. */
  function replaceDraft(nextDraft: QuoteDraft): void {
    setSelectedDraft(nextDraft);
    draftWrite.mutate(otherDrafts);
  }

  async function saveChanges(): Promise<boolean> {
    const { error } = quoteContentSchema.safeParse(draft.content);
    if (error) showToast(error.issues[0].message, { variant: "error" });
    // A double tap would otherwise save a new quote twice.
    if (error || isSavingRef.current) return false;

    isSavingRef.current = true;
    const isSaved = await runUserAction(async () =>
      replaceDraft(await saveQuote(store, source.project.id, draft)),
    );
    isSavingRef.current = false;
    return isSaved;
  }

  function deleteQuote(quote: Quote): Promise<boolean> {
    return runUserAction(async () => {
      await store.commitChanges([
        buildDeleteChange(
          getQuoteCollection(source.project.id),
          quote,
          new Date(),
        ),
      ]);
      replaceDraft(
        drafts.find(({ quoteId }) => quoteId !== quote.id) ?? createDraft(),
      );
    });
  }

  return {
    source,
    quotes,
    quote: draft.content,
    totals: computeQuoteTotals(draft.content),
    savedQuote,
    isSaved: unchangedQuote !== undefined,
    issuedOn: unchangedQuote?.issuedOn ?? formatIsoDay(now),
    draftError: draftWrite.error,
    updateQuote,
    openQuote: (quoteId) =>
      setSelectedDraft(findDraft(quoteId) ?? createDraft()),
    discardChanges: () =>
      replaceDraft(
        savedQuote ? createDraftFromQuote(savedQuote) : createDraft(),
      ),
    saveChanges,
    deleteQuote,
  };
}
