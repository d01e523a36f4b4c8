import { describe, expect, it } from "vitest";
import { createDraft, DOOR, getGroup, SHELF } from "../test/draftFactories";
import { describeBlockedRotation, formatGroupName } from "./describeProblem";
import {
  createEditorState,
  type EditorAction,
  reduceEditorState,
} from "./editorState";

const SHEETS = createDraft({
  sheetCount: 2,
  parts: [SHELF, DOOR, { ...DOOR, name: "Rail", x: 2130, y: 810 }],
}).sheets;
const [SHELF_GROUP, DOOR_GROUP, RAIL_GROUP] = SHEETS[0].groups;
const FREE_POSITION = { x: 1000, y: 500 };
const MOVE_DOOR: EditorAction = {
  type: "move",
  group: DOOR_GROUP,
  position: FREE_POSITION,
};
const SWAP_SHELF: EditorAction = { type: "swap", group: SHELF_GROUP };

function applyActions(actions: EditorAction[], sheets = SHEETS) {
  return actions.reduce(reduceEditorState, createEditorState(sheets, 0));
}

describe("moving", () => {
  it("selects the moved group", () => {
    expect(applyActions([MOVE_DOOR]).draft.selectedGroup?.bounds).toMatchObject(
      FREE_POSITION,
    );
  });

  it("changes no sheet before the drop", () => {
    const { draft } = applyActions([
      { type: "startDrag", group: DOOR_GROUP },
      { type: "previewDrag", position: FREE_POSITION },
    ]);

    expect(draft.sheets).toBe(SHEETS);
  });

  it("records no undo step for a drop at the start", () => {
    const { undoStack } = applyActions([
      { type: "startDrag", group: DOOR_GROUP },
      { type: "drop", position: DOOR },
    ]);

    expect(undoStack).toEqual([]);
  });

  it("ignores a group that an earlier edit has replaced", () => {
    expect(applyActions([MOVE_DOOR, MOVE_DOOR])).toEqual(
      applyActions([MOVE_DOOR]),
    );
  });
});

describe("rotating", () => {
  it("rotates a grain-locked part on a sheet without grain", () => {
    const { sheets } = createDraft({
      parts: [{ ...SHELF, grainLocked: true }],
    });

    const { draft } = applyActions(
      [{ type: "rotate", group: sheets[0].groups[0] }],
      sheets,
    );

    expect(draft.selectedGroup?.bounds).toMatchObject({ w: 400, h: 600 });
  });

  it.each([
    [{ grainLocked: true }, "Its grain must follow the sheet’s grain."],
    [{ rotationAllowed: false }, "Rotation is off for this part."],
  ])("is blocked by %o", (options, expectedMessage) => {
    const { sheets } = createDraft({
      sheet: { grain: "length" },
      parts: [{ ...SHELF, ...options }],
    });
    const [group] = sheets[0].groups;

    const state = applyActions([{ type: "rotate", group }], sheets);

    expect(state).toMatchObject({
      mode: { kind: "rotationBlocked" },
      draft: { sheets },
    });
    expect(describeBlockedRotation(group, sheets[0].stock).message).toBe(
      expectedMessage,
    );
  });
});

describe("swapping", () => {
  it("keeps neighbours of different sizes one kerf apart", () => {
    const [sheet] = applyActions([
      SWAP_SHELF,
      { type: "swap", group: DOOR_GROUP },
    ]).draft.sheets;

    expect(getGroup(sheet, "Door").bounds.x).toBe(10);
    expect(getGroup(sheet, "Shelf").bounds.x).toBe(314);
  });

  it("keeps the larger part inside the trim", () => {
    const [sheet] = applyActions([
      SWAP_SHELF,
      { type: "swap", group: RAIL_GROUP },
    ]).draft.sheets;

    expect(getGroup(sheet, "Shelf").bounds).toMatchObject({ x: 1830, y: 810 });
  });

  it("exchanges parts between two sheets", () => {
    const { draft } = applyActions([
      SWAP_SHELF,
      { type: "showSheet", sheetIndex: 1 },
      { type: "swap", group: RAIL_GROUP },
    ]);

    expect(
      draft.sheets.map(({ groups }) => groups.map(formatGroupName)),
    ).toEqual([
      ["Door", "Rail", "Rail"],
      ["Shelf", "Door", "Shelf"],
    ]);
  });

  it("ends without an edit on the same part", () => {
    expect(applyActions([SWAP_SHELF, SWAP_SHELF])).toMatchObject({
      mode: { kind: "idle" },
      undoStack: [],
    });
  });

  it("ends on a sheet of another material", () => {
    const [oakSheet] = createDraft({
      sheet: { material: "Oak" },
      parts: [{ ...SHELF, material: "Oak" }],
    }).sheets;

    const { mode } = applyActions(
      [SWAP_SHELF, { type: "showSheet", sheetIndex: 1 }],
      [SHEETS[0], oakSheet],
    );

    expect(mode.kind).toBe("idle");
  });
});

describe("history", () => {
  it("undoes an edit and shows its sheet", () => {
    const { draft } = applyActions([
      MOVE_DOOR,
      { type: "showSheet", sheetIndex: 1 },
      { type: "undo" },
    ]);

    expect(draft).toMatchObject({ sheets: SHEETS, sheetIndex: 0 });
  });

  it("redoes an edit and shows its sheet", () => {
    const { draft } = applyActions([
      MOVE_DOOR,
      { type: "showSheet", sheetIndex: 1 },
      { type: "undo" },
      { type: "redo" },
    ]);

    expect(draft).toEqual(applyActions([MOVE_DOOR]).draft);
  });

  it("discards the redo steps at the next edit", () => {
    const { redoStack } = applyActions([
      MOVE_DOOR,
      { type: "undo" },
      { type: "rotate", group: DOOR_GROUP },
    ]);

    expect(redoStack).toEqual([]);
  });
});
