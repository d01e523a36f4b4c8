import { expect, it } from "vitest";
import { describeBlocker } from "./describeProblems";

it.each([
  ["doesNotFit", 1, "1 part does not fit"],
  ["doesNotFit", 1200, "1,200 parts do not fit"],
  ["unmatchedMaterial", 3, "3 materials need a sheet"],
  ["ambiguousMaterial", 1, "1 part needs a material"],
  ["tooManyInstances", 20_005, "5 parts too many"],
] as const)("describes %s with count %i as %s", (kind, count, expected) => {
  expect(describeBlocker({ kind, count }).title).toBe(expected);
});
