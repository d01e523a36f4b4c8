import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatBand } from "../../bands/formatBand";
import { buildThumbnail } from "../../diagram/buildThumbnail";
import type { Primitive } from "../../diagram/primitives";
import { centerRectangle, getCenter } from "../../diagram/rectangles";
import { formatBatchRange } from "../../documents/batch";
import { drawBox } from "../../documents/graphics";
import { type Block, paginateBlocks } from "../../documents/pageFlow";
import type { Resumable } from "../../documents/resumable";
import {
  buildTableBlocks,
  type Table,
  type TableDensity,
} from "../../documents/table";
import { drawText, TEXT_STYLES } from "../../documents/text";
import { getKeptContent } from "../../recuts/continuedRun";
import { describeRemnantStock } from "../../recuts/describeRecut";
import {
  formatMeasure,
  formatSheetName,
  formatYield,
  getAreaMeasure,
  getBandLengthMeasure,
  getCutLengthMeasure,
} from "../../runs/formatFigures";
import { countUnplacedParts } from "../../runs/partCounts";
import type { ResolvedLayout } from "../../runs/resolveLayouts";
import { computeSheetFigures, type RunFigures } from "../../runs/runFigures";
import { LIGHT_PALETTE } from "../../theme/palette";
import { formatSize } from "../../units/formatLength";
import { formatMaterial } from "../../units/formatMaterial";
import { formatCount, formatInteger } from "../../units/formatQuantities";
import type { LengthUnit } from "../../units/lengthUnit";
import type { CutSheet } from "../../workshop/cutSheets";
import type { ExportSource } from "../exportSource";
import {
  drawFigures,
  drawHeader,
  getBodyBox,
  type ReportContext,
} from "./pageHeader";
import { createPartTable } from "./partTables";
import { formatVolumeNumber, type ReportVolume } from "./reportVolumes";

const LIST_DENSITY: TableDensity = {
  fontSize: 9.5,
  rowPadding: 6,
  columnGap: 20,
};
const LAYOUT_DENSITY: TableDensity = { ...LIST_DENSITY, rowPadding: 14 };
const THUMBNAIL = { w: 64, h: 32 };

function createShoppingTable(
  { sheetLines, bandLines }: RunFigures,
  unit: LengthUnit,
): Table {
  return {
    title: "Shopping list",
    columns: [
      { heading: "Item", width: "fill" },
      { heading: "Size", isNumeric: true },
      { heading: "Quantity", isNumeric: true, isBold: true },
    ],
    rows: [
      ...sheetLines.map(({ sheet, count }) => [
        formatMaterial(sheet, unit),
        formatSize(sheet.lengthMm, sheet.widthMm, unit),
        formatCount(count, "sheet"),
      ]),
      ...bandLines.map(({ band, netLengthMm, orderLengthMm }) => [
        formatBand(band, unit),
        band.overhangMm > 0
          ? `${formatMeasure(getBandLengthMeasure(netLengthMm))} net`
          : "",
        formatMeasure(getBandLengthMeasure(orderLengthMm)),
      ]),
    ],
  };
}

function drawThumbnail(
  layout: ResolvedLayout,
  cellBox: Rectangle,
): Primitive[] {
  return buildThumbnail(
    layout,
    centerRectangle(getCenter(cellBox), THUMBNAIL.w, THUMBNAIL.h),
    LIGHT_PALETTE,
  );
}

function createLayoutTable(
  sheets: readonly CutSheet[],
  { content, unit }: ExportSource,
  { volumeCount }: ReportVolume,
): Table {
  return {
    title: volumeCount > 1 ? "Layouts in this volume" : "Layouts",
    columns: [
      { heading: "", width: THUMBNAIL.w },
      { heading: "Sheet", isBold: true },
      { heading: "Material", width: "fill" },
      { heading: "Parts", isNumeric: true },
      { heading: "Cuts", isNumeric: true },
      { heading: "Yield", isNumeric: true, isBold: true },
    ],
    rows: sheets.map(({ layout }) => {
      const { partCount, cutCount, yieldPct } = computeSheetFigures(layout);
      return [
        (box) => drawThumbnail(layout, box),
        formatSheetName({ ...layout, remnantId: null }),
        {
          text: formatMaterial(layout.stock, unit),
          detail: layout.remnantId
            ? describeRemnantStock(layout.remnantId, content.recut)
            : "",
        },
        String(partCount),
        String(cutCount),
        formatYield(yieldPct),
      ];
    }),
  };
}

function createUnplacedNotice(unplacedCount: number): Block {
  const { warning, warningSurface } = LIGHT_PALETTE;
  return {
    height: 46,
    draw: (box) => [
      drawBox(box, 8, {
        fill: warningSurface,
        stroke: warning,
        strokeWidth: 0.8,
      }),
      drawText(
        `${formatCount(unplacedCount, "part")} not placed`,
        { x: box.x + 14, y: box.y + 19 },
        TEXT_STYLES.heading,
      ),
      drawText(
        "The stock ran out. These parts are on no sheet, and the shopping list does not cover them.",
        { x: box.x + 14, y: box.y + 34 },
        TEXT_STYLES.body,
      ),
    ],
  };
}

/** Opens the first volume with the whole job's figures. `sheets` has one physical sheet of each layout in `volume`. */
export function buildSummaryPages(
  context: ReportContext,
  volume: ReportVolume,
  sheets: readonly CutSheet[],
  figures: RunFigures,
): Resumable<Primitive[][]> {
  const { source } = context;
  const { unit } = source;
  const { w } = context.contentBox;
  const content = getKeptContent(source);
  const header = drawHeader(
    context,
    "Summary",
    `${formatCount(content.layouts.length, "layout")} on ${formatCount(figures.sheetsUsed, "sheet")}`,
  );
  const totals = drawFigures(context, {
    Yield: formatYield(figures.yieldPct),
    Sheets: formatInteger(figures.sheetsUsed),
    Parts: formatInteger(figures.partCount),
    Cuts: formatInteger(figures.cutCount),
    "Cut length": formatMeasure(getCutLengthMeasure(figures.cutLengthMm, unit)),
    Waste: formatMeasure(getAreaMeasure(figures.wasteAreaMm2, unit)),
  });
  return paginateBlocks(
    [
      ...(figures.unplacedCount > 0
        ? [createUnplacedNotice(figures.unplacedCount)]
        : []),
      ...buildTableBlocks(
        createPartTable("Not placed", countUnplacedParts(content), unit),
        w,
        LIST_DENSITY,
      ),
      ...buildTableBlocks(createShoppingTable(figures, unit), w, LIST_DENSITY),
      ...buildTableBlocks(
        createLayoutTable(sheets, source, volume),
        w,
        LAYOUT_DENSITY,
      ),
    ],
    {
      primitives: [...header, ...totals],
      frames: [getBodyBox(context, "figures")],
    },
    { primitives: header, frames: [getBodyBox(context, "header")] },
  );
}

/** Opens a later volume with its rows of the summary's layout table. */
export function buildContentsPages(
  context: ReportContext,
  volume: ReportVolume,
  sheets: readonly CutSheet[],
  sheetCount: number,
): Resumable<Primitive[][]> {
  const template = {
    primitives: drawHeader(
      context,
      `Volume ${formatVolumeNumber(volume)}`,
      `Sheets: ${formatBatchRange(volume, sheetCount)}`,
    ),
    frames: [getBodyBox(context, "header")],
  };
  const blocks = buildTableBlocks(
    createLayoutTable(sheets, context.source, volume),
    context.contentBox.w,
    LAYOUT_DENSITY,
  );
  return paginateBlocks(blocks, template, template);
}
