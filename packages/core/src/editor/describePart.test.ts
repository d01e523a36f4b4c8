import { expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { createPart } from "../test/factories";
import { describePartOptions } from "./describePart";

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
])("summarizes options as %s", (expected, overrides) => {
  expect(describePartOptions(createPart(overrides))).toBe(expected);
});
