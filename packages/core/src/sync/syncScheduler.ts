import { Mutex } from "async-mutex";
import { ApiError } from "../client/apiError";

/** Lets a quick series of edits share one request. */
const EDIT_DELAY_MS = 300;
const POLL_INTERVAL_MS = 30_000;
const FAST_POLL_INTERVAL_MS = 3_000;
const MIN_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** Decides when `runCycle` runs. Cycles never overlap, and one that rejects is repeated with backoff. */
export class SyncScheduler {
  private readonly runCycle: () => Promise<void>;
  private readonly mutex = new Mutex();
  private queuedCycle: Promise<void> | null = null;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private editTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private fastPollerCount = 0;
  private isStopped = false;

  constructor(runCycle: () => Promise<void>) {
    this.runCycle = runCycle;
  }

  /** Resolves when a cycle that started after this call has ended, with or without success. */
  runNow(): Promise<void> {
    this.queuedCycle ??= this.mutex.runExclusive(async () => {
      this.queuedCycle = null;
      if (this.isStopped) return;

      this.clearTimers();
      const delayMs = await this.attemptCycle();
      if (!this.isStopped)
        this.pollTimer = setTimeout(() => this.runNow(), delayMs);
    });
    return this.queuedCycle;
  }

  /** Does nothing during a backoff, which an edit must not shorten. */
  runAfterEdit(): void {
    if (this.isStopped || (this.failureCount > 0 && !this.mutex.isLocked()))
      return;
    this.editTimer ??= setTimeout(() => this.runNow(), EDIT_DELAY_MS);
  }

  /** Polls every few seconds until the returned function is called. */
  startFastPolling(): () => void {
    this.fastPollerCount += 1;
    void this.runNow();
    return () => {
      this.fastPollerCount -= 1;
    };
  }

  stopCycles(): void {
    this.isStopped = true;
    this.clearTimers();
  }

  /** Resolves to the delay before the next cycle. */
  private async attemptCycle(): Promise<number> {
    try {
      await this.runCycle();
      this.failureCount = 0;
      return this.fastPollerCount > 0
        ? FAST_POLL_INTERVAL_MS
        : POLL_INTERVAL_MS;
    } catch (error) {
      const backoffMs = Math.min(
        MIN_BACKOFF_MS * 2 ** this.failureCount,
        MAX_BACKOFF_MS,
      );
      this.failureCount += 1;
      // The jitter spreads the requests of all devices after a server outage.
      const jitterFactor = 1 - Math.random() / 4;
      return Math.max(
        backoffMs * jitterFactor,
        error instanceof ApiError ? error.retryAfterMs : 0,
      );
    }
  }

  private clearTimers(): void {
    clearTimeout(this.pollTimer);
    clearTimeout(this.editTimer);
    this.editTimer = undefined;
  }
}
