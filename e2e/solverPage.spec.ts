import { createRequire } from "node:module";
import { expect, test } from "@playwright/test";
import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import { createJob, createJobPart } from "@sheetwright/solver/test/factories";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";

// The app's package is CommonJS to Node, which cannot import its named exports.
const require = createRequire(import.meta.url);
const {
  createDeltaDecoder,
} = require("../apps/mobile/src/platform/solverHost/solutionDelta");
const {
  solverResponseSchema,
} = require("../apps/mobile/src/platform/solverHost/solverProtocol");
const {
  SOLVER_PAGE_HTML,
  SOLVER_WORKER_SCRIPT,
} = require("../apps/mobile/src/platform/solverHost/solverSources");

const JOB = createJob({
  parts: [
    createJobPart({ qty: 14 }),
    createJobPart({
      id: 'Tür "</script>"',
      lengthMm: 717,
      widthMm: 297,
      qty: 9,
    }),
  ],
});
const OPTIONS = { seed: 1, timeLimitMs: 20_000, iterationLimit: 2_000 };

/** Loads the phone's page. `eventTargetName` is where react-native-webview dispatches messages. */
async function loadWebViewPage(page, eventTargetName) {
  await page.evaluate((name) => {
    window.ReactNativeWebView = {
      postMessage: (message) => window.responses.push(message),
    };
    window.sendRequest = (data) =>
      window[name].dispatchEvent(new MessageEvent("message", { data }));
  }, eventTargetName);
  await page.setContent(SOLVER_PAGE_HTML);
}

async function loadWorker(page) {
  await page.evaluate((script) => {
    const worker = new Worker(
      URL.createObjectURL(new Blob([script], { type: "text/javascript" })),
    );
    worker.onmessage = (event) => window.responses.push(event.data);
    window.sendRequest = (data) => worker.postMessage(data);
  }, SOLVER_WORKER_SCRIPT);
}

async function sendRequest(page, request) {
  await page.evaluate(
    (message) => window.sendRequest(message),
    JSON.stringify({ searchId: 1, ...request }),
  );
}

async function receiveResponse(page) {
  await expect
    .poll(() => page.evaluate(() => window.responses.length))
    .toBeGreaterThan(0);
  return solverResponseSchema.parse(
    JSON.parse(await page.evaluate(() => window.responses.shift())),
  );
}

async function startSearch(page, job) {
  await receiveResponse(page);
  await sendRequest(page, { type: "start", job, options: OPTIONS });
}

async function runSlice(page) {
  await sendRequest(page, { type: "runSlice" });
  return receiveResponse(page);
}

async function finishSearch(page) {
  const decodeSolution = createDeltaDecoder();
  let bestSolution = null;
  while (true) {
    const { progress, improvedSolution } = await runSlice(page);
    if (improvedSolution) bestSolution = decodeSolution(improvedSolution);
    if (progress.stopReason) return bestSolution;
  }
}

const RUNTIME_LOADERS = {
  "iOS WebView page": (page) => loadWebViewPage(page, "window"),
  "Android WebView page": (page) => loadWebViewPage(page, "document"),
  "Web Worker": loadWorker,
};

for (const [runtimeName, loadRuntime] of Object.entries(RUNTIME_LOADERS)) {
  test.describe(`the solver's ${runtimeName}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.evaluate(() => {
        window.responses = [];
      });
      await loadRuntime(page);
    });

    test("starts with a handshake", async ({ page }) => {
      expect(await receiveResponse(page)).toEqual({ type: "ready" });
    });

    test("returns a valid, complete layout", async ({ page }) => {
      await startSearch(page, JOB);
      const { patterns } = await finishSearch(page);
      expect(validateLayout(JOB, { patterns, unplacedParts: [] })).toEqual([]);
    });

    test("returns the cut plan of its layout", async ({ page }) => {
      await startSearch(page, JOB);
      const { patterns } = await finishSearch(page);
      expect(patterns).toEqual(buildCutPlan(JOB, patterns));
    });

    test("does not send an unchanged solution again", async ({ page }) => {
      await startSearch(page, JOB);
      await finishSearch(page);
      expect(await runSlice(page)).toMatchObject({
        type: "report",
        improvedSolution: null,
      });
    });

    test("reports an exception of the solver", async ({ page }) => {
      await startSearch(
        page,
        createJob({ parts: [createJobPart({ qty: 20_001 })] }),
      );
      expect(await runSlice(page)).toEqual({
        type: "error",
        message: expect.stringContaining("RangeError"),
      });
    });
  });
}
