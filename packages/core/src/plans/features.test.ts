import { describe, expect, it } from "vitest";
import { createProject } from "../test/factories";
import { canAddProject, hasFeature } from "./features";

const createProjects = (lastOverrides) => [
  createProject(),
  createProject(),
  createProject(lastOverrides),
];

describe("canAddProject", () => {
  it.each([
    ["free", false],
    ["pro", true],
  ])("with three projects on %s is %s", (plan, expected) => {
    expect(canAddProject(plan, createProjects(), null)).toBe(expected);
  });

  it.each([
    ["the sample", { isSample: true }],
    ["a deleted project", { deletedAt: "2027-01-01T00:00:00.000Z" }],
    ["a teammate's project", { createdBy: "teammate" }],
  ])("does not count %s", (_, overrides) => {
    expect(canAddProject("free", createProjects(overrides), null)).toBe(true);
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
