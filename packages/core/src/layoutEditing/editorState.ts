import { dequal } from "dequal";
import type { Point } from "../shapes/outline";
import type { DraftSheet } from "./draftSheet";
import {
  canRotateGroup,
  moveGroup,
  type PlacementGroup,
  rotateGroup,
} from "./placementGroup";
import {
  type GroupLocation,
  replaceGroup,
  swapGroups,
  type TransferTarget,
  transferGroup,
} from "./sheetEdits";

interface Draft {
  sheets: readonly DraftSheet[];
  /** The visible sheet. */
  sheetIndex: number;
  selectedGroup: PlacementGroup | null;
}

/** Both drafts are kept, so that undo and redo each show the sheet that they change. */
interface Edit {
  before: Draft;
  after: Draft;
}

type EditorMode =
  | { kind: "idle" }
  | { kind: "dragging"; group: PlacementGroup; position: Point }
  | ({ kind: "swapping" } & GroupLocation)
  | { kind: "rotationBlocked"; group: PlacementGroup };

export interface EditorState {
  draft: Draft;
  undoStack: readonly Edit[];
  redoStack: readonly Edit[];
  mode: EditorMode;
}

/** `group` is on the visible sheet. The first `swap` selects a group and the second exchanges the two. */
type GroupAction = { group: PlacementGroup } & (
  | { type: "select" | "rotate" | "swap" | "startDrag" }
  | { type: "move"; position: Point }
  | { type: "transfer"; target: TransferTarget }
);

export type EditorAction =
  | GroupAction
  | { type: "previewDrag" | "drop"; position: Point }
  | { type: "showSheet"; sheetIndex: number }
  | { type: "deselect" | "undo" | "redo" };

const IDLE_MODE: EditorMode = { kind: "idle" };

export function createEditorState(
  sheets: readonly DraftSheet[],
  sheetIndex: number,
): EditorState {
  return {
    draft: { sheets, sheetIndex, selectedGroup: null },
    undoStack: [],
    redoStack: [],
    mode: IDLE_MODE,
  };
}

function selectGroup(
  state: EditorState,
  selectedGroup: PlacementGroup | null,
  mode = IDLE_MODE,
): EditorState {
  return { ...state, draft: { ...state.draft, selectedGroup }, mode };
}

/** Records an undo step and selects the edited group, which is the last one on its sheet. */
function commitEdit(
  { draft, undoStack }: EditorState,
  sheets: readonly DraftSheet[],
  sheetIndex = draft.sheetIndex,
): EditorState {
  const after = {
    sheets,
    sheetIndex,
    selectedGroup: sheets[sheetIndex].groups.at(-1) ?? null,
  };
  return {
    draft: after,
    undoStack: [...undoStack, { before: draft, after }],
    redoStack: [],
    mode: IDLE_MODE,
  };
}

function applyMove(
  state: EditorState,
  location: GroupLocation,
  position: Point,
): EditorState {
  const movedGroup = moveGroup(location.group, position);
  return dequal(movedGroup.bounds, location.group.bounds)
    ? selectGroup(state, location.group)
    : commitEdit(state, replaceGroup(state.draft.sheets, location, movedGroup));
}

function applyRotation(
  state: EditorState,
  location: GroupLocation,
): EditorState {
  const { sheets } = state.draft;
  const { group, sheetIndex } = location;
  const { stock } = sheets[sheetIndex];
  return canRotateGroup(group, stock)
    ? commitEdit(
        state,
        replaceGroup(sheets, location, rotateGroup(group, stock)),
      )
    : selectGroup(state, group, { kind: "rotationBlocked", group });
}

function applySwap(state: EditorState, location: GroupLocation): EditorState {
  const { draft, mode } = state;
  if (mode.kind !== "swapping")
    return selectGroup(state, location.group, {
      kind: "swapping",
      ...location,
    });

  const isSameGroup =
    mode.group === location.group && mode.sheetIndex === location.sheetIndex;
  return isSameGroup
    ? selectGroup(state, location.group)
    : commitEdit(state, swapGroups(draft.sheets, mode, location));
}

function applyGroupAction(
  state: EditorState,
  action: GroupAction,
): EditorState {
  const { sheets, sheetIndex } = state.draft;
  const { group } = action;
  // A gesture can start before the UI thread has received the result of the previous one.
  if (!sheets[sheetIndex].groups.includes(group)) return state;

  const location = { sheetIndex, group };
  switch (action.type) {
    case "select":
      return selectGroup(state, group);
    case "startDrag":
      return selectGroup(state, group, {
        kind: "dragging",
        group,
        position: group.bounds,
      });
    case "move":
      return applyMove(state, location, action.position);
    case "rotate":
      return applyRotation(state, location);
    case "swap":
      return applySwap(state, location);
    case "transfer":
      return commitEdit(
        state,
        transferGroup(sheets, location, action.target),
        action.target.sheetIndex,
      );
  }
}

/** A pending swap continues on another sheet of the same material. */
function showSheet(state: EditorState, sheetIndex: number): EditorState {
  const {
    mode,
    draft: { sheets },
  } = state;
  const continuesSwap =
    mode.kind === "swapping" &&
    sheets[mode.sheetIndex].stock.materialKey ===
      sheets[sheetIndex].stock.materialKey;
  return {
    ...state,
    draft: { sheets, sheetIndex, selectedGroup: null },
    mode: continuesSwap ? mode : IDLE_MODE,
  };
}

function undoEdit(state: EditorState): EditorState {
  const edit = state.undoStack.at(-1);
  if (!edit) return state;
  return {
    draft: edit.before,
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, edit],
    mode: IDLE_MODE,
  };
}

function redoEdit(state: EditorState): EditorState {
  const edit = state.redoStack.at(-1);
  if (!edit) return state;
  return {
    draft: edit.after,
    undoStack: [...state.undoStack, edit],
    redoStack: state.redoStack.slice(0, -1),
    mode: IDLE_MODE,
  };
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { mode } = state;
  switch (action.type) {
    case "previewDrag":
      return mode.kind === "dragging"
        ? { ...state, mode: { ...mode, position: action.position } }
        : state;
    case "drop":
      return mode.kind === "dragging"
        ? applyGroupAction(state, {
            type: "move",
            group: mode.group,
            position: action.position,
          })
        : state;
    case "showSheet":
      return showSheet(state, action.sheetIndex);
    case "deselect":
      return selectGroup(state, null);
    case "undo":
      return undoEdit(state);
    case "redo":
      return redoEdit(state);
    default:
      return applyGroupAction(state, action);
  }
}
