import type { Page } from "@playwright/test";

/** Shorter than the heartbeat timeout, after which the app searches on its own thread. */
const SLICE_DELAY_MS = 1500;
const EMPTY_REPORT = JSON.stringify({
  type: "report",
  progress: {
    elapsedMs: 0,
    iterationCount: 0,
    improvementCount: 0,
    stopReason: null,
  },
  improvedSolution: null,
});

/** Delays each request to the solver's worker, so that a running search outlasts the captures. */
export async function throttleSearch(page: Page): Promise<void> {
  await page.evaluate((delayMs) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: string): void {
      setTimeout(() => postMessage.call(this, message), delayMs);
    };
  }, SLICE_DELAY_MS);
}

/** Answers each slice of the next search with a report that has no solution. */
export async function stubEmptySearch(page: Page): Promise<void> {
  await page.evaluate(
    ({ data, delayMs }) => {
      Worker.prototype.postMessage = function (message: string): void {
        if (JSON.parse(message).type !== "runSlice") return;
        setTimeout(
          () => this.dispatchEvent(new MessageEvent("message", { data })),
          delayMs,
        );
      };
    },
    { data: EMPTY_REPORT, delayMs: SLICE_DELAY_MS },
  );
}
