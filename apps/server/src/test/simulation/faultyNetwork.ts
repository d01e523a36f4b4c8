import type { Random } from "@sheetwright/solver/search/random";
import {
  type AxiosAdapter,
  AxiosError,
  getAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

const FAULTS = [
  "lostRequest",
  "lostResponse",
  "delayedRequest",
  "duplicate",
] as const;
const FAULT_PROBABILITY = 0.2;

const sendRequest = getAdapter("http");

/** Real HTTP that loses, delays and duplicates messages. */
export class FaultyNetwork {
  isReliable = false;
  private readonly random: Random;
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(random: Random) {
    this.random = random;
  }

  /** `runDuringRequest` runs after the server has answered and before the device receives the answer. */
  createAdapter(runDuringRequest: () => Promise<void>): AxiosAdapter {
    return async (config) => {
      // Run contents download in the background, where a random sample would make a seed unrepeatable.
      if (this.isReliable || config.url?.endsWith("/content"))
        return sendRequest(config);

      const hasFault = this.random.sampleBoolean(FAULT_PROBABILITY);
      const fault = hasFault && this.random.sampleItem(FAULTS);
      const timeout = new AxiosError(
        "Timeout",
        AxiosError.ECONNABORTED,
        config,
      );
      if (fault === "delayedRequest" || fault === "duplicate") {
        this.delayedRequests.push({ ...config, signal: undefined });
      }
      if (fault === "delayedRequest" || fault === "lostRequest") throw timeout;

      const response = await sendRequest(config);
      await runDuringRequest();
      if (fault === "lostResponse") throw timeout;
      return response;
    };
  }

  /** Delivers the held requests, the newest first. Nobody receives their responses. */
  async deliverDelayedRequests() {
    for (const config of this.delayedRequests.splice(0).reverse()) {
      await Promise.allSettled([sendRequest(config)]);
    }
  }
}
