/*
 * The entry point of the solver bundle, which runs in a WebView or a Web Worker.
 * `npm run build:solver` exposes these exports as the global `SolverRuntime`.
 */
import { createSolver } from "@sheetwright/solver/createSolver";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { SolverOptions } from "@sheetwright/solver/model/solution";
import { createSearchReporter } from "./searchReport";
import { createDeltaEncoder } from "./solutionDelta";
import type {
  ReportResponse,
  SolverRequest,
  SolverResponse,
} from "./solverProtocol";

declare const ReactNativeWebView: { postMessage(message: string): void };

function createSliceRunner(
  job: CuttingJob,
  options: SolverOptions,
): () => ReportResponse {
  const solver = createSolver(job, options);
  const { createReport, getIntervalMs } = createSearchReporter(job, solver);
  const encodeSolution = createDeltaEncoder();
  return () => {
    const { progress, improvedSolution } = createReport(
      solver.runSlice(getIntervalMs()),
    );
    return {
      type: "report",
      progress,
      improvedSolution: improvedSolution && encodeSolution(improvedSolution),
    };
  };
}

function serveRequests(
  eventTargets: EventTarget[],
  sendMessage: (message: string) => void,
): void {
  const sliceRunners = new Map<number, () => ReportResponse>();

  function sendResponse(response: SolverResponse): void {
    sendMessage(JSON.stringify(response));
  }

  function handleRequest(request: SolverRequest): void {
    if (request.type === "start") {
      sliceRunners.set(
        request.searchId,
        createSliceRunner(request.job, request.options),
      );
    } else if (request.type === "runSlice") {
      const runSlice = sliceRunners.get(request.searchId);
      if (!runSlice)
        throw new RangeError(`Unknown searchId ${request.searchId}`);
      sendResponse(runSlice());
    } else {
      sliceRunners.delete(request.searchId);
    }
  }

  function handleMessage(event: Event): void {
    try {
      handleRequest(JSON.parse((event as MessageEvent<string>).data));
    } catch (error) {
      sendResponse({ type: "error", message: String(error) });
    }
  }

  for (const target of eventTargets)
    target.addEventListener("message", handleMessage);
  sendResponse({ type: "ready" });
}

export function serveWebView(): void {
  // react-native-webview dispatches messages on window on iOS and on document on Android.
  serveRequests([window, document], (message) =>
    ReactNativeWebView.postMessage(message),
  );
}

export function serveWorker(): void {
  serveRequests([self], (message) => self.postMessage(message));
}
