import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { buildCuttingReport } from "../exports/report/cuttingReport";
import { drawLabel } from "../labels/drawLabel";
import { listLabels } from "../labels/listLabels";
import { createBandedInputs } from "../test/bandFactories";
import { createExportSource, listTexts } from "../test/exportFactories";
import { createRunContent } from "../test/runFactories";
import { buildCutSheets } from "../workshop/cutSheets";

const content = createRunContent(
  createBandedInputs({ part: { groupName: "Sink base", qty: 1 } }),
);
const source = createExportSource({ content, hasWatermark: true });
const [sheet] = buildCutSheets(content);

describe("a banded part", () => {
  it("has both sizes and its group on its label", () => {
    const [label] = listLabels(source, "https://sheetwright.example", null);

    expect(
      listTexts(drawLabel(label, source, { x: 0, y: 0, w: 189, h: 72 })),
    ).toEqual(
      expect.arrayContaining([
        "593 × 396",
        "Finished 597 × 400",
        "Sink base",
        "Sheet 1 · 1 of 1 · Sheetwright Free",
      ]),
    );
  });

  it("sets the fence to its cut size", () => {
    expect(sheet.steps.map(({ fence }) => fence?.distanceMm)).toEqual(
      expect.arrayContaining([593, 396]),
    );
  });

  it.each(["Finished 597 × 400", "Oak ABS · 2 mm", "1.99 m net", "2.19 m"])(
    "puts %j in the cutting report",
    (text) => {
      expect(
        JSON.stringify(runToCompletion(buildCuttingReport(source, "a4"))),
      ).toContain(text);
    },
  );
});
