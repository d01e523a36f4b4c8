import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES } from "../records/part";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import { createQuote } from "./createQuote";
import { buildQuoteSource, findOtherCurrency } from "./quoteSource";

async function listQuoteLines(driver, { project }) {
  const group = await driver.loadGroup();
  const { runId, content } = group.run;
  const source = buildQuoteSource(project, runId, content, group);
  return createQuote(source, { currency: "USD" }, "Q-1").lines;
}

/** Cuts and recuts one of three banded shelves, then plans five on sheets that hold two each. */
async function quoteContinuation(sheetChanges = {}) {
  const inputs = createShelfInputs(
    { qty: 3, bandEdges: { ...NO_BAND_EDGES, top: "project" } },
    { pricePerSheet: 40 },
  );
  const driver = await createRunDriver({ inputs });
  await driver.markFirstCut();
  await driver.saveRecut();
  const continuation = await driver.saveContinuation({
    ...inputs,
    parts: [{ ...inputs.parts[0], qty: 5 }],
    sheets: [{ ...inputs.sheets[0], ...sheetChanges }],
  });
  return listQuoteLines(continuation, inputs);
}

describe("findOtherCurrency", () => {
  it.each([
    ["finds that of a started sheet with its old price", 1250, "USD"],
    ["ignores that of a started sheet with a current price", 1300, undefined],
  ])("%s", async (_, lengthMm, expectedCurrency) => {
    const inputs = createShelfInputs();
    const driver = await createRunDriver({ inputs });
    await driver.markFirstCut();
    const continuation = await driver.saveContinuation({
      ...inputs,
      sheets: [{ ...inputs.sheets[0], lengthMm }],
    });
    const group = await continuation.loadGroup();
    const { runId, content } = group.run;
    content.snapshot.currency = "EUR";
    content.projectSnapshot.currency = "EUR";

    const source = buildQuoteSource(inputs.project, runId, content, group);

    expect(findOtherCurrency(source, "EUR")).toBe(expectedCurrency);
  });
});

describe("the quote of a continuation", () => {
  it.each([
    ["at a changed price", { pricePerSheet: 50 }, [[3, 5000]]],
    [
      "apart from those of a changed size",
      { lengthMm: 1250, pricePerSheet: 30 },
      [
        [1, 4000],
        [2, 3000],
      ],
    ],
  ])("charges the started sheets %s", async (_, sheetChanges, expected) => {
    const lines = await quoteContinuation(sheetChanges);

    expect(
      lines
        .filter(({ kind }) => kind === "material")
        .map(({ qty, unitCostMinor }) => [qty, unitCostMinor]),
    ).toEqual(expected);
  });

  it("charges a started sheet at its own price when a cheaper row has the same size", async () => {
    const inputs = createShelfInputs({ qty: 3 }, { pricePerSheet: 40 });
    const driver = await createRunDriver({ inputs });
    await driver.markFirstCut();
    const [sheet] = inputs.sheets;
    const ownStock = {
      ...sheet,
      id: randomUUID(),
      sortIndex: -1,
      qty: 1,
      pricePerSheet: 10,
    };
    const continuation = await driver.saveContinuation({
      ...inputs,
      sheets: [ownStock, sheet],
    });

    expect(await listQuoteLines(continuation, inputs)).toMatchObject([
      { kind: "material", qty: 1, unitCostMinor: 4000 },
      { kind: "material", qty: 1, unitCostMinor: 1000 },
      { kind: "labour" },
    ]);
  });

  it("charges the band of every part", async () => {
    expect(await quoteContinuation()).toContainEqual(
      expect.objectContaining({ kind: "band", qty: 3 }),
    );
  });
});
