import type { SnapshotPart } from "../records/runContent";
import { formatSizeValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { isSameSize, type PartSizes } from "./partSizes";

/** Returns `Finished 597 × 400`; null when a run's part is cut at its finished size. */
export function describeFinishedSize(
  part: Pick<SnapshotPart, "lengthMm" | "widthMm" | "finishedSize">,
  unit: LengthUnit,
): string | null {
  const { lengthMm, widthMm } = part.finishedSize;
  return isSameSize(part, part.finishedSize)
    ? null
    : `Finished ${formatSizeValue(lengthMm, widthMm, unit)}`;
}

/** Describes the size that was not entered; null when both are the same. */
export function describeDerivedSize(
  { cutSize, finishedSize }: PartSizes,
  isCutSize: boolean,
  unit: LengthUnit,
): string | null {
  if (isCutSize)
    return describeFinishedSize({ ...cutSize, finishedSize }, unit);
  return isSameSize(cutSize, finishedSize)
    ? null
    : `Cut ${formatSizeValue(cutSize.lengthMm, cutSize.widthMm, unit)}`;
}
