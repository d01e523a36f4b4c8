import { sortDescending } from "@sheetwright/solver/collections";
import { dequal } from "dequal";
import { z } from "zod";
import { buildCreateChange, buildDeleteChange } from "../records/changes";
import { getQuoteCollection } from "../records/collections";
import { idSchema } from "../records/fields";
import { type Quote, quoteContentSchema } from "../records/quote";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { formatIsoDay } from "./quoteDates";

/** A quote while it is edited. Its text and line count are validated when it is saved. */
export const quoteDraftSchema = z.object({
  /** The saved quote that it started from; null for a new quote. */
  quoteId: idSchema.nullable(),
  content: quoteContentSchema.extend({
    customer: z.string(),
    notes: z.string(),
    lines: z.array(quoteContentSchema.shape.lines.element),
  }),
});

export type QuoteDraft = z.infer<typeof quoteDraftSchema>;

export function sortNewestFirst(quotes: readonly Quote[]): Quote[] {
  return sortDescending(quotes, ({ createdAt }) => Date.parse(createdAt));
}

export function createDraftFromQuote(quote: Quote): QuoteDraft {
  return { quoteId: quote.id, content: quoteContentSchema.parse(quote) };
}

/** Returns the quote that `draft` started from, unless `draft` differs from it. */
export function findUnchangedQuote(
  draft: QuoteDraft,
  quotes: readonly Quote[],
): Quote | undefined {
  return quotes.find(
    (quote) =>
      quote.id === draft.quoteId && dequal(createDraftFromQuote(quote), draft),
  );
}

/**
 * Returns what a run's quote screen can open: `unsavedDrafts`, then the run's other saved
 * quotes, the newest first.
 */
export function listDrafts(
  unsavedDrafts: readonly QuoteDraft[],
  quotes: readonly Quote[],
  runId: string,
): QuoteDraft[] {
  const uneditedQuotes = sortNewestFirst(quotes).filter(
    (quote) =>
      quote.runId === runId &&
      !unsavedDrafts.some(({ quoteId }) => quoteId === quote.id),
  );
  return [...unsavedDrafts, ...uneditedQuotes.map(createDraftFromQuote)];
}

/** Saves a changed `draft` as a new record that replaces its quote, and resolves to the draft of the saved quote. */
export async function saveQuote(
  store: RecordStore,
  projectId: string,
  draft: QuoteDraft,
): Promise<QuoteDraft> {
  const collection = getQuoteCollection(projectId);
  const quotes = (await store.loadRecords(collection)).filter(isLiveRecord);
  if (findUnchangedQuote(draft, quotes)) return draft;

  const now = new Date();
  const quoteId = store.createId();
  const content = quoteContentSchema.parse(draft.content);
  const replacedQuotes = quotes.filter(({ id }) => id === draft.quoteId);
  await store.commitChanges([
    buildCreateChange(collection, quoteId, {
      ...content,
      issuedOn: formatIsoDay(now),
    }),
    ...replacedQuotes.map((quote) => buildDeleteChange(collection, quote, now)),
  ]);
  return { quoteId, content };
}
