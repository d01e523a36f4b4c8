import { describe, expect, it } from "vitest";
import { runContentSchema } from "../records/runContent";
import { createLayout, createRunContent } from "../test/runFactories";
import { buildRunContent } from "./buildRunContent";

describe("buildRunContent", () => {
  it("builds exactly the fields of the stored format", () => {
    const content = createRunContent();

    expect(runContentSchema.parse(content)).toEqual(content);
  });

  it("rejects overlapping parts", () => {
    expect(() => createLayout({ placements: [{}, { x: 20 }] })).toThrow(
      /overlap/,
    );
  });

  it("rejects a solution that loses parts", () => {
    const { snapshot } = createRunContent();

    expect(() =>
      buildRunContent(snapshot, { patterns: [], unplacedParts: [] }),
    ).toThrow(/partCount/);
  });
});
