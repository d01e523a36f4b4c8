import { describe, expect, it } from "vitest";
import { canAddProject, hasFeature } from "./features";

describe("canAddProject", () => {
  it.each([
    ["free", 2, true],
    ["free", 3, false],
    ["pro", 3, true],
  ])("on %s with %i projects is %s", (plan, projectCount, expected) => {
    expect(canAddProject(plan, projectCount)).toBe(expected);
  });
});

describe("hasFeature", () => {
  it.each([
    ["free", "cleanExports", false],
    ["pro", "cleanExports", true],
    ["pro", "api", false],
    ["pro_api", "nested", true],
  ])("for %s and %s is %s", (plan, feature, expected) => {
    expect(hasFeature(plan, feature)).toBe(expected);
  });
});
