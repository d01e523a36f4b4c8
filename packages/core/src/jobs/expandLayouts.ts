import type { Placement, SheetLayout } from "@sheetwright/solver/model/layout";
import { type PlannedJob, resolveLayouts } from "../runs/resolveLayouts";
import { buildCutSteps } from "../workshop/cutSheets";

interface InstancePlacement extends Placement {
  /** Counts from 0 per part, in cut order across all sheets, as on labels and in CSV files. */
  instance: number;
}

/** The layout of one physical sheet. */
export interface ExpandedLayout extends Omit<SheetLayout, "count"> {
  /** In cut order. */
  placements: InstancePlacement[];
}

/** Repeats each layout `count` times and numbers the part instances. */
export function expandLayouts(job: PlannedJob): ExpandedLayout[] {
  const instanceCounts = new Map<string, number>();

  function assignInstance({
    partId,
    x,
    y,
    rotated,
  }: Placement): InstancePlacement {
    const instance = instanceCounts.get(partId) ?? 0;
    instanceCounts.set(partId, instance + 1);
    return { partId, instance, x, y, rotated };
  }

  return resolveLayouts(job).flatMap((resolvedLayout, layoutIndex) => {
    const { count, ...layout } = job.layouts[layoutIndex];
    const placements = buildCutSteps(resolvedLayout, job.snapshot.cutType)
      .flatMap(({ placementIndices }) => placementIndices)
      .map((index) => layout.placements[index]);
    return Array.from({ length: count }, () => ({
      ...layout,
      placements: placements.map(assignInstance),
    }));
  });
}
