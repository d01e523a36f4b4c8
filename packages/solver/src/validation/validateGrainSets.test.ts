import { describe, expect, it } from "vitest";
import { createPlacedJob, createSetMembers } from "../test/factories";
import { validateLayout } from "./validateLayout";

const FIRST_MEMBER = [200, 0, 200, 400];

/** The first two rectangles are the members of a set. The kerf is 4 mm. */
function listViolationKinds(rectangles, direction = "endToEnd") {
  const { job, patterns } = createPlacedJob(rectangles, { kerfMm: 4 });
  const parts = [
    ...createSetMembers(job.parts.slice(0, 2), direction),
    ...job.parts.slice(2),
  ];
  return validateLayout({ ...job, parts }, { patterns, unplacedParts: [] }).map(
    ({ kind }) => kind,
  );
}

describe("a grain-matched set", () => {
  it.each([
    ["endToEnd", [404, 0, 150, 400]],
    ["sideBySide", [200, 404, 200, 300]],
  ])("is valid %s, one kerf apart", (direction, secondMember) => {
    expect(listViolationKinds([FIRST_MEMBER, secondMember], direction)).toEqual(
      [],
    );
  });

  it.each([
    ["more than one kerf apart", [405, 0, 150, 400]],
    ["misaligned", [404, 1, 150, 400]],
    ["in reverse order", [46, 0, 150, 400]],
    ["in the other direction", [200, 404, 150, 400]],
  ])("is broken when its members are %s", (_description, secondMember) => {
    expect(listViolationKinds([FIRST_MEMBER, secondMember])).toEqual([
      "brokenSet",
    ]);
  });

  it("reserves the space beside a narrower member", () => {
    expect(
      listViolationKinds([
        FIRST_MEMBER,
        [404, 0, 150, 200],
        [404, 204, 100, 100],
      ]),
    ).toEqual(["overlap"]);
  });
});
