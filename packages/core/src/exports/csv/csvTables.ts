import { EDGES } from "@sheetwright/solver/model/job";
import { chunk } from "es-toolkit/array/chunk";
import { formatBand } from "../../bands/formatBand";
import { isSameSize } from "../../bands/partSizes";
import { createBandLookup } from "../../bands/usedBands";
import { describeMemberships } from "../../grainSets/describeSet";
import { formatSetCell } from "../../grainSets/setCell";
import { RECTANGLE_SHAPE_ID } from "../../records/part";
import type { SnapshotPart } from "../../records/runContent";
import { getKeptContent, listKeptSheets } from "../../recuts/continuedRun";
import {
  countPlacedParts,
  countUnplacedParts,
  type PartCount,
} from "../../runs/partCounts";
import { formatShapeCell } from "../../shapes/shapeCell";
import { type LengthUnit, MM_PER_UNIT } from "../../units/lengthUnit";
import type { CutSheet } from "../../workshop/cutSheets";
import {
  describeFreedPieces,
  STEP_KIND_NAMES,
} from "../../workshop/describeStep";
import type { ExportSource } from "../exportSource";

/** Seven decimals are finer than the stored resolution in every unit, so a length imports back exactly. */
const LENGTH_RESOLUTION = 1e7;
const NOT_PLACED = "Not placed";
const SET_HEADING = "Matched set";
const PARTS_PER_GROUP = 100;

export type CsvRow = (string | number | null)[];

export interface CsvTable {
  headings: string[];
  /** Each lists the next few rows. A row that is shorter than `headings` ends in empty cells. */
  rowGroups: (() => CsvRow[])[];
}

function convertLengths(
  lengthsMm: readonly (number | null)[],
  unit: LengthUnit,
): CsvRow {
  return lengthsMm.map((lengthMm) =>
    lengthMm === null
      ? null
      : Math.round((lengthMm / MM_PER_UNIT[unit]) * LENGTH_RESOLUTION) /
        LENGTH_RESOLUTION,
  );
}

function formatLengthHeadings(
  names: readonly string[],
  unit: LengthUnit,
): string[] {
  return names.map((name) => `${name} (${unit})`);
}

/** For a last column that most runs do not have. */
function listOptionalCell(text: string | false | undefined): string[] {
  return text ? [text] : [];
}

function formatFlag(isSet: boolean): string {
  return isSet ? "Yes" : "No";
}

/**
 * Returns the columns that identify a part. A run with cut sizes names them in its headings,
 * so that an importer does not deduct the bands again, and adds the finished sizes.
 */
function createPartColumns(
  parts: readonly SnapshotPart[],
  unit: LengthUnit,
): { headings: string[]; listCells: (part: SnapshotPart) => CsvRow } {
  const hasCutSizes = parts.some(
    (part) => part.isCutSize || !isSameSize(part, part.finishedSize),
  );
  const sizeNames = hasCutSizes
    ? ["Cut length", "Cut width", "Finished length", "Finished width"]
    : ["Length", "Width"];
  return {
    headings: [
      "Code",
      "Name",
      "Group",
      ...formatLengthHeadings(sizeNames, unit),
    ],
    listCells(part) {
      const sizes = hasCutSizes ? [part, part.finishedSize] : [part];
      const lengthsMm = sizes.flatMap((size) => [size.lengthMm, size.widthMm]);
      return [
        part.code,
        part.name,
        part.groupName,
        ...convertLengths(lengthsMm, unit),
      ];
    },
  };
}

/** Includes the finished size when the shape's parameters apply to it and the cut size differs. */
function formatShape(part: SnapshotPart): string {
  const hasOffsetOutline =
    part.shapeId !== RECTANGLE_SHAPE_ID &&
    !part.isCutSize &&
    !isSameSize(part, part.finishedSize);
  return formatShapeCell({
    ...part,
    finishedSize: hasOffsetOutline ? part.finishedSize : undefined,
  });
}

/** One row per part, with the headings that the importer recognizes. */
export function createPartsTable(source: ExportSource): CsvTable {
  const { unit } = source;
  const content = getKeptContent(source);
  const partColumns = createPartColumns(content.snapshot.parts, unit);
  const getBand = createBandLookup(content.snapshot.bands);
  const memberships = describeMemberships(content.snapshot.parts);

  function formatSet({ id, grainSet }: SnapshotPart): string | undefined {
    const membership = memberships.get(id);
    return membership && grainSet
      ? formatSetCell(membership, grainSet.direction)
      : undefined;
  }

  function formatBandCell(bandId: string | null): string {
    const band = getBand(bandId);
    return band ? formatBand(band, "mm") : formatFlag(bandId !== null);
  }

  function buildRow({ part, count }: PartCount): CsvRow {
    return [
      ...partColumns.listCells(part),
      part.qty,
      part.material,
      ...convertLengths([part.thicknessMm], unit),
      formatFlag(part.grainLocked),
      formatFlag(part.rotationAllowed),
      ...EDGES.map((edge) => formatBandCell(part.bandEdges[edge])),
      formatShape(part),
      part.qty - count,
      ...listOptionalCell(formatSet(part)),
    ];
  }

  return {
    headings: [
      ...partColumns.headings,
      "Quantity",
      "Material",
      `Thickness (${unit})`,
      "Grain",
      "Can rotate",
      ...EDGES.map((edge) => `Band ${edge}`),
      "Shape",
      NOT_PLACED,
      ...listOptionalCell(memberships.size > 0 && SET_HEADING),
    ],
    rowGroups: chunk(countPlacedParts(content), PARTS_PER_GROUP).map(
      (partCounts) => () => partCounts.map(buildRow),
    ),
  };
}

/** One row per part instance in cut order, and the unplaced instances last. */
export function createPlacementsTable(source: ExportSource): CsvTable {
  const { unit } = source;
  const content = getKeptContent(source);
  const partColumns = createPartColumns(content.snapshot.parts, unit);
  // A recut's part is in no set, but keeps the label of the spoiled instance.
  const hasSetLabels =
    describeMemberships(content.snapshot.parts).size > 0 ||
    Boolean(source.content.recut?.setLabel);

  function listPlacedRows({
    sheetIndex,
    layout: { stock },
    instances,
  }: CutSheet): CsvRow[] {
    return instances.map(({ part, instance, bounds, rotated, setLabel }) => [
      sheetIndex + 1,
      ...partColumns.listCells(part),
      instance + 1,
      stock.material,
      ...convertLengths([stock.thicknessMm, bounds.x, bounds.y], unit),
      formatFlag(rotated),
      ...listOptionalCell(setLabel),
    ]);
  }

  function listUnplacedRows(): CsvRow[] {
    return countUnplacedParts(content).flatMap(({ part, count }) =>
      Array.from({ length: count }, (_, index) => [
        NOT_PLACED,
        ...partColumns.listCells(part),
        part.qty - count + index + 1,
      ]),
    );
  }

  return {
    headings: [
      "Sheet",
      ...partColumns.headings,
      "Copy",
      "Material",
      ...formatLengthHeadings(["Thickness", "X", "Y"], unit),
      "Rotated",
      ...listOptionalCell(hasSetLabels && SET_HEADING),
    ],
    rowGroups: [
      ...listKeptSheets(source).map((sheet) => () => listPlacedRows(sheet)),
      listUnplacedRows,
    ],
  };
}

function listCutRows(sheet: CutSheet, unit: LengthUnit): CsvRow[] {
  const cutsByOrder = new Map(sheet.layout.cuts.map((cut) => [cut.order, cut]));
  return sheet.steps.flatMap((step, stepIndex) =>
    step.cutOrders
      .flatMap((order) => cutsByOrder.get(order) ?? [])
      .map(({ x1, y1, x2, y2, stage }) => [
        sheet.sheetIndex + 1,
        stepIndex + 1,
        describeFreedPieces(sheet, step),
        STEP_KIND_NAMES[step.kind],
        stage,
        ...convertLengths(
          [
            step.fence?.distanceMm ?? null,
            x1,
            y1,
            x2,
            y2,
            Math.hypot(x2 - x1, y2 - y1),
          ],
          unit,
        ),
      ]),
  );
}

/** One row per cut of each physical sheet, then one per part with unplaced instances. */
export function createCutsTable(source: ExportSource): CsvTable {
  const { unit } = source;
  const content = getKeptContent(source);
  return {
    headings: [
      "Sheet",
      "Step",
      "Frees",
      "Cut",
      "Stage",
      ...formatLengthHeadings(
        ["Fence", "X1", "Y1", "X2", "Y2", "Length"],
        unit,
      ),
    ],
    rowGroups: [
      ...listKeptSheets(source).map((sheet) => () => listCutRows(sheet, unit)),
      () =>
        countUnplacedParts(content).map(({ part, count }) => [
          NOT_PLACED,
          null,
          `${count} × ${part.code} ${part.name}`.trimEnd(),
        ]),
    ],
  };
}
