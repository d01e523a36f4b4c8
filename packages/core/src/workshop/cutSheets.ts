import type { CutType } from "@sheetwright/solver/model/job";
import type { RunContent } from "../records/runContent";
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
  /** The step that frees it. */
  stepIndex: number;
}

/** One physical sheet. Identical sheets share their `layout` and `steps`. */
export interface CutSheet {
  sheetIndex: number;
  layout: ResolvedLayout;
  steps: CutStep[];
  /** In cut order. */
  instances: PartInstance[];
}

function buildCutSteps(layout: ResolvedLayout, cutType: CutType): CutStep[] {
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
export function buildCutSheets(content: RunContent): CutSheet[] {
  const instanceCounts = new Map<string, number>();

  function listInstances(
    layout: ResolvedLayout,
    steps: CutStep[],
    sheetIndex: number,
  ): PartInstance[] {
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
}
