import {
  PAPER_SIZE_NAMES,
  type PaperSize,
} from "@sheetwright/core/documents/paperSize";
import { renderDocument } from "@sheetwright/core/documents/printDocument";
import { buildCsvFile } from "@sheetwright/core/exports/csv/csvFile";
import { buildDxfFile } from "@sheetwright/core/exports/dxf/dxfFile";
import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import { buildCuttingReport } from "@sheetwright/core/exports/report/cuttingReport";
import {
  formatVolumeNumber,
  type ReportVolume,
} from "@sheetwright/core/exports/report/reportVolumes";
import { getKeptContent } from "@sheetwright/core/recuts/continuedRun";
import type { RunFigures } from "@sheetwright/core/runs/runFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { FileCsvIcon } from "phosphor-react-native/src/icons/FileCsv";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { VectorTwoIcon } from "phosphor-react-native/src/icons/VectorTwo";
import type { IconComponent } from "@/components/types";
import type { ExportTask } from "./actions/performExport";

export type ExportOption = ExportTask & {
  description: string;
  icon: IconComponent;
};

function describeReport(volume: ReportVolume, paperSize: PaperSize): string {
  const contents =
    volume.volumeCount > 1
      ? `volume ${formatVolumeNumber(volume)}`
      : formatCount(volume.layoutCount, "layout");
  return `PDF · ${contents} on ${PAPER_SIZE_NAMES[paperSize]}`;
}

export function listExportOptions(
  source: ExportSource,
  figures: RunFigures,
  paperSize: PaperSize,
  volume: ReportVolume,
): ExportOption[] {
  const layoutCount = getKeptContent(source).layouts.length;
  return [
    {
      name: "Cutting report",
      description: describeReport(volume, paperSize),
      icon: FilePdfIcon,
      method: "sharePdf",
      build: () =>
        renderDocument(
          buildCuttingReport(source, paperSize, volume.volumeIndex),
        ),
    },
    {
      name: "CNC drawing",
      description:
        layoutCount > 1
          ? `DXF · ${formatCount(layoutCount, "file")} in one ZIP`
          : "DXF · true outlines",
      icon: VectorTwoIcon,
      method: "shareFile",
      build: () => buildDxfFile(source),
    },
    {
      name: "Part list",
      description: `CSV · ${formatCount(figures.partCount + figures.unplacedCount, "part")}`,
      icon: FileCsvIcon,
      method: "shareFile",
      build: () => buildCsvFile(source, "parts"),
    },
    {
      name: "Placements",
      description: "CSV · where each part lies",
      icon: LayoutIcon,
      method: "shareFile",
      build: () => buildCsvFile(source, "placements"),
    },
    {
      name: "Cut order",
      description: `CSV · ${formatCount(figures.cutCount, "cut")}`,
      icon: ListNumbersIcon,
      method: "shareFile",
      build: () => buildCsvFile(source, "cuts"),
    },
  ];
}
