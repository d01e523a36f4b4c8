import { describe, expect, it } from "vitest";
import { createJobRequest } from "../../test/jobFactories";
import { jobRequestSchema } from "./schemas";
import { solveApiJob } from "./solveApiJob";

function solveRequest(overrides) {
  return solveApiJob(jobRequestSchema.parse(createJobRequest(overrides)));
}

describe("solveApiJob", () => {
  it("places a grain-matched set in order and one kerf apart", () => {
    const { content } = solveRequest({
      parts: [
        { id: "bottom", lengthMm: 300, widthMm: 596, rotationAllowed: false },
        { id: "top", lengthMm: 140, widthMm: 596, rotationAllowed: false },
      ],
      grainSets: [{ partIds: ["top", "bottom"] }],
    });

    expect(content.layouts[0].placements).toMatchObject([
      { partId: "top", x: 0, y: 0 },
      { partId: "bottom", x: 143, y: 0 },
    ]);
  });

  it.each([
    ["along", { x1: 0, x2: 2440 }],
    ["across", { y1: 0, y2: 1220 }],
  ])("makes the first cut %s the sheet", (firstCut, expectedCut) => {
    const { content } = solveRequest({ firstCut });

    expect(content.layouts[0].cuts[0]).toMatchObject(expectedCut);
  });

  it("fits a part as long as the sheet between untrimmed ends", () => {
    const edgeTrimsMm = { top: 10, bottom: 10, left: 0, right: 0 };

    const { content } = solveRequest({
      sheets: [
        { id: "mdf", lengthMm: 2440, widthMm: 1220, kerfMm: 3, edgeTrimsMm },
      ],
      parts: [{ id: "side", lengthMm: 2440, widthMm: 560 }],
    });

    expect(content.layouts[0].placements).toMatchObject([{ x: 0, y: 10 }]);
  });

  it.each([
    [0, 1],
    [20, 2],
  ])(
    "with minBreakOffMm %d, cuts three 1068 mm panes from %d of the 3210 mm sheets",
    (minBreakOffMm, expectedSheetCount) => {
      const { summary } = solveRequest({
        sheets: [
          {
            id: "glass",
            lengthMm: 3210,
            widthMm: 2250,
            kerfMm: 0,
            minBreakOffMm,
          },
        ],
        parts: [{ id: "pane", lengthMm: 1068, widthMm: 2250, qty: 3 }],
      });

      expect(summary.sheetsUsed).toBe(expectedSheetCount);
    },
  );
});
