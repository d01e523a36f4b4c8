import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { mapEdges } from "../bands/mapEdges";
import { buildOutline } from "./buildOutline";
import { SHAPES } from "./catalog";
import { offsetOutline } from "./offsetOutline";
import { getDistance } from "./outline";
import { arcTo, lineTo, traceSegments } from "./pathCommands";
import { getSampleGeometry } from "./shape";

const BOUNDS = { x: 0, y: 0, w: 400, h: 300 };
const NO_OFFSETS = mapEdges(() => 0);

function createOutline(commands) {
  return {
    bounds: BOUNDS,
    segments: traceSegments({
      bottom: [lineTo(0, 300)],
      left: [lineTo(0, 0)],
      ...commands,
    }),
  };
}

function createRoundedOutline(radius) {
  return createOutline({
    top: [lineTo(400 - radius, 0), arcTo(400, radius, radius)],
    right: [lineTo(400, 300)],
  });
}

describe("offsetOutline", () => {
  it("moves a slope along its normal", () => {
    const triangle = createOutline({ top: [lineTo(400, 300)], right: [] });

    expect(
      offsetOutline(triangle, { ...NO_OFFSETS, top: -2.4 }).bounds,
    ).toMatchObject({ w: expect.closeTo(396), h: expect.closeTo(297) });
  });

  it("moves the inner corner of an L by the full offset", () => {
    const outline = createOutline({
      top: [lineTo(200, 0), lineTo(200, 100), lineTo(400, 100)],
      right: [lineTo(400, 300)],
    });

    expect(
      offsetOutline(
        outline,
        mapEdges(() => -2),
      ).segments[1].end,
    ).toEqual({ x: expect.closeTo(198), y: expect.closeTo(102) });
  });

  it("keeps a rounded corner circular", () => {
    expect(
      offsetOutline(
        createRoundedOutline(50),
        mapEdges(() => -2),
      ).segments[1],
    ).toMatchObject({ radiusX: 48, radiusY: 48 });
  });

  it("makes a corner square when the offset consumes its radius", () => {
    expect(
      offsetOutline(
        createRoundedOutline(2),
        mapEdges(() => -2),
      ).segments,
    ).toHaveLength(4);
  });

  it("bevels a sharp tip instead of extending it", () => {
    const wedge = createOutline({ top: [lineTo(9000, 300)], right: [] });

    expect(
      offsetOutline(
        wedge,
        mapEdges(() => 2),
      ).bounds.w,
    ).toBeLessThan(9005);
  });

  it("returns null when the offset consumes the shape", () => {
    expect(
      offsetOutline(
        createRoundedOutline(50),
        mapEdges(() => -160),
      ),
    ).toBeNull();
  });

  describe.each(SHAPES)("of $name", (shape) => {
    const outline = buildOutline(getSampleGeometry(shape));

    function assertForAllOffsets(checkOutline) {
      const offset = fc.constantFrom(-2, -0.4, 0, 1.5, 3);
      fc.assert(
        fc.property(fc.record(mapEdges(() => offset)), (offsetsMm) =>
          checkOutline(offsetOutline(outline, offsetsMm)),
        ),
        { numRuns: 60, seed: 1 },
      );
    }

    it("is closed", () => {
      assertForAllOffsets(({ segments }) => {
        const gapsMm = segments.map(({ start }, index) =>
          getDistance(segments.at(index - 1).end, start),
        );
        expect(Math.max(...gapsMm)).toBeLessThan(0.001);
      });
    });

    it.each([-2, 2])(
      "changes both sides in the direction of an offset of %d",
      (offsetMm) => {
        const { bounds } = offsetOutline(
          outline,
          mapEdges(() => offsetMm),
        );

        expect((bounds.w - outline.bounds.w) / offsetMm).toBeGreaterThan(0.99);
        expect((bounds.h - outline.bounds.h) / offsetMm).toBeGreaterThan(0.99);
      },
    );
  });
});
