import { describe, expect, it } from "vitest";
import { insetRectangle } from "../diagram/rectangles";
import { applyZoom, fitSheet } from "../diagram/transform";
import { createStripContent } from "../test/workshopFactories";
import { LIGHT_PALETTE } from "../theme/palette";
import { buildStepDiagram } from "./buildStepDiagram";
import { buildCutSheets } from "./cutSheets";
import { FENCE_TAB_THICKNESS } from "./drawFence";

const HORIZONTAL_VIEWPORT = { x: 0, y: 0, w: 420, h: 390 };
const UPRIGHT_VIEWPORT = { x: 0, y: 0, w: 390, h: 420 };
const CENTER_ZOOM = { scale: 3, x: -420, y: -390 };

function drawTexts(
  stepIndex,
  {
    viewport = HORIZONTAL_VIEWPORT,
    cutType = "guillotine",
    sheet: stockSheet = {},
    zoom = { scale: 1, x: 0, y: 0 },
  } = {},
) {
  const [sheet] = buildCutSheets(
    createStripContent({ cutType, sheet: stockSheet }),
  );
  const { layout, steps } = sheet;
  const transform = fitSheet(
    layout.stock.bounds,
    insetRectangle(viewport, FENCE_TAB_THICKNESS),
  );
  const doneFlags = steps.map((_, index) => index < stepIndex);
  return buildStepDiagram(
    {
      layout,
      transform: applyZoom(transform, zoom),
      viewport,
      palette: LIGHT_PALETTE,
    },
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

    expect(drawTexts(4, { viewport }).map(({ text }) => text)).toEqual([
      "400",
      "A",
      "Fence",
      "5",
    ]);
  });

  it("moves the distance arrow off the codes in the middle of the piece", () => {
    const texts = drawTexts(2, { sheet: { widthMm: 420 } });
    const [code, distance] = ["A", "1310"].map((label) =>
      texts.find(({ text }) => text === label),
    );

    expect(Math.abs(distance.y - code.y)).toBeGreaterThan(code.fontSize / 2);
  });

  it("leaves a fence that is out of view outside the viewport", () => {
    const texts = drawTexts(0, { zoom: CENTER_ZOOM });

    expect(texts.find(({ text }) => text === "Fence").y).toBeGreaterThan(
      HORIZONTAL_VIEWPORT.h,
    );
  });

  it("omits the number of a cut that is out of view", () => {
    const texts = drawTexts(0, { zoom: CENTER_ZOOM });

    expect(texts.map(({ text }) => text)).not.toContain("1");
  });

  it("draws no fence for a nested step", () => {
    expect(drawTexts(1, { cutType: "nested" }).map(({ text }) => text)).toEqual(
      ["A", "2"],
    );
  });

  it.each([
    ["below a first trim cut", 0, HORIZONTAL_VIEWPORT, "1210", [0, 1]],
    ["above a rip", 4, HORIZONTAL_VIEWPORT, "400", [0, -1]],
    ["left of a cross-cut", 5, HORIZONTAL_VIEWPORT, "600", [-1, 0]],
    ["right of a rip on an upright sheet", 4, UPRIGHT_VIEWPORT, "400", [1, 0]],
  ])(
    "puts the fence %s",
    (_, stepIndex, viewport, distanceText, expectedDirection) => {
      const texts = drawTexts(stepIndex, { viewport });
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
