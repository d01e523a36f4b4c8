import { convertMmToUnits } from "@sheetwright/solver/geometry/fixedPoint";
import { solveJob } from "@sheetwright/solver/solveJob";
import {
  jobArbitrary,
  placedJobArbitrary,
} from "@sheetwright/solver/test/arbitraries";
import { findMissingPieces } from "@sheetwright/solver/test/replayCuts";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import { range } from "es-toolkit/math/range";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildRunContent } from "../runs/buildRunContent";
import { TEST_SOLVER_OPTIONS } from "../test/runFactories";
import { createStripContent } from "../test/workshopFactories";
import { buildCutSheets } from "./cutSheets";
import { requiresFenceMove } from "./cutStep";

/** Solved jobs and hand-edited layouts with one of `cutTypes`. */
function createContentArbitrary(...cutTypes) {
  const hasCutType = (job) => cutTypes.includes(job.cutType);
  return fc
    .oneof(
      jobArbitrary
        .filter(hasCutType)
        .map((job) => ({ job, ...solveJob(job, TEST_SOLVER_OPTIONS) })),
      placedJobArbitrary.map((placedJob) => ({
        ...placedJob,
        unplacedParts: [],
      })),
    )
    .filter(
      ({ job, ...solution }) =>
        hasCutType(job) && validateLayout(job, solution).length === 0,
    )
    .map(({ job, ...solution }) => buildRunContent(job, solution));
}

function assertForEachSheet(cutTypes, assertSheet) {
  fc.assert(
    fc.property(createContentArbitrary(...cutTypes), (content) => {
      for (const sheet of buildCutSheets(content)) assertSheet(sheet, content);
    }),
    { seed: 1, numRuns: 150 },
  );
}

function getSize({ w, h }) {
  return { x: convertMmToUnits(w), y: convertMmToUnits(h) };
}

/** Saws as an operator does, who knows sizes and no coordinates, and returns the parts taken off the saw. */
function sawByFence({ layout, steps }) {
  const kerf = convertMmToUnits(layout.stock.kerfMm);
  const stack = [getSize(layout.stock.bounds)];
  function takePiece(pieces, { x, y }) {
    const index = pieces.findIndex((piece) => piece.x === x && piece.y === y);
    if (index < 0) throw new Error(`No piece measures ${x} × ${y} units`);
    return pieces.splice(index, 1)[0];
  }

  return steps.flatMap(({ piece, fence, placementIndices }) => {
    const size = takePiece(stack, getSize(piece));
    const distance = convertMmToUnits(fence.distanceMm);
    const halves = [
      { ...size, [fence.axis]: distance },
      { ...size, [fence.axis]: size[fence.axis] - distance - kerf },
    ];
    const parts = placementIndices.map((index) =>
      takePiece(halves, getSize(layout.placedParts[index].bounds)),
    );
    stack.push(...halves);
    return parts;
  });
}

describe("the steps of a random layout", () => {
  it("produce every part at its exact size when the fence distances are followed", () => {
    assertForEachSheet(["guillotine", "multistage"], (sheet) => {
      expect(sawByFence(sheet)).toHaveLength(sheet.layout.placements.length);
    });
  });

  it("complete every cut once and in order", () => {
    assertForEachSheet(["guillotine", "nested"], ({ layout, steps }) => {
      fc.pre(layout.cuts.length > 0);
      expect(steps.flatMap(({ cutOrders }) => cutOrders)).toEqual(
        layout.cuts.map(({ order }) => order),
      );
    });
  });

  it("name a nested part in the step that completes its outline", () => {
    assertForEachSheet(
      ["nested"],
      ({ layout, steps, instances }, { snapshot }) => {
        const stepIndex = Math.floor(steps.length / 2);
        const cuts = layout.cuts.slice(0, steps[stepIndex].cutOrders.at(-1));
        const waitingInstances = instances.filter(
          (instance) => instance.stepIndex > stepIndex,
        );

        expect(
          new Set(findMissingPieces(snapshot, { ...layout, cuts })),
        ).toEqual(new Set(waitingInstances.map(({ bounds }) => bounds)));
      },
    );
  });
});

describe("the steps of a strip with two parts", () => {
  const [{ steps }] = buildCutSheets(createStripContent());

  it("trim the sheet, rip the strip and cross-cut the parts", () => {
    expect(steps.map(({ kind, fence }) => [kind, fence.distanceMm])).toEqual([
      ["trim", 1210],
      ["trim", 1200],
      ["trim", 1310],
      ["trim", 1300],
      ["rip", 400],
      ["crossCut", 600],
      ["crossCut", 600],
    ]);
  });

  it("keep the fence for a repeated distance", () => {
    expect(requiresFenceMove(steps[6], steps[5])).toBe(false);
  });

  it("move the fence for a new distance", () => {
    expect(requiresFenceMove(steps[5], steps[4])).toBe(true);
  });

  it("free the last part together with the end of the strip", () => {
    expect(steps[6]).toMatchObject({
      piece: { w: 696, h: 400 },
      placementIndices: [1],
      offcutIndices: [0],
    });
  });
});

describe("buildCutSheets", () => {
  it("counts exactly the cuts that the steps mark", () => {
    assertForEachSheet(["guillotine", "nested"], ({ cutCount, steps }) => {
      expect(steps.flatMap(({ cutOrders }) => cutOrders)).toEqual(
        range(1, cutCount + 1),
      );
    });
  });

  it("numbers the instances of a sheet that is read before the earlier ones", () => {
    const [, sheet] = buildCutSheets(createStripContent({ sheetCount: 2 }));

    expect(sheet.instances.map(({ instance }) => instance)).toEqual([2, 3]);
  });

  it("numbers instances across identical sheets", () => {
    const instances = buildCutSheets(
      createStripContent({ sheetCount: 2 }),
    ).flatMap((sheet) => sheet.instances);

    expect(
      instances.map(({ sheetIndex, instance }) => [sheetIndex, instance]),
    ).toEqual([
      [0, 0],
      [0, 1],
      [1, 2],
      [1, 3],
    ]);
  });

  it("gives a part that fills its sheet one step without a fence", () => {
    const content = createStripContent({
      sheet: { lengthMm: 600, widthMm: 400, trimMm: 0 },
      partCount: 1,
    });

    expect(buildCutSheets(content)[0].steps).toMatchObject([
      { kind: "wholeSheet", fence: null, placementIndices: [0] },
    ]);
  });
});
