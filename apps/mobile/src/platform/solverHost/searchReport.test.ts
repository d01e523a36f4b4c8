import { createJob, createPattern } from "@sheetwright/solver/test/factories";
import { createSearchReporter } from "./searchReport";

const PLANNING_TIME_MS = 100;

/** Returns a reporter that has spent `PLANNING_TIME_MS` on the first solution. */
function createSlowReporter() {
  jest.useFakeTimers();
  const reporter = createSearchReporter(createJob(), {
    getBestSolution() {
      jest.setSystemTime(Date.now() + PLANNING_TIME_MS);
      return { patterns: [createPattern()], unplacedParts: [] };
    },
  });
  reporter.createReport({
    elapsedMs: 0,
    improvementCount: 1,
    stopReason: null,
  });
  return reporter;
}

describe("an improvement after a slow cut plan", () => {
  it.each([
    [
      "waits while the search has run for less than four times as long",
      399,
      null,
      false,
    ],
    ["is reported once the search has run four times as long", 400, null, true],
    ["is reported at once when the search ends", 1, "timeout", true],
  ])("%s", (_description, elapsedMs, stopReason, isReported) => {
    const { improvedSolution } = createSlowReporter().createReport({
      elapsedMs,
      improvementCount: 2,
      stopReason,
    });

    expect(improvedSolution !== null).toBe(isReported);
  });
});
