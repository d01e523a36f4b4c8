import { groupBy, sortDescending } from "@sheetwright/solver/collections";
import type { LengthUnit } from "../../units/lengthUnit";
import {
  type ImportSettings,
  MM_PER_SOURCE_UNIT,
  type SizeField,
  type SourceUnit,
} from "../importSettings";
import {
  estimateMagnitude,
  findCellUnit,
  splitSizeCell,
} from "../rows/parseNumberCell";
import { type Cell, formatCell, type WorksheetRow } from "../workbook";
import { type ColumnProfile, getMedian } from "./columnProfile";
import { isSideColumn } from "./matchSizeColumns";
import { findNamedUnit } from "./parseHeading";

/** The range of the median side in a real part list. */
const MIN_TYPICAL_SIDE_MM = 50;
const MAX_TYPICAL_SIDE_MM = 3200;
/** A thickness from this value on is in mm: sheets are rarely 3 cm and never 3 inches thick. */
const MIN_METRIC_THICKNESS = 3;
const FRACTION_PATTERN = /\d[/⁄](2|4|8|16|32|64)$|[¼-¾⅛-⅞]$/;

export function isTypicalSize(sidesMm: readonly number[]): boolean {
  const medianMm = getMedian(sidesMm);
  return medianMm >= MIN_TYPICAL_SIDE_MM && medianMm <= MAX_TYPICAL_SIDE_MM;
}

/** Finds a note such as "All sizes in cm". In "MDF 18 mm" and "M. Smith", the word is no such note. */
function findTitleUnit(
  titleRows: readonly WorksheetRow[],
): SourceUnit | undefined {
  return titleRows
    .flatMap((row) => row.cells.map(formatCell))
    .filter((text) => !/\d/.test(text))
    .map(findNamedUnit)
    .find((unit) => unit !== undefined && unit !== "m");
}

/** Returns the best-supported unit that gives the cells without a unit a typical size. */
function inferUnit(
  cells: Cell[],
  titleUnit: SourceUnit | undefined,
  projectUnit: LengthUnit,
): SourceUnit {
  const cellsByUnit = groupBy(cells, findCellUnit);
  const unitlessCells = cellsByUnit.get(undefined) ?? [];
  const [commonestUnit, ...rarerUnits] = sortDescending(
    [...cellsByUnit],
    ([, group]) => group.length,
  ).map(([unit]) => unit);
  const hasFractions = unitlessCells.some((cell) =>
    FRACTION_PATTERN.test(formatCell(cell)),
  );
  const magnitudes = unitlessCells.flatMap(
    (cell) => estimateMagnitude(cell) ?? [],
  );
  const evidence: (SourceUnit | undefined)[] = [
    commonestUnit,
    titleUnit,
    hasFractions ? "in" : undefined,
    projectUnit,
    ...rarerUnits,
    "mm",
    magnitudes.some((value) => value > 0 && value < 1) ? "m" : undefined,
  ];

  const candidates = evidence.filter((unit) => unit !== undefined);
  return (
    candidates.find((unit) =>
      isTypicalSize(
        magnitudes.map((value) => value * MM_PER_SOURCE_UNIT[unit]),
      ),
    ) ?? candidates[0]
  );
}

/** Returns the unit in the column's heading, or alone in the cell below it. */
function findColumnUnit(
  column: ColumnProfile | undefined,
): SourceUnit | undefined {
  const firstText = formatCell(column?.cells.at(0) ?? "");
  return (
    column?.heading.unit ??
    (/\d/.test(firstText) ? undefined : findNamedUnit(firstText))
  );
}

function inferThicknessUnit(
  magnitudes: number[],
  sizeUnit: SourceUnit,
): SourceUnit {
  if (getMedian(magnitudes) >= MIN_METRIC_THICKNESS) return "mm";
  return sizeUnit === "ft" ? "in" : sizeUnit;
}

export function detectUnits(
  { length, width, thickness }: Record<SizeField, ColumnProfile | undefined>,
  titleRows: readonly WorksheetRow[],
  projectUnit: LengthUnit,
): ImportSettings["units"] {
  const cells = [...(length?.cells ?? []), ...(width?.cells ?? [])];
  const sideCells = cells.flatMap(
    (cell): Cell[] => splitSizeCell(cell)?.slice(0, 2) ?? [cell],
  );
  const thicknesses =
    thickness?.magnitudes ??
    cells.flatMap(
      (cell) => estimateMagnitude(splitSizeCell(cell)?.[2] ?? "") ?? [],
    );
  const lengthUnit =
    findColumnUnit(length) ??
    findColumnUnit(width) ??
    inferUnit(sideCells, findTitleUnit(titleRows), projectUnit);
  return {
    length: lengthUnit,
    width: findColumnUnit(width) ?? lengthUnit,
    thickness:
      findColumnUnit(thickness) ??
      (thickness && isSideColumn(thickness)
        ? lengthUnit
        : inferThicknessUnit(thicknesses, lengthUnit)),
  };
}
