import type { JobRemnant } from "@sheetwright/solver/model/job";
import { findStock, listStock } from "@sheetwright/solver/model/stock";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import { dequal } from "dequal";
import { maxBy } from "es-toolkit/array/maxBy";
import type {
  RunContent,
  RunSnapshot,
  SnapshotPart,
} from "../records/runContent";
import { buildJob } from "../runs/buildJob";
import { buildRunContent } from "../runs/buildRunContent";
import { computeRunFigures } from "../runs/runFigures";

/** Exactly one field is not null. */
export interface RecutStock {
  remnant: JobRemnant | null;
  stockSheetId: string | null;
}

/** A spoiled part must be replaced whatever is in stock, so the sheets are unlimited. */
function buildRecutSnapshot(
  parent: RunSnapshot,
  part: SnapshotPart,
  remnants: JobRemnant[],
): RunSnapshot {
  return {
    ...parent,
    useRemnants: true,
    remnants,
    sheets: parent.sheets.map((sheet) => ({ ...sheet, qty: null })),
    parts: [{ ...part, qty: 1, grainSet: null }],
  };
}

/**
 * Places one instance of `part` in the corner of the stock, in the orientation that leaves the
 * largest offcut. Returns null when size, material or grain allow no placement.
 */
export function buildRecutContent(
  parent: RunSnapshot,
  part: SnapshotPart,
  { remnant, stockSheetId }: RecutStock,
): RunContent | null {
  const snapshot = buildRecutSnapshot(parent, part, remnant ? [remnant] : []);
  const job = buildJob(snapshot);
  const reference = { stockSheetId, remnantId: remnant?.id ?? null };
  const stock = findStock(listStock(job), reference);
  if (!stock) return null;

  const { x, y } = stock.usableBounds;
  const contents = [false, true]
    .map((rotated) => ({
      patterns: [
        {
          ...reference,
          count: 1,
          placements: [{ partId: part.id, x, y, rotated }],
        },
      ],
      unplacedParts: [],
    }))
    .filter((solution) => validateLayout(job, solution).length === 0)
    .map((solution) => buildRunContent(snapshot, solution));
  return (
    maxBy(
      contents,
      (content) => computeRunFigures(content).largestOffcutAreaMm2,
    ) ?? null
  );
}

/** Returns whether the content cuts exactly one instance of a part of `parent`, with its sheets and settings. */
export function isRecutOf(
  { snapshot, recut }: RunContent,
  parentRunId: string,
  parent: RunSnapshot,
): boolean {
  const part = parent.parts.find(({ id }) => id === snapshot.parts.at(0)?.id);
  if (!part || !recut) return false;
  return (
    recut.runId === parentRunId &&
    recut.qty === part.qty &&
    recut.instance < part.qty &&
    dequal(snapshot, buildRecutSnapshot(parent, part, snapshot.remnants))
  );
}
