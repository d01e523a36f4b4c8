import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { SolverOptions } from "@sheetwright/solver/model/solution";
import { logger } from "@/lib/logger";
import { isInBackground } from "./appActivity";
import type { SearchReport } from "./searchReport";
import { createDeltaDecoder } from "./solutionDelta";
import {
  type ReportResponse,
  type SolverRequest,
  type SolverResponse,
  solverResponseSchema,
} from "./solverProtocol";

// Counting checks instead of elapsed time tolerates a suspended or blocked app thread.
const HEARTBEAT_CHECK_INTERVAL_MS = 1_000;
const MAX_MISSED_HEARTBEAT_COUNT = 4;

interface Transport {
  sendMessage(message: string): void;
  /** Destroys the runtime. */
  terminate(): void;
}

interface RemoteSearch {
  /** Searches until the next report is due. Resolves with null when the runtime is lost. */
  advance(): Promise<SearchReport | null>;
  dispose(): void;
}

/** The app's end of the protocol, for the lifetime of one WebView or Web Worker. */
export class SolverConnection {
  private state: "connecting" | "open" | "closed" = "connecting";
  private readonly unsentMessages: string[] = [];
  /** One entry per unanswered "runSlice", oldest first. */
  private readonly reportResolvers: ((
    report: ReportResponse | null,
  ) => void)[] = [];
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private nextSearchId = 1;

  constructor(private readonly transport: Transport) {}

  startSearch(job: CuttingJob, options: SolverOptions): RemoteSearch {
    const searchId = this.nextSearchId++;
    this.sendRequest({ type: "start", searchId, job, options });
    const decodeSolution = createDeltaDecoder();
    // Requesting one slice ahead keeps the runtime busy while the app renders a report.
    let nextReport = this.requestReport(searchId);
    return {
      advance: async () => {
        const pendingReport = nextReport;
        nextReport = this.requestReport(searchId);
        const report = await pendingReport;
        if (!report) return null;
        const { progress, improvedSolution } = report;
        return {
          progress,
          improvedSolution:
            improvedSolution && decodeSolution(improvedSolution),
        };
      },
      dispose: () => this.sendRequest({ type: "dispose", searchId }),
    };
  }

  receiveMessage(message: string): void {
    if (this.state === "closed") return;
    try {
      this.handleResponse(solverResponseSchema.parse(JSON.parse(message)));
    } catch (error) {
      this.close(`invalid message: ${error}`);
    }
  }

  /** Terminates the runtime. Its searches resolve with null from now on. */
  close(reason: string): void {
    if (this.state === "closed") return;
    logger.warn(`Solver runtime closed: ${reason}`);
    this.state = "closed";
    clearInterval(this.heartbeatTimer);
    for (const resolve of this.reportResolvers.splice(0)) resolve(null);
    this.transport.terminate();
  }

  private handleResponse(response: SolverResponse): void {
    if (response.type === "error") {
      this.close(response.message);
      return;
    }
    if (response.type === "ready") {
      this.state = "open";
      for (const message of this.unsentMessages.splice(0))
        this.transport.sendMessage(message);
    } else {
      this.reportResolvers.shift()?.(response);
    }
    this.restartHeartbeatCheck();
  }

  private sendRequest(request: SolverRequest): void {
    const message = JSON.stringify(request);
    if (this.state === "open") this.transport.sendMessage(message);
    else if (this.state === "connecting") this.unsentMessages.push(message);
  }

  private requestReport(searchId: number): Promise<ReportResponse | null> {
    if (this.state === "closed") return Promise.resolve(null);
    return new Promise((resolve) => {
      this.reportResolvers.push(resolve);
      this.restartHeartbeatCheck();
      this.sendRequest({ type: "runSlice", searchId });
    });
  }

  private restartHeartbeatCheck(): void {
    clearInterval(this.heartbeatTimer);
    if (this.reportResolvers.length === 0) return;
    let missedCount = 0;
    this.heartbeatTimer = setInterval(() => {
      missedCount = isInBackground() ? 0 : missedCount + 1;
      if (missedCount === MAX_MISSED_HEARTBEAT_COUNT) {
        this.close(`no response in state "${this.state}"`);
      }
    }, HEARTBEAT_CHECK_INTERVAL_MS);
  }
}
