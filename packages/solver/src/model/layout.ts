/*
 * Layout coordinates are mm from the untrimmed top left corner of the sheet.
 * The x axis follows the sheet's length, or its width when `grain` is "width".
 */

export interface Rectangle {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** The position of one part instance. An unrotated part has its length along x. */
export interface Placement {
  partId: string;
  x: number;
  y: number;
  rotated: boolean;
}

/** Identifies a stock sheet or a remnant. Exactly one ID is not null. */
export interface StockReference {
  stockSheetId: string | null;
  remnantId: string | null;
}

/** The placements that `count` identical sheets share. */
export interface Pattern extends StockReference {
  count: number;
  placements: Placement[];
}

/** The centre line of one saw pass. `order` counts from 1; `stage` 0 is trim. */
export interface Cut {
  order: number;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  stage: number;
}

/** A pattern with its cut plan. All figures describe one physical sheet. */
export interface SheetLayout extends Pattern {
  cuts: Cut[];
  offcuts: Rectangle[];
  yieldPct: number;
  cutLengthMm: number;
}
