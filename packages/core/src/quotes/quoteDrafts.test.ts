import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { getQuoteCollection } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import { createMetadata, openRecordStore } from "../test/factories";
import { createQuoteContent } from "../test/quoteFactories";
import { listDrafts, saveQuote } from "./quoteDrafts";

const PROJECT_ID = randomUUID();

async function createSavedQuote() {
  const store = await openRecordStore();
  const draft = await saveQuote(store, PROJECT_ID, {
    quoteId: null,
    content: createQuoteContent(),
  });
  return {
    draft,
    saveEdit: (values) =>
      saveQuote(store, PROJECT_ID, {
        ...draft,
        content: { ...draft.content, ...values },
      }),
    loadQuotes: async () =>
      (await store.loadRecords(getQuoteCollection(PROJECT_ID))).filter(
        isLiveRecord,
      ),
  };
}

describe("saveQuote", () => {
  it("replaces a changed quote with a new record", async () => {
    const { draft, saveEdit, loadQuotes } = await createSavedQuote();

    await saveEdit({ marginPct: 40 });

    expect(await loadQuotes()).toMatchObject([
      { id: expect.not.stringContaining(draft.quoteId), marginPct: 40 },
    ]);
  });

  it("keeps the record of an unchanged quote", async () => {
    const { draft, saveEdit, loadQuotes } = await createSavedQuote();

    await saveEdit({});

    expect(await loadQuotes()).toMatchObject([{ id: draft.quoteId }]);
  });

  it("keeps both of two edits of the same version", async () => {
    const { saveEdit, loadQuotes } = await createSavedQuote();

    await saveEdit({ marginPct: 30 });
    await saveEdit({ marginPct: 40 });

    expect(await loadQuotes()).toMatchObject([
      { marginPct: 30 },
      { marginPct: 40 },
    ]);
  });
});

describe("listDrafts", () => {
  const quote = { ...createMetadata(), ...createQuoteContent() };

  it("prefers unsaved edits to their saved quote", () => {
    const draft = {
      quoteId: quote.id,
      content: createQuoteContent({ customer: "Tom" }),
    };

    expect(listDrafts([draft], [quote], quote.runId)).toEqual([draft]);
  });

  it("omits the quotes of other runs", () => {
    expect(listDrafts([], [quote], randomUUID())).toEqual([]);
  });
});
