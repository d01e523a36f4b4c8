import { sumBy } from "@sheetwright/solver/collections";
import { buildFramedDocument, getContentBox } from "../../documents/pageFrame";
import type { PaperSize } from "../../documents/paperSize";
import type { PrintDocument } from "../../documents/printDocument";
import { getKeptContent, listKeptSheets } from "../../recuts/continuedRun";
import {
  formatMeasure,
  formatYield,
  getBandLengthMeasure,
} from "../../runs/formatFigures";
import { computeRunFigures, type RunFigures } from "../../runs/runFigures";
import { formatCount } from "../../units/formatQuantities";
import { type ExportSource, formatExportTitle } from "../exportSource";
import { buildLayoutPages } from "./layoutPages";
import { buildSummaryPages } from "./summaryPages";

function describeJob(
  figures: RunFigures,
  { workspaceName, continuation }: ExportSource,
): string {
  const totals = [
    formatCount(figures.sheetsUsed, "sheet"),
    formatCount(figures.partCount, "part"),
    figures.unplacedCount > 0 && `${figures.unplacedCount} more not placed`,
    `${formatYield(figures.yieldPct)} yield`,
    figures.bandLengthMm > 0 &&
      `${formatMeasure(getBandLengthMeasure(figures.bandLengthMm))} of band`,
  ]
    .filter(Boolean)
    .join(", ");
  const scope = continuation ? "Started sheets only" : "Whole job";
  return workspaceName === null
    ? `${scope}: ${totals}`
    : `${workspaceName} · ${scope.toLowerCase()}: ${totals}`;
}

/** Builds a summary and the pages of each distinct layout. */
export function buildCuttingReport(
  source: ExportSource,
  paperSize: PaperSize,
): PrintDocument {
  const context = { source, contentBox: getContentBox(paperSize) };
  const figures = computeRunFigures(getKeptContent(source));
  const sheetCount = sumBy(source.content.layouts, ({ count }) => count);
  const distinctSheets = listKeptSheets(source).filter(
    ({ sheetIndex, layout }) => sheetIndex === layout.firstSheetIndex,
  );
  const pages = [
    ...buildSummaryPages(context, figures, distinctSheets),
    ...distinctSheets.flatMap((sheet) =>
      buildLayoutPages(context, sheet, sheetCount),
    ),
  ];
  return buildFramedDocument(pages, {
    title: formatExportTitle(source, "cutting report"),
    paperSize,
    footerText: describeJob(figures, source),
    hasLogo: true,
    hasWatermark: source.hasWatermark,
  });
}
