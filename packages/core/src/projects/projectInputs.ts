import { weakMapMemoize } from "reselect";
import type { Band } from "../records/band";
import type { Part, PartValues } from "../records/part";
import type { Project, ProjectValues } from "../records/project";
import { isLiveRecord } from "../records/recordMetadata";
import type { StockSheet, StockSheetValues } from "../records/stockSheet";

/** A project with its live sheets and parts, each in list order. */
export interface ProjectInputs {
  project: Project;
  sheets: StockSheet[];
  parts: Part[];
  /** The workspace's band library, deleted bands included. */
  bands: readonly Band[];
}

/** A project's own records without their metadata: enough to create it. */
export interface ProjectInputValues {
  project: ProjectValues;
  sheets: StockSheetValues[];
  parts: PartValues[];
}

interface SortableRecord {
  id: string;
  sortIndex: number;
}

/**
 * Returns the live `records` in list order; the same array for the same `records`.
 * Two devices can assign the same `sortIndex`; the ID then gives both the same order.
 */
export const sortLiveRecords = weakMapMemoize(
  <T extends SortableRecord & { deletedAt: string | null }>(
    records: readonly T[],
  ): T[] =>
    records
      .filter(isLiveRecord)
      .sort(
        (first, second) =>
          first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
      ),
);

export function getNextSortIndex(records: readonly SortableRecord[]): number {
  return records.reduce(
    (nextIndex, record) => Math.max(nextIndex, record.sortIndex + 1),
    0,
  );
}
