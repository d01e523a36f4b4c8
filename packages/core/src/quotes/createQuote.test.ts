import { describe, expect, it } from "vitest";
import { createBandedInputs } from "../test/bandFactories";
import { createPart, createProject, createSheet } from "../test/factories";
import { createQuoteSource } from "../test/quoteFactories";
import { createSnapshotRemnant } from "../test/runFactories";
import { createQuote, formatQuoteNumber } from "./createQuote";
import { changeMaterialBasis } from "./materialLines";
import { computeQuoteTotals, isPriceMissing } from "./pricing";
import { upsertLine } from "./quoteForms";

const createUsdQuote = (source) =>
  createQuote(source, { currency: "USD", taxName: "", taxPct: null }, "Q-1");

/** One 600 × 400 part on a 700 × 500 remnant, whose 2 m² sheet costs 50. */
function createRemnantSource() {
  return createQuoteSource(
    {
      sheets: [createSheet({ lengthMm: 2000, widthMm: 1000 })],
      parts: [createPart({ qty: 1 })],
    },
    { remnants: [createSnapshotRemnant()] },
  );
}

describe("createQuote", () => {
  it("charges whole sheets", () => {
    const [line] = createUsdQuote(createQuoteSource()).lines;

    expect(line).toMatchObject({
      label: "Birch · 18 mm",
      qty: 1,
      unit: "sheet",
      unitCostMinor: 5_000,
    });
  });

  it.each([
    ["4.4 m of band", { part: { lengthMm: 600 } }, 56.6],
    ["4.388 m of band", {}, 56.59],
    ["a band at 0.125 a metre", { band: { pricePerM: 0.125 } }, 50.55],
    [
      "two sheets at 49.995",
      { sheet: { pricePerSheet: 49.995, lengthMm: 700, widthMm: 500 } },
      106.59,
    ],
  ])("has the cost that Result shows for %s", (_, spec, expectedCost) => {
    const source = createQuoteSource(createBandedInputs(spec));

    const { costMinor } = computeQuoteTotals(createUsdQuote(source));

    expect([costMinor / 100, source.figures.totalCost]).toEqual([
      expectedCost,
      expectedCost,
    ]);
  });

  it("charges a band whose price has a fraction of a cent as one item", () => {
    const source = createQuoteSource(
      createBandedInputs({ band: { pricePerM: 0.125 } }),
    );

    expect(createUsdQuote(source).lines[1]).toMatchObject({
      detail: "4.39 m",
      qty: 1,
      unitCostMinor: 55,
    });
  });

  it("charges a remnant pro rata by area", () => {
    const [line] = createUsdQuote(createRemnantSource()).lines;

    expect(line).toMatchObject({
      qty: 0.35,
      unit: "squareMetre",
      unitCostMinor: 2_500,
    });
  });

  it("reports only the sheet as unpriced when it and labour have no price", () => {
    const { lines } = createUsdQuote(
      createQuoteSource({ sheets: [createSheet({ pricePerSheet: null })] }),
    );

    expect(lines.filter(isPriceMissing)).toMatchObject([{ kind: "material" }]);
  });

  it.each([
    ["hour", () => 1],
    ["cut", ({ cutCount }) => cutCount],
    ["metre", ({ cutLengthMm }) => cutLengthMm / 1000],
  ])("charges labour by the %s", (labourBasis, getExpectedQty) => {
    const source = createQuoteSource({
      project: createProject({ labourBasis, labourRate: 1.5 }),
    });

    expect(createUsdQuote(source).lines.at(-1)).toMatchObject({
      qty: expect.closeTo(getExpectedQty(source.figures), 2),
      unit: labourBasis,
      unitCostMinor: 150,
    });
  });
});

describe("changeMaterialBasis", () => {
  it.each([
    ["mm", { qty: 0.96, unit: "squareMetre", unitCostMinor: 1_680 }],
    ["in", { qty: 10.33, unit: "squareFoot", unitCostMinor: 156 }],
  ])(
    "charges the area of the parts in a project in %s",
    (unit, expectedLine) => {
      const source = createQuoteSource({ project: createProject({ unit }) });

      const { lines } = changeMaterialBasis(
        createUsdQuote(source),
        source,
        "area",
      );

      expect(lines[0]).toMatchObject(expectedLine);
    },
  );

  it("charges only the used area of a remnant", () => {
    const source = createRemnantSource();

    expect(
      changeMaterialBasis(createUsdQuote(source), source, "area").lines[0].qty,
    ).toBe(0.24);
  });

  it("restores the exact sheet price when switched back", () => {
    const source = createQuoteSource();
    const quote = createUsdQuote(source);

    expect(
      changeMaterialBasis(
        changeMaterialBasis(quote, source, "area"),
        source,
        "sheets",
      ),
    ).toEqual(quote);
  });

  it.each([
    ["mm", "in"],
    ["in", "cm"],
  ])(
    "restores the sheet price after the project changed from %s to %s",
    (oldUnit, newUnit) => {
      const source = createQuoteSource({
        project: createProject({ unit: oldUnit }),
      });
      const quote = changeMaterialBasis(createUsdQuote(source), source, "area");
      const project = { ...source.project, unit: newUnit };

      const { lines } = changeMaterialBasis(
        quote,
        { ...source, project },
        "sheets",
      );

      expect(lines[0].unitCostMinor).toBe(5_000);
    },
  );

  it("converts an edited sheet price", () => {
    const source = createQuoteSource({
      sheets: [createSheet({ lengthMm: 2000, widthMm: 1000 })],
    });
    const quote = createUsdQuote(source);
    const editedQuote = upsertLine(quote, {
      ...quote.lines[0],
      unitCostMinor: 8_000,
    });

    expect(
      changeMaterialBasis(editedQuote, source, "area").lines[0].unitCostMinor,
    ).toBe(4_000);
  });
});

describe("formatQuoteNumber", () => {
  it("uses both ends of the UUID", () => {
    expect(formatQuoteNumber("00010203-0000-4000-8000-00001c1d1e1f")).toBe(
      "Q-2345-WXYZ",
    );
  });
});
