import { range } from "es-toolkit/math/range";
import { describe, expect, it } from "vitest";
import { formatFileName } from "../../documents/exportFile";
import { runToCompletion } from "../../documents/resumable";
import {
  createExportSource,
  createGridContent,
  listTexts,
} from "../../test/exportFactories";
import { getShortCode } from "../../text/shortCode";
import { buildCuttingReport } from "./cuttingReport";
import { listReportVolumes } from "./reportVolumes";

/** One volume holds 14 of these layouts. */
const CONTENT = createGridContent(17, 15, 10);
const SHEET_NUMBERS = range(1, 18);

function listSheetRanges(contentOverrides, continuation?) {
  const content = { ...CONTENT, ...contentOverrides };
  return listReportVolumes({ content, continuation }).map(
    ({ firstNumber, lastNumber }) => [firstNumber, lastNumber],
  );
}

describe("listReportVolumes", () => {
  it("keeps 90 sheets of six parts in one volume", () => {
    expect(listSheetRanges(createGridContent(90, 3, 2))).toEqual([[1, 90]]);
  });

  it("starts a volume at the layout that exceeds the limit", () => {
    expect(listSheetRanges({})).toEqual([
      [1, 14],
      [15, 17],
    ]);
  });

  it("counts identical sheets once", () => {
    const layouts = CONTENT.layouts.map((layout) => ({ ...layout, count: 10 }));

    expect(listSheetRanges({ layouts })).toEqual([
      [1, 140],
      [141, 170],
    ]);
  });

  it("gives a layout over the limit its own volume", () => {
    const [layout] = CONTENT.layouts;
    const longLayout = { ...layout, cuts: Array(6_000).fill(layout.cuts[0]) };

    expect(listSheetRanges({ layouts: [longLayout, layout] })).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });

  it("counts the unplaced parts towards the first volume", () => {
    const unplacedParts = CONTENT.snapshot.parts.map(({ id }) => ({
      partId: id,
      qty: 1,
    }));

    expect(listSheetRanges({ unplacedParts })).toEqual([
      [1, 7],
      [8, 17],
    ]);
  });

  it("leaves out the sheets that a continuation has replaced", () => {
    const continuation = { keptSheetIndices: [2, 16], outdatedPartIds: [] };

    expect(listSheetRanges({}, continuation)).toEqual([[3, 17]]);
  });

  it("has one volume for a run without layouts", () => {
    expect(listSheetRanges({ layouts: [] })).toHaveLength(1);
  });
});

describe("the volumes of a cutting report", () => {
  const source = createExportSource({
    content: CONTENT,
    projectName: "Kitchen ".repeat(10),
  });
  const documents = [0, 1].map((volumeIndex) =>
    runToCompletion(buildCuttingReport(source, "a4", volumeIndex)),
  );
  const volumeTexts = documents.map(({ pages }) => pages.flatMap(listTexts));
  const findTexts = (pattern) =>
    volumeTexts.flat().filter((text) => pattern.test(text));

  it("draw each sheet once, under the job's own number", () => {
    const diagramTitles = documents
      .flatMap(({ pages }) => pages.map(listTexts))
      .filter((texts) => texts.includes("Sheet yield"))
      .map((texts) => texts.find((text) => /^Sheet \d/.test(text)));

    expect(diagramTitles).toEqual(
      SHEET_NUMBERS.map((number) => `Sheet ${number} of 17`),
    );
  });

  it("list each layout once", () => {
    expect(findTexts(/^Sheet \d+$/)).toEqual(
      SHEET_NUMBERS.map((number) => `Sheet ${number}`),
    );
  });

  it("list each cut once", () => {
    expect(findTexts(/^(Trim|Rip|Cross)$/)).toHaveLength(
      CONTENT.layouts.flatMap(({ cuts }) => cuts).length,
    );
  });

  it("have the shopping list in the first only", () => {
    expect(volumeTexts.map((texts) => texts.includes("Shopping list"))).toEqual(
      [true, false],
    );
  });

  it("summarize the whole job in the first", () => {
    expect(volumeTexts[0]).toContain("17 layouts on 17 sheets");
  });

  it("name the volume on every page", () => {
    for (const page of documents[1].pages)
      expect(listTexts(page).join("|")).toContain("|Volume 2 of 2 · ");
  });

  it("keep their number in a truncated file name", () => {
    expect(formatFileName(documents[1].title, "pdf")).toContain(
      `${getShortCode(source.runId)} cutting report 2 of 2.pdf`,
    );
  });

  it("reject a volumeIndex past the last", () => {
    expect(() => runToCompletion(buildCuttingReport(source, "a4", 2))).toThrow(
      RangeError,
    );
  });
});
