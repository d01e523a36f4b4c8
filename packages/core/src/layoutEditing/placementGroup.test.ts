import { describe, expect, it } from "vitest";
import { createDraft } from "../test/draftFactories";
import { listPlacedParts } from "./draftSheet";
import { moveGroup, rotateGroup } from "./placementGroup";

const [SHEET] = createDraft().sheets;
const PAIR = {
  placedParts: listPlacedParts(SHEET),
  bounds: { x: 10, y: 10, w: 904, h: 400 },
};

describe("moveGroup", () => {
  it("moves all placements by the same distance", () => {
    expect(moveGroup(PAIR, { x: 110, y: 60 }).placedParts).toMatchObject([
      { bounds: { x: 110, y: 60 } },
      { bounds: { x: 714, y: 60 } },
    ]);
  });

  it("removes floating-point error", () => {
    expect(moveGroup(PAIR, { x: 100.1 + 200.2, y: 10 }).bounds.x).toBe(300.3);
  });
});

describe("rotateGroup", () => {
  it("keeps the placements in order and one kerf apart", () => {
    expect(rotateGroup(PAIR, SHEET.stock).placedParts).toMatchObject([
      { rotated: true, bounds: { x: 10, y: 10, w: 400, h: 600 } },
      { rotated: true, bounds: { x: 10, y: 614, w: 400, h: 300 } },
    ]);
  });

  it("stays inside the trim", () => {
    const group = moveGroup(PAIR, { x: 10, y: 810 });

    expect(rotateGroup(group, SHEET.stock).bounds).toEqual({
      x: 10,
      y: 306,
      w: 400,
      h: 904,
    });
  });
});
