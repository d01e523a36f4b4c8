import type {
  CuttingJob,
  JobPart,
  JobRemnant,
  JobSheet,
  SawSettings,
  SetDirection,
} from "../model/job";
import type { Pattern, Placement } from "../model/layout";

export function createJobSheet(overrides: Partial<JobSheet> = {}): JobSheet {
  return {
    id: "s1",
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 2440,
    widthMm: 1220,
    grain: "none",
    kerfMm: 4,
    trimMm: 10,
    edgeTrimsMm: null,
    minBreakOffMm: 0,
    qty: null,
    pricePerSheet: 50,
    ...overrides,
  };
}

export function createJobRemnant(
  overrides: Partial<JobRemnant> = {},
): JobRemnant {
  return {
    id: "r1",
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 700,
    widthMm: 500,
    grain: "none",
    ...overrides,
  };
}

export function createJobPart(overrides: Partial<JobPart> = {}): JobPart {
  return {
    id: "p1",
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 600,
    widthMm: 400,
    qty: 4,
    grainLocked: false,
    rotationAllowed: true,
    grainSet: null,
    ...overrides,
  };
}

/** Returns `parts` as the members of one grain-matched set, in their order. */
export function createSetMembers<Part extends JobPart>(
  parts: Part[],
  direction: SetDirection = "endToEnd",
): Part[] {
  return parts.map((part, index) => ({
    ...part,
    grainSet: { id: parts[0].id, direction, positions: [index] },
  }));
}

export function createJob(overrides: Partial<CuttingJob> = {}): CuttingJob {
  return {
    cutType: "guillotine",
    firstCut: "any",
    useRemnants: true,
    sheets: [createJobSheet()],
    remnants: [],
    parts: [createJobPart()],
    ...overrides,
  };
}

export function createPlacement(overrides: Partial<Placement> = {}): Placement {
  return { partId: "p1", x: 10, y: 10, rotated: false, ...overrides };
}

export function createPattern(overrides: Partial<Pattern> = {}): Pattern {
  return {
    stockSheetId: "s1",
    remnantId: null,
    count: 1,
    placements: [createPlacement()],
    ...overrides,
  };
}

export type RectangleTuple = [x: number, y: number, w: number, h: number];

export interface PlacedJob {
  job: CuttingJob;
  patterns: Pattern[];
}

/** Returns a job with one part per rectangle, placed on one sheet: by default 1000 × 1000 mm without kerf or trim. */
export function createPlacedJob(
  rectangles: RectangleTuple[],
  {
    cutType = "guillotine",
    firstCut = "any",
    ...sheetOverrides
  }: Partial<JobSheet & SawSettings> = {},
): PlacedJob {
  const sheet = createJobSheet({
    lengthMm: 1000,
    widthMm: 1000,
    kerfMm: 0,
    trimMm: 0,
    ...sheetOverrides,
  });
  const parts = rectangles.map(([, , lengthMm, widthMm], index) =>
    createJobPart({ id: `p${index}`, lengthMm, widthMm, qty: 1 }),
  );
  const placements = rectangles.map(([x, y], index) =>
    createPlacement({ partId: `p${index}`, x, y }),
  );
  return {
    job: createJob({ cutType, firstCut, sheets: [sheet], parts }),
    patterns: [createPattern({ placements })],
  };
}
