import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { createPart, createProject, createSheet } from "../test/factories";
import {
  createLayout,
  createRunContent,
  createSnapshotRemnant,
} from "../test/runFactories";
import { computeRunFigures, computeSheetFigures } from "./runFigures";

const LONG_EDGES = {
  ...NO_BAND_EDGES,
  top: PROJECT_BAND_ID,
  bottom: PROJECT_BAND_ID,
};
const ONE_PER_SHEET = { lengthMm: 2000, widthMm: 1000 };

function solveFigures(...args: Parameters<typeof createRunContent>) {
  return computeRunFigures(createRunContent(...args));
}

describe("computeSheetFigures", () => {
  it("measures yield and waste against the untrimmed sheet", () => {
    const layout = createLayout({ sheet: { lengthMm: 1200, widthMm: 800 } });

    expect(computeSheetFigures(layout)).toMatchObject({
      yieldPct: 25,
      wasteAreaMm2: 720_000,
    });
  });

  it("counts the four trim cuts", () => {
    const layout = createLayout({ part: { lengthMm: 2420, widthMm: 1200 } });

    expect(computeSheetFigures(layout).cutCount).toBe(4);
  });

  it.each([
    [100, 1],
    [99, 0],
  ])("counts a %d mm wide offcut as %d reusable", (offcutMm, expectedCount) => {
    const layout = createLayout({
      part: { lengthMm: 2416 - offcutMm, widthMm: 1200 },
    });

    expect(computeSheetFigures(layout).reusableOffcutCount).toBe(expectedCount);
  });
});

describe("computeRunFigures", () => {
  it("counts each of several identical sheets", () => {
    const figures = solveFigures({
      parts: [createPart({ ...ONE_PER_SHEET, qty: 3 })],
    });

    expect(figures).toMatchObject({
      sheetsUsed: 3,
      partCount: 3,
      totalCost: 150,
    });
  });

  it("computes total yield as a ratio of sums", () => {
    const figures = solveFigures({
      sheets: [
        createSheet({ lengthMm: 1000, widthMm: 1000 }),
        createSheet({ material: "Oak", lengthMm: 3000, widthMm: 1000 }),
      ],
      parts: [createPart({ qty: 1 }), createPart({ material: "Oak", qty: 1 })],
    });

    expect(figures.yieldPct).toBe(12);
  });

  it("sums the banded edges of every instance", () => {
    const figures = solveFigures({
      parts: [createPart({ bandEdges: LONG_EDGES })],
    });

    expect(figures.bandLengthMm).toBe(4 * 2 * 600);
  });

  it("leaves unplaced parts out of the band length", () => {
    const figures = solveFigures({
      sheets: [createSheet({ qty: 1 })],
      parts: [createPart({ ...ONE_PER_SHEET, qty: 3, bandEdges: LONG_EDGES })],
    });

    expect(figures).toMatchObject({ unplacedCount: 2, bandLengthMm: 4000 });
  });

  it.each([
    ["USD", 1.005, 1.01, 51.01],
    ["JPY", 1.5, 2, 52],
    ["KWD", 1.0004, 1, 51],
    ["KWD", 1.0005, 1.001, 51.001],
  ])(
    "rounds one metre of band at %s %d to %d",
    (currency, bandPricePerM, bandCost, totalCost) => {
      const part = createPart({ lengthMm: 500, qty: 1, bandEdges: LONG_EDGES });

      const figures = solveFigures(
        { parts: [part] },
        { currency, bandPricePerM },
      );

      expect(figures).toMatchObject({
        bandLines: [{ cost: bandCost }],
        totalCost,
      });
    },
  );

  it("lists only the stock sheets in use", () => {
    const figures = solveFigures({
      sheets: [createSheet({ material: "Oak" }), createSheet()],
    });

    expect(figures.sheetLines).toMatchObject([
      { sheet: { material: "Birch" }, count: 1, cost: 50 },
    ]);
  });

  it("has no total cost when nothing in use has a price", () => {
    const figures = solveFigures({
      project: createProject({ bandPricePerM: 1 }),
      sheets: [createSheet({ pricePerSheet: null })],
    });

    expect(figures.totalCost).toBeNull();
  });

  it("flags a total that leaves out unpriced band", () => {
    const figures = solveFigures({
      parts: [createPart({ bandEdges: LONG_EDGES })],
    });

    expect(figures).toMatchObject({ totalCost: 50, hasMissingPrices: true });
  });

  it("charges nothing for a remnant", () => {
    const figures = solveFigures(
      { parts: [createPart({ qty: 1 })] },
      { remnants: [createSnapshotRemnant()] },
    );

    expect(figures).toMatchObject({
      sheetsUsed: 1,
      sheetLines: [],
      totalCost: 0,
    });
  });
});
