export const CUT_TYPES = ["guillotine", "multistage", "nested"] as const;
export type CutType = (typeof CUT_TYPES)[number];

const MULTISTAGE_MAX_STAGE = 3;

/** Returns the highest `stage` that a cut of `cutType` may have. */
export function getMaxStage(cutType: CutType): number {
  return cutType === "multistage" ? MULTISTAGE_MAX_STAGE : Infinity;
}

/** The direction of the first cuts after the trim, relative to the sheet's longer side. */
export const FIRST_CUTS = ["any", "along", "across"] as const;
export type FirstCut = (typeof FIRST_CUTS)[number];

/** `endToEnd` follows the parts' lengths, and `sideBySide` their widths. */
export const SET_DIRECTIONS = ["endToEnd", "sideBySide"] as const;
export type SetDirection = (typeof SET_DIRECTIONS)[number];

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
  /** No cut may leave a narrower strip. 0 means no limit. */
  minBreakOffMm: number;
  /** Null means unlimited stock. */
  qty: number | null;
  pricePerSheet: number | null;
}

/** Parts with the same `id` form one grain-matched set. */
export interface SetMembership {
  id: string;
  direction: SetDirection;
  /** One sort key per instance of the part in a copy of the set. */
  positions: number[];
}

export interface JobPart extends MaterialSpec {
  id: string;
  lengthMm: number;
  widthMm: number;
  qty: number;
  /** The part's length must follow the grain of a sheet that has one. */
  grainLocked: boolean;
  rotationAllowed: boolean;
  grainSet: SetMembership | null;
}

/** A rectangle to place: a part, or the bounding box of a grain-matched set. */
export type Blank = Pick<
  JobPart,
  "lengthMm" | "widthMm" | "grainLocked" | "rotationAllowed"
>;

export interface SawSettings {
  cutType: CutType;
  /** A nested layout has no saw order and ignores it. */
  firstCut: FirstCut;
}

export interface CuttingJob extends SawSettings {
  useRemnants: boolean;
  sheets: JobSheet[];
  remnants: JobRemnant[];
  parts: JobPart[];
}
