import { describeFinishedSize } from "../../bands/describeSizes";
import { centerRectangle, getCenter } from "../../diagram/rectangles";
import { drawBox, drawCenteredText } from "../../documents/graphics";
import type { Table, TableCell, TableColumn } from "../../documents/table";
import { describeMemberships } from "../../grainSets/describeSet";
import { getPartCodeIndex } from "../../projects/partCode";
import { type BandEdges, RECTANGLE_SHAPE_ID } from "../../records/part";
import type { SnapshotPart } from "../../records/runContent";
import type { PartCount } from "../../runs/partCounts";
import { getShapeName } from "../../shapes/catalog";
import { getAppliedBandEdges } from "../../shapes/edgeLengths";
import { getPartTint, LIGHT_PALETTE } from "../../theme/palette";
import { formatSizeValue } from "../../units/formatLength";
import type { LengthUnit } from "../../units/lengthUnit";

const CODE_LETTER_WIDTH = 6;
const CODE_PADDING = 5;
const MIN_CODE_WIDTH = 13;
const SIZE_COLUMN: TableColumn = { heading: "L × W", isNumeric: true };
const QUANTITY_COLUMN: TableColumn = { heading: "Qty", isNumeric: true };

function createCodeColumn(partCounts: readonly PartCount[]): TableColumn {
  const widths = partCounts.map(
    ({ part }) => part.code.length * CODE_LETTER_WIDTH + CODE_PADDING,
  );
  return { heading: "", width: Math.max(MIN_CODE_WIDTH, ...widths) };
}

function createCodeCell({ code }: SnapshotPart): TableCell {
  const { fill } = getPartTint(LIGHT_PALETTE, getPartCodeIndex(code));
  return (box) => [
    drawBox(centerRectangle(getCenter(box), box.w, box.h * 1.1), 2.5, { fill }),
    drawCenteredText(code, box, {
      fontSize: Math.round(box.h * 0.72),
      fontWeight: "bold",
      fill: LIGHT_PALETTE.partText,
    }),
  ];
}

/** Counts the banded edges along the length and the width: `2L 1W`. */
function describeBandEdges({ top, bottom, left, right }: BandEdges): string {
  const lengthCount = [top, bottom].filter(Boolean).length;
  const widthCount = [left, right].filter(Boolean).length;
  if (lengthCount + widthCount === 4) return "All 4";
  return (
    [lengthCount && `${lengthCount}L`, widthCount && `${widthCount}W`]
      .filter(Boolean)
      .join(" ") || "–"
  );
}

function createNameCell(
  part: SnapshotPart,
  membership: string | undefined,
  unit: LengthUnit,
): TableCell {
  const detail = [
    membership,
    describeFinishedSize(part, unit),
    part.shapeId !== RECTANGLE_SHAPE_ID && getShapeName(part.shapeId),
    part.groupName,
  ]
    .filter(Boolean)
    .join(" · ");
  return detail === "" ? part.name : { text: part.name, detail };
}

export function createPartTable(
  title: string,
  partCounts: readonly PartCount[],
  unit: LengthUnit,
): Table {
  const memberships = describeMemberships(partCounts.map(({ part }) => part));
  return {
    title,
    columns: [
      createCodeColumn(partCounts),
      { heading: "Part", width: "fill" },
      SIZE_COLUMN,
      { heading: "Band", isNumeric: true },
      QUANTITY_COLUMN,
    ],
    rows: partCounts.map(({ part, count }) => [
      createCodeCell(part),
      createNameCell(part, memberships.get(part.id), unit),
      formatSizeValue(part.lengthMm, part.widthMm, unit),
      describeBandEdges(getAppliedBandEdges(part)),
      String(count),
    ]),
  };
}

/** Lists only codes and sizes, for a sheet whose part table does not fit beside its diagram. */
export function createSizeTable(
  partCounts: readonly PartCount[],
  unit: LengthUnit,
): Table {
  return {
    columns: [
      createCodeColumn(partCounts),
      { heading: SIZE_COLUMN.heading, width: "fill" },
    ],
    rows: partCounts.map(({ part }) => [
      createCodeCell(part),
      formatSizeValue(part.lengthMm, part.widthMm, unit),
    ]),
  };
}
