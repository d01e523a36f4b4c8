import { buildFittedDiagram } from "@sheetwright/core/diagram/buildFittedDiagram";
import {
  type ExportFile,
  formatFileName,
} from "@sheetwright/core/documents/exportFile";
import { renderSvg } from "@sheetwright/core/documents/renderSvg";
import { runToCompletion } from "@sheetwright/core/documents/resumable";
import {
  buildCsvFile,
  type CsvKind,
} from "@sheetwright/core/exports/csv/csvFile";
import { buildDxfFile } from "@sheetwright/core/exports/dxf/dxfFile";
import {
  type ExportSource,
  formatExportTitle,
} from "@sheetwright/core/exports/exportSource";
import {
  findLayoutIndex,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CompletedJob } from "./queries";

const SVG_FRAME = { x: 0, y: 0, w: 1200, h: 1200 };

export type FileOptions = { unit: LengthUnit } & (
  | { format: "svg"; sheetIndex: number }
  | { format: "dxf" }
  | { format: "csv"; table: CsvKind }
);

function buildSvgFile(source: ExportSource, sheetIndex: number): ExportFile {
  const layouts = resolveLayouts(source.content);
  const layout = layouts[findLayoutIndex(layouts, sheetIndex)];
  if (!layout) throw new RangeError(`sheetIndex ${sheetIndex} has no layout`);

  const { primitives, size } = buildFittedDiagram(
    layout,
    SVG_FRAME,
    LIGHT_PALETTE,
    source.unit,
  );
  const title = formatExportTitle(source, `sheet ${sheetIndex + 1}`);
  return {
    name: formatFileName(title, "svg"),
    format: "svg",
    bytes: new TextEncoder().encode(renderSvg(primitives, size).toString()),
  };
}

/** Builds a download with the app's exporters. Blocks the calling thread. */
export function buildJobFile({
  job,
  options,
}: {
  job: CompletedJob;
  options: FileOptions;
}): ExportFile {
  const source: ExportSource = {
    projectName: job.name,
    workspaceName: null,
    unit: options.unit,
    runId: job.id,
    runNumber: null,
    runCreatedAt: job.createdAt,
    content: job.content,
    hasWatermark: false,
  };
  switch (options.format) {
    case "svg":
      return buildSvgFile(source, options.sheetIndex);
    case "dxf":
      return runToCompletion(buildDxfFile(source));
    case "csv":
      return runToCompletion(buildCsvFile(source, options.table));
  }
}
