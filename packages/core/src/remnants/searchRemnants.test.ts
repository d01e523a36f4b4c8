import { describe, expect, it } from "vitest";
import { createRemnant } from "../test/workshopFactories";
import { groupRemnants } from "./groupRemnants";
import { searchRemnants } from "./searchRemnants";

const LIBRARY = [
  createRemnant({
    id: "05110013-0000-4000-8000-000000000000",
    material: "Oak",
    lengthMm: 407,
    widthMm: 560,
  }),
  createRemnant({
    id: "021d0203-0000-4000-8000-000000000000",
    material: "Birch",
    lengthMm: 1220,
    widthMm: 610,
    location: "Rack B",
  }),
];

describe("searchRemnants", () => {
  it.each([
    ["oak", "mm", ["Oak"]],
    ["18 mm", "mm", ["Oak", "Birch"]],
    ["7k2m", "mm", ["Oak"]],
    ["4X45", "mm", ["Birch"]],
    ["rack b", "mm", ["Birch"]],
    ["560 x 407", "mm", ["Oak", "Birch"]],
    ["561×407", "mm", ["Birch"]],
    ["oak 500x400", "mm", ["Oak"]],
    ["900", "mm", ["Birch"]],
    ["900 x", "mm", ["Birch"]],
    ["2000 x 100", "mm", []],
    ["47 1/2 x 24", "in", ["Birch"]],
    ['48" x 24"', "mm", ["Birch"]],
    ["walnut", "mm", []],
  ])("finds %j in %s", (query, unit, expectedMaterials) => {
    expect(
      searchRemnants(LIBRARY, query, unit).map(({ material }) => material),
    ).toEqual(expectedMaterials);
  });
});

describe("groupRemnants", () => {
  it("orders the thicknesses of one material numerically", () => {
    const remnants = [18, 6, 18].map((thicknessMm) =>
      createRemnant({ thicknessMm }),
    );

    expect(
      groupRemnants(remnants).map(({ materialKey }) => materialKey),
    ).toEqual(["birch|6", "birch|18"]);
  });
});
