/** 1/8000 mm represents both 0.001 mm and 1/64 in exactly, and 10 m fits an int32. */
export const UNITS_PER_MM = 8000;

export function convertMmToUnits(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MM);
}

export function convertUnitsToMm(lengthUnits: number): number {
  return lengthUnits / UNITS_PER_MM;
}

/** Adds in fixed point, so that repeated additions accumulate no rounding error. */
export function addLengths(firstMm: number, secondMm: number): number {
  return convertUnitsToMm(
    convertMmToUnits(firstMm) + convertMmToUnits(secondMm),
  );
}
