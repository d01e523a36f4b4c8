import type { Continuation } from "../records/runContent";

/** Adds to the `continuation` of `runId` the parts that the continuations after it have declared outdated. */
export function mergeContinuations(
  runId: string,
  continuation: Continuation | undefined,
  laterContinuations: readonly (Continuation | undefined)[],
): Continuation | undefined {
  const partIds = laterContinuations.flatMap(
    (later) => later?.earlierOutdatedPartIds?.[runId] ?? [],
  );
  if (!continuation || partIds.length === 0) return continuation;
  return {
    ...continuation,
    outdatedPartIds: [...continuation.outdatedPartIds, ...partIds],
  };
}
