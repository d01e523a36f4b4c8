import {
  convertMmToUnits,
  convertUnitsToMm,
} from "@sheetwright/solver/geometry/fixedPoint";

export const LENGTH_UNITS = ["mm", "cm", "in"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const MM_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  cm: 10,
  in: 25.4,
};

/** Rounds to the solver's resolution, so that exact fits stay exact. */
export function roundToResolution(lengthMm: number): number {
  return convertUnitsToMm(convertMmToUnits(lengthMm));
}

export function convertToMm(value: number, unit: LengthUnit): number {
  return roundToResolution(value * MM_PER_UNIT[unit]);
}
