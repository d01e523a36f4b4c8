/* These layouts have enough parts and stages for `buildPieceTree` to use block trees. */
import { describe, expect, it } from "vitest";
import { PINWHEEL } from "../test/arrangements";
import type { RectangleTuple } from "../test/factories";
import { planRectangles, validateRectangles } from "../test/placedJobSteps";

const RING_COUNT = 150;
const SHEET_SIDE_MM = 1000 + 2 * RING_COUNT;
const SHEET = { lengthMm: SHEET_SIDE_MM, widthMm: SHEET_SIDE_MM };

/** Parts that are 1 mm wide and need one stage each, from the sheet's edges inward. */
const SPIRAL = Array.from(
  { length: RING_COUNT },
  (_, inset): RectangleTuple[] => {
    const side = SHEET_SIDE_MM - 2 * inset;
    const farInset = inset + side - 1;
    return [
      [inset, inset, 1, side],
      [inset + 1, inset, side - 1, 1],
      [farInset, inset + 1, 1, side - 1],
      [inset + 1, farInset, side - 2, 1],
    ];
  },
).flat();

/** Returns `rectangles` in the 1000 × 1000 mm that `SPIRAL` leaves free. */
function moveIntoSpiral(rectangles: RectangleTuple[]): RectangleTuple[] {
  return rectangles.map(([x, y, w, h]) => [
    x + RING_COUNT,
    y + RING_COUNT,
    w,
    h,
  ]);
}

/** Returns a column of 300 parts, each 1 mm high. */
function createColumn(x: number, y: number, w: number): RectangleTuple[] {
  return Array.from({ length: 300 }, (_, index) => [x, y + index, w, 1]);
}

describe("a layout with hundreds of stages", () => {
  it("is cut one part per stage", () => {
    const { cuts } = planRectangles(SPIRAL, SHEET);

    expect(cuts.map(({ stage }) => stage)).toEqual(
      SPIRAL.map((_, index) => index + 1),
    );
  });

  it("leaves one offcut below two aligned columns", () => {
    const columns = [...createColumn(0, 0, 600), ...createColumn(600, 0, 300)];
    const fullHeightPart: RectangleTuple = [900, 0, 100, 1000];

    const { offcuts } = planRectangles(
      [...SPIRAL, ...moveIntoSpiral([...columns, fullHeightPart])],
      SHEET,
    );

    expect(offcuts).toEqual([
      { x: RING_COUNT, y: RING_COUNT + 300, w: 900, h: 700 },
    ]);
  });

  it("names exactly the parts that no cut separates", () => {
    const [, ...otherArms] = PINWHEEL;
    const pinwheel = moveIntoSpiral([
      ...createColumn(0, 0, 600),
      [0, 300, 600, 100],
      ...otherArms,
    ]);

    expect(validateRectangles([...pinwheel, ...SPIRAL], SHEET)).toMatchObject([
      { kind: "notGuillotine", placementIndices: [...pinwheel.keys()] },
    ]);
  });
});
