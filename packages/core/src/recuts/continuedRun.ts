import { sumBy } from "@sheetwright/solver/collections";
import type { SheetLayout } from "@sheetwright/solver/model/layout";
import { range } from "es-toolkit/math/range";
import { NO_BAND_EDGES } from "../records/part";
import type {
  Continuation,
  RunContent,
  RunSnapshot,
} from "../records/runContent";
import { type ResolvedLayout, resolveLayouts } from "../runs/resolveLayouts";
import {
  applyContinuation,
  buildCutSheets,
  type CutSheet,
  isActiveSheet,
} from "../workshop/cutSheets";

export interface ContinuedRun {
  content: RunContent;
  /** From the run that has replaced the unstarted sheets of `content`, if there is one. */
  continuation?: Continuation;
}

/** Splits repeated layouts so that the sheets of each are all kept or all replaced. */
function splitLayouts(
  layouts: readonly SheetLayout[],
  keptIndices: ReadonlySet<number>,
): SheetLayout[] {
  const splitList: SheetLayout[] = [];
  let sheetIndex = 0;
  for (const layout of layouts) {
    for (let copyIndex = 0; copyIndex < layout.count; copyIndex++) {
      const startsRange =
        copyIndex === 0 ||
        keptIndices.has(sheetIndex) !== keptIndices.has(sheetIndex - 1);
      if (startsRange) splitList.push({ ...layout, count: 0 });
      splitList[splitList.length - 1].count += 1;
      sheetIndex += 1;
    }
  }
  return splitList;
}

/** Returns the same physical sheets with split layouts, and with the outdated parts named as such and without bands. */
function annotateContent({ content, continuation }: ContinuedRun): RunContent {
  if (!continuation) return content;
  const outdatedIds = new Set(continuation.outdatedPartIds);
  const parts = content.snapshot.parts.map((part) =>
    outdatedIds.has(part.id)
      ? { ...part, name: "No longer needed", bandEdges: NO_BAND_EDGES }
      : part,
  );
  return {
    ...content,
    snapshot: { ...content.snapshot, parts },
    layouts: splitLayouts(
      content.layouts,
      new Set(continuation.keptSheetIndices),
    ),
  };
}

/** Returns all layouts of `run`, with `isReplaced` set. */
export function resolveContinuedLayouts(run: ContinuedRun): ResolvedLayout[] {
  const keptIndices =
    run.continuation && new Set(run.continuation.keptSheetIndices);
  return resolveLayouts(annotateContent(run)).map((layout) => ({
    ...layout,
    isReplaced: keptIndices?.has(layout.firstSheetIndex) === false,
  }));
}

/** The layouts keep their sheet numbers. */
export function listKeptLayouts(run: ContinuedRun): ResolvedLayout[] {
  return resolveContinuedLayouts(run).filter(({ isReplaced }) => !isReplaced);
}

/** The sheets keep their indices and their instance numbers. */
export function listKeptSheets(run: ContinuedRun): CutSheet[] {
  return applyContinuation(
    buildCutSheets(annotateContent(run)),
    run.continuation,
  ).filter(isActiveSheet);
}

/** Returns `snapshot` with only the instances that are on `layouts` or in `unplacedParts`. */
function restrictParts(
  snapshot: RunSnapshot,
  { layouts, unplacedParts }: Pick<RunContent, "layouts" | "unplacedParts">,
): RunSnapshot {
  const partCounts = new Map(
    unplacedParts.map(({ partId, qty }) => [partId, qty]),
  );
  for (const { placements, count } of layouts) {
    for (const { partId } of placements)
      partCounts.set(partId, (partCounts.get(partId) ?? 0) + count);
  }
  const parts = snapshot.parts
    .map((part) => ({ ...part, qty: partCounts.get(part.id) ?? 0 }))
    .filter(({ qty }) => qty > 0);
  return { ...snapshot, parts };
}

/** Returns only the kept sheets and the parts on them, for totals. It numbers the sheets differently. */
export function getKeptContent(run: ContinuedRun): RunContent {
  if (!run.continuation) return run.content;
  const content = annotateContent(run);
  const solution = { layouts: listKeptLayouts(run), unplacedParts: [] };
  return {
    ...content,
    ...solution,
    snapshot: restrictParts(content.snapshot, solution),
  };
}

/** Returns the continuation that holds the sheets outside `keptSheetIndices` unchanged. */
export function getRemainingContent(
  content: RunContent,
  keptSheetIndices: number[],
): RunContent {
  const { snapshot, unplacedParts } = content;
  const keptIndices = new Set(keptSheetIndices);
  const keptPatterns = resolveLayouts(content).map(
    ({ stockSheetId, firstSheetIndex, count }) => ({
      stockSheetId,
      count: range(firstSheetIndex, firstSheetIndex + count).filter((index) =>
        keptIndices.has(index),
      ).length,
    }),
  );
  const layouts = content.layouts
    .map((layout, index) => ({
      ...layout,
      count: layout.count - keptPatterns[index].count,
    }))
    .filter(({ count }) => count > 0);
  const sheets = snapshot.sheets.map((sheet) => {
    const keptCount = sumBy(keptPatterns, ({ stockSheetId, count }) =>
      stockSheetId === sheet.id ? count : 0,
    );
    return { ...sheet, qty: sheet.qty && sheet.qty - keptCount };
  });
  const remnants = snapshot.remnants.filter(({ id }) =>
    layouts.some(({ remnantId }) => remnantId === id),
  );

  return {
    ...content,
    snapshot: restrictParts(
      { ...snapshot, sheets, remnants },
      { layouts, unplacedParts },
    ),
    layouts,
    continuation: { keptSheetIndices, outdatedPartIds: [] },
    // The `snapshot` of a continuation lacks the parts of the runs before it.
    projectSnapshot: content.continuation ? content.projectSnapshot : snapshot,
  };
}
