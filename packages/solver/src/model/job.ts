export const CUT_TYPES = ["guillotine", "multistage", "nested"] as const;
export type CutType = (typeof CUT_TYPES)[number];

const MULTISTAGE_MAX_STAGE = 3;

/** Returns the highest `stage` that a cut of `cutType` may have. */
export function getMaxStage(cutType: CutType): number {
  return cutType === "multistage" ? MULTISTAGE_MAX_STAGE : Infinity;
}

export const GRAINS = ["none", "length", "width"] as const;
export type Grain = (typeof GRAINS)[number];

/** `top` and `bottom` run along the length; `left` and `right` along the width. */
export const EDGES = ["top", "bottom", "left", "right"] as const;
export type Edge = (typeof EDGES)[number];

/** The maximum sum of `qty` over the parts of one job. */
export const MAX_INSTANCE_COUNT = 20_000;

/** An empty `material` or a null `thicknessMm` means unspecified. */
export interface MaterialSpec {
  material: string;
  thicknessMm: number | null;
}

export interface JobRemnant extends MaterialSpec {
  id: string;
  lengthMm: number;
  widthMm: number;
  grain: Grain;
}

export interface JobSheet extends MaterialSpec {
  id: string;
  lengthMm: number;
  widthMm: number;
  grain: Grain;
  kerfMm: number;
  /** Removed from every edge, blade included. */
  trimMm: number;
  /** Replaces `trimMm` when not null. */
  edgeTrimsMm: Record<Edge, number> | null;
  /** Null means unlimited stock. */
  qty: number | null;
  pricePerSheet: number | null;
}

export interface JobPart extends MaterialSpec {
  id: string;
  lengthMm: number;
  widthMm: number;
  qty: number;
  /** The part's length must follow the grain of a sheet that has one. */
  grainLocked: boolean;
  rotationAllowed: boolean;
}

export interface CuttingJob {
  cutType: CutType;
  useRemnants: boolean;
  sheets: JobSheet[];
  remnants: JobRemnant[];
  parts: JobPart[];
}
