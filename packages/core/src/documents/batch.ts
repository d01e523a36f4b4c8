import { formatInteger } from "../units/formatQuantities";

/** The items in one of several documents, by the numbers that users see. Both ends are inclusive. */
export interface BatchRange {
  firstNumber: number;
  lastNumber: number;
}

/** Returns `841–1,680 of 2,000`, or `841 of 841` for one item. */
export function formatBatchRange(
  { firstNumber, lastNumber }: BatchRange,
  itemCount: number,
): string {
  const range =
    firstNumber === lastNumber
      ? formatInteger(firstNumber)
      : `${formatInteger(firstNumber)}–${formatInteger(lastNumber)}`;
  return `${range} of ${formatInteger(itemCount)}`;
}
