import { describe, expect, it } from "vitest";
import type { SolverOptions } from "../model/solution";
import { Budget } from "./budget";

function createBudget(
  firstPlanMs: number,
  limits: Partial<SolverOptions> = {},
): Budget {
  const budget = new Budget({ timeLimitMs: 20_000, ...limits });
  budget.elapsedMs = firstPlanMs;
  budget.reserveResultTime();
  return budget;
}

describe("Budget", () => {
  it("lasts until the time limit after a fast first plan", () => {
    const budget = createBudget(20);
    budget.elapsedMs = 19_999;
    expect(budget.isExhausted()).toBe(false);
  });

  it("ends before the time limit after a slow first plan", () => {
    const budget = createBudget(500);
    budget.elapsedMs = 19_500;
    expect(budget.isExhausted()).toBe(true);
  });

  it("ignores the time when it has an iteration limit", () => {
    expect(createBudget(10_000, { iterationLimit: 1 }).isExhausted()).toBe(
      false,
    );
  });
});
