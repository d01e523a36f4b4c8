import { millisecondsInMinute } from "date-fns/constants";
import { Piscina } from "piscina";
import type { TASKS } from "./tasks";

type Tasks = typeof TASKS;

/** Runs CPU-bound tasks on worker threads, so that the event loop stays free. */
export class ThreadPool {
  private readonly pool: Piscina;

  constructor(size: { minThreads: number; maxThreads: number }) {
    this.pool = new Piscina({
      ...size,
      filename: new URL("./threadEntry.js", import.meta.url).href,
      idleTimeout: 10 * millisecondsInMinute,
    });
  }

  /** After `timeoutMs`, rejects and terminates the task's thread. */
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    timeoutMs: number,
  ): Promise<ReturnType<Tasks[Name]>> {
    return this.pool.run(input, {
      name,
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  terminateThreads(): Promise<void> {
    return this.pool.destroy();
  }
}
