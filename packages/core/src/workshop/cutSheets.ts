import type { CutType } from "@sheetwright/solver/model/job";
import { once } from "es-toolkit/function/once";
import { weakMapMemoize } from "reselect";
import type { Continuation, Recut, RunContent } from "../records/runContent";
import {
  type PlacedPart,
  type ResolvedLayout,
  resolveLayouts,
} from "../runs/resolveLayouts";
import { buildFenceSteps } from "./buildFenceSteps";
import { buildOutlineSteps } from "./buildOutlineSteps";
import type { CutStep } from "./cutStep";
import { numberSheets, type SheetNumbering } from "./numberSheets";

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

/**
 * One physical sheet. Identical sheets share their `layout` and `steps`. `steps` and
 * `instances` are built on first access, so showing one sheet does no work for the others.
 */
export interface CutSheet {
  sheetIndex: number;
  layout: ResolvedLayout;
  /** The cuts to mark have the orders 1 to `cutCount`. */
  cutCount: number;
  readonly steps: CutStep[];
  /** In cut order. */
  readonly instances: PartInstance[];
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

function createCutSheet(
  { sheetIndex, layout }: Pick<CutSheet, "sheetIndex" | "layout">,
  getSteps: () => CutStep[],
  buildInstances: () => PartInstance[],
): CutSheet {
  const getInstances = once(buildInstances);
  return {
    sheetIndex,
    layout,
    // A sheet that needs no cut is marked as cut 1.
    cutCount: Math.max(1, layout.cuts.length),
    get steps() {
      return getSteps();
    },
    get instances() {
      return getInstances();
    },
  };
}

function listInstances(
  { sheetIndex, layout, steps }: CutSheet,
  { firstInstances, setLabels }: SheetNumbering,
  recut: Recut | undefined,
): PartInstance[] {
  const nextInstances = new Map(firstInstances);
  return steps.flatMap(({ placementIndices }, stepIndex) =>
    placementIndices.map((placementIndex) => {
      const { part, rotated, bounds } = layout.placedParts[placementIndex];
      const instance = nextInstances.get(part.id) ?? 0;
      nextInstances.set(part.id, instance + 1);
      return {
        // A replacement is numbered like the spoiled instance.
        part: recut ? { ...part, qty: recut.qty } : part,
        instance: recut ? recut.instance : instance,
        rotated,
        bounds,
        sheetIndex,
        placementIndex,
        stepIndex,
        setLabel: recut ? recut.setLabel : setLabels.get(placementIndex),
      };
    }),
  );
}

/** Returns the physical sheets of a run in cut order, so that `sheetIndex` is the array index. */
export const buildCutSheets = weakMapMemoize(
  (content: RunContent): CutSheet[] => {
    const { snapshot, recut } = content;
    const layouts = resolveLayouts(content);
    const getNumberings = once(() => numberSheets(layouts));

    return layouts.flatMap((layout) => {
      const getSteps = once(() => buildCutSteps(layout, snapshot.cutType));
      return Array.from({ length: layout.count }, (_, copyIndex) => {
        const sheetIndex = layout.firstSheetIndex + copyIndex;
        const sheet: CutSheet = createCutSheet(
          { sheetIndex, layout },
          getSteps,
          () => listInstances(sheet, getNumberings()[sheetIndex], recut),
        );
        return sheet;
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
    const { sheetIndex, layout } = sheet;
    if (!keptSheetIndices.has(sheetIndex))
      return { sheetIndex, layout, cutCount: 0, steps: [], instances: [] };
    return createCutSheet(
      sheet,
      () => sheet.steps,
      () =>
        sheet.instances.map((instance) => ({
          ...instance,
          isOutdated: outdatedPartIds.has(instance.part.id),
        })),
    );
  });
}

/** Returns false for a sheet that a continuation has replaced. */
export function isActiveSheet({ cutCount }: CutSheet): boolean {
  return cutCount > 0;
}
