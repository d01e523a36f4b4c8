import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CUT_TYPES } from "../model/job";
import { placedJobArbitrary } from "../test/arbitraries";
import { FOUR_STAGES, PINWHEEL, THREE_STAGES } from "../test/arrangements";
import { createJob, createPattern, createPlacement } from "../test/factories";
import { planRectangles } from "../test/placedJobSteps";
import { findMissingPieces } from "../test/replayCuts";
import { validateLayout } from "../validation/validateLayout";
import { buildCutPlan } from "./buildCutPlan";

function listCutLines({ cuts }) {
  return cuts.map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2]);
}

describe("buildCutPlan", () => {
  it.each(CUT_TYPES)(
    "needs no %s cut for a part that fills the sheet",
    (cutType) => {
      expect(
        planRectangles([[0, 0, 1000, 1000]], { cutType, kerfMm: 4 }).cuts,
      ).toEqual([]);
    },
  );

  it("computes the yield from the untrimmed sheet", () => {
    expect(planRectangles([[10, 10, 500, 500]], { trimMm: 10 }).yieldPct).toBe(
      25,
    );
  });

  it("frees every part of a valid manual layout at its exact size", () => {
    fc.assert(
      fc.property(placedJobArbitrary, ({ job, patterns }) => {
        fc.pre(
          validateLayout(job, { patterns, unplacedParts: [] }).length === 0,
        );
        expect(findMissingPieces(job, buildCutPlan(job, patterns)[0])).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("plans 20,000 strips without exhausting the call stack", () => {
    const strips = Array.from({ length: 20_000 }, (_, index) => [
      index / 2,
      0,
      0.5,
      1000,
    ]);
    expect(planRectangles(strips, { lengthMm: 10_000 }).cuts).toHaveLength(
      19_999,
    );
  });

  it.each([
    ["unknown stock", { stockSheetId: "s2" }],
    ["unknown partId p2", { placements: [createPlacement({ partId: "p2" })] }],
  ])("rejects a pattern with %s", (message, overrides) => {
    expect(() => buildCutPlan(createJob(), [createPattern(overrides)])).toThrow(
      message,
    );
  });
});

describe("buildCutPlan with edge-to-edge cuts", () => {
  it("puts the blade inside the trim, each cut spanning the remaining piece", () => {
    const layout = planRectangles([[10, 10, 980, 980]], {
      kerfMm: 4,
      trimMm: 10,
    });
    expect(listCutLines(layout)).toEqual([
      [0, 8, 1000, 8],
      [0, 992, 1000, 992],
      [8, 10, 8, 990],
      [992, 10, 992, 990],
    ]);
  });

  it("counts trim cuts in the cut length", () => {
    expect(
      planRectangles([[10, 10, 980, 980]], { trimMm: 10 }).cutLengthMm,
    ).toBe(2 * 1000 + 2 * 980);
  });

  it("trims only the edges that have a trim", () => {
    const edgeTrimsMm = { top: 0, bottom: 0, left: 20, right: 0 };
    expect(
      listCutLines(planRectangles([[20, 0, 980, 1000]], { edgeTrimsMm })),
    ).toEqual([[20, 0, 20, 1000]]);
  });

  it("does not list a trimmed edge as an offcut", () => {
    expect(
      planRectangles([[200, 200, 600, 600]], { trimMm: 200 }).offcuts,
    ).toEqual([]);
  });

  it("gives trim cuts stage 0 and adds a stage at each change of direction", () => {
    const { cuts } = planRectangles([[10, 10, 300, 200]], { trimMm: 10 });
    expect(cuts.map(({ stage }) => stage)).toEqual([0, 0, 0, 0, 1, 2]);
  });

  it("cuts a remainder that is thinner than the kerf and leaves no offcut", () => {
    expect(planRectangles([[0, 0, 999, 1000]], { kerfMm: 4 })).toMatchObject({
      cuts: [{ x1: 1001, x2: 1001 }],
      offcuts: [],
    });
  });

  it("ignores a remainder of 0.001 mm", () => {
    expect(planRectangles([[0, 0, 999.999, 1000]]).cuts).toEqual([]);
  });

  it("cuts twice where two parts are slightly more than one kerf apart", () => {
    const { cuts } = planRectangles(
      [
        [0, 0, 500, 1000],
        [505, 0, 495, 1000],
      ],
      { kerfMm: 4 },
    );
    expect(cuts.map(({ x1 }) => x1)).toEqual([502, 503]);
  });

  it("finishes one strip before it cuts the next", () => {
    const layout = planRectangles([
      [0, 0, 400, 300],
      [400, 0, 600, 300],
      [0, 300, 700, 300],
      [700, 300, 300, 300],
    ]);
    expect(listCutLines(layout)).toEqual([
      [0, 300, 1000, 300],
      [400, 0, 400, 300],
      [0, 600, 1000, 600],
      [700, 300, 700, 600],
    ]);
  });

  it.each([
    [[0, 0, 600, 200], { x: 0, y: 204, w: 1000, h: 796 }],
    [[0, 0, 200, 600], { x: 204, y: 0, w: 796, h: 1000 }],
  ])(
    "starts in the direction that leaves the largest offcut beside %j",
    (rectangle, expected) => {
      expect(planRectangles([rectangle], { kerfMm: 4 }).offcuts).toContainEqual(
        expected,
      );
    },
  );

  it("keeps the free ends of several strips as one offcut", () => {
    const { offcuts } = planRectangles([
      [0, 0, 1000, 400],
      [0, 400, 300, 300],
      [0, 700, 250, 300],
    ]);
    expect(offcuts).toContainEqual({ x: 300, y: 400, w: 700, h: 600 });
  });

  it("removes the margin that several strips share with one cut", () => {
    const { cuts } = planRectangles([
      [0, 0, 1000, 400],
      [0, 400, 950, 200],
      [0, 600, 950, 200],
      [0, 800, 950, 200],
    ]);
    expect(cuts).toHaveLength(4);
  });

  it.each([
    ["x", THREE_STAGES],
    ["y", THREE_STAGES.map(([x, y, w, h]) => [y, x, h, w])],
  ])(
    "finds three stages when the first cut must divide %s",
    (_axis, rectangles) => {
      const { cuts } = planRectangles(rectangles, { cutType: "multistage" });
      expect(cuts.map(({ stage }) => stage)).toEqual([1, 2, 3]);
    },
  );

  it.each([
    ["guillotine", 4],
    ["multistage", 2],
  ])(
    "adds stages for a larger offcut only as far as %s allows",
    (cutType, expectedMaxStage) => {
      const { cuts } = planRectangles(
        [
          [0, 0, 1000, 400],
          [0, 400, 300, 300],
          [0, 700, 250, 300],
        ],
        { cutType },
      );
      expect(Math.max(...cuts.map(({ stage }) => stage))).toBe(
        expectedMaxStage,
      );
    },
  );

  it.each([
    ["guillotine", PINWHEEL],
    ["multistage", FOUR_STAGES],
  ])("rejects a layout that has no %s plan", (cutType, rectangles) => {
    expect(() => planRectangles(rectangles, { cutType })).toThrow(
      `no cut plan for cutType ${cutType}`,
    );
  });
});

describe("buildCutPlan with nested cuts", () => {
  it("cuts each shared edge once and no sheet edge", () => {
    expect(planRectangles(PINWHEEL, { cutType: "nested" }).cutLengthMm).toBe(
      4 * 600,
    );
  });

  it("outlines a part half a kerf outside its edges", () => {
    const layout = planRectangles([[100, 100, 300, 200]], {
      cutType: "nested",
      kerfMm: 4,
    });
    expect(listCutLines(layout)).toEqual([
      [98, 98, 98, 302],
      [402, 98, 402, 302],
      [98, 98, 402, 98],
      [98, 302, 402, 302],
    ]);
  });

  it("lists an offcut that parts enclose", () => {
    expect(planRectangles(PINWHEEL, { cutType: "nested" }).offcuts).toEqual([
      { x: 400, y: 400, w: 200, h: 200 },
    ]);
  });

  it("takes the largest offcut first and keeps one kerf between offcuts", () => {
    expect(
      planRectangles([[0, 0, 600, 200]], { cutType: "nested", kerfMm: 4 })
        .offcuts,
    ).toEqual([
      { x: 0, y: 204, w: 1000, h: 796 },
      { x: 604, y: 0, w: 396, h: 200 },
    ]);
  });
});
