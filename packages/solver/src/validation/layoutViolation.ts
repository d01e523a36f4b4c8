import type { StockReference } from "../model/layout";

type PlacementViolationKind =
  /** `partId` is not a part of the job. */
  | "unknownPart"
  /** The part's material key differs from the stock's. */
  | "material"
  /** The part is rotated although `rotationAllowed` is false. */
  | "rotation"
  /** The part is grain-locked and lies across the grain. */
  | "grain"
  /** The part extends past the sheet. */
  | "outOfBounds"
  /** The part is on the sheet but extends into the trim. */
  | "trim"
  /** Two parts overlap, or a part lies in the bounding box of a grain-matched set. */
  | "overlap"
  /** Two parts are less than one kerf apart. */
  | "kerfGap"
  /** No edge-to-edge cut separates the parts. */
  | "notGuillotine"
  /** Edge-to-edge cuts free the parts, but not within the cut type's stages. */
  | "stageLimit"
  /** Freeing the parts leaves a strip under the stock's `minBreakOffMm`. */
  | "thinStrip"
  /** The parts come free only when the first cut runs in the other direction. */
  | "firstCut"
  /** The parts belong to a grain-matched set but form no complete copy of it. */
  | "brokenSet";

export interface PlacementViolation {
  kind: PlacementViolationKind;
  patternIndex: number;
  /** Ascending indices into the pattern's `placements`. */
  placementIndices: number[];
}

export type SheetViolation = Omit<PlacementViolation, "patternIndex">;

interface PatternViolation {
  kind: "unknownStock" | "emptySheet";
  patternIndex: number;
}

/** The placed and unplaced instances of a part do not add up to its `qty`. */
interface PartCountViolation {
  kind: "partCount";
  partId: string;
  expectedCount: number;
  actualCount: number;
}

/** The patterns use a stock sheet or remnant more often than it is available. */
interface StockCountViolation extends StockReference {
  kind: "stockCount";
  availableCount: number;
  usedCount: number;
}

export type LayoutViolation =
  | PlacementViolation
  | PatternViolation
  | PartCountViolation
  | StockCountViolation;
