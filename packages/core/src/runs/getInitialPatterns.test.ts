import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { createRunContent } from "../test/runFactories";
import { buildJob } from "./buildJob";
import { getInitialPatterns } from "./getInitialPatterns";

describe("getInitialPatterns", () => {
  it("returns the placements of a run of the same job", () => {
    const content = createRunContent();

    expect(
      runToCompletion(getInitialPatterns(buildJob(content.snapshot), content)),
    ).toMatchObject([{ placements: content.layouts[0].placements }]);
  });

  it("returns nothing when equal parts have new IDs", () => {
    const job = buildJob(createRunContent().snapshot);

    expect(
      runToCompletion(getInitialPatterns(job, createRunContent())),
    ).toBeUndefined();
  });
});
