import type { Placement, SheetLayout } from "@sheetwright/solver/model/layout";

interface InstancePlacement extends Placement {
  /** Counts from 0 per part, across all sheets. */
  instance: number;
}

/** The layout of one physical sheet. */
export interface ExpandedLayout extends Omit<SheetLayout, "count"> {
  placements: InstancePlacement[];
}

/** Repeats each layout `count` times and numbers the part instances. */
export function expandLayouts(
  layouts: readonly SheetLayout[],
): ExpandedLayout[] {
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

  return layouts.flatMap(({ count, ...layout }) =>
    Array.from({ length: count }, () => ({
      ...layout,
      placements: layout.placements.map(assignInstance),
    })),
  );
}
