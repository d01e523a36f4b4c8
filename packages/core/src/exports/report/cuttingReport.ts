import { sumBy } from "@sheetwright/solver/collections";
import { buildFramedDocument, getContentBox } from "../../documents/pageFrame";
import type { PaperSize } from "../../documents/paperSize";
import type { PrintDocument } from "../../documents/printDocument";
import {
  chainResumables,
  type Resumable,
  scaleProgress,
} from "../../documents/resumable";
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
import {
  formatVolumeNumber,
  listReportVolumes,
  type ReportVolume,
} from "./reportVolumes";
import { buildContentsPages, buildSummaryPages } from "./summaryPages";

/** The summary draws a thumbnail of each layout, which takes this share of the time. */
const SUMMARY_PROGRESS = 0.15;

function describeScope({ content, continuation }: ExportSource): string {
  if (continuation) return "Started sheets only";
  if (content.recut) return "Recut";
  return content.continuation ? "Rest of the job" : "Whole job";
}

function describeJob(figures: RunFigures, source: ExportSource): string {
  const { workspaceName } = source;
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
  const scope = describeScope(source);
  return workspaceName === null
    ? `${scope}: ${totals}`
    : `${workspaceName} · ${scope.toLowerCase()}: ${totals}`;
}

function describeVolume(
  source: ExportSource,
  figures: RunFigures,
  volume: ReportVolume,
): { title: string; footerText: string } {
  const title = formatExportTitle(source, "cutting report");
  const footerText = describeJob(figures, source);
  if (volume.volumeCount === 1) return { title, footerText };

  const volumeNumber = formatVolumeNumber(volume);
  return {
    title: `${title} ${volumeNumber}`,
    footerText: `Volume ${volumeNumber} · ${footerText}`,
  };
}

/** Builds one of `listReportVolumes`: a summary and the pages of each distinct layout. */
export function* buildCuttingReport(
  source: ExportSource,
  paperSize: PaperSize,
  volumeIndex = 0,
): Resumable<PrintDocument> {
  const volume = listReportVolumes(source)[volumeIndex];
  if (!volume)
    throw new RangeError(`volumeIndex ${volumeIndex} is out of range`);

  const context = { source, contentBox: getContentBox(paperSize) };
  const figures = computeRunFigures(getKeptContent(source));
  const sheetCount = sumBy(source.content.layouts, ({ count }) => count);
  const distinctSheets = listKeptSheets(source).filter(
    ({ sheetIndex, layout }) =>
      sheetIndex === layout.firstSheetIndex &&
      sheetIndex + 1 >= volume.firstNumber &&
      sheetIndex + 1 <= volume.lastNumber,
  );
  const summaryPages = yield* scaleProgress(
    volumeIndex === 0
      ? buildSummaryPages(context, volume, distinctSheets, figures)
      : buildContentsPages(context, volume, distinctSheets, sheetCount),
    0,
    SUMMARY_PROGRESS,
  );
  const layoutPages = yield* scaleProgress(
    chainResumables(
      distinctSheets.map((sheet) =>
        buildLayoutPages(context, sheet, sheetCount),
      ),
    ),
    SUMMARY_PROGRESS,
    1,
  );
  return buildFramedDocument([...summaryPages, ...layoutPages.flat()], {
    ...describeVolume(source, figures, volume),
    paperSize,
    hasLogo: true,
    hasWatermark: source.hasWatermark,
  });
}
