import { sumBy } from "@sheetwright/solver/collections";
import type { ContinuedRun } from "../recuts/continuedRun";
import { countUnplacedParts } from "../runs/partCounts";
import { getShortCode } from "../text/shortCode";
import { formatCount } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";

/** The input of a run's report, labels, DXF and CSV. None of them shows the prices in `content`. */
export interface ExportSource extends ContinuedRun {
  projectName: string;
  /** Null for a guest. */
  workspaceName: string | null;
  unit: LengthUnit;
  runId: string;
  /** Null while it is provisional. */
  runNumber: number | null;
  runCreatedAt: string;
  hasWatermark: boolean;
}

/** Returns `Kitchen 7K2M cutting report`. Unlike a run's number, its code is final before it syncs. */
export function formatExportTitle(
  { projectName, runId }: ExportSource,
  description: string,
): string {
  return `${projectName} ${getShortCode(runId)} ${description}`;
}

/** Returns `3 parts not placed: 2 × A, 1 × C`, or null when every part is placed or a continuation has planned the rest. */
export function describeUnplacedParts({
  content,
  continuation,
}: ContinuedRun): string | null {
  const partCounts = countUnplacedParts(content);
  if (partCounts.length === 0 || continuation) return null;
  const total = formatCount(
    sumBy(partCounts, ({ count }) => count),
    "part",
  );
  return `${total} not placed: ${partCounts.map(({ part, count }) => `${count} × ${part.code}`).join(", ")}`;
}
