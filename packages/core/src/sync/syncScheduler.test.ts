import { beforeEach, describe, expect, it, vi } from "vitest";
import { ApiError } from "../client/apiError";
import { SyncScheduler } from "./syncScheduler";

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, "random").mockReturnValue(0);
  return () => vi.useRealTimers();
});

/** `startSeconds` receives the time at which each cycle starts. */
function createScheduler(runCycle = async () => undefined) {
  const startSeconds = [];
  const scheduler = new SyncScheduler(() => {
    startSeconds.push(Date.now() / 1_000);
    return runCycle();
  });
  return { scheduler, startSeconds };
}

const failCycle = () => Promise.reject(new Error("Offline"));

describe("SyncScheduler", () => {
  it("polls every 30 s", async () => {
    const { scheduler, startSeconds } = createScheduler();
    await scheduler.runNow();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(startSeconds).toEqual([0, 30, 60]);
  });

  it("polls every 3 s until fast polling is stopped", async () => {
    const { scheduler, startSeconds } = createScheduler();
    const stopFastPolling = scheduler.startFastPolling();
    await vi.advanceTimersByTimeAsync(4_000);
    stopFastPolling();
    await vi.advanceTimersByTimeAsync(40_000);
    expect(startSeconds).toEqual([0, 3, 6, 36]);
  });

  it("doubles the delay after each failure, up to a minute", async () => {
    const { scheduler, startSeconds } = createScheduler(failCycle);
    await scheduler.runNow();
    await vi.advanceTimersByTimeAsync(200_000);
    expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it("waits for as long as Retry-After asks", async () => {
    const error = new ApiError({ code: "rate_limited", retryAfterMs: 45_000 });
    const { scheduler, startSeconds } = createScheduler(() =>
      Promise.reject(error),
    );
    await scheduler.runNow();
    await vi.advanceTimersByTimeAsync(50_000);
    expect(startSeconds).toEqual([0, 45]);
  });

  it("does not shorten a backoff for an edit", async () => {
    const { scheduler, startSeconds } = createScheduler(failCycle);
    await scheduler.runNow();
    scheduler.runAfterEdit();
    await vi.advanceTimersByTimeAsync(2_000);
    expect(startSeconds).toEqual([0, 2]);
  });

  it("serves all requests made during a cycle with one more cycle after it", async () => {
    const { scheduler, startSeconds } = createScheduler(
      () => new Promise((resolve) => setTimeout(resolve, 5_000)),
    );
    for (let index = 0; index < 4; index += 1) {
      void scheduler.runNow();
      await vi.advanceTimersByTimeAsync(1_000);
    }
    await vi.advanceTimersByTimeAsync(20_000);
    expect(startSeconds).toEqual([0, 5]);
  });

  it("runs no cycle once it is stopped", async () => {
    const { scheduler, startSeconds } = createScheduler();
    await scheduler.runNow();
    scheduler.stopCycles();
    await scheduler.runNow();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(startSeconds).toEqual([0]);
  });
});
