import type { SolverOptions } from "../model/solution";
import { SEARCH_CONFIG } from "./config";
import type { Steps } from "./steps";

const CONFIG = SEARCH_CONFIG.budget;

/** The time or iterations that a solver has used. The algorithms never read the clock themselves. */
export class Budget {
  elapsedMs = 0;
  iterationCount = 0;
  private reservedMs = 0;

  constructor(
    private readonly limits: Pick<
      SolverOptions,
      "timeLimitMs" | "iterationLimit"
    >,
  ) {}

  /**
   * Ends the search early enough for the caller to export the result and plan its cuts.
   * Call it when the first plan is complete: that work grows with the job and the engine as the first plan does.
   */
  reserveResultTime(): void {
    this.reservedMs = Math.max(
      0,
      CONFIG.resultTimePerFirstPlanTime * this.elapsedMs -
        CONFIG.allowedOverrunMs,
    );
  }

  isExhausted(): boolean {
    return this.getRemainder() <= 0;
  }

  /** Advances `steps` until it ends or has used `share` of the remaining budget. Returns whether it ended. */
  *runShare(share: number, steps: Steps): Steps<boolean> {
    const reserve = (1 - share) * this.getRemainder();
    while (this.getRemainder() >= reserve) {
      if (steps.next().done) return true;
      yield;
    }
    return false;
  }

  private getRemainder(): number {
    const { timeLimitMs, iterationLimit } = this.limits;
    return iterationLimit === undefined
      ? timeLimitMs - this.reservedMs - this.elapsedMs
      : iterationLimit - this.iterationCount;
  }
}
