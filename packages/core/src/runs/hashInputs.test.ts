import { describe, expect, it } from "vitest";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { hashInputs } from "./hashInputs";

describe("hashInputs", () => {
  const baselineHash = hashInputs(createProjectInputs());

  it.each([
    ["a part's size", { parts: [createPart({ lengthMm: 601 })] }],
    ["a sheet's kerf", { sheets: [createSheet({ kerfMm: 3 })] }],
    ["the cut type", { project: createProject({ cutType: "nested" }) }],
  ])("changes with %s", (_description, overrides) => {
    expect(hashInputs(createProjectInputs(overrides))).not.toBe(baselineHash);
  });

  it.each([{ name: "Renamed" }, { unit: "in" }, { marginPct: 30 }])(
    "ignores %j",
    (overrides) => {
      expect(
        hashInputs(createProjectInputs({ project: createProject(overrides) })),
      ).toBe(baselineHash);
    },
  );

  it("ignores the order of keys", () => {
    const bandEdges = { right: null, left: null, bottom: null, top: null };
    expect(
      hashInputs(createProjectInputs({ parts: [createPart({ bandEdges })] })),
    ).toBe(baselineHash);
  });
});
