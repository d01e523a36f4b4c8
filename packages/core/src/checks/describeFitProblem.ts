import { listTrims, type Stock } from "@sheetwright/solver/model/stock";
import { formatLength, formatSize } from "../units/formatLength";
import { convertToMm, type LengthUnit } from "../units/lengthUnit";
import type { FitProblem } from "./findFitProblem";

interface FitDescription {
  /** Completes "It is …": `30 mm too long`. */
  excess: string;
  reason: string;
}

const SMALLEST_INCH_FRACTION_MM = convertToMm(1 / 64, "in");

const ROTATION_HINTS = {
  grain: "It would fit rotated, but its grain is locked.",
  setting: "It would fit rotated, but “Can rotate” is off.",
};

function formatExcess(excessMm: number, unit: LengthUnit): string {
  return unit === "in" && excessMm < SMALLEST_INCH_FRACTION_MM
    ? `less than ${formatLength(SMALLEST_INCH_FRACTION_MM, unit)}`
    : formatLength(excessMm, unit);
}

export function describeUsableSize(stock: Stock, unit: LengthUnit): string {
  const { x, w, h } = stock.usableBounds;
  const size = formatSize(w, h, unit);
  if (stock.remnantId !== null) return `The closest remnant is ${size}.`;

  if (new Set(listTrims(stock)).size > 1)
    return `After trim, this sheet gives ${size}.`;
  return x === 0
    ? `This sheet is ${size}.`
    : `After ${formatLength(x, unit)} of trim on each edge, this sheet gives ${size}.`;
}

export function describeFitProblem(
  { stock, excessLengthMm, excessWidthMm, rotationBlocker }: FitProblem,
  unit: LengthUnit,
): FitDescription {
  const excesses = [
    excessLengthMm > 0 && `${formatExcess(excessLengthMm, unit)} too long`,
    excessWidthMm > 0 && `${formatExcess(excessWidthMm, unit)} too wide`,
  ];
  const reasons = [
    describeUsableSize(stock, unit),
    rotationBlocker && ROTATION_HINTS[rotationBlocker],
  ];
  return {
    excess: excesses.filter(Boolean).join(" and "),
    reason: reasons.filter(Boolean).join(" "),
  };
}
