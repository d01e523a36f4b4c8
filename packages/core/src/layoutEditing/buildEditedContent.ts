import { createPatternPlanner } from "@sheetwright/solver/cutPlan/buildCutPlan";
import type { CutType, CuttingJob } from "@sheetwright/solver/model/job";
import type { Pattern, SheetLayout } from "@sheetwright/solver/model/layout";
import {
  mapResumably,
  type Resumable,
  scaleProgress,
} from "../documents/resumable";
import type { RunContent } from "../records/runContent";
import { buildJob } from "../runs/buildJob";
import {
  assembleRunContent,
  assertValidLayoutInSteps,
  SOLVER_VERSION,
} from "../runs/buildRunContent";
import { type DraftSheet, getPatternKey, mergeSheets } from "./draftSheet";

const VALIDATION_PROGRESS = 0.7;

/** Returns the layouts of `parentContent` whose cuts and offcuts also hold for `cutType`, by pattern key. */
function indexReusableLayouts(
  { solverVersion, snapshot, layouts }: RunContent,
  cutType: CutType,
): Map<string, SheetLayout> {
  if (solverVersion !== SOLVER_VERSION || snapshot.cutType !== cutType)
    return new Map();
  return new Map(layouts.map((layout) => [getPatternKey(layout), layout]));
}

function planChangedPatterns(
  job: CuttingJob,
  patterns: readonly Pattern[],
  parentContent: RunContent,
): Resumable<SheetLayout[]> {
  const parentLayouts = indexReusableLayouts(parentContent, job.cutType);
  const planPattern = createPatternPlanner(job);
  return mapResumably(patterns, (pattern, patternIndex) => {
    const parentLayout = parentLayouts.get(getPatternKey(pattern));
    return parentLayout
      ? { ...parentLayout, count: pattern.count }
      : planPattern(pattern, patternIndex);
  });
}

/**
 * Builds the content of an edited run. It validates the whole layout, and plans the cuts of only the
 * changed sheets. Throws a RangeError when `sheets` is not a valid layout for `cutType`.
 */
export function* buildEditedContent(
  parentContent: RunContent,
  sheets: readonly DraftSheet[],
  cutType: CutType,
): Resumable<RunContent> {
  const { unplacedParts, recut } = parentContent;
  const snapshot = { ...parentContent.snapshot, cutType };
  const job = buildJob(snapshot);
  const patterns = mergeSheets(sheets);
  yield* scaleProgress(
    assertValidLayoutInSteps(job, { patterns, unplacedParts }),
    0,
    VALIDATION_PROGRESS,
  );
  const layouts = yield* scaleProgress(
    planChangedPatterns(job, patterns, parentContent),
    VALIDATION_PROGRESS,
    1,
  );

  const content = {
    ...parentContent,
    ...assembleRunContent(snapshot, { patterns: layouts, unplacedParts }),
  };
  const isOnNewSheet = content.snapshot.remnants.length === 0;
  return recut && isOnNewSheet
    ? { ...content, recut: { ...recut, offcut: null } }
    : content;
}
