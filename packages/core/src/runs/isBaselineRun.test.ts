import { describe, expect, it } from "vitest";
import {
  createPart,
  createProject,
  createProjectInputs,
} from "../test/factories";
import { hashInputs } from "./hashInputs";
import { isBaselineRun } from "./isBaselineRun";

function createInputs(cutType, qty = 4) {
  return createProjectInputs({
    project: createProject({ cutType }),
    parts: [createPart({ qty })],
  });
}

function createRun(cutType) {
  return { cutType, inputsHash: hashInputs(createInputs(cutType)) };
}

describe("isBaselineRun", () => {
  it.each([
    ["guillotine", "guillotine", true],
    ["guillotine", "nested", true],
    ["multistage", "nested", true],
    ["nested", "guillotine", false],
  ])(
    "for a %s run and a %s project returns %s",
    (runCutType, projectCutType, expected) => {
      expect(
        isBaselineRun(createRun(runCutType), createInputs(projectCutType)),
      ).toBe(expected);
    },
  );

  it("returns false after a part has changed", () => {
    expect(
      isBaselineRun(createRun("guillotine"), createInputs("nested", 5)),
    ).toBe(false);
  });
});
