import { describe, expect, it } from "vitest";
import { buildOutline } from "./buildOutline";
import { SHAPES } from "./catalog";
import { flattenOutline } from "./outline";
import { fitOutline, placeOutline } from "./placeOutline";
import { getSampleGeometry } from "./shape";
import { createGeometry } from "./test/factories";
import { measureSignedArea } from "./test/measureOutline";

const rectangle = buildOutline(createGeometry("Rectangle", 600, 400));
const wedge = buildOutline(createGeometry("Wedge", 600, 400));
const rotatedTarget = { x: 10, y: 20, w: 400, h: 600 };

describe("placeOutline", () => {
  it("scales and translates to the target", () => {
    const outline = placeOutline(wedge, { x: 10, y: 20, w: 60, h: 40 });

    expect(flattenOutline(outline)).toEqual([
      { x: 10, y: 20 },
      { x: 70, y: 60 },
      { x: 10, y: 60 },
    ]);
  });

  it("moves the top edge to the right side in one quarter turn", () => {
    const { segments } = placeOutline(rectangle, rotatedTarget, 1);

    expect(segments[0]).toMatchObject({
      edge: "top",
      start: { x: 410, y: 20 },
      end: { x: 410, y: 620 },
    });
  });

  it.each([-1, 0, 1, 2, 3])(
    "does not mirror in %i quarter turns",
    (quarterTurnCount) => {
      expect(
        measureSignedArea(placeOutline(wedge, rotatedTarget, quarterTurnCount)),
      ).toBeGreaterThan(0);
    },
  );

  it("adds the turns of successive placements", () => {
    const outline = placeOutline(
      placeOutline(wedge, rotatedTarget, 1),
      wedge.bounds,
      1,
    );

    expect(outline).toEqual(placeOutline(wedge, wedge.bounds, 2));
  });

  it.each(SHAPES)("rotates every point of $name rigidly", (shape) => {
    const outline = buildOutline(getSampleGeometry(shape));
    const { w, h } = outline.bounds;

    const rotatedOutline = placeOutline(outline, { x: 0, y: 0, w: h, h: w }, 1);

    expect(flattenOutline(rotatedOutline)).toEqual(
      flattenOutline(outline).map(({ x, y }) => ({
        x: expect.closeTo(h - y, 6),
        y: expect.closeTo(x, 6),
      })),
    );
  });
});

describe("fitOutline", () => {
  it("centres the outline and keeps its proportions", () => {
    expect(fitOutline(rectangle, { x: 0, y: 0, w: 60, h: 60 }).bounds).toEqual({
      x: 0,
      y: 10,
      w: 60,
      h: 40,
    });
  });
});
