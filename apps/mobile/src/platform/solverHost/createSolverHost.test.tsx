import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import {
  createJob,
  createJobPart,
  createPattern,
} from "@sheetwright/solver/test/factories";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { WebView } from "react-native-webview";
import { advanceTime } from "@/test/screenSteps";
import { createSolverHost } from "./createSolverHost";
import { startLocalSearch } from "./startLocalSearch";

jest.mock("@/lib/logger");
jest.mock("./startLocalSearch", () => ({
  startLocalSearch: jest.fn(
    jest.requireActual("./startLocalSearch").startLocalSearch,
  ),
}));

const JOB = createJob({ parts: [createJobPart({ qty: 1 })] });
const OPTIONS = { seed: 1, timeLimitMs: 20_000, iterationLimit: 100 };
const SOLUTION = {
  patterns: buildCutPlan(JOB, [createPattern()]),
  unplacedParts: [],
  isSheetCountMinimal: false,
};
const HEARTBEAT_TIMEOUT_MS = 4_000;

function renderHost() {
  const host = createSolverHost();
  const requests = [];
  render(<host.Runtime />, {
    createNodeMock: () => ({
      postMessage: (message) => requests.push(JSON.parse(message)),
    }),
  });

  function startJob(job = JOB) {
    const abortController = new AbortController();
    const onProgress = jest.fn();
    const result = host.solveJob(job, OPTIONS, {
      signal: abortController.signal,
      onProgress,
    });
    return { abortController, onProgress, result };
  }
  return { requests, startJob };
}

async function emitWebViewEvent(handlerName, nativeEvent = {}) {
  await act(async () =>
    screen.UNSAFE_getByType(WebView).props[handlerName]({ nativeEvent }),
  );
}

function sendResponse(response) {
  return emitWebViewEvent("onMessage", { data: JSON.stringify(response) });
}

function sendReport(improvedSolution, stopReason = null) {
  const progress = {
    elapsedMs: 1_500,
    iterationCount: 10,
    improvementCount: 1,
    stopReason,
  };
  return sendResponse({ type: "report", progress, improvedSolution });
}

async function startJobInWebView(job) {
  const host = renderHost();
  await sendResponse({ type: "ready" });
  return { ...host, ...host.startJob(job) };
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls)
      listener(state);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = "active";
});

describe("a job in the WebView", () => {
  it("is not sent before the handshake", () => {
    const { requests, startJob } = renderHost();
    startJob();
    expect(requests).toEqual([]);
  });

  it("is sent after a late handshake", async () => {
    const { requests, startJob } = renderHost();
    startJob();
    await sendResponse({ type: "ready" });
    expect(requests[0]).toMatchObject({
      type: "start",
      job: JOB,
      options: OPTIONS,
    });
  });

  it("reports an improved solution once", async () => {
    const { onProgress } = await startJobInWebView();
    await sendReport(SOLUTION);
    await sendReport(null);
    expect(onProgress.mock.calls.map(([, solution]) => solution)).toEqual([
      SOLUTION,
      null,
    ]);
  });

  it("resolves with the best solution when the search ends", async () => {
    const { result } = await startJobInWebView();
    await sendReport(SOLUTION);
    await sendReport(null, "converged");
    expect(await result).toEqual({
      ...SOLUTION,
      elapsedMs: 1_500,
      stopReason: "converged",
    });
  });

  it("takes an unchanged layout from the previous solution", async () => {
    const { result } = await startJobInWebView();
    await sendReport(SOLUTION);
    await sendReport({ ...SOLUTION, patterns: [0] }, "converged");
    expect((await result).patterns).toEqual(SOLUTION.patterns);
  });

  it("waits for the first solution when it is aborted", async () => {
    const { abortController, result } = await startJobInWebView();
    abortController.abort();
    await sendReport(null);
    await sendReport(SOLUTION);
    expect(await result).toMatchObject({
      ...SOLUTION,
      stopReason: "cancelled",
    });
  });

  it("returns its best solution without another report when it is aborted", async () => {
    const { abortController, result } = await startJobInWebView();
    await sendReport(SOLUTION);
    abortController.abort();
    expect(await result).toMatchObject({
      ...SOLUTION,
      stopReason: "cancelled",
    });
  });

  it("releases its solver when it ends", async () => {
    const { requests } = await startJobInWebView();
    await sendReport(SOLUTION, "optimal");
    expect(requests.at(-1)).toEqual({
      type: "dispose",
      searchId: requests[0].searchId,
    });
  });

  it("does not receive a late report of the previous job", async () => {
    const { startJob } = await startJobInWebView();
    await sendReport(SOLUTION, "optimal");
    const { onProgress } = startJob();
    await sendReport(null, "optimal");
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe("a job in the background", () => {
  async function pauseJob() {
    const { requests } = await startJobInWebView();
    await setAppState("background");
    requests.length = 0;
    await sendReport(SOLUTION);
    return requests;
  }

  it("requests no further slice", async () => {
    expect(await pauseJob()).toEqual([]);
  });

  it("continues when the app returns", async () => {
    const requests = await pauseJob();
    await setAppState("active");
    expect(requests).toMatchObject([{ type: "runSlice" }]);
  });

  it("keeps a WebView that does not respond", async () => {
    await pauseJob();
    await advanceTime(10 * HEARTBEAT_TIMEOUT_MS);
    expect(screen.UNSAFE_queryAllByType(WebView)).toHaveLength(1);
  });
});

describe("a job whose WebView fails", () => {
  it.each([
    [
      "the iOS process terminates",
      () => emitWebViewEvent("onContentProcessDidTerminate"),
    ],
    [
      "the Android process terminates",
      () => emitWebViewEvent("onRenderProcessGone"),
    ],
    ["the heartbeat stops", () => advanceTime(HEARTBEAT_TIMEOUT_MS)],
    ["a message is invalid", () => sendResponse({ type: "report" })],
    [
      "the runtime throws",
      () => sendResponse({ type: "error", message: "Out of memory" }),
    ],
  ])(
    "resumes from its best solution with the remaining time when %s",
    async (_description, causeFailure) => {
      await startJobInWebView();
      await sendReport(SOLUTION);
      await causeFailure();
      expect(startLocalSearch).toHaveBeenCalledWith(JOB, {
        ...OPTIONS,
        timeLimitMs: 18_500,
        initialPatterns: SOLUTION.patterns,
      });
    },
  );

  it("is solved on the app's thread when the handshake never arrives", async () => {
    const { result } = renderHost().startJob();
    await advanceTime(2 * HEARTBEAT_TIMEOUT_MS);
    expect(validateLayout(JOB, await result)).toEqual([]);
  });

  it("includes the WebView's time in elapsedMs", async () => {
    const { result } = await startJobInWebView();
    await sendReport(SOLUTION);
    await advanceTime(2 * HEARTBEAT_TIMEOUT_MS);
    expect((await result).elapsedMs).toBeGreaterThanOrEqual(1_500);
  });

  it("rejects when the solver also throws on the app's thread", async () => {
    const { result } = await startJobInWebView(
      createJob({ parts: [createJobPart({ qty: 20_001 })] }),
    );
    const rejection = result.catch((error) => error);
    await sendResponse({ type: "error", message: "RangeError" });
    expect(await rejection).toBeInstanceOf(RangeError);
  });

  it("is followed by a job in a new WebView", async () => {
    const { requests, startJob } = await startJobInWebView();
    await emitWebViewEvent("onRenderProcessGone");
    requests.length = 0;
    await act(async () => startJob());
    await sendResponse({ type: "ready" });
    expect(requests[0]).toMatchObject({ type: "start" });
  });
});
