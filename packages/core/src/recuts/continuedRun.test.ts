import { uniq } from "es-toolkit/array/uniq";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { buildCsvFile } from "../exports/csv/csvFile";
import { buildDxfFile } from "../exports/dxf/dxfFile";
import { buildCuttingReport } from "../exports/report/cuttingReport";
import { listLabels } from "../labels/listLabels";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { formatSheetName } from "../runs/formatFigures";
import { computeRunFigures } from "../runs/runFigures";
import { createExportSource, listTexts } from "../test/exportFactories";
import { createShelfInputs, createShelfRun } from "../test/recutFactories";
import { createStripContent } from "../test/workshopFactories";
import { getKeptContent, resolveContinuedLayouts } from "./continuedRun";

const content = createStripContent({ sheetCount: 4, partCount: 1 });
const continuation = { keptSheetIndices: [0, 3], outdatedPartIds: [] };
const source = createExportSource({ content, continuation });

describe("a run of four identical sheets whose middle two were replaced", () => {
  it("shows the replaced sheets as their own layout", () => {
    expect(
      resolveContinuedLayouts(source).map((layout) => [
        formatSheetName(layout),
        layout.isReplaced,
      ]),
    ).toEqual([
      ["Sheet 1", false],
      ["Sheets 2–3", true],
      ["Sheet 4", false],
    ]);
  });

  it("labels the kept instances with their original numbers", () => {
    expect(
      listLabels(source, "", null).map(
        ({ partInstance }) => partInstance.instance,
      ),
    ).toEqual([0, 3]);
  });

  it("has no label for an outdated part", () => {
    const outdatedPartIds = [content.snapshot.parts[0].id];

    expect(
      listLabels(
        { ...source, continuation: { ...continuation, outdatedPartIds } },
        "",
        null,
      ),
    ).toEqual([]);
  });

  it("reports only the kept sheets", () => {
    const texts = runToCompletion(
      buildCuttingReport(source, "a4"),
    ).pages.flatMap(listTexts);

    expect(texts.join("\n").match(/Sheets? \S+ of 4/g)).toEqual([
      "Sheet 1 of 4",
      "Sheet 4 of 4",
    ]);
  });

  it("has a DXF of only the kept sheets", () => {
    expect(
      Object.keys(unzipSync(runToCompletion(buildDxfFile(source)).bytes)),
    ).toEqual([
      expect.stringMatching(/sheet.1/),
      expect.stringMatching(/sheet.4/),
    ]);
  });

  it.each([
    ["parts", "Quantity", ["2"]],
    ["placements", "Sheet", ["1", "4"]],
    ["cuts", "Sheet", ["1", "4"]],
  ])("lists only the kept %s in a CSV", (kind, heading, expectedValues) => {
    const { data } = Papa.parse(
      strFromU8(runToCompletion(buildCsvFile(source, kind)).bytes),
      {
        header: true,
        skipEmptyLines: true,
      },
    );

    expect(uniq(data.map((row) => row[heading]))).toEqual(expectedValues);
  });
});

it("needs no band for an outdated part", () => {
  const inputs = createShelfInputs({
    bandEdges: { ...NO_BAND_EDGES, top: PROJECT_BAND_ID },
  });

  const keptContent = getKeptContent({
    content: createShelfRun(inputs).content,
    continuation: {
      keptSheetIndices: [0],
      outdatedPartIds: [inputs.parts[0].id],
    },
  });

  expect(computeRunFigures(keptContent).bandLengthMm).toBe(0);
});
