import { getPlacementRectangle } from "@sheetwright/solver/geometry/sheetGeometry";
import type { CuttingJob, JobPart } from "@sheetwright/solver/model/job";
import type { Rectangle, SheetLayout } from "@sheetwright/solver/model/layout";
import {
  findStock,
  listStock,
  type Stock,
} from "@sheetwright/solver/model/stock";
import { weakMapMemoize } from "reselect";
import type { Recut, SnapshotPart } from "../records/runContent";

export interface PlacedPart<Part = SnapshotPart> {
  part: Part;
  rotated: boolean;
  /** The bounding box on the sheet, in mm. */
  bounds: Rectangle;
}

/** A layout joined with the stock and the parts that it references. */
export interface ResolvedLayout<Part = SnapshotPart> extends SheetLayout {
  stock: Stock;
  /** In the order of `placements`. */
  placedParts: PlacedPart<Part>[];
  /** The zero-based index of the first of this layout's `count` physical sheets. */
  firstSheetIndex: number;
  /** True when the remnant is a recut's offcut of its own job, which has no code in the library. */
  isJobOffcut?: boolean;
  /** True when a continuation has replaced these sheets. */
  isReplaced?: boolean;
}

/** Returns a lookup that throws a RangeError for a `partId` that is not in `snapshot`. */
export function createPartLookup<Part extends JobPart>(snapshot: {
  parts: readonly Part[];
}): (partId: string) => Part {
  const partsById = new Map(snapshot.parts.map((part) => [part.id, part]));
  return (partId) => {
    const part = partsById.get(partId);
    if (!part) throw new RangeError(`partId ${partId} is not in the snapshot`);
    return part;
  };
}

/** A run's content, or a job with its cut plan. */
export interface PlannedJob<Part = JobPart> {
  snapshot: Pick<
    CuttingJob,
    "cutType" | "sheets" | "remnants" | "useRemnants"
  > & {
    parts: readonly Part[];
  };
  layouts: readonly SheetLayout[];
  recut?: Recut;
}

export const resolveLayouts = weakMapMemoize(
  <Part extends JobPart>({
    snapshot,
    layouts,
    recut,
  }: PlannedJob<Part>): ResolvedLayout<Part>[] => {
    const stockList = listStock(snapshot);
    const getPart = createPartLookup(snapshot);
    const isJobOffcut = recut?.offcut?.wasKept === false;
    let sheetCount = 0;

    return layouts.map((layout, layoutIndex) => {
      const stock = findStock(stockList, layout);
      if (!stock) {
        throw new RangeError(
          `layouts[${layoutIndex}] references unknown stock`,
        );
      }
      const placedParts = layout.placements.map((placement) => {
        const part = getPart(placement.partId);
        const bounds = getPlacementRectangle(placement, part);
        return { part, rotated: placement.rotated, bounds };
      });
      const firstSheetIndex = sheetCount;
      sheetCount += layout.count;
      return { ...layout, stock, placedParts, firstSheetIndex, isJobOffcut };
    });
  },
);

/** Returns the index of the layout of the physical sheet `sheetIndex`, or -1 when the run has fewer sheets. */
export function findLayoutIndex(
  layouts: readonly ResolvedLayout[],
  sheetIndex: number,
): number {
  return layouts.findIndex(
    ({ firstSheetIndex, count }) => sheetIndex < firstSheetIndex + count,
  );
}
