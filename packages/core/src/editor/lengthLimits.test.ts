import { describe, expect, it } from "vitest";
import { createPart } from "../test/factories";
import { createPartFormSchema, getPartFormValues } from "./partForm";
import {
  createSheetDraft,
  createSheetFormSchema,
  getSheetFormValues,
} from "./sheetForm";

describe("a range error", () => {
  it.each([
    ["mm", "10,000 mm"],
    ["cm", "1,000 cm"],
    ["in", '393 11/16"'],
  ])("states a part's maximum length in %s", (unit, limit) => {
    const { error } = createPartFormSchema(unit).safeParse({
      ...getPartFormValues(createPart(), unit),
      lengthMm: "20000",
    });

    expect(error.issues[0].message).toBe(`Length can be at most ${limit}.`);
  });

  it.each([
    ["cm", "2 cm"],
    ["in", '25/32"'],
  ])("states the maximum kerf in %s", (unit, limit) => {
    const draft = createSheetDraft(unit);

    const { error } = createSheetFormSchema(draft, unit).safeParse({
      ...getSheetFormValues(draft, unit),
      kerfMm: "3",
    });

    expect(error.issues[0].message).toBe(
      `Blade kerf must be between 0 and ${limit}.`,
    );
  });
});
