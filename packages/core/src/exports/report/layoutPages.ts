import { sumBy } from "@sheetwright/solver/collections";
import type { Primitive } from "../../diagram/primitives";
import {
  type Block,
  type PageTemplate,
  paginateBlocks,
  splitColumns,
} from "../../documents/pageFlow";
import { chainResumables, type Resumable } from "../../documents/resumable";
import {
  buildTableBlocks,
  getRowHeight,
  type Table,
  type TableDensity,
} from "../../documents/table";
import { TEXT_STYLES, truncateText } from "../../documents/text";
import { describeRemnantStock } from "../../recuts/describeRecut";
import { describeThicknessAndKerf } from "../../runs/describeStock";
import {
  formatMeasure,
  formatSheetName,
  formatYield,
  getAreaMeasure,
  getCutLengthMeasure,
} from "../../runs/formatFigures";
import { countSheetParts } from "../../runs/partCounts";
import type { ResolvedLayout } from "../../runs/resolveLayouts";
import { computeSheetFigures } from "../../runs/runFigures";
import { formatLength } from "../../units/formatLength";
import { formatMaterialName } from "../../units/formatMaterial";
import type { LengthUnit } from "../../units/lengthUnit";
import type { CutSheet } from "../../workshop/cutSheets";
import type { ExportSource } from "../exportSource";
import { createCutTable } from "./cutTable";
import {
  drawFigures,
  drawHeader,
  getBodyBox,
  type ReportContext,
} from "./pageHeader";
import { createPartTable, createSizeTable } from "./partTables";
import { drawReportDiagram } from "./reportDiagram";

/** Inch fractions need wider columns. */
const TABLE_WIDTHS: Record<LengthUnit, number> = { mm: 200, cm: 200, in: 236 };
const COLUMN_GAP = 20;
const MAX_MATERIAL_NAME_WIDTH = 190;

/** In order of preference. */
const OPEN_DENSITIES: TableDensity[] = [
  { fontSize: 8.5, rowPadding: 3.5, columnGap: 7 },
  { fontSize: 8, rowPadding: 2.2, columnGap: 7 },
];
const COMPACT_DENSITY: TableDensity = {
  fontSize: 7.5,
  rowPadding: 1,
  columnGap: 7,
};
const SIZE_TABLE_DENSITY: TableDensity = {
  fontSize: 7,
  rowPadding: 0.8,
  columnGap: 3,
};
const SIZE_TABLE_COLUMN_COUNT = 3;
const SIZE_TABLE_WIDTHS: Record<LengthUnit, number> = {
  mm: 216,
  cm: 216,
  in: 276,
};
const SIZE_TABLE_GAP = 4;

function describeStock(
  { stock, remnantId }: ResolvedLayout,
  { content, unit }: ExportSource,
): string {
  return [
    remnantId && describeRemnantStock(remnantId, content.recut),
    truncateText(
      formatMaterialName(stock),
      TEXT_STYLES.secondary,
      MAX_MATERIAL_NAME_WIDTH,
    ),
    describeThicknessAndKerf(stock, unit),
    stock.minBreakOffMm > 0 &&
      `break-off ${formatLength(stock.minBreakOffMm, unit)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

function drawSheetFigures(
  context: ReportContext,
  layout: ResolvedLayout,
): Primitive[] {
  const { unit } = context.source;
  const figures = computeSheetFigures(layout);
  return drawFigures(context, {
    ...(layout.count > 1 && { "Cut this layout": `${layout.count} times` }),
    "Sheet yield": formatYield(figures.yieldPct),
    Parts: String(figures.partCount),
    Cuts: String(figures.cutCount),
    "Cut length": formatMeasure(getCutLengthMeasure(figures.cutLengthMm, unit)),
    Waste: formatMeasure(getAreaMeasure(figures.wasteAreaMm2, unit)),
    "Usable offcuts": String(figures.reusableOffcutCount),
  });
}

function measureBlocks(blocks: readonly Block[]): number {
  return (
    sumBy(blocks, ({ height }) => height) +
    sumBy(blocks.slice(1), ({ marginTop = 0 }) => marginTop)
  );
}

/** Returns the blocks of `tables` in the first density that fits `height`, or else in the compact one. */
function fitTables(
  tables: readonly Table[],
  width: number,
  height: number,
): Block[] {
  const buildBlocks = (density: TableDensity): Block[] =>
    tables.flatMap((table) => buildTableBlocks(table, width, density));
  const rowCount = sumBy(tables, ({ rows }) => rows.length);
  for (const density of OPEN_DENSITIES) {
    if (rowCount * getRowHeight(1, density) > height) continue;
    const blocks = buildBlocks(density);
    if (measureBlocks(blocks) <= height) return blocks;
  }
  return buildBlocks(COMPACT_DENSITY);
}

/** Returns the diagram's page, followed by the pages on which its tables continue. */
export function* buildLayoutPages(
  context: ReportContext,
  sheet: CutSheet,
  sheetCount: number,
): Resumable<Primitive[][]> {
  const { unit } = context.source;
  const { layout } = sheet;
  const title = `${formatSheetName({ ...layout, remnantId: null })} of ${sheetCount}`;
  const header = drawHeader(
    context,
    title,
    describeStock(layout, context.source),
  );
  const bodyBox = getBodyBox(context, "figures");
  const continuation: PageTemplate = {
    primitives: header,
    frames: splitColumns(getBodyBox(context, "header"), 2, COLUMN_GAP),
  };

  function createDiagramTemplate(
    sideWidth: number,
    columnCount: number,
  ): PageTemplate {
    const diagramBox = { ...bodyBox, w: bodyBox.w - sideWidth - COLUMN_GAP };
    const sideBox = {
      ...bodyBox,
      x: bodyBox.x + bodyBox.w - sideWidth,
      w: sideWidth,
    };
    return {
      primitives: [
        ...header,
        ...drawSheetFigures(context, layout),
        ...drawReportDiagram(sheet, diagramBox, unit),
      ],
      frames: splitColumns(sideBox, columnCount, SIZE_TABLE_GAP),
    };
  }

  const partCounts = countSheetParts(layout);
  const partTable = createPartTable(
    layout.count > 1 ? "Parts on each sheet" : "Parts on this sheet",
    partCounts,
    unit,
  );
  const blocks = fitTables(
    [partTable, createCutTable(sheet, unit)],
    TABLE_WIDTHS[unit],
    bodyBox.h,
  );
  const partBlocks = blocks.slice(0, 1 + partTable.rows.length);
  if (measureBlocks(partBlocks) <= bodyBox.h) {
    return yield* paginateBlocks(
      blocks,
      createDiagramTemplate(TABLE_WIDTHS[unit], 1),
      continuation,
    );
  }

  // Every size belongs on the diagram's page, so the full tables move to the following ones.
  const template = createDiagramTemplate(
    SIZE_TABLE_WIDTHS[unit],
    SIZE_TABLE_COLUMN_COUNT,
  );
  const sizeBlocks = buildTableBlocks(
    createSizeTable(partCounts, unit),
    template.frames[0].w,
    SIZE_TABLE_DENSITY,
  );
  const pageGroups = yield* chainResumables([
    paginateBlocks(sizeBlocks, template, continuation),
    paginateBlocks(blocks, continuation, continuation),
  ]);
  return pageGroups.flat();
}
