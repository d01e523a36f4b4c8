import { describe, expect, it } from "vitest";
import { insetRectangle } from "../diagram/rectangles";
import { fitSheet } from "../diagram/transform";
import { createStripContent } from "../test/workshopFactories";
import { LIGHT_PALETTE } from "../theme/palette";
import { buildStepDiagram } from "./buildStepDiagram";
import { buildCutSheets } from "./cutSheets";
import { FENCE_TAB_THICKNESS } from "./drawFence";

const HORIZONTAL_VIEWPORT = { x: 0, y: 0, w: 420, h: 390 };
const UPRIGHT_VIEWPORT = { x: 0, y: 0, w: 390, h: 420 };

function drawTexts(
  stepIndex,
  viewport = HORIZONTAL_VIEWPORT,
  cutType = "guillotine",
) {
  const [sheet] = buildCutSheets(createStripContent({ cutType }));
  const { layout, steps } = sheet;
  const transform = fitSheet(
    layout.stock.bounds,
    insetRectangle(viewport, FENCE_TAB_THICKNESS),
  );
  const doneFlags = steps.map((_, index) => index < stepIndex);
  return buildStepDiagram(
    { layout, transform, viewport, palette: LIGHT_PALETTE },
    { sheet, stepIndex, doneFlags, unit: "mm" },
  ).filter(({ kind }) => kind === "text");
}

describe("buildStepDiagram", () => {
  it("labels the freed part and leaves a finished one unlabelled", () => {
    expect(drawTexts(6).map(({ text }) => text)).toEqual([
      "A",
      "600",
      "Fence",
      "7",
    ]);
  });

  it("omits the one of two codes that the distance covers", () => {
    const viewport = { x: 0, y: 0, w: 136, h: 135 };

    expect(drawTexts(4, viewport).map(({ text }) => text)).toEqual([
      "A",
      "400",
      "Fence",
      "5",
    ]);
  });

  it("draws no fence for a nested step", () => {
    expect(
      drawTexts(1, HORIZONTAL_VIEWPORT, "nested").map(({ text }) => text),
    ).toEqual(["A", "2"]);
  });

  it.each([
    ["below a first trim cut", 0, HORIZONTAL_VIEWPORT, "1210", [0, 1]],
    ["above a rip", 4, HORIZONTAL_VIEWPORT, "400", [0, -1]],
    ["left of a cross-cut", 5, HORIZONTAL_VIEWPORT, "600", [-1, 0]],
    ["right of a rip on an upright sheet", 4, UPRIGHT_VIEWPORT, "400", [1, 0]],
  ])(
    "puts the fence %s",
    (_, stepIndex, viewport, distanceText, expectedDirection) => {
      const texts = drawTexts(stepIndex, viewport);
      const [fence, distance] = ["Fence", distanceText].map((label) =>
        texts.find(({ text }) => text === label),
      );
      const angle = Math.atan2(fence.y - distance.y, fence.x - distance.x);

      expect([Math.cos(angle), Math.sin(angle)]).toEqual(
        expectedDirection.map((value) => expect.closeTo(value, 0)),
      );
    },
  );
});
