import { describe, expect, it } from "vitest";
import {
  createSquareJob,
  createSquareSheet,
  solveRelaxation,
} from "../test/searchFactories";
import { RelaxedMix } from "./relaxedMix";

/** Twelve squares: four fit the large sheet, and one fits the small sheet at half its price. */
function createRelaxedMix(largeSheetQty: number | null = null): RelaxedMix {
  const sheets = [
    createSquareSheet({ id: "large", pricePerSheet: 100, qty: largeSheetQty }),
    createSquareSheet({
      id: "small",
      lengthMm: 700,
      widthMm: 700,
      pricePerSheet: 50,
    }),
  ];
  const { context, master } = solveRelaxation(
    createSquareJob([[500, 500, 12]], { sheets }),
  );
  return new RelaxedMix(context.problem, master);
}

describe("RelaxedMix", () => {
  it("rounds the sheet counts of the relaxation", () => {
    expect(createRelaxedMix().roundedMix).toEqual([3, 0]);
  });

  it("has no surplus in the mix of the relaxation", () => {
    expect(createRelaxedMix().estimateSurplus([3, 0])).toBeCloseTo(0, 1);
  });

  it("has a negative surplus in a mix of equal cost whose sheets hold less", () => {
    expect(createRelaxedMix().estimateSurplus([2, 2])).toBeCloseTo(-0.5, 1);
  });

  it("has a negative surplus in a mix that leaves scarce sheets unused", () => {
    expect(createRelaxedMix(2).estimateSurplus([1, 6])).toBeCloseTo(-1, 1);
  });
});
