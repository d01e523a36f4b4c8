import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { chainResumables, mapResumably, runInSlices } from "./resumable";

const ITEMS = [1, 2, 3, 4];

/** Takes 25 ms, so that a slice holds two calls. */
function doubleSlowly(value) {
  vi.setSystemTime(Date.now() + 25);
  return 2 * value;
}

beforeEach(() => vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => vi.useRealTimers());

describe("chainResumables", () => {
  it("gives each computation an equal share of the progress", () => {
    const resumable = chainResumables([
      mapResumably([1, 2], String),
      mapResumably([3], String),
    ]);

    expect([...new Set(resumable)]).toEqual([0.25, 0.5, 1]);
  });
});

describe("runInSlices", () => {
  const { signal } = new AbortController();

  it("resolves to the result", async () => {
    expect(
      await runInSlices(mapResumably(ITEMS, doubleSlowly), { signal }),
    ).toEqual([2, 4, 6, 8]);
  });

  it("reports the progress after each slice", async () => {
    const onProgress = vi.fn();

    await runInSlices(mapResumably(ITEMS, doubleSlowly), {
      signal,
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it("starts no slice after an abort", async () => {
    const abortController = new AbortController();
    const convertItem = vi.fn(doubleSlowly);

    await runInSlices(mapResumably(ITEMS, convertItem), {
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    });

    expect(convertItem).toHaveBeenCalledTimes(2);
  });
});
