import { describe, expect, it } from "vitest";
import { createRunContent } from "../test/runFactories";
import {
  createCutMarks,
  createCuttingRun,
  createRemnant,
  createRemnantContent,
} from "../test/workshopFactories";
import { canUseRemnant } from "./remnantStatus";
import {
  buildClaimChanges,
  buildReleaseChanges,
  listRunRemnants,
} from "./runRemnants";

const DELETED_AT = new Date().toISOString();

/** Returns a run whose remnant has received `laterValues` since the calculation. */
function createRun(laterValues, marks = []) {
  const remnant = createRemnant();
  return createCuttingRun({
    projectId: "project",
    runId: "run",
    content: createRemnantContent(remnant),
    remnants: [{ ...remnant, ...laterValues }],
    marks,
  });
}

describe("a calculation", () => {
  it.each([
    [{}, true],
    [{ reservedProjectId: "project" }, true],
    [{ reservedProjectId: "other" }, false],
    [{ usedByRunId: "run" }, false],
    [{ deletedAt: DELETED_AT }, false],
  ])("may use a remnant with %o: %s", (values, isUsable) => {
    expect(canUseRemnant(createRemnant(values), "project")).toBe(isUsable);
  });

  it("stores only the remnants that it uses", () => {
    const remnants = [
      createRemnant(),
      createRemnant({ lengthMm: 100 }),
      createRemnant({ material: "Oak" }),
    ];

    expect(createRunContent({}, { remnants }).snapshot.remnants).toEqual([
      remnants[0],
    ]);
  });
});

describe("the remnant of a run", () => {
  it.each([
    [{ location: "Rack B" }, null],
    [{ usedByRunId: "run" }, null],
    [{ usedByRunId: "other" }, "used"],
    [{ deletedAt: DELETED_AT }, "deleted"],
    [{ reservedProjectId: "other" }, "reserved"],
    [{ widthMm: 300 }, "changed"],
    [{ thicknessMm: 12 }, "changed"],
  ])("with %o has the problem %s", (laterValues, problem) => {
    expect(listRunRemnants(createRun(laterValues))).toMatchObject([
      { problem },
    ]);
  });

  it("is not claimed when another run has it", () => {
    expect(buildClaimChanges(createRun({ usedByRunId: "other" }))).toEqual([]);
  });

  it("is not released once it has a mark", () => {
    expect(
      buildReleaseChanges(createRun({ usedByRunId: "run" }, createCutMarks(1))),
    ).toEqual([]);
  });

  it("is released when only other sheets have marks", () => {
    const run = createRun(
      { usedByRunId: "run" },
      createCutMarks(1, { sheetIndex: 1 }),
    );

    expect(buildReleaseChanges(run)).toMatchObject([
      { changedValues: { usedByRunId: null } },
    ]);
  });
});
