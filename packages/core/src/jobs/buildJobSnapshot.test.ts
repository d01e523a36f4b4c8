import { createJob, createJobPart } from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { buildJobSnapshot } from "./buildJobSnapshot";
import { jobSchema } from "./jobSchema";

function buildPart(overrides) {
  const job = createJob({
    bands: [{ id: "abs", thicknessMm: 2 }],
    parts: [createJobPart(overrides)],
  });
  return buildJobSnapshot(jobSchema.parse(job)).parts[0];
}

describe("buildJobSnapshot", () => {
  it("names an unnamed part after its ID", () => {
    expect(buildPart({ id: "door" }).name).toBe("door");
  });

  it.each([
    [false, 593],
    [true, 597],
  ])(
    "with isCutSize %s, cuts a banded 597 mm door at %d mm",
    (isCutSize, expectedLengthMm) => {
      const part = buildPart({
        lengthMm: 597,
        isCutSize,
        bandEdges: { left: "abs", right: "abs" },
      });

      expect(part.lengthMm).toBe(expectedLengthMm);
    },
  );

  it("puts the project's band on the edges that are true", () => {
    const { bandEdges } = buildPart({ bandEdges: { top: true, left: false } });

    expect(bandEdges).toEqual({ ...NO_BAND_EDGES, top: PROJECT_BAND_ID });
  });
});
