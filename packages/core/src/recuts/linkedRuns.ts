import type { Run } from "../records/run";
import { sortRuns } from "../runs/findLatestRun";

/** Returns whether `run` holds only some of the project's parts and leaves the others to its parent. */
export function isPartialRun({ kind }: Pick<Run, "kind">): boolean {
  return kind === "recut" || kind === "continuation";
}

/** Oldest first. */
export function listRecuts(runs: readonly Run[], runId: string): Run[] {
  return sortRuns(runs).filter(
    ({ kind, parentRunId }) => kind === "recut" && parentRunId === runId,
  );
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

function listLaterRuns(runs: readonly Run[], run: Run): Run[] {
  const continuation = findContinuation(runs, run.id);
  return continuation
    ? [continuation, ...listLaterRuns(runs, continuation)]
    : [];
}

/** Returns `run`, the runs that it continues and that continue it, and the recuts of them all. */
export function listLinkedRuns(runs: readonly Run[], run: Run): Run[] {
  return [
    ...listEarlierRuns(runs, run),
    run,
    ...listLaterRuns(runs, run),
  ].flatMap((linkedRun) => [linkedRun, ...listRecuts(runs, linkedRun.id)]);
}

/** Returns whether `run` needs recalculating for `inputsHash`. A recut or a run with a continuation never does. */
export function isRunOutOfDate(
  run: Run,
  { runs, inputsHash }: { runs: readonly Run[]; inputsHash: string },
): boolean {
  return (
    run.inputsHash !== inputsHash &&
    run.kind !== "recut" &&
    !findContinuation(runs, run.id)
  );
}
