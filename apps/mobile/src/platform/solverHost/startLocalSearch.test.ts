import { createSolver } from "@sheetwright/solver/createSolver";
import { createJob } from "@sheetwright/solver/test/factories";
import { startLocalSearch } from "./startLocalSearch";

jest.mock("@sheetwright/solver/createSolver", () => ({
  createSolver: jest.fn(),
}));

/** Starts a search that never ends by itself and whose slices take their full duration. */
function startEndlessSearch({ timeLimitMs, improvementCount }) {
  const runSlice = jest.fn((sliceMs) => {
    jest.setSystemTime(Date.now() + sliceMs);
    return {
      elapsedMs: 0,
      iterationCount: 0,
      improvementCount,
      stopReason: null,
    };
  });
  createSolver.mockReturnValue({ runSlice, getBestSolution: () => null });
  return startLocalSearch(createJob(), { seed: 1, timeLimitMs });
}

async function waitForProgress(pendingReport) {
  await jest.runAllTimersAsync();
  return (await pendingReport).progress;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("startLocalSearch", () => {
  it("stops at the time limit", async () => {
    const advanceSearch = startEndlessSearch({
      timeLimitMs: 10,
      improvementCount: 1,
    });
    expect(await waitForProgress(advanceSearch())).toMatchObject({
      stopReason: "timeout",
    });
  });

  it("continues past the time limit until a solution exists", async () => {
    const advanceSearch = startEndlessSearch({
      timeLimitMs: 0,
      improvementCount: 0,
    });
    expect(await waitForProgress(advanceSearch())).toMatchObject({
      stopReason: null,
    });
  });

  it("does not count a suspension of the app toward the time limit", async () => {
    const pendingReport = startEndlessSearch({
      timeLimitMs: 20_000,
      improvementCount: 1,
    })();
    jest.setSystemTime(Date.now() + 60_000);
    expect(await waitForProgress(pendingReport)).toMatchObject({
      stopReason: null,
    });
  });
});
