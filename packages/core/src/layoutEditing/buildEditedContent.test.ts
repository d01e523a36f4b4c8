import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { buildRunContent, SOLVER_VERSION } from "../runs/buildRunContent";
import { createDraft, movePart } from "../test/draftFactories";
import { buildEditedContent } from "./buildEditedContent";
import { mergeSheets } from "./draftSheet";
import { transferGroup } from "./sheetEdits";

const { content: PARENT_CONTENT, sheets: SHEETS } = createDraft({
  sheetCount: 3,
  sheet: { qty: 3 },
});
const [{ cuts: PARENT_CUTS }] = PARENT_CONTENT.layouts;
const EDITED_SHEETS = movePart(SHEETS, "Shelf", { x: 1800, y: 10 });

function buildContent({
  parentContent = PARENT_CONTENT,
  sheets = EDITED_SHEETS,
  cutType = "guillotine",
} = {}) {
  return runToCompletion(buildEditedContent(parentContent, sheets, cutType));
}

describe("buildEditedContent", () => {
  it("reuses the cuts of the unchanged sheets", () => {
    expect(buildContent().layouts[1].cuts).toBe(PARENT_CUTS);
  });

  it.each(["guillotine", "nested"])(
    "equals planning every sheet as %s",
    (cutType) => {
      expect(buildContent({ cutType })).toEqual(
        buildRunContent(
          { ...PARENT_CONTENT.snapshot, cutType },
          { patterns: mergeSheets(EDITED_SHEETS), unplacedParts: [] },
        ),
      );
    },
  );

  it("reuses no cuts of another solverVersion", () => {
    const parentContent = {
      ...PARENT_CONTENT,
      solverVersion: SOLVER_VERSION + 1,
    };

    expect(buildContent({ parentContent }).layouts[1].cuts).not.toBe(
      PARENT_CUTS,
    );
  });

  it("rejects unchanged sheets that lack a part instance", () => {
    expect(() => buildContent({ sheets: SHEETS.slice(1) })).toThrow(
      /"partCount"/,
    );
  });

  it("rejects more sheets than are in stock", () => {
    const [{ stock, groups }] = SHEETS;
    const [group] = groups;
    const sheets = transferGroup(
      SHEETS,
      { sheetIndex: 0, group },
      { sheetIndex: 3, group, stock },
    );

    expect(() => buildContent({ sheets })).toThrow(/"stockCount"/);
  });
});
