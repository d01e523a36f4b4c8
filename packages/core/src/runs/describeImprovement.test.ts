import { describe, expect, it } from "vitest";
import { createRunContent } from "../test/runFactories";
import { describeImprovement } from "./describeImprovement";
import { computeRunFigures } from "./runFigures";

const current = computeRunFigures(createRunContent());

describe("describeImprovement", () => {
  it("gives the sheet count of the first layout", () => {
    expect(describeImprovement(undefined, current)).toBe("1 sheet");
  });

  it.each([
    [{ sheetsUsed: 2, totalCost: 100 }, "1 sheet"],
    [{ unplacedCount: 1 }, "More parts fit"],
    [{ totalCost: 60, cutCount: 99 }, "Lower cost"],
    [{ wasteAreaMm2: 9_000_000 }, "Less waste"],
    [{ largestOffcutAreaMm2: 0 }, "Larger offcut"],
    [{ cutCount: 99, cutLengthMm: 99_000 }, "Fewer cuts"],
    [{ cutLengthMm: 99_000 }, "Shorter cuts"],
    [{}, null],
  ])("describes the gain over %o as %s", (previous, expected) => {
    expect(describeImprovement({ ...current, ...previous }, current)).toBe(
      expected,
    );
  });
});
