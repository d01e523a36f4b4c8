import fc from "fast-check";
import { CUT_TYPES, type CuttingJob, GRAINS } from "../model/job";
import {
  createPlacedJob,
  type PlacedJob,
  type RectangleTuple,
} from "./factories";

const MATERIALS = [
  { material: "Birch", thicknessMm: 18 },
  { material: "Birch", thicknessMm: 6 },
];

/** Whole millimetres, multiples of 100 mm, which produce exact fits, or multiples of 1/16 in. */
function createLengthArbitrary(
  minMm: number,
  maxMm: number,
): fc.Arbitrary<number> {
  return fc.constantFrom(1, 100, 1.5875).chain((stepMm) =>
    fc
      .integer({
        min: Math.ceil(minMm / stepMm),
        max: Math.floor(maxMm / stepMm),
      })
      .map((stepCount) => Number((stepCount * stepMm).toFixed(6))),
  );
}

const kerfArbitrary = fc.constantFrom(0, 2.5, 3.175, 4, 20);
const trimArbitrary = fc.constantFrom(0, 1, 6.35, 15);
const edgeTrimsArbitrary = fc.record({
  top: trimArbitrary,
  bottom: trimArbitrary,
  left: trimArbitrary,
  right: trimArbitrary,
});

const sheetArbitrary = fc.record({
  materialIndex: fc.nat(MATERIALS.length - 1),
  lengthMm: createLengthArbitrary(600, 3000),
  widthMm: createLengthArbitrary(600, 2000),
  grain: fc.constantFrom(...GRAINS),
  kerfMm: kerfArbitrary,
  trimMm: trimArbitrary,
  edgeTrimsMm: fc.option(edgeTrimsArbitrary, { freq: 2 }),
  minBreakOffMm: fc.constant(0),
  qty: fc.option(fc.integer({ min: 1, max: 4 }), { freq: 2 }),
  pricePerSheet: fc.option(fc.nat(200)),
});

const remnantArbitrary = fc.record({
  materialIndex: fc.nat(MATERIALS.length - 1),
  lengthMm: createLengthArbitrary(100, 1500),
  widthMm: createLengthArbitrary(100, 1000),
  grain: fc.constantFrom(...GRAINS),
});

const partArbitrary = fc.record({
  sheetIndex: fc.nat(),
  lengthMm: createLengthArbitrary(20, 1300),
  widthMm: createLengthArbitrary(20, 700),
  qty: fc.oneof(
    fc.integer({ min: 1, max: 4 }),
    fc.integer({ min: 1, max: 30 }),
  ),
  grainLocked: fc.boolean(),
  rotationAllowed: fc.boolean(),
  grainSet: fc.constant(null),
});

function assignIdsAndMaterials<Row extends { materialIndex: number }>(
  rows: Row[],
  idPrefix: string,
) {
  return rows.map(({ materialIndex, ...row }, index) => ({
    ...row,
    ...MATERIALS[materialIndex],
    id: `${idPrefix}${index + 1}`,
  }));
}

/** Every part has the material of a sheet, but it can be too large and stock can run out. */
export const jobArbitrary: fc.Arbitrary<CuttingJob> = fc
  .record({
    cutType: fc.constantFrom(...CUT_TYPES),
    firstCut: fc.constant("any" as const),
    useRemnants: fc.boolean(),
    sheets: fc.array(sheetArbitrary, { minLength: 1, maxLength: 4 }),
    remnants: fc.array(remnantArbitrary, { maxLength: 3 }),
    parts: fc.array(partArbitrary, { minLength: 1, maxLength: 10 }),
  })
  .map(({ sheets, remnants, parts, ...settings }) => ({
    ...settings,
    sheets: assignIdsAndMaterials(sheets, "s"),
    remnants: assignIdsAndMaterials(remnants, "r"),
    parts: assignIdsAndMaterials(
      parts.map(({ sheetIndex, ...part }) => ({
        ...part,
        materialIndex: sheets[sheetIndex % sheets.length].materialIndex,
      })),
      "p",
    ),
  }));

function getGapMm(
  [x, y, w, h]: RectangleTuple,
  [otherX, otherY, otherW, otherH]: RectangleTuple,
): number {
  return Math.max(
    x - otherX - otherW,
    otherX - x - w,
    y - otherY - otherH,
    otherY - y - h,
  );
}

const positionArbitrary = fc.noBias(createLengthArbitrary(15, 700));
const sizeArbitrary = fc.noBias(createLengthArbitrary(10, 285));

/** Parts scattered over one sheet as by a manual edit. Bounds and spacing are valid; the cut type can be violated. */
export const placedJobArbitrary: fc.Arbitrary<PlacedJob> = fc
  .record({
    cutType: fc.constantFrom(...CUT_TYPES),
    kerfMm: kerfArbitrary,
    edgeTrimsMm: edgeTrimsArbitrary,
    candidates: fc.array(
      fc.tuple(
        positionArbitrary,
        positionArbitrary,
        sizeArbitrary,
        sizeArbitrary,
      ),
      { minLength: 1, maxLength: 40, size: "max" },
    ),
  })
  .map(({ candidates, ...overrides }) => {
    const rectangles: RectangleTuple[] = [];
    for (const candidate of candidates) {
      if (
        rectangles.every(
          (other) => getGapMm(candidate, other) >= overrides.kerfMm,
        )
      )
        rectangles.push(candidate);
    }
    return createPlacedJob(rectangles, overrides);
  });
