import {
  createJob,
  createJobPart,
  createJobRemnant,
  createJobSheet,
} from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { getShapeByName } from "../shapes/test/factories";
import { jobSchema } from "./jobSchema";

function listIssuePaths(overrides) {
  const { error } = jobSchema.safeParse(createJob(overrides));
  return error?.issues.map(({ path }) => path.join(".")) ?? [];
}

function createParts(quantities) {
  return quantities.map((qty, index) =>
    createJobPart({ id: `p${index}`, qty }),
  );
}

describe("jobSchema", () => {
  it("fills in the defaults of a minimal job", () => {
    const job = jobSchema.parse({
      sheets: [{ id: "s1", lengthMm: 2440, widthMm: 1220, kerfMm: 4 }],
      parts: [{ id: "p1", lengthMm: 600, widthMm: 400 }],
    });
    const unspecified = { material: "", thicknessMm: null };
    const { grainSet, ...part } = createJobPart({ ...unspecified, qty: 1 });
    expect(job).toMatchObject(
      createJob({
        useRemnants: false,
        sheets: [
          createJobSheet({ ...unspecified, trimMm: 0, pricePerSheet: null }),
        ],
        parts: [part],
      }),
    );
  });

  it("drops unknown keys", () => {
    const input = createJob({
      note: "Kitchen",
      parts: [createJobPart({ sku: "D-1" })],
    });
    expect(jobSchema.parse(input)).toEqual(jobSchema.parse(createJob()));
  });

  it.each([
    ["lengthMm", 10_001],
    ["widthMm", 0],
    ["kerfMm", 21],
    ["kerfMm", undefined],
    ["trimMm", 610],
    ["edgeTrimsMm", { top: 1000, bottom: 220, left: 0, right: 0 }],
    ["grain", "diagonal"],
  ])("rejects a sheet with %s = %j", (key, value) => {
    expect(
      listIssuePaths({ sheets: [createJobSheet({ [key]: value })] }),
    ).toContain(`sheets.0.${key}`);
  });

  it.each([
    ["parts.0.bandEdges.top", { bandEdges: { top: "unknown" } }],
    ["parts.0.shapeParams.unknown", { shapeParams: { unknown: 1 } }],
    ["parts.0", { widthMm: 4, bandEdges: { top: "abs", bottom: "abs" } }],
  ])("reports %s for a part with %j", (expectedPath, overrides) => {
    const bands = [{ id: "abs", thicknessMm: 2 }];

    expect(
      listIssuePaths({ bands, parts: [createJobPart(overrides)] }),
    ).toEqual([expectedPath]);
  });

  it("names a shape parameter that is too large for the part", () => {
    const shape = getShapeByName("L shape");
    const [key] = Object.keys(shape.parameters);
    const part = createJobPart({
      shapeId: shape.id,
      shapeParams: { [key]: 9_000 },
    });

    expect(listIssuePaths({ parts: [part] })).toEqual([
      `parts.0.shapeParams.${key}`,
    ]);
  });

  it.each([
    ["qty", 0],
    ["qty", 1.5],
    ["qty", 10_000],
    ["lengthMm", "600"],
    ["material", "Oak"],
  ])("rejects a part with %s = %j", (key, value) => {
    expect(
      listIssuePaths({ parts: [createJobPart({ [key]: value })] }),
    ).toEqual([`parts.0.${key}`]);
  });

  it("rejects a duplicate ID", () => {
    expect(
      listIssuePaths({ parts: [createJobPart(), createJobPart()] }),
    ).toEqual(["parts.1.id"]);
  });

  it("rejects a part without a thickness when its material has two", () => {
    const sheets = [
      createJobSheet(),
      createJobSheet({ id: "s2", thicknessMm: 6 }),
    ];
    expect(
      listIssuePaths({ sheets, parts: [createJobPart({ thicknessMm: null })] }),
    ).toEqual(["parts.0.material"]);
  });

  it("rejects a part that fits no sheet", () => {
    expect(
      listIssuePaths({ parts: [createJobPart({ lengthMm: 2421 })] }),
    ).toEqual(["parts.0"]);
  });

  it("accepts a part that fits only a remnant", () => {
    expect(
      listIssuePaths({
        parts: [createJobPart({ lengthMm: 3000 })],
        remnants: [createJobRemnant({ lengthMm: 3000 })],
      }),
    ).toEqual([]);
  });

  it("accepts 20,000 instances", () => {
    expect(listIssuePaths({ parts: createParts([9_999, 9_999, 2]) })).toEqual(
      [],
    );
  });

  it("rejects 20,001 instances", () => {
    expect(listIssuePaths({ parts: createParts([9_999, 9_999, 3]) })).toEqual([
      "parts",
    ]);
  });
});
