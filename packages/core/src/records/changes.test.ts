import { describe, expect, it } from "vitest";
import { createPart } from "../test/factories";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from "./changes";
import { getPartCollection } from "./collections";
import { partValuesSchema } from "./part";

const PARTS = getPartCollection("project-id");
const part = createPart();

describe("record changes", () => {
  it("leaves metadata out of a create", () => {
    expect(buildCreateChange(PARTS, "copy-id", part).changedValues).toEqual(
      partValuesSchema.parse(part),
    );
  });

  it("includes only differing fields in an update", () => {
    const values = {
      qty: 9,
      name: part.name,
      bandEdges: { ...part.bandEdges },
    };
    expect(buildUpdateChange(PARTS, part, values).changedValues).toEqual({
      qty: 9,
    });
  });

  it("sends coupled fields together", () => {
    expect(
      buildUpdateChange(PARTS, part, { thicknessMm: 6 }).changedValues,
    ).toEqual({ material: "Birch", thicknessMm: 6 });
  });

  it("sends the whole record as the previous values of a delete", () => {
    expect(buildDeleteChange(PARTS, part, new Date()).previousValues).toEqual(
      partValuesSchema.parse(part),
    );
  });
});
