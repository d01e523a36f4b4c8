import { sumBy } from "@sheetwright/solver/collections";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import type { BatchRange } from "../documents/batch";
import {
  describeUnplacedParts,
  type ExportSource,
} from "../exports/exportSource";
import type { RunContent } from "../records/runContent";
import { listKeptSheets } from "../recuts/continuedRun";
import {
  buildCutSheets,
  type CutSheet,
  type PartInstance,
} from "../workshop/cutSheets";
import { formatLabelPath, type InstanceAddress } from "./labelLink";

/** The most labels in one document. It fills whole pages of every stock, so all batches start at the same position. */
export const LABEL_BATCH_SIZE = 840;

export interface PartLabel {
  kind: "part";
  runId: string;
  partInstance: PartInstance;
  /** The sheet's material, which a part can leave blank. */
  stock: MaterialSpec;
  url: string;
}

export type Label = PartLabel | { kind: "notice"; text: string };

interface LabeledSheet {
  sheet: CutSheet;
  labelCount: number;
}

/** Counts from the layouts, because reading a sheet's `instances` builds its cut steps. */
function listLabeledSheets(
  source: ExportSource,
  sheetIndex: number | null,
): LabeledSheet[] {
  const outdatedPartIds = new Set(source.continuation?.outdatedPartIds);
  return listKeptSheets(source)
    .filter((sheet) => sheetIndex === null || sheet.sheetIndex === sheetIndex)
    .map((sheet) => ({
      sheet,
      labelCount: sheet.layout.placements.filter(
        ({ partId }) => !outdatedPartIds.has(partId),
      ).length,
    }));
}

function listSheetLabels(
  source: ExportSource,
  serverUrl: string,
  { instances, layout: { stock } }: CutSheet,
): PartLabel[] {
  // A replacement gets the label of the spoiled instance.
  const { recut } = source.content;
  const runId = recut?.runId ?? source.runId;
  const origin = serverUrl.replace(/\/$/, "");
  return instances
    .filter(({ isOutdated }) => !isOutdated)
    .map((partInstance) => {
      const { part, instance } = partInstance;
      return {
        kind: "part",
        runId,
        partInstance: recut
          ? { ...partInstance, sheetIndex: recut.sheetIndex }
          : partInstance,
        stock,
        url: origin + formatLabelPath({ runId, partCode: part.code, instance }),
      };
    });
}

export function countPartLabels(
  source: ExportSource,
  sheetIndex: number | null,
): number {
  return sumBy(
    listLabeledSheets(source, sheetIndex),
    ({ labelCount }) => labelCount,
  );
}

/** Counts the labels in all batches of `listLabels`. */
export function countLabels(
  source: ExportSource,
  sheetIndex: number | null,
): number {
  const noticeCount = describeUnplacedParts(source) === null ? 0 : 1;
  return countPartLabels(source, sheetIndex) + noticeCount;
}

export function listLabelBatches(labelCount: number): BatchRange[] {
  return Array.from(
    { length: Math.ceil(labelCount / LABEL_BATCH_SIZE) },
    (_, index) => ({
      firstNumber: index * LABEL_BATCH_SIZE + 1,
      lastNumber: Math.min(labelCount, (index + 1) * LABEL_BATCH_SIZE),
    }),
  );
}

/**
 * Returns one batch of the labels of the physical sheet `sheetIndex` or, when it is null, of all.
 * Each needed part instance has one, in cut order. A last label names the parts that are not placed.
 */
export function listLabels(
  source: ExportSource,
  serverUrl: string,
  sheetIndex: number | null,
  batchIndex = 0,
): Label[] {
  const labels: Label[] = [];
  let skipCount = batchIndex * LABEL_BATCH_SIZE;
  for (const { sheet, labelCount } of listLabeledSheets(source, sheetIndex)) {
    if (labels.length >= LABEL_BATCH_SIZE) break;
    if (skipCount < labelCount)
      labels.push(
        ...listSheetLabels(source, serverUrl, sheet).slice(skipCount),
      );
    skipCount = Math.max(0, skipCount - labelCount);
  }
  const text = describeUnplacedParts(source);
  if (text !== null) labels.push({ kind: "notice", text });
  return labels.slice(0, LABEL_BATCH_SIZE);
}

export function findPartInstance(
  content: RunContent,
  address: InstanceAddress,
): PartInstance | undefined {
  return buildCutSheets(content)
    .filter(({ layout }) =>
      layout.placedParts.some(({ part }) => part.code === address.partCode),
    )
    .flatMap(({ instances }) => instances)
    .find(
      ({ part, instance }) =>
        part.code === address.partCode && instance === address.instance,
    );
}
