import { describe, expect, it } from "vitest";
import { createRun } from "../test/runSummaryFactories";
import { describeConcurrentCutting } from "./concurrentCutting";

const parent = createRun({ number: 1 });
const [original, edit] = [2, 3].map((number) =>
  createRun({ number, kind: "continuation", parentRunId: parent.id }),
);
const RECORDS = {
  runs: [parent, original, edit],
  progressRecords: [{ id: parent.id }, { id: edit.id }],
  parentMarks: [{ sheetIndex: 0 }],
  keptSheetIndices: [0],
};

describe("describeConcurrentCutting", () => {
  it.each([
    ["nothing for kept sheets", {}, undefined],
    [
      "a replaced sheet with a mark",
      { parentMarks: [{ sheetIndex: 2 }] },
      "Sheet 3 of run 1",
    ],
    [
      "a replaced run that is started",
      { progressRecords: [{ id: original.id }] },
      "Run 2",
    ],
  ])("names %s", (_, overrides, expected) => {
    expect(describeConcurrentCutting(edit, { ...RECORDS, ...overrides })).toBe(
      expected,
    );
  });
});
