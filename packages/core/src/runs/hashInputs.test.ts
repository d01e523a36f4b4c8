import { describe, expect, it } from "vitest";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { hashInputs, hasSameInputs } from "./hashInputs";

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

describe("hasSameInputs", () => {
  const createHashedInputs = (overrides) => ({
    inputsHash: hashInputs(createProjectInputs(overrides)),
  });
  const hashPartName = (name) =>
    createHashedInputs({ parts: [createPart({ name })] });
  const hashMaterial = (material) =>
    createHashedInputs({ sheets: [createSheet({ material })] });
  /** Stored by version 1.2 for a part named "Stůl". */
  const storedRun = { inputsHash: "1k123zb" };

  it.each([
    ["part names", hashPartName],
    ["materials", hashMaterial],
  ])("distinguishes %s with equal low bytes", (_description, hashText) => {
    expect(hasSameInputs(hashText("Stol"), hashText("Stůl"))).toBe(false);
  });

  it("matches a stored run without the wide digest to its inputs", () => {
    expect(hasSameInputs(storedRun, hashPartName("Stůl"))).toBe(true);
  });

  it("does not match that run to other inputs", () => {
    expect(hasSameInputs(storedRun, hashPartName("Židle"))).toBe(false);
  });
});
