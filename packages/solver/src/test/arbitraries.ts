import fc from "fast-check";
import {
  CUT_TYPES,
  type CuttingJob,
  FIRST_CUTS,
  GRAINS,
  SET_DIRECTIONS,
} from "../model/job";
import {
  createJobPart,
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

const setArbitrary = fc.record({
  direction: fc.constantFrom(...SET_DIRECTIONS),
  copyCount: fc.integer({ min: 1, max: 6 }),
  breadthMm: createLengthArbitrary(100, 600),
  grainLocked: fc.boolean(),
  members: fc.array(
    fc.record({
      sizeMm: createLengthArbitrary(30, 300),
      breadthReductionMm: fc.constantFrom(0, 0, 0, 4, 60),
      instanceCount: fc.integer({ min: 1, max: 2 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

function createSetParts(
  { members, direction, copyCount, breadthMm, grainLocked },
  id,
  { material, thicknessMm },
) {
  return members.map(({ sizeMm, breadthReductionMm, instanceCount }, index) => {
    const sidesMm = [sizeMm, breadthMm - breadthReductionMm];
    const [lengthMm, widthMm] =
      direction === "endToEnd" ? sidesMm : sidesMm.reverse();
    const positions = [index, index + members.length].slice(0, instanceCount);
    return createJobPart({
      id: `${id}-${index}`,
      material,
      thicknessMm,
      lengthMm,
      widthMm,
      qty: copyCount * instanceCount,
      grainLocked,
      grainSet: { id, direction, positions },
    });
  });
}

/** Like `jobArbitrary`, with any combination of first cut, break-off widths and grain-matched sets. */
export const constrainedJobArbitrary: fc.Arbitrary<CuttingJob> = fc
  .record({
    job: jobArbitrary,
    firstCut: fc.constantFrom(...FIRST_CUTS),
    breakOffs: fc.array(
      fc.constantFrom(
        {},
        { minBreakOffMm: 5 },
        { minBreakOffMm: 20, trimMm: 0, edgeTrimsMm: null },
        {
          minBreakOffMm: 50,
          edgeTrimsMm: { top: 0, bottom: 70, left: 100, right: 0 },
        },
      ),
      { minLength: 1, maxLength: 2 },
    ),
    sets: fc.array(setArbitrary, { maxLength: 3 }),
  })
  .map(({ job, firstCut, breakOffs, sets }) => ({
    ...job,
    firstCut,
    sheets: job.sheets.map((sheet, index) => ({
      ...sheet,
      ...breakOffs[index % breakOffs.length],
    })),
    parts: job.parts.concat(
      sets.flatMap((set, index) =>
        createSetParts(set, `g${index}`, job.sheets[0]),
      ),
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
