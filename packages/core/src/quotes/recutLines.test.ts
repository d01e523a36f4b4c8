import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES } from "../records/part";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import { createRemnant } from "../test/workshopFactories";
import { createQuote } from "./createQuote";
import { changeMaterialBasis } from "./materialLines";
import { upsertLine } from "./quoteForms";
import { buildQuoteSource } from "./quoteSource";
import { listUnchargedRecutLines, repriceRecutLines } from "./recutLines";

/** Recuts a 600 × 400 shelf with 1.20 of band. By default it takes an offcut of a sheet at 100 per m². */
async function quoteRecutJob(sheet = {}, remnants = []) {
  const inputs = createShelfInputs(
    { bandEdges: { ...NO_BAND_EDGES, top: "project" } },
    { pricePerSheet: 52, ...sheet },
  );
  inputs.project.bandPricePerM = 2;
  const driver = await createRunDriver({ inputs, remnants });
  const recut = await driver.saveRecut();

  async function loadSource() {
    const group = await driver.loadGroup();
    return buildQuoteSource(
      inputs.project,
      driver.runId,
      group.run.content,
      group,
    );
  }

  const source = await loadSource();
  const quote = createQuote(source, { currency: "USD" }, "Q-1");
  const [line] = listUnchargedRecutLines(quote, source);
  return { recut, loadSource, source, quote, line };
}

describe("listUnchargedRecutLines", () => {
  it.each([
    ["only the band on the job's own offcut", {}, 120],
    ["a new sheet and the band", { lengthMm: 700 }, 5_320],
    [
      "an unknown cost for an unpriced sheet",
      { lengthMm: 700, pricePerSheet: null },
      null,
    ],
  ])("charges %s", async (_, sheet, unitCostMinor) => {
    const { line } = await quoteRecutJob(sheet);

    expect(line).toMatchObject({ label: "Recut of A Shelf", unitCostMinor });
  });

  it("does not offer a charged recut again after its edit", async () => {
    const { recut, loadSource, quote, line } = await quoteRecutJob();

    await recut.saveEdit();

    expect(
      listUnchargedRecutLines(upsertLine(quote, line), await loadSource()),
    ).toEqual([]);
  });
});

describe("repriceRecutLines", () => {
  it.each([
    ["adds the part's area", {}, 2_520],
    ["keeps an edited cost", { unitCostMinor: 500 }, 500],
  ])(
    "%s after a change to area used",
    async (_, lineChanges, expectedCostMinor) => {
      const { source, quote, line } = await quoteRecutJob();
      const areaQuote = {
        ...upsertLine(quote, { ...line, ...lineChanges }),
        materialBasis: "area",
      };

      const { lines } = repriceRecutLines(areaQuote, source, quote);

      expect(lines.at(-1).unitCostMinor).toBe(expectedCostMinor);
    },
  );

  it("reprices a library remnant after the project's unit has changed", async () => {
    const { source, quote, line } = await quoteRecutJob(
      { lengthMm: 700, pricePerSheet: 28 },
      [createRemnant()],
    );
    const inchSource = {
      ...source,
      project: { ...source.project, unit: "in" },
    };
    const sheetQuote = upsertLine(quote, line);
    const areaQuote = changeMaterialBasis(sheetQuote, inchSource, "area");

    const { lines } = repriceRecutLines(areaQuote, inchSource, sheetQuote);

    expect(lines.at(-1).unitCostMinor).toBe(2_517);
  });

  it("removes the part's area after the project's unit has changed", async () => {
    const { source, quote } = await quoteRecutJob();
    const areaQuote = changeMaterialBasis(quote, source, "area");
    const [line] = listUnchargedRecutLines(areaQuote, source);
    const project = { ...source.project, unit: "in" };

    const { lines } = repriceRecutLines(
      upsertLine(quote, line),
      { ...source, project },
      areaQuote,
    );

    expect(lines.at(-1).unitCostMinor).toBe(120);
  });
});
