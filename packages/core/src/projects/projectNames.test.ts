import { describe, expect, it } from "vitest";
import { MAX_NAME_LENGTH, nameSchema } from "../records/fields";
import { createProject } from "../test/factories";
import { suggestCopyName, suggestProjectName } from "./projectNames";

function createProjects(names: string[]) {
  return names.map((name) => createProject({ name }));
}

describe("suggestProjectName", () => {
  it.each([
    [[], "Project 1"],
    [["Kitchen"], "Project 2"],
    [["Project 3", "Project 4"], "Project 5"],
  ])("follows %j with %s", (names, expectedName) => {
    expect(suggestProjectName(createProjects(names))).toBe(expectedName);
  });

  it("does not count the sample", () => {
    expect(suggestProjectName([createProject({ isSample: true })])).toBe(
      "Project 1",
    );
  });
});

describe("suggestCopyName", () => {
  it.each([
    ["Kitchen", ["Kitchen"], "Kitchen copy"],
    ["Kitchen", ["Kitchen", "Kitchen copy"], "Kitchen copy 2"],
    ["Kitchen copy 2", ["Kitchen copy", "Kitchen copy 2"], "Kitchen copy 3"],
  ])("names a copy of %s among %j %s", (name, names, expectedName) => {
    expect(suggestCopyName(name, createProjects(names))).toBe(expectedName);
  });

  it.each([
    ["letters", "x".repeat(MAX_NAME_LENGTH)],
    ["surrogate pairs", "🪚".repeat(MAX_NAME_LENGTH / 2)],
  ])("keeps a maximum-length name of %s valid", (_, name) => {
    expect(nameSchema.safeParse(suggestCopyName(name, [])).success).toBe(true);
  });
});
