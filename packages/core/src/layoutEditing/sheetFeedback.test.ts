import { describe, expect, it } from "vitest";
import type { Point } from "../shapes/outline";
import {
  createDraft,
  getGroup,
  movePart,
  PINWHEEL_PARTS,
} from "../test/draftFactories";
import { createEditorState } from "./editorState";
import { findProblems } from "./findProblems";
import { getSheetFeedback } from "./sheetFeedback";

function getDragFeedback(
  partName: string,
  position: Point,
  { job, sheets } = createDraft(),
) {
  const mode = {
    kind: "dragging",
    group: getGroup(sheets[0], partName),
    position,
  } as const;
  return getSheetFeedback(job, { ...createEditorState(sheets, 0), mode }, []);
}

describe("getSheetFeedback", () => {
  it("reports a collision before the drop", () => {
    expect(getDragFeedback("Door", { x: 50, y: 300 }).problems).toMatchObject([
      { kind: "overlap" },
    ]);
  });

  it("suggests the nearest free position", () => {
    expect(getDragFeedback("Door", { x: 50, y: 300 }).freeBounds).toEqual({
      x: 50,
      y: 414,
      w: 300,
      h: 400,
    });
  });

  it("suggests nothing in free space", () => {
    expect(getDragFeedback("Door", { x: 1000, y: 500 }).freeBounds).toBeNull();
  });

  it("skips a free position that cannot be sawn", () => {
    const draft = createDraft({ parts: PINWHEEL_PARTS });
    const position = { x: 10, y: 400 };

    const { freeBounds } = getDragFeedback("Back", position, draft);

    expect(
      findProblems(
        draft.job,
        movePart(draft.sheets, "Back", freeBounds ?? position),
        0,
      ),
    ).toEqual([]);
  });
});
