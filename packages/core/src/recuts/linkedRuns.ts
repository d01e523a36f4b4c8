import type { Run } from "../records/run";
import { hasSameInputs } from "../runs/hashInputs";
import { sortRuns } from "../runs/sortRuns";

/** Returns whether `run` holds only some of the project's parts and leaves the others to its parent. */
export function isPartialRun({ kind }: Pick<Run, "kind">): boolean {
  return kind === "recut" || kind === "continuation";
}

export function isEditedRun(run: Run): boolean {
  return run.kind === "edited" || getOriginalRunId(run) !== run.id;
}

/** Returns the ID that a partial run shares with its edits. */
export function getOriginalRunId({ id, originalRunId }: Run): string {
  return originalRunId ?? id;
}

/** Returns the original of the partial run `run` and its edits, oldest first. */
export function listVersions(runs: readonly Run[], run: Run): Run[] {
  return sortRuns(runs).filter(
    (other) => getOriginalRunId(other) === getOriginalRunId(run),
  );
}

/** Returns the run from whose calculation `run` derives through splits and edits of partial runs. */
export function findCalculatedRun(liveRuns: readonly Run[], run: Run): Run {
  const [original] = listVersions(liveRuns, run);
  const isSplit = original.originalRunId === original.id;
  const parent = liveRuns.find(({ id }) => id === original.parentRunId);
  return isSplit && parent ? findCalculatedRun(liveRuns, parent) : original;
}

/**
 * Returns the live run that is cut instead of the partial run `run`. A recut has several live versions
 * only when two devices have each edited it. The first to arrive is cut, because it holds the claim.
 */
export function findReplacement(
  liveRuns: readonly Run[],
  run: Run,
): Run | undefined {
  if (!isPartialRun(run) || !run.parentRunId) return undefined;
  const currentRun =
    run.kind === "recut"
      ? listVersions(liveRuns, run).at(0)
      : findContinuation(liveRuns, run.parentRunId);
  if (currentRun?.id !== run.id) return currentRun;

  // A continuation is replaced together with the run that it continues.
  const parent = liveRuns.find(({ id }) => id === run.parentRunId);
  return parent && run.kind === "continuation"
    ? findReplacement(liveRuns, parent)
    : undefined;
}

/** Returns the current version of each recut of `runId`, oldest first. */
export function listRecuts(liveRuns: readonly Run[], runId: string): Run[] {
  const recuts = sortRuns(liveRuns).filter(
    ({ kind, parentRunId }) => kind === "recut" && parentRunId === runId,
  );
  return recuts.filter((recut) => !findReplacement(recuts, recut));
}

/** Returns the newest one when two devices have each continued `runId`. */
export function findContinuation(
  runs: readonly Run[],
  runId: string,
): Run | undefined {
  return sortRuns(runs)
    .filter(
      ({ kind, parentRunId }) =>
        kind === "continuation" && parentRunId === runId,
    )
    .at(-1);
}

function listEarlierRuns(runs: readonly Run[], run: Run): Run[] {
  const parent = runs.find(({ id }) => id === run.parentRunId);
  return parent && run.kind === "continuation"
    ? [...listEarlierRuns(runs, parent), parent]
    : [];
}

/** Returns the continuation of `runId`, then the continuation of that one, and so on. */
export function listLaterRuns(runs: readonly Run[], runId: string): Run[] {
  const continuation = findContinuation(runs, runId);
  return continuation
    ? [continuation, ...listLaterRuns(runs, continuation.id)]
    : [];
}

/** Returns `run`, the runs that it continues and that continue it, and the recuts of them all. */
export function listLinkedRuns(runs: readonly Run[], run: Run): Run[] {
  return [
    ...listEarlierRuns(runs, run),
    run,
    ...listLaterRuns(runs, run.id),
  ].flatMap((linkedRun) => [linkedRun, ...listRecuts(runs, linkedRun.id)]);
}

/** Returns the other live versions of the recuts among `linkedRuns`. */
export function listReplacedRecuts(
  liveRuns: readonly Run[],
  linkedRuns: readonly Run[],
): Run[] {
  return linkedRuns
    .filter(({ kind }) => kind === "recut")
    .flatMap((recut) => listVersions(liveRuns, recut))
    .filter((version) => !linkedRuns.includes(version));
}

/** Returns whether a later run continues or replaces `run`. */
export function hasSuccessor(runs: readonly Run[], run: Run): boolean {
  return Boolean(findContinuation(runs, run.id) ?? findReplacement(runs, run));
}

/** Returns whether `run` needs recalculating for `inputsHash`. A recut or a run with a successor never does. */
export function isRunOutOfDate(
  run: Run,
  { runs, inputsHash }: { runs: readonly Run[]; inputsHash: string },
): boolean {
  return (
    !hasSameInputs(run, { inputsHash }) &&
    run.kind !== "recut" &&
    !hasSuccessor(runs, run)
  );
}
