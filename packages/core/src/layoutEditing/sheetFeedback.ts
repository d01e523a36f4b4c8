import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { removeGroups } from "./draftSheet";
import type { EditorState } from "./editorState";
import { findFreePosition } from "./findFreePosition";
import { findProblems, type LayoutProblem } from "./findProblems";
import { moveGroup, type PlacementGroup } from "./placementGroup";
import { replaceGroup } from "./sheetEdits";

/** What the editor reports about the visible sheet, a drag in progress included. */
export interface SheetFeedback {
  /** The first one is named. */
  problems: LayoutProblem[];
  /** The nearest free position for the group of the first problem. */
  freeBounds: Rectangle | null;
  /** The dragged group where it started and where it was last previewed. */
  drag: { origin: PlacementGroup; preview: PlacementGroup } | null;
}

/** `draftProblems` are the problems of all sheets of `draft`. */
export function getSheetFeedback(
  job: CuttingJob,
  { draft, mode }: EditorState,
  draftProblems: readonly LayoutProblem[],
): SheetFeedback {
  const { sheetIndex } = draft;
  const drag =
    mode.kind === "dragging"
      ? { origin: mode.group, preview: moveGroup(mode.group, mode.position) }
      : null;
  const sheets = drag
    ? replaceGroup(
        draft.sheets,
        { sheetIndex, group: drag.origin },
        drag.preview,
      )
    : draft.sheets;
  // A drag is previewed only when its collisions change, so the cut type is checked on the drop.
  const problems = drag
    ? findProblems({ ...job, cutType: "nested" }, sheets, sheetIndex)
    : draftProblems.filter((problem) => problem.sheetIndex === sheetIndex);
  if (problems.length === 0) return { problems, freeBounds: null, drag };

  const [{ group }] = problems;
  const freePosition = findFreePosition(
    removeGroups(sheets[sheetIndex], [group]),
    group,
    job,
  );
  return {
    problems,
    freeBounds: freePosition && { ...group.bounds, ...freePosition },
    drag,
  };
}
