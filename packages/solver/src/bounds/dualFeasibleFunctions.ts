/**
 * Maps a length to a share of the sheet's side such that any lengths that fit
 * side by side have shares that sum to at most 1.
 */
export type DualFeasibleFunction = (length: number, capacity: number) => number;

const MAX_STEP_COUNT = 6;

function getProportionalShare(length: number, capacity: number): number {
  return length / capacity;
}

/** Fekete and Schepers' u(k): rounds a share down to a multiple of 1 / `stepCount`. */
function createStepFunction(stepCount: number): DualFeasibleFunction {
  return (length, capacity) => {
    const scaledLength = (stepCount + 1) * length;
    return scaledLength % capacity === 0
      ? length / capacity
      : Math.floor(scaledLength / capacity) / stepCount;
  };
}

/** Fekete and Schepers' U(ε): ignores lengths below `threshold` and extends those that leave less. */
function createThresholdFunction(threshold: number): DualFeasibleFunction {
  return (length, capacity) => {
    if (length < threshold) return 0;
    return length > capacity - threshold ? 1 : length / capacity;
  };
}

/** Carlier, Clautiaux and Moukrim's f2: counts the multiples of `unit` that a length displaces. */
function createCountingFunction(unit: number): DualFeasibleFunction {
  return (length, capacity) => {
    const unitCount = Math.max(1, Math.floor(capacity / unit));
    if (2 * length === capacity) return 0.5;
    return 2 * length < capacity
      ? Math.floor(length / unit) / unitCount
      : 1 - Math.floor((capacity - length) / unit) / unitCount;
  };
}

export function listDualFeasibleFunctions(
  thresholds: readonly number[],
): DualFeasibleFunction[] {
  return [
    getProportionalShare,
    ...Array.from({ length: MAX_STEP_COUNT }, (_, index) =>
      createStepFunction(index + 1),
    ),
    ...thresholds.map(createThresholdFunction),
    ...thresholds.map(createCountingFunction),
  ];
}
