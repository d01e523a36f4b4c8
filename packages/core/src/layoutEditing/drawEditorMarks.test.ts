import { describe, expect, it } from "vitest";
import { fitDiagram } from "../diagram/buildDiagram";
import { createDraft, movePart } from "../test/draftFactories";
import { listTexts } from "../test/exportFactories";
import { LIGHT_PALETTE } from "../theme/palette";
import { convertSheetToLayout } from "./draftSheet";
import { drawEditorMarks, type EditorMarks } from "./drawEditorMarks";
import { createEditorState } from "./editorState";
import { findProblems } from "./findProblems";
import { getSheetFeedback } from "./sheetFeedback";

const DRAFT = createDraft();
const SHEETS = movePart(DRAFT.sheets, "Door", { x: 500, y: 100 });
const [, DOOR_GROUP] = SHEETS[0].groups;

function drawCollision(overrides: Partial<EditorMarks> = {}) {
  const layout = convertSheetToLayout(SHEETS[0], 0);
  const viewport = { x: 0, y: 0, w: 374, h: 540 };
  const view = {
    layout,
    viewport,
    palette: LIGHT_PALETTE,
    transform: fitDiagram(layout.stock.bounds, viewport, true),
  };
  const feedback = getSheetFeedback(
    DRAFT.job,
    createEditorState(SHEETS, 0),
    findProblems(DRAFT.job, SHEETS, 0),
  );
  return drawEditorMarks(
    view,
    { ...feedback, detachedGroups: [], selectedGroup: null, ...overrides },
    "mm",
  );
}

describe("drawEditorMarks", () => {
  it("labels the free position and the colliding part", () => {
    expect(listTexts(drawCollision())).toEqual(["Fits", "here", "B", "!"]);
  });

  it("omits the label of a free position that the part covers", () => {
    const freeBounds = { ...DOOR_GROUP.bounds, x: DOOR_GROUP.bounds.x + 10 };

    expect(listTexts(drawCollision({ freeBounds }))).toEqual(["B", "!"]);
  });

  it("outlines the other part without a fill", () => {
    const outlines = drawCollision().filter(
      (primitive) =>
        primitive.kind === "path" &&
        primitive.stroke === LIGHT_PALETTE.error &&
        primitive.strokeWidth === 2,
    );

    expect(outlines.map(({ fill }) => fill)).toEqual([
      undefined,
      LIGHT_PALETTE.errorSurface,
    ]);
  });

  it("omits the dragged part", () => {
    const drag = { origin: DOOR_GROUP, preview: DOOR_GROUP };

    expect(
      listTexts(drawCollision({ drag, detachedGroups: [DOOR_GROUP] })),
    ).toEqual(["Fits", "here"]);
  });
});
