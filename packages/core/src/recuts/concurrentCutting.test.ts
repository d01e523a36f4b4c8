import { describe, expect, it } from "vitest";
import { createRun } from "../test/runSummaryFactories";
import {
  findMarkedReplacedSheet,
  findStartedReplacedRun,
} from "./concurrentCutting";

const DELETED_AT = "2027-01-01T00:00:00.000Z";

describe("findMarkedReplacedSheet", () => {
  it.each([
    ["ignores a kept sheet", 0, undefined],
    ["finds a replaced sheet", 2, 2],
  ])("%s", (_, sheetIndex, expectedIndex) => {
    expect(
      findMarkedReplacedSheet({ keptSheetIndices: [0] }, [{ sheetIndex }]),
    ).toBe(expectedIndex);
  });
});

describe("findStartedReplacedRun", () => {
  it.each([
    ["continuation", { deletedAt: null, doneCutCount: 0 }, 2],
    ["continuation", { deletedAt: DELETED_AT, doneCutCount: 1 }, 2],
    ["continuation", { deletedAt: DELETED_AT, doneCutCount: 0 }, undefined],
    ["recut", { deletedAt: DELETED_AT, doneCutCount: 1 }, 2],
    ["recut", { deletedAt: null, doneCutCount: 0 }, undefined],
  ])(
    "maps a replaced %s with the progress %j to run %s",
    (kind, progress, expectedNumber) => {
      const parentRunId = createRun().id;
      const deletedAt = kind === "recut" ? DELETED_AT : null;
      const original = createRun({ number: 2, kind, parentRunId, deletedAt });
      const edit = createRun({
        number: 3,
        kind,
        parentRunId,
        originalRunId: original.id,
      });

      const run = findStartedReplacedRun(
        edit,
        [original, edit],
        [{ id: original.id, ...progress }],
      );

      expect(run?.number).toBe(expectedNumber);
    },
  );
});
