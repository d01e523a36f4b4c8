import { describe, expect, it } from "vitest";
import { findMaterialKeys, getMaterialKey } from "./materialKey";

describe("getMaterialKey", () => {
  it("ignores case, surrounding whitespace and Unicode composition", () => {
    expect(getMaterialKey({ material: " CHE\u0302NE ", thicknessMm: 18 })).toBe(
      getMaterialKey({ material: "chêne", thicknessMm: 18 }),
    );
  });
});

describe("findMaterialKeys", () => {
  const sheets = [
    { material: "Birch", thicknessMm: 18 },
    { material: "birch", thicknessMm: 18 },
    { material: "Birch", thicknessMm: 6 },
    { material: "MDF", thicknessMm: 12 },
  ];

  it.each([
    ["Birch", 18, ["birch|18"]],
    ["MDF", null, ["mdf|12"]],
    ["", 6, ["birch|6"]],
    ["Birch", null, ["birch|18", "birch|6"]],
    ["Oak", 18, []],
  ])(
    "matches material %j and thickness %j to %j",
    (material, thicknessMm, expected) => {
      expect(findMaterialKeys({ material, thicknessMm }, sheets)).toEqual(
        expected,
      );
    },
  );
});
