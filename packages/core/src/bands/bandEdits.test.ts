import { describe, expect, it } from "vitest";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { createBandedInputs } from "../test/bandFactories";
import {
  findRecentBandId,
  listSelectableBands,
  replaceBands,
} from "./bandEdits";
import { mapEdges } from "./mapEdges";

const DELETED = { deletedAt: "2027-01-08T12:00:00.000Z" };

describe("replaceBands", () => {
  it("changes only the edges that have a band", () => {
    expect(
      replaceBands(
        [{ ...NO_BAND_EDGES, top: PROJECT_BAND_ID }, NO_BAND_EDGES],
        "oak",
      ),
    ).toEqual([{ ...NO_BAND_EDGES, top: "oak" }, NO_BAND_EDGES]);
  });

  it("bands every edge when none has a band", () => {
    expect(replaceBands([NO_BAND_EDGES], "oak")).toEqual([
      mapEdges(() => "oak"),
    ]);
  });
});

describe("findRecentBandId", () => {
  it("continues with the band of the last banded part", () => {
    const inputs = createBandedInputs();

    expect(findRecentBandId(inputs)).toBe(inputs.bands[0].id);
  });

  it.each([
    ["no part uses the library", { part: { bandEdges: NO_BAND_EDGES } }],
    ["the last band is deleted", { band: DELETED }],
  ])("returns the project's band when %s", (_description, spec) => {
    expect(findRecentBandId(createBandedInputs(spec))).toBe(PROJECT_BAND_ID);
  });
});

describe("listSelectableBands", () => {
  const { bands } = createBandedInputs({ band: DELETED });

  it("omits a deleted band", () => {
    expect(listSelectableBands(bands)).toEqual([]);
  });

  it("keeps a deleted band that is selected", () => {
    expect(listSelectableBands(bands, bands[0].id)).toEqual(bands);
  });
});
