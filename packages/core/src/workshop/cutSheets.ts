import type { CutType } from "@sheetwright/solver/model/job";
import { weakMapMemoize } from "reselect";
import { createSetLabeler } from "../grainSets/placedSets";
import type { Continuation, RunContent } from "../records/runContent";
import {
  type PlacedPart,
  type ResolvedLayout,
  resolveLayouts,
} from "../runs/resolveLayouts";
import { buildFenceSteps } from "./buildFenceSteps";
import { buildOutlineSteps } from "./buildOutlineSteps";
import type { CutStep } from "./cutStep";

export interface PartInstance extends PlacedPart {
  /** Counts from 0 per part, in cut order across all sheets. */
  instance: number;
  sheetIndex: number;
  placementIndex: number;
  /** Its grain-matched set and its position there, if it is in one. */
  setLabel?: string;
  /** The step that frees it. */
  stepIndex: number;
  /** True when the part has changed and a continuation has planned it again. */
  isOutdated?: boolean;
}

/** One physical sheet. Identical sheets share their `layout` and `steps`. */
export interface CutSheet {
  sheetIndex: number;
  layout: ResolvedLayout;
  steps: CutStep[];
  /** In cut order. */
  instances: PartInstance[];
}

export function buildCutSteps(
  layout: ResolvedLayout<unknown>,
  cutType: CutType,
): CutStep[] {
  if (layout.cuts.length === 0) {
    return [
      {
        kind: "wholeSheet",
        cutOrders: [1],
        piece: layout.stock.bounds,
        fence: null,
        placementIndices: [0],
        offcutIndices: [],
      },
    ];
  }
  return cutType === "nested"
    ? buildOutlineSteps(layout)
    : buildFenceSteps(layout);
}

/** Returns the physical sheets of a run in cut order, so that `sheetIndex` is the array index. */
export const buildCutSheets = weakMapMemoize(
  (content: RunContent): CutSheet[] => {
    const { recut } = content;
    const instanceCounts = new Map<string, number>();
    const labelSets = createSetLabeler();

    function listInstances(
      layout: ResolvedLayout,
      steps: CutStep[],
      sheetIndex: number,
    ): PartInstance[] {
      const setLabels = labelSets(layout);
      return steps.flatMap(({ placementIndices }, stepIndex) =>
        placementIndices.map((placementIndex) => {
          const placedPart = layout.placedParts[placementIndex];
          const instance = instanceCounts.get(placedPart.part.id) ?? 0;
          instanceCounts.set(placedPart.part.id, instance + 1);
          return {
            ...placedPart,
            instance,
            sheetIndex,
            placementIndex,
            stepIndex,
            setLabel: setLabels.get(placementIndex),
            // A replacement is numbered like the spoiled instance.
            ...(recut && {
              instance: recut.instance,
              part: { ...placedPart.part, qty: recut.qty },
            }),
          };
        }),
      );
    }

    return resolveLayouts(content).flatMap((layout) => {
      const steps = buildCutSteps(layout, content.snapshot.cutType);
      return Array.from({ length: layout.count }, (_, copyIndex) => {
        const sheetIndex = layout.firstSheetIndex + copyIndex;
        const instances = listInstances(layout, steps, sheetIndex);
        return { sheetIndex, layout, steps, instances };
      });
    });
  },
);

/** Empties the sheets that `continuation` has replaced. They keep their indices, which marks and labels name. */
export function applyContinuation(
  sheets: readonly CutSheet[],
  continuation: Continuation | undefined,
): readonly CutSheet[] {
  if (!continuation) return sheets;
  const keptSheetIndices = new Set(continuation.keptSheetIndices);
  const outdatedPartIds = new Set(continuation.outdatedPartIds);
  return sheets.map((sheet) => {
    if (!keptSheetIndices.has(sheet.sheetIndex))
      return { ...sheet, steps: [], instances: [] };
    const instances = sheet.instances.map((instance) => ({
      ...instance,
      isOutdated: outdatedPartIds.has(instance.part.id),
    }));
    return { ...sheet, instances };
  });
}

/** Returns false for a sheet that a continuation has replaced. */
export function isActiveSheet({ steps }: CutSheet): boolean {
  return steps.length > 0;
}
