import {
  createDraftSheets,
  type DraftSheet,
  listChangedIndices,
} from "@sheetwright/core/layoutEditing/draftSheet";
import {
  createEditorState,
  type EditorAction,
  type EditorState,
  reduceEditorState,
} from "@sheetwright/core/layoutEditing/editorState";
import {
  findProblems,
  type LayoutProblem,
} from "@sheetwright/core/layoutEditing/findProblems";
import {
  getSheetFeedback,
  type SheetFeedback,
} from "@sheetwright/core/layoutEditing/sheetFeedback";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { buildJob } from "@sheetwright/core/runs/buildJob";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import { type Dispatch, useMemo, useReducer, useState } from "react";

export interface LayoutEditor extends EditorState {
  job: CuttingJob;
  unit: LengthUnit;
  /** The visible sheet. */
  sheet: DraftSheet;
  feedback: SheetFeedback;
  /** The problems of all sheets. They do not change during a drag. */
  draftProblems: LayoutProblem[];
  hasChanges: boolean;
  dispatch: Dispatch<EditorAction>;
}

export function useLayoutEditor(
  content: RunContent,
  unit: LengthUnit,
  initialSheetIndex: number,
): LayoutEditor {
  const [job] = useState(() => buildJob(content.snapshot));
  const [initialSheets] = useState(() => createDraftSheets(content));
  const [state, dispatch] = useReducer(
    reduceEditorState,
    createEditorState(initialSheets, initialSheetIndex),
  );
  const { sheets, sheetIndex } = state.draft;

  const changedIndices = useMemo(
    () => listChangedIndices(sheets, initialSheets),
    [sheets, initialSheets],
  );
  const draftProblems = useMemo(
    () => changedIndices.flatMap((index) => findProblems(job, sheets, index)),
    [job, sheets, changedIndices],
  );
  const feedback = useMemo(
    () => getSheetFeedback(job, state, draftProblems),
    [job, state, draftProblems],
  );

  return {
    ...state,
    job,
    unit,
    sheet: sheets[sheetIndex],
    feedback,
    draftProblems,
    hasChanges: changedIndices.length > 0,
    dispatch,
  };
}
