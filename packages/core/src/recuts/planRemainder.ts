import { countInstances } from "../projects/countInstances";
import type { ProjectInputs } from "../projects/projectInputs";
import { buildDeleteChange, buildUpdateChange } from "../records/changes";
import { getRunCollection, REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { Remnant } from "../records/remnant";
import type { Run } from "../records/run";
import type { Continuation } from "../records/runContent";
import { canUseRemnant, NO_CLAIM } from "../remnants/remnantStatus";
import {
  type CutSheet,
  isActiveSheet,
  type PartInstance,
} from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import type { RunGroup, StoredRun } from "./loadRunGroup";
import { matchKeptParts } from "./matchKeptParts";
import { getPlannedRemnantIds, getRemainingQty } from "./remainingStock";
import { buildRecutCancelChanges } from "./saveRecut";
import {
  buildContinuationChanges,
  hasCuttingStarted,
  listStartedSheets,
  listUnstartedRemnants,
} from "./startedSheets";

/** What is left to calculate of a project after the started sheets of `parentRun`. */
export interface Remainder {
  parentRun: Run;
  /** The project with only the missing parts and the remaining stock. */
  inputs: ProjectInputs;
  /** The usable remnants, including those on the sheets that are replaced. */
  remnants: Remnant[];
  /** Of `parentRun` and of the runs that it continues. */
  keptSheets: CutSheet[];
  keptInstanceCount: number;
  missingInstanceCount: number;
  /** The instances on `keptSheets` that the project no longer needs. */
  unmatchedInstances: PartInstance[];
  continuation: Continuation;
  /** Commit these with the new run. They release the replaced sheets and cancel the outdated recuts. */
  changes: RecordChange[];
}

/** Compares snapshot objects, because an earlier run can have a part of the same ID in another size. */
function listOutdatedPartIds(
  startedSheets: readonly CutSheet[],
  matchedInstances: PartInstance[],
): string[] {
  const parts = new Set(
    startedSheets
      .flatMap(({ instances }) => instances)
      .filter(({ isOutdated }) => !isOutdated)
      .map(({ part }) => part),
  );
  for (const { part } of matchedInstances) parts.delete(part);
  return [...parts].map(({ id }) => id);
}

/** Returns undefined when no part of `earlierRuns` has become outdated. */
function indexOutdatedPartIds(
  earlierRuns: CuttingRun[],
  matchedInstances: PartInstance[],
): Continuation["earlierOutdatedPartIds"] {
  const entries = earlierRuns
    .map(
      ({ runId, sheets }) =>
        [runId, listOutdatedPartIds(sheets, matchedInstances)] as const,
    )
    .filter(([, partIds]) => partIds.length > 0);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Returns whether `run` is an unstarted recut of a part that the project no longer needs as it was cut. */
function isOutdatedRecut(
  run: StoredRun,
  linkedRuns: StoredRun[],
  matchedInstances: PartInstance[],
): boolean {
  const parent = linkedRuns.find(({ runId }) => runId === run.recut?.runId);
  if (!parent || listStartedSheets(run).length > 0) return false;
  const [part] = run.content.snapshot.parts;
  return listOutdatedPartIds(
    listStartedSheets(parent),
    matchedInstances,
  ).includes(part.id);
}

/** Returns the library's remnants as they are after the release of `releasedRemnants`, without those that `keptRuns` cut. */
function listUsableRemnants(
  { projectId, remnantsById }: CuttingRun,
  keptRuns: CuttingRun[],
  releasedRemnants: Remnant[],
): Remnant[] {
  const plannedIds = getPlannedRemnantIds(keptRuns);
  return [...remnantsById.values()]
    .map((remnant) =>
      releasedRemnants.includes(remnant)
        ? { ...remnant, ...NO_CLAIM }
        : remnant,
    )
    .filter(
      (remnant) =>
        canUseRemnant(remnant, projectId) && !plannedIds.has(remnant.id),
    );
}

/** Returns null when no cutting has started or a linked run is missing. The group's run must have no continuation. */
export function planRemainder(
  { run, linkedRuns, replacedRecuts, isComplete }: RunGroup,
  inputs: ProjectInputs,
  now: Date,
): Remainder | null {
  const hasStarted =
    run.summary.kind === "continuation" || hasCuttingStarted(run);
  if (!hasStarted || !isComplete) return null;

  const startedSheets = listStartedSheets(run);
  const otherRuns = linkedRuns.filter((linkedRun) => linkedRun !== run);
  const earlierRuns = otherRuns.filter(({ recut }) => !recut);
  const earlierSheets = earlierRuns.flatMap(({ sheets }) =>
    sheets.filter(isActiveSheet),
  );
  const keptSheets = [...earlierSheets, ...startedSheets];
  const { missingParts, matchedInstances, unmatchedInstances } = matchKeptParts(
    inputs,
    keptSheets,
  );
  // A replaced version that stayed would become the current one.
  const outdatedRecuts = [...otherRuns, ...replacedRecuts].filter((otherRun) =>
    isOutdatedRecut(otherRun, linkedRuns, matchedInstances),
  );
  const keptRuns = [
    ...otherRuns.filter((otherRun) => !outdatedRecuts.includes(otherRun)),
    { ...run, sheets: startedSheets },
  ];
  const replacedRemnants = earlierRuns.flatMap((earlierRun) =>
    listUnstartedRemnants(earlierRun, earlierSheets),
  );
  return {
    parentRun: run.summary,
    inputs: {
      ...inputs,
      parts: missingParts,
      sheets: inputs.sheets.map((sheet) => ({
        ...sheet,
        qty: getRemainingQty(sheet, keptRuns),
      })),
    },
    remnants: listUsableRemnants(run, keptRuns, [
      ...listUnstartedRemnants(run, startedSheets),
      ...replacedRemnants,
    ]),
    keptSheets,
    keptInstanceCount: matchedInstances.length,
    missingInstanceCount: countInstances(missingParts),
    unmatchedInstances,
    continuation: {
      keptSheetIndices: startedSheets.map(({ sheetIndex }) => sheetIndex),
      outdatedPartIds: listOutdatedPartIds(startedSheets, matchedInstances),
      earlierOutdatedPartIds: indexOutdatedPartIds(
        earlierRuns,
        matchedInstances,
      ),
    },
    changes: [
      ...buildContinuationChanges(run, startedSheets, now),
      ...replacedRemnants.map((remnant) =>
        buildUpdateChange(REMNANTS, remnant, NO_CLAIM),
      ),
      ...outdatedRecuts.flatMap((recut) => [
        ...buildRecutCancelChanges(recut, now),
        buildDeleteChange(getRunCollection(run.projectId), recut.summary, now),
      ]),
    ],
  };
}
