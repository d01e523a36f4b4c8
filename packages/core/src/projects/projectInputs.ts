import type { Band } from "../records/band";
import type { Part, PartValues } from "../records/part";
import type { Project, ProjectValues } from "../records/project";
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

/** Two devices can assign the same `sortIndex`; the ID then gives both the same order. */
export function sortRecords<T extends SortableRecord>(
  records: readonly T[],
): T[] {
  return [...records].sort(
    (a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1),
  );
}

export function getNextSortIndex(records: readonly SortableRecord[]): number {
  return records.reduce(
    (nextIndex, record) => Math.max(nextIndex, record.sortIndex + 1),
    0,
  );
}
