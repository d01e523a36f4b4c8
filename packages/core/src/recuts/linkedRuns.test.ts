import { describe, expect, it } from "vitest";
import { findLatestRun } from "../runs/findLatestRun";
import { createRun } from "../test/runSummaryFactories";
import { findReplacement } from "./linkedRuns";

describe("the continuation of a continuation that another device has replaced", () => {
  const createContinuation = (number, { id }) =>
    createRun({ number, kind: "continuation", parentRunId: id });
  const firstRun = createRun({ number: 1 });
  const replacedRun = createContinuation(2, firstRun);
  const replacement = createContinuation(3, firstRun);
  const run = createContinuation(4, replacedRun);
  const runs = [firstRun, replacedRun, replacement, run];

  it("is replaced with it", () => {
    expect(findReplacement(runs, run)).toBe(replacement);
  });

  it("is not the project's latest run", () => {
    expect(findLatestRun(runs)).toBe(replacement);
  });
});
