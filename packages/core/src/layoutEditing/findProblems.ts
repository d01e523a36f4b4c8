import { sortDescending } from "@sheetwright/solver/collections";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Pattern } from "@sheetwright/solver/model/layout";
import type { PlacementViolation } from "@sheetwright/solver/validation/layoutViolation";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import { convertSheetToPattern, type DraftSheet } from "./draftSheet";
import type { PlacementGroup } from "./placementGroup";

/** A violation, attributed to the most recently edited of the groups that it involves. */
export interface LayoutProblem {
  kind: PlacementViolation["kind"];
  sheetIndex: number;
  group: PlacementGroup;
  otherGroups: PlacementGroup[];
}

/** Validating a sheet needs its own parts and the complete sets, and its time grows with the rest. */
function omitUnrelatedParts(job: CuttingJob, pattern: Pattern): CuttingJob {
  const partIds = new Set(pattern.placements.map(({ partId }) => partId));
  const parts = job.parts.filter(
    (part) => partIds.has(part.id) || part.grainSet,
  );
  return { ...job, parts };
}

/** Returns the problems of one sheet, those of the latest edit first. Edits preserve the counts of parts and stock. */
export function findProblems(
  job: CuttingJob,
  sheets: readonly DraftSheet[],
  sheetIndex: number,
): LayoutProblem[] {
  const sheet = sheets[sheetIndex];
  const groupsByPlacementIndex = sheet.groups.flatMap((group) =>
    group.placedParts.map(() => group),
  );
  const pattern = convertSheetToPattern(sheet);
  const violations = validateLayout(omitUnrelatedParts(job, pattern), {
    patterns: [pattern],
    unplacedParts: [],
  }).filter((violation) => "placementIndices" in violation);

  const overlapsFirst = sortDescending(violations, ({ kind }) =>
    Number(kind === "overlap"),
  );
  return sortDescending(
    overlapsFirst,
    ({ placementIndices }) => placementIndices[placementIndices.length - 1],
  ).map(({ kind, placementIndices }) => {
    const involvedGroups = new Set(
      placementIndices.map((index) => groupsByPlacementIndex[index]),
    );
    const [group, ...otherGroups] = [...involvedGroups].reverse();
    return { kind, sheetIndex, group, otherGroups };
  });
}

/** Returns whether `problem` disappears when the layout is nested. */
export function isSawingProblem({ kind }: LayoutProblem): boolean {
  return (
    kind === "notGuillotine" || kind === "stageLimit" || kind === "firstCut"
  );
}
