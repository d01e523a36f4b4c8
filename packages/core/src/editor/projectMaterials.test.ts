import { describe, expect, it } from "vitest";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { getDefaultMaterial } from "./projectMaterials";

describe("getDefaultMaterial", () => {
  const sheets = [
    createSheet({ material: "Birch" }),
    createSheet({ material: "MDF" }),
  ];

  it.each([
    [
      "the last part's",
      { sheets, parts: [createPart({ material: "MDF" })] },
      "MDF",
    ],
    ["the first sheet's without parts", { sheets, parts: [] }, "Birch"],
    [
      "the first sheet's when the last part has no sheet",
      { sheets, parts: [createPart({ material: "Oak" })] },
      "Birch",
    ],
    ["blank without sheets", { sheets: [] }, ""],
  ])("is %s", (_description, overrides, expected) => {
    expect(getDefaultMaterial(createProjectInputs(overrides)).material).toBe(
      expected,
    );
  });
});
