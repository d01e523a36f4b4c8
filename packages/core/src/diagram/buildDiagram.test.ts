import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { createLayout } from "../test/runFactories";
import { LIGHT_PALETTE } from "../theme/palette";
import { buildDiagram, type DiagramOptions } from "./buildDiagram";
import { getDiagramColors } from "./diagramColors";
import type { Primitive } from "./primitives";
import type { DiagramView } from "./scene";

/** 10 mm are one point. */
const HORIZONTAL = {
  pointsPerMm: 0.1,
  isRotated: false,
  origin: { x: 0, y: 0 },
};
const UPRIGHT = { pointsPerMm: 0.1, isRotated: true, origin: { x: 122, y: 0 } };
const [TINT] = LIGHT_PALETTE.partTints;
const COLORS = getDiagramColors(LIGHT_PALETTE);

function drawLayout(
  layout: ResolvedLayout,
  overrides: Partial<DiagramView & DiagramOptions> = {},
) {
  const viewport = { x: 0, y: 0, w: 300, h: 300 };
  return buildDiagram(
    {
      layout,
      transform: HORIZONTAL,
      viewport,
      palette: LIGHT_PALETTE,
      ...overrides,
    },
    { unit: "mm", labels: "detailed", hasRulers: false, ...overrides },
  );
}

function listTexts(primitives: Primitive[], fill = LIGHT_PALETTE.partText) {
  return primitives.flatMap((primitive) =>
    primitive.kind === "text" && primitive.fill === fill ? primitive.text : [],
  );
}

function listPaths(primitives: Primitive[], stroke: string) {
  return primitives.flatMap((primitive) =>
    primitive.kind === "path" && primitive.stroke === stroke && !primitive.fill
      ? primitive.data
      : [],
  );
}

describe("part labels", () => {
  it.each([
    [700, 640, ["A", "Shelf", "700", "640"]],
    [700, 630, ["A", "Shelf", "700 × 630"]],
    [800, 320, ["A", "Shelf", "800 × 320"]],
    [800, 310, ["A", "800 × 310"]],
    [800, 150, ["A", "800 × 150"]],

    [800, 140, ["A"]],
    [400, 300, ["A"]],
    [800, 110, ["A"]],
    [800, 100, []],
  ])("labels a %d × %d part with %o", (lengthMm, widthMm, expected) => {
    const layout = createLayout({ part: { lengthMm, widthMm } });

    expect(listTexts(drawLayout(layout))).toEqual(expected);
  });

  it("omits a name that is too long instead of truncating it", () => {
    const layout = createLayout({
      part: { name: "W".repeat(60), lengthMm: 900, widthMm: 700 },
    });

    expect(listTexts(drawLayout(layout))).toEqual(["A", "900 × 700"]);
  });

  it("puts the size under the code when the two do not fit one line", () => {
    const layout = createLayout({
      part: { name: "Wall cabinet shelf", lengthMm: 650, widthMm: 500 },
    });

    expect(listTexts(drawLayout(layout))).toEqual(["A", "650 × 500"]);
  });

  it("shows sizes in the given unit", () => {
    const layout = createLayout({
      part: { lengthMm: 1219.2, widthMm: 314.325 },
    });

    expect(listTexts(drawLayout(layout, { unit: "in" }))).toContain(
      "48 × 12 3/8",
    );
  });

  it("writes the length upward when the sheet is upright", () => {
    const layout = createLayout({ part: { lengthMm: 900, widthMm: 700 } });

    expect(drawLayout(layout, { transform: UPRIGHT })).toContainEqual(
      expect.objectContaining({ text: "900", isUpward: true }),
    );
  });

  it("centers the label of a cropped part in its visible region", () => {
    const layout = createLayout({ part: { lengthMm: 2400, widthMm: 700 } });

    const primitives = drawLayout(layout, {
      viewport: { x: 140, y: 0, w: 80, h: 100 },
    });

    expect(primitives).toContainEqual(
      expect.objectContaining({ text: "A", x: 180 }),
    );
  });

  it("can show codes alone", () => {
    const layout = createLayout({ part: { lengthMm: 900, widthMm: 700 } });

    expect(listTexts(drawLayout(layout, { labels: "codes" }))).toEqual(["A"]);
  });
});

describe("offcut labels", () => {
  it.each([
    [100, ["100 × 1200"]],
    [99, []],
  ])("labels a %d mm wide offcut with %o", (offcutMm, expected) => {
    const layout = createLayout({
      sheet: { lengthMm: 1000 },
      part: { lengthMm: 976 - offcutMm, widthMm: 1200 },
    });

    const primitives = drawLayout(layout, {
      transform: { ...HORIZONTAL, pointsPerMm: 0.2 },
    });

    expect(listTexts(primitives, LIGHT_PALETTE.gray[11])).toEqual(expected);
  });
});

describe("banded edges", () => {
  it.each([
    ["top", false, HORIZONTAL, "M1 1m2.25 2.25l55.5 0"],
    ["right", true, HORIZONTAL, "M1 1m37.75 2.25l0 55.5"],
    ["right", false, UPRIGHT, "M81 1m37.75 2.25l0 55.5"],
    ["bottom", true, UPRIGHT, "M61 1m57.75 37.75l-55.5 0"],
  ])(
    "draws the top band inside the %s edge when rotated is %s",
    (_, rotated, transform, expected) => {
      const layout = createLayout({
        part: { bandEdges: { ...NO_BAND_EDGES, top: PROJECT_BAND_ID } },
        placements: [{ rotated }],
      });

      expect(listPaths(drawLayout(layout, { transform }), TINT.stroke)).toEqual(
        [expected],
      );
    },
  );
});

describe("grain", () => {
  it.each([
    ["length", true, 1],
    ["length", false, 0],
    ["none", true, 0],
  ] as const)(
    "with grain %s and grainLocked %s draws %d arrows in the part",
    (grain, grainLocked, expected) => {
      const layout = createLayout({
        sheet: { grain },
        part: { lengthMm: 900, widthMm: 700, grainLocked },
      });

      expect(listPaths(drawLayout(layout), TINT.stroke)).toHaveLength(expected);
    },
  );

  it("is marked on the ruler that follows it", () => {
    const layout = createLayout({ sheet: { grain: "length" } });

    const primitives = drawLayout(layout, {
      transform: UPRIGHT,
      hasRulers: true,
    });

    expect(primitives).toContainEqual(
      expect.objectContaining({ text: "Grain", isUpward: true }),
    );
  });

  it("is not marked on a sheet without grain", () => {
    const primitives = drawLayout(createLayout(), { hasRulers: true });

    expect(primitives).not.toContainEqual(
      expect.objectContaining({ text: "Grain" }),
    );
  });
});

describe("buildDiagram", () => {
  it("dimensions the sheet on its rulers", () => {
    const primitives = drawLayout(createLayout(), {
      hasRulers: true,
      unit: "cm",
    });

    expect(listTexts(primitives, LIGHT_PALETTE.gray[10])).toEqual([
      "244",
      "122",
    ]);
  });

  it("draws a cut on the center of its kerf", () => {
    const layout = createLayout({ part: { lengthMm: 600, widthMm: 1200 } });

    expect(listPaths(drawLayout(layout), COLORS.cut)).toEqual([
      "M61.2 1l0 120",
    ]);
  });

  it("hatches all offcuts with one path", () => {
    expect(listPaths(drawLayout(createLayout()), COLORS.hatching)).toHaveLength(
      1,
    );
  });

  it("leaves out parts outside the viewport", () => {
    const primitives = drawLayout(createLayout(), {
      viewport: { x: 100, y: 0, w: 100, h: 100 },
    });

    expect(primitives).not.toContainEqual(
      expect.objectContaining({ fill: TINT.fill }),
    );
  });

  it("draws 5,000 parts with fewer than ten primitives", () => {
    const placements = Array.from({ length: 5000 }, (_, index) => ({
      x: 10 + (index % 100) * 24,
      y: 10 + Math.floor(index / 100) * 24,
    }));
    const layout = createLayout({
      part: { lengthMm: 20, widthMm: 20 },
      placements,
    });

    expect(drawLayout(layout).length).toBeLessThan(10);
  });
});
