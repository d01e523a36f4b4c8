import type { SolverOptions } from "../model/solution";
import type { Steps } from "./steps";

/** The time or iterations that a solver has used. The algorithms never read the clock themselves. */
export class Budget {
  elapsedMs = 0;
  iterationCount = 0;

  constructor(
    private readonly limits: Pick<
      SolverOptions,
      "timeLimitMs" | "iterationLimit"
    >,
  ) {}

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
      ? timeLimitMs - this.elapsedMs
      : iterationLimit - this.iterationCount;
  }
}
