import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Point } from "../shapes/outline";
import { createDraft, DOOR, getGroup, movePart } from "../test/draftFactories";
import { computeDragFrame, type Drag } from "./dragFrame";
import { findProblems } from "./findProblems";
import { findNextStop } from "./snapping";

const { job, sheets } = createDraft();
const DOOR_DRAG: Drag = {
  stock: sheets[0].stock,
  startBounds: getGroup(sheets[0], "Door").bounds,
  obstacles: [getGroup(sheets[0], "Shelf").bounds],
  unit: "mm",
  snapRangeMm: 40,
};

function dragDoor({ x, y }: Point, overrides: Partial<Drag> = {}) {
  return computeDragFrame(
    { ...DOOR_DRAG, ...overrides },
    { x: x - DOOR.x, y: y - DOOR.y },
  );
}

describe("snapping", () => {
  it.each([
    ["to one kerf from a neighbour", { x: 640, y: 200 }, { x: 614, y: 200 }],
    ["out of a slight overlap", { x: 590, y: 200 }, { x: 614, y: 200 }],
    ["to the trim", { x: 2100, y: 830 }, { x: 2130, y: 810 }],
    ["flush with a neighbour's edge", { x: 330, y: 430 }, { x: 310, y: 414 }],
    ["to nothing in open space", { x: 1000.4, y: 500.6 }, { x: 1000, y: 501 }],
  ])("snaps %s", (_, position, expectedPosition) => {
    expect(dragDoor(position).bounds).toMatchObject(expectedPosition);
  });

  it("skips a nearer stop that collides with another part", () => {
    const obstacles = [
      ...DOOR_DRAG.obstacles,
      { x: 10, y: 414, w: 603, h: 400 },
    ];

    expect(dragDoor({ x: 612, y: 200 }, { obstacles }).bounds.x).toBe(617);
  });

  it("is off with a range of 0", () => {
    expect(
      dragDoor({ x: 620, y: 15 }, { snapRangeMm: 0 }).bounds,
    ).toMatchObject({ x: 620, y: 15 });
  });

  it("rounds to 1/16 in an inch project", () => {
    expect(
      dragDoor({ x: 1016.5, y: 500 }, { unit: "in" }).bounds.x,
    ).toBeCloseTo(40 * 25.4, 6);
  });
});

describe("collisions", () => {
  it("keeps its key while the part stays on the same obstacle", () => {
    expect(dragDoor({ x: 500, y: 300 }).collisionKey).toBe(
      dragDoor({ x: 200, y: 100 }).collisionKey,
    );
  });

  it("keeps the center of the part on the sheet", () => {
    expect(dragDoor({ x: 9000, y: -9000 }).bounds).toMatchObject({
      x: 2290,
      y: -200,
    });
  });

  it("agrees with validateLayout", () => {
    const coordinate = fc
      .tuple(
        fc.constantFrom(0, 10, 414, 614, 810, 2130),
        fc.integer({ min: -5, max: 5 }),
      )
      .map(([edge, offset]) => edge + offset);

    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        fc.constantFrom(0, 40),
        fc.constantFrom("mm", "in"),
        (x, y, snapRangeMm, unit) => {
          const { bounds, collisionKey } = dragDoor(
            { x, y },
            { snapRangeMm, unit },
          );
          const problems = findProblems(
            job,
            movePart(sheets, "Door", bounds),
            0,
          );
          expect(collisionKey !== null).toBe(problems.length > 0);
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe("findNextStop", () => {
  it.each([
    ["y", 1, { x: 614, y: 414 }],
    ["x", 1, { x: 2130, y: 10 }],
    ["x", -1, { x: 310, y: 10 }],
    ["y", -1, null],
  ] as const)(
    "steps along %s in direction %i",
    (axis, direction, expectedPosition) => {
      expect(
        findNextStop(DOOR_DRAG.startBounds, axis, direction, DOOR_DRAG),
      ).toEqual(expectedPosition);
    },
  );
});
