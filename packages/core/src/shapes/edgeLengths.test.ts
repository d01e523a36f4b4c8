import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { createPart } from "../test/factories";
import { getBandLengthMm, getEdgeLengthsMm } from "./edgeLengths";
import { createGeometry } from "./test/factories";

const { PI, asin, sqrt } = Math;

/** Ramanujan's second approximation. */
function getEllipsePerimeter(radiusX: number, radiusY: number) {
  const h = ((radiusX - radiusY) / (radiusX + radiusY)) ** 2;
  return PI * (radiusX + radiusY) * (1 + (3 * h) / (10 + sqrt(4 - 3 * h)));
}

describe("getEdgeLengthsMm", () => {
  // The expected lengths are in the order top, right, bottom, left.
  it.each([
    ["Rectangle", 600, 400, {}, [600, 400, 600, 400]],
    [
      "Rounded corners",
      600,
      400,
      { radiusMm: 50 },
      [500 + 50 * PI, 300, 500 + 50 * PI, 300],
    ],
    [
      "Chamfered corner",
      600,
      400,
      { cutAMm: 30, cutBMm: 40 },
      [620, 360, 600, 400],
    ],
    [
      "Coved corner",
      600,
      400,
      { radiusMm: 100 },
      [500 + 50 * PI, 300, 600, 400],
    ],
    ["L shape", 860, 860, { legAMm: 540, legBMm: 480 }, [1240, 480, 860, 860]],
    ["Circle", 400, 400, {}, [100 * PI, 100 * PI, 100 * PI, 100 * PI]],
    ["Quarter circle", 250, 250, {}, [125 * PI, 0, 250, 250]],
    ["Quarter ring", 600, 600, { ringMm: 200 }, [300 * PI, 200, 200 * PI, 200]],
    ["Arch", 600, 900, {}, [300 * PI, 600, 600, 600]],
    [
      "Gothic arch",
      600,
      900,
      { riseMm: 300 * sqrt(3) },
      [400 * PI, 900 - 300 * sqrt(3), 600, 900 - 300 * sqrt(3)],
    ],
    ["Circle segment", 800, 200, {}, [1000 * asin(0.8), 0, 800, 0]],
    ["Sector", 600, 600, {}, [200 * PI, 600, 0, 600]],
    ["Racetrack", 1000, 400, {}, [600, 200 * PI, 600, 200 * PI]],
    [
      "Half ellipse",
      1200,
      200,
      {},
      [getEllipsePerimeter(600, 200) / 2, 0, 1200, 0],
    ],
    ["Triangle", 600, 400, { apexMm: 300 }, [0, 500, 600, 500]],
    ["Wedge", 400, 300, {}, [500, 0, 400, 300]],
  ])(
    "follows the outline of: %s",
    (name, lengthMm, widthMm, shapeParams, expectedLengthsMm) => {
      const { top, right, bottom, left } = getEdgeLengthsMm(
        createGeometry(name, lengthMm, widthMm, shapeParams),
      );

      expect([top, right, bottom, left]).toEqual(
        expectedLengthsMm.map((expectedMm) => expect.closeTo(expectedMm, 3)),
      );
    },
  );
});

describe("getBandLengthMm", () => {
  const bandEdges = {
    ...NO_BAND_EDGES,
    top: PROJECT_BAND_ID,
    bottom: PROJECT_BAND_ID,
  };

  it("is 0 without banded edges", () => {
    expect(getBandLengthMm(createPart())).toBe(0);
  });

  it("is twice the length when both long edges of a rectangle are banded", () => {
    expect(getBandLengthMm(createPart({ lengthMm: 600, bandEdges }))).toBe(
      1200,
    );
  });

  it("measures a curved edge along its arc", () => {
    const part = createPart({
      ...createGeometry("Half circle", 600, 300),
      bandEdges,
    });

    expect(getBandLengthMm(part)).toBeCloseTo(300 * PI + 600, 3);
  });
});
