import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createSizeResolver } from "../bands/partSizes";
import { runToCompletion } from "../documents/resumable";
import { buildCsvFile } from "../exports/csv/csvFile";
import { PROJECT_BAND_ID } from "../records/part";
import { createBandedInputs } from "../test/bandFactories";
import { createExportSource } from "../test/exportFactories";
import { createBand } from "../test/factories";
import { createRunContent } from "../test/runFactories";
import { buildImportValues } from "./importChanges";
import { matchBands, suggestBandDraft } from "./matchBands";
import { importContent } from "./test/importSteps";

const BANDS = [
  createBand({ id: "thickOak" }),
  createBand({ id: "thinOak", thicknessMm: 0.8 }),
  createBand({ id: "white", name: "W1000 white", thicknessMm: 1 }),
];

function importFirstPart(content, bands) {
  const { parts } = importContent(content);
  const plan = {
    parts,
    materials: [],
    bands: matchBands(parts, bands),
    replacesParts: false,
  };
  const [part] = runToCompletion(buildImportValues(plan, randomUUID)).parts;
  return { ...part, ...createSizeResolver({ sheets: [], bands })(part) };
}

describe("matchBands", () => {
  it.each([
    ["Oak ABS · 2 mm", "thickOak"],
    ["2mm abs oak", "thickOak"],
    ["ABS Oak 22x0,8", "thinOak"],
    ["Oak ABS (0.8 mm x 23 mm)", "thinOak"],
    ["White W1000", "white"],
    ["Oak ABS", PROJECT_BAND_ID],
    ["Dark oak ABS 2 mm", PROJECT_BAND_ID],
    ["W1100 white", PROJECT_BAND_ID],
    ["W1000 white 2 mm", PROJECT_BAND_ID],
    ["Yes", PROJECT_BAND_ID],
  ])("matches %j to %s", (text, bandId) => {
    const { parts } = importContent(`Length,Width,Top band\n597,400,"${text}"`);

    expect(matchBands(parts, BANDS)).toMatchObject([{ bandId }]);
  });
});

describe("suggestBandDraft", () => {
  it("separates an exported band's name from its thickness", () => {
    expect(suggestBandDraft("Oak ABS · 0.8 mm")).toEqual({
      name: "Oak ABS",
      thicknessMm: 0.8,
    });
  });
});

describe("an imported size", () => {
  it.each([
    ["Length,Width", 398],
    ["Finished length,Finished width", 398],
    ["Cut length,Cut width", 400],
  ])("under %j is cut %d wide", (headings, widthMm) => {
    expect(
      importFirstPart(`${headings},Top band\n597,400,Oak ABS 2mm`, BANDS)
        .cutSize,
    ).toEqual({ lengthMm: 597, widthMm });
  });
});

describe("an exported part list", () => {
  const inputs = createBandedInputs();
  const exportParts = (unit) =>
    runToCompletion(
      buildCsvFile(
        createExportSource({ content: createRunContent(inputs), unit }),
        "parts",
      ),
    ).bytes;

  it.each(["mm", "cm", "in"])(
    "imports back from %s with its bands and both sizes",
    (unit) => {
      expect(importFirstPart(exportParts(unit), inputs.bands)).toMatchObject({
        bandEdges: inputs.parts[0].bandEdges,
        thicknessMm: 18,
        qty: 2,
        cutSize: { lengthMm: 593, widthMm: 396 },
        finishedSize: { lengthMm: 597, widthMm: 400 },
      });
    },
  );

  it("keeps its cut sizes in a workspace without its bands", () => {
    expect(importFirstPart(exportParts("mm"), []).cutSize).toEqual({
      lengthMm: 593,
      widthMm: 396,
    });
  });
});
