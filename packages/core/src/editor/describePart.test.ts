import { expect, it } from "vitest";
import { mapEdges } from "../bands/mapEdges";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { createPart } from "../test/factories";
import { describePartOptions } from "./describePart";

const TRIANGLE_SHAPE_ID = 11;

it.each([
  ["Can rotate", {}],
  ["No rotation", { rotationAllowed: false }],
  [
    "1 edge banded · grain",
    {
      bandEdges: { ...NO_BAND_EDGES, top: PROJECT_BAND_ID },
      grainLocked: true,
    },
  ],
  [
    "Triangle · 3 edges banded · can rotate",
    { shapeId: TRIANGLE_SHAPE_ID, bandEdges: mapEdges(() => PROJECT_BAND_ID) },
  ],
])("summarizes options as %s", (expected, overrides) => {
  expect(describePartOptions(createPart(overrides))).toBe(expected);
});
