import { randomUUID } from "node:crypto";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { getQuoteCollection } from "@sheetwright/core/records/collections";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import {
  createQuoteContent,
  createQuoteLine,
} from "@sheetwright/core/test/quoteFactories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

async function pushQuote(overrides = {}) {
  const user = await server.signIn();
  const collection = getQuoteCollection((await user.pushProject()).project.id);
  const quote = {
    ...createQuoteContent(overrides),
    id: randomUUID(),
    issuedOn: "2027-01-15",
    deletedAt: null,
  };
  const [result] = await user.pushChanges([
    buildCreateChange(collection, quote.id, quote),
  ]);
  return { user, collection, quote, result };
}

describe("PUT /quotes", () => {
  it("delivers a quote to a teammate", async () => {
    const { user, quote } = await pushQuote({
      taxPct: 8.875,
      notes: "Полка 🚪\n<b>",
    });

    const teammate = await server.addMember(user);

    expect(await teammate.pullRecords("quote")).toMatchObject([quote]);
  });

  it("rejects an edit of a saved quote", async () => {
    const { user, collection, quote } = await pushQuote();

    const [result] = await user.pushChanges([
      buildUpdateChange(collection, quote, { marginPct: 90 }),
    ]);

    expect(result.status).toBe("rejected");
  });

  it("rejects a fraction of a minor unit", async () => {
    const { result } = await pushQuote({
      lines: [createQuoteLine({ unitCostMinor: 0.5 })],
    });

    expect(result.error).toMatchObject({
      code: "invalid_request",
      field: "lines",
    });
  });

  it("keeps both replacements of one quote", async () => {
    const { user, collection, quote } = await pushQuote();

    for (const member of [user, await server.addMember(user)]) {
      await member.pushChanges([
        buildCreateChange(collection, randomUUID(), quote),
        buildDeleteChange(collection, quote, new Date()),
      ]);
    }

    expect((await user.pullRecords("quote")).filter(isLiveRecord)).toHaveLength(
      2,
    );
  });
});
