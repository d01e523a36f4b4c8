import { solveJob } from "@sheetwright/solver/solveJob";
import { describe, expect, it } from "vitest";
import { createPart, createSheet } from "../test/factories";
import {
  createRunContent,
  createSnapshotRemnant,
  TEST_SOLVER_OPTIONS,
} from "../test/runFactories";
import { buildShortageJob } from "./buildShortageJob";
import { listSheetLines } from "./runCosts";

describe("buildShortageJob", () => {
  it("needs a sheet for each part when no two fit together, although their area would", () => {
    const content = createRunContent({
      sheets: [createSheet({ qty: 1 })],
      parts: [createPart({ lengthMm: 1300, widthMm: 700, qty: 4 })],
    });

    const { patterns } = solveJob(
      buildShortageJob(content),
      TEST_SOLVER_OPTIONS,
    );

    expect(listSheetLines(content.snapshot, patterns)).toMatchObject([
      { count: 3, cost: 150 },
    ]);
  });

  it("does not offer the run's remnants again", () => {
    const content = createRunContent(
      {},
      { remnants: [createSnapshotRemnant()] },
    );

    expect(buildShortageJob(content).remnants).toEqual([]);
  });
});
