import { describe, expect, it } from "vitest";
import type { Point } from "../shapes/outline";
import {
  createDraft,
  DOOR,
  movePart,
  PINWHEEL_GAP,
  PINWHEEL_PARTS,
  SHELF,
} from "../test/draftFactories";
import { describeProblem } from "./describeProblem";
import { findProblems } from "./findProblems";

function describeMove(
  partName: string,
  position: Point,
  { job, sheets } = createDraft(),
) {
  return findProblems(job, movePart(sheets, partName, position), 0).map(
    (problem) => describeProblem(problem, sheets[0].stock, "mm"),
  );
}

describe("the problems of a move", () => {
  it.each([
    [
      "Door overlaps Shelf",
      "Move it to free space to save.",
      { x: 500, y: 10 },
    ],
    [
      "Door is too close to Shelf",
      "Leave 4 mm for the blade.",
      { x: 612, y: 10 },
    ],
    [
      "Door is in the edge trim",
      "Move it 6 mm inwards to save.",
      { x: 614, y: 4 },
    ],
    [
      "Door is off the sheet",
      "Move it 70 mm inwards to save.",
      { x: 2200, y: 10 },
    ],
  ])("reports: %s", (title, message, position) => {
    expect(describeMove("Door", position)).toEqual([{ title, message }]);
  });

  it("names an overlap before the trim", () => {
    expect(describeMove("Door", { x: 500, y: 9 })).toMatchObject([
      { title: "Door overlaps Shelf" },
      { title: "Door is in the edge trim" },
    ]);
  });

  it("is empty in free space", () => {
    expect(describeMove("Door", { x: 1000, y: 500 })).toEqual([]);
  });

  it.each([
    ["Door", "Shelf overlaps Door"],
    ["Shelf", "Shelf overlaps another Shelf"],
    ["", "Shelf overlaps Part B"],
    ["Door of the tall cabinet beside the window", "Shelf overlaps Part B"],
  ])(
    "names the moved part first when the other is called '%s'",
    (name, title) => {
      const draft = createDraft({ parts: [SHELF, { ...DOOR, name }] });

      expect(describeMove("Shelf", DOOR, draft)).toMatchObject([{ title }]);
    },
  );

  it.each([
    ["guillotine", [{ title: "These parts can’t be cut edge to edge" }]],
    ["nested", []],
  ] as const)(
    "checks interlocked parts for %s cutting",
    (cutType, expectedProblems) => {
      const draft = createDraft({
        project: { cutType },
        parts: PINWHEEL_PARTS,
      });

      expect(describeMove("Back", PINWHEEL_GAP, draft)).toMatchObject(
        expectedProblems,
      );
    },
  );

  it("reports a multi-stage layout that needs a fourth stage", () => {
    const draft = createDraft({
      project: { cutType: "multistage" },
      parts: [
        { name: "Side", lengthMm: 600, widthMm: 1200, x: 10, y: 10 },
        { name: "Top", lengthMm: 1800, widthMm: 400, x: 614, y: 10 },
        { ...SHELF, x: 614, y: 414 },
        { ...DOOR, x: 1218, y: 414 },
      ],
    });

    expect(describeMove("Door", { x: 1218, y: 500 }, draft)).toMatchObject([
      { title: expect.stringMatching(/needs a fourth stage$/) },
    ]);
  });
});
