import { describe, expect, it } from "vitest";
import { createStripContent } from "../test/workshopFactories";
import { buildCutSheets } from "../workshop/cutSheets";
import { expandLayouts } from "./expandLayouts";

describe("expandLayouts", () => {
  it("numbers the instances across physical sheets", () => {
    const layouts = expandLayouts(createStripContent({ sheetCount: 2 }));

    expect(
      layouts.map(({ placements }) =>
        placements.map(({ instance }) => instance),
      ),
    ).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it.each(["guillotine", "nested"])(
    "numbers a %s layout as its labels do, whatever the order of its placements",
    (cutType) => {
      const content = createStripContent({ sheetCount: 2, cutType });
      content.layouts[0].placements.reverse();

      expect(expandLayouts(content)).toMatchObject(
        buildCutSheets(content).map(({ instances }) => ({
          placements: instances.map(({ instance, bounds: { x, y } }) => ({
            instance,
            x,
            y,
          })),
        })),
      );
    },
  );
});
