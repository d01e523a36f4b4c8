import type { CuttingJob, JobPart, JobRemnant, JobSheet } from "../model/job";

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
    ...overrides,
  };
}

export function createJob(overrides: Partial<CuttingJob> = {}): CuttingJob {
  return {
    cutType: "guillotine",
    useRemnants: true,
    sheets: [createJobSheet()],
    remnants: [],
    parts: [createJobPart()],
    ...overrides,
  };
}
