import { createJob, createJobPart } from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { jobSchema } from "./jobSchema";

describe("the grainSets of a job", () => {
  it.each([
    ["is valid", [["a", "b"]], []],
    ["names an unknown part", [["a", "z"]], ["grainSets.0.partIds.1"]],
    [
      "shares a part with another",
      [
        ["a", "a"],
        ["b", "a"],
      ],
      ["grainSets.1.partIds.1"],
    ],
    ["has uneven quantities", [["a", "b", "b"]], ["grainSets.0"]],
    [
      "does not fit",
      [["a", "a", "a", "a", "b", "b", "b", "b"]],
      ["grainSets.0"],
    ],
  ])(
    "reports the issues of a set that %s",
    (_description, partIdLists, expectedPaths) => {
      const { error } = jobSchema.safeParse({
        ...createJob({
          parts: [createJobPart({ id: "a" }), createJobPart({ id: "b" })],
        }),
        grainSets: partIdLists.map((partIds) => ({ partIds })),
      });

      expect(error?.issues.map(({ path }) => path.join(".")) ?? []).toEqual(
        expectedPaths,
      );
    },
  );
});
