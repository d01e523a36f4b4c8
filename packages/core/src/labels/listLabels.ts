import type { MaterialSpec } from "@sheetwright/solver/model/job";
import {
  describeUnplacedParts,
  type ExportSource,
} from "../exports/exportSource";
import type { RunContent } from "../records/runContent";
import { listKeptSheets } from "../recuts/continuedRun";
import { buildCutSheets, type PartInstance } from "../workshop/cutSheets";
import { formatLabelPath, type InstanceAddress } from "./labelLink";

export interface PartLabel {
  kind: "part";
  runId: string;
  partInstance: PartInstance;
  /** The sheet's material, which a part can leave blank. */
  stock: MaterialSpec;
  url: string;
}

export type Label = PartLabel | { kind: "notice"; text: string };

/**
 * Returns one label per needed part instance in cut order, for the physical sheet `sheetIndex` or,
 * when it is null, for all. A last label names the parts that are not placed.
 */
export function listLabels(
  source: ExportSource,
  serverUrl: string,
  sheetIndex: number | null,
): Label[] {
  // A replacement gets the label of the spoiled instance.
  const { recut } = source.content;
  const runId = recut?.runId ?? source.runId;
  const origin = serverUrl.replace(/\/$/, "");
  const partLabels = listKeptSheets(source)
    .filter((sheet) => sheetIndex === null || sheet.sheetIndex === sheetIndex)
    .flatMap(({ instances, layout: { stock } }) =>
      instances
        .filter(({ isOutdated }) => !isOutdated)
        .map((partInstance): Label => {
          const { part, instance } = partInstance;
          return {
            kind: "part",
            runId,
            partInstance: recut
              ? { ...partInstance, sheetIndex: recut.sheetIndex }
              : partInstance,
            stock,
            url:
              origin +
              formatLabelPath({ runId, partCode: part.code, instance }),
          };
        }),
    );
  const text = describeUnplacedParts(source);
  return text === null ? partLabels : [...partLabels, { kind: "notice", text }];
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
