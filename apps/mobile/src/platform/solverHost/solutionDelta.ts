import type { SheetLayout } from "@sheetwright/solver/model/layout";
import type { PlannedSolution } from "@sheetwright/solver/model/solution";

/** An improvement changes few of a job's sheets, so the others are not sent and parsed again. */
interface SolutionDelta extends Omit<PlannedSolution, "patterns"> {
  /** A number is an index into the previous solution's `patterns`. */
  patterns: (SheetLayout | number)[];
}

/** Compares layouts by identity. */
export function createDeltaEncoder(): (
  solution: PlannedSolution,
) => SolutionDelta {
  let previousIndices = new Map<SheetLayout, number>();
  return (solution) => {
    const patterns = solution.patterns.map(
      (layout) => previousIndices.get(layout) ?? layout,
    );
    previousIndices = new Map(
      solution.patterns.map((layout, index) => [layout, index]),
    );
    return { ...solution, patterns };
  };
}

/** Must receive every delta of one encoder, in order. */
export function createDeltaDecoder(): (
  delta: SolutionDelta,
) => PlannedSolution {
  let patterns: SheetLayout[] = [];
  return (delta) => {
    patterns = delta.patterns.map((entry) =>
      typeof entry === "number" ? patterns[entry] : entry,
    );
    return { ...delta, patterns };
  };
}
