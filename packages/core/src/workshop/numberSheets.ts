import { createSetLabeler } from "../grainSets/placedSets";
import type { ResolvedLayout } from "../runs/resolveLayouts";

/** The numbers on one physical sheet that depend on the sheets before it. */
export interface SheetNumbering {
  /** The lowest `instance` of each part on the sheet, by part ID. */
  firstInstances: ReadonlyMap<string, number>;
  /** By placement index. */
  setLabels: ReadonlyMap<number, string>;
}

/** Returns one numbering per physical sheet of `layouts`, in order. */
export function numberSheets(
  layouts: readonly ResolvedLayout[],
): SheetNumbering[] {
  const instanceCounts = new Map<string, number>();
  const labelSets = createSetLabeler();

  function numberSheet(layout: ResolvedLayout): SheetNumbering {
    const firstInstances = new Map<string, number>();
    for (const { partId } of layout.placements) {
      const instanceCount = instanceCounts.get(partId) ?? 0;
      if (!firstInstances.has(partId))
        firstInstances.set(partId, instanceCount);
      instanceCounts.set(partId, instanceCount + 1);
    }
    return { firstInstances, setLabels: labelSets(layout) };
  }

  return layouts.flatMap((layout) =>
    Array.from({ length: layout.count }, () => numberSheet(layout)),
  );
}
