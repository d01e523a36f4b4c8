import type { Run } from "../records/run";
import { formatCount, formatInteger } from "../units/formatQuantities";
import { type LengthUnit, MM_PER_UNIT } from "../units/lengthUnit";
import { roundHalfUp } from "../units/money";
import type { ResolvedLayout } from "./resolveLayouts";
import { MM_PER_METRE } from "./runCosts";

/** A formatted number and its unit, which screens set in different type sizes. */
export interface Measure {
  value: string;
  unit: string;
}

const METRE = { lengthMm: MM_PER_METRE, symbol: "m" };
const FOOT = { lengthMm: 12 * MM_PER_UNIT.in, symbol: "ft" };

/** The unit in which a project with each display unit shows sums of lengths and areas. */
export const TOTAL_UNITS = { mm: METRE, cm: METRE, in: FOOT };

/** Values of at least this are formatted without decimals. */
const MIN_ROUNDED_VALUE = 1000;

function formatDecimal(value: number, fractionDigitCount: number): string {
  const scale = 10 ** fractionDigitCount;
  return value >= MIN_ROUNDED_VALUE
    ? formatInteger(Math.round(value))
    : (roundHalfUp(value * scale) / scale).toFixed(fractionDigitCount);
}

export function getYieldMeasure(yieldPct: number): Measure {
  const value = yieldPct.toFixed(1);
  return { value: value === "100.0" ? "100" : value, unit: "%" };
}

export function getAreaMeasure(areaMm2: number, unit: LengthUnit): Measure {
  const { lengthMm, symbol } = TOTAL_UNITS[unit];
  return {
    value: formatDecimal(areaMm2 / lengthMm ** 2, 2),
    unit: `${symbol}²`,
  };
}

export function getCutLengthMeasure(
  cutLengthMm: number,
  unit: LengthUnit,
): Measure {
  const { lengthMm, symbol } = TOTAL_UNITS[unit];
  return { value: formatDecimal(cutLengthMm / lengthMm, 1), unit: symbol };
}

/** Band is priced by the metre, so its length is in metres in every project. */
export function getBandLengthMeasure(bandLengthMm: number): Measure {
  return {
    value: formatDecimal(bandLengthMm / METRE.lengthMm, 2),
    unit: METRE.symbol,
  };
}

/** Joins a measure for running text: `18.8 m`. */
export function formatMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}

/** Formats a yield for running text: `80.1%`. */
export function formatYield(yieldPct: number): string {
  const { value, unit } = getYieldMeasure(yieldPct);
  return value + unit;
}

/** Formats a run's sheet count. That of a continuation adds to the sheets of earlier runs: `+2 sheets`. */
export function formatSheetsUsed({ kind, sheetsUsed }: Run): string {
  const prefix = kind === "continuation" ? "+" : "";
  return prefix + formatCount(sheetsUsed, "sheet");
}

/** Names the physical sheets of `layout`: `Sheet 1`, `Sheets 2–4`, `Remnant` or `Offcut`. */
export function formatSheetName({
  remnantId,
  isJobOffcut,
  firstSheetIndex,
  count,
}: ResolvedLayout): string {
  if (remnantId !== null) return isJobOffcut ? "Offcut" : "Remnant";
  if (count === 1) return `Sheet ${firstSheetIndex + 1}`;
  return `Sheets ${firstSheetIndex + 1}–${firstSheetIndex + count}`;
}
