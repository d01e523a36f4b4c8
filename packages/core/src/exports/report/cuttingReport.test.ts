import { describe, expect, it } from "vitest";
import { PAPER_SIZES } from "../../documents/paperSize";
import { runToCompletion } from "../../documents/resumable";
import {
  createExportSource,
  createGridContent,
  listTexts,
} from "../../test/exportFactories";
import { createPart, createProject, createSheet } from "../../test/factories";
import { createRunDriver, createShelfInputs } from "../../test/recutFactories";
import { createRunContent } from "../../test/runFactories";
import { createStripContent } from "../../test/workshopFactories";
import { getShortCode } from "../../text/shortCode";
import { formatSizeValue } from "../../units/formatLength";
import { buildCuttingReport } from "./cuttingReport";

function listPageTexts(overrides, paperSize = "a4") {
  return runToCompletion(
    buildCuttingReport(createExportSource(overrides), paperSize),
  ).pages.map(listTexts);
}

describe("buildCuttingReport", () => {
  it("starts with the sheets and band to buy", () => {
    const bandEdges = {
      top: "project",
      bottom: "project",
      left: null,
      right: null,
    };
    const content = createRunContent({
      parts: [createPart({ qty: 4, lengthMm: 600, bandEdges })],
    });

    const [summary] = listPageTexts({ content });

    expect(summary.join("|")).toContain(
      "Birch · 18 mm|2440 × 1220 mm|1 sheet|Edge band|4.80 m",
    );
  });

  it("prints identical sheets on one page", () => {
    const [, ...layoutPages] = listPageTexts({
      content: createStripContent({ sheetCount: 3 }),
    });

    expect(layoutPages).toEqual([
      expect.arrayContaining(["Sheets 1–3 of 3", "3 times"]),
    ]);
  });

  it("gives each cut its number, fence distance and freed part", () => {
    expect(listPageTexts()[1].join("|")).toContain(
      "5|Rip|400|Strip|6|Cross|600|A Shelf",
    );
  });

  it.each(["first cut along", "break-off 20 mm"])(
    "names the saw setting %j",
    (expectedText) => {
      const content = createRunContent({
        project: createProject({ firstCut: "along" }),
        sheets: [createSheet({ trimMm: 0, minBreakOffMm: 20 })],
      });

      expect(listPageTexts({ content }).flat().join("|")).toContain(
        expectedText,
      );
    },
  );

  it("shows inches as fractions", () => {
    const content = createRunContent({
      parts: [createPart({ lengthMm: 314.325, widthMm: 254 })],
    });

    expect(listPageTexts({ content, unit: "in" })[1]).toContain("12 3/8 × 10");
  });

  it("names a run with a provisional number by its code", () => {
    const source = createExportSource({ runNumber: null });

    expect(listPageTexts(source)[0].join("|")).toContain(
      `|Run ${getShortCode(source.runId)} · `,
    );
  });

  describe.each(PAPER_SIZES)(
    "with 150 different parts on a sheet, on %s",
    (paperSize) => {
      const content = createGridContent(1, 15, 10);

      it.each(["mm", "in"])(
        "has every size in %s on the diagram's page",
        (unit) => {
          const pageText = listPageTexts({ content, unit }, paperSize)[1].join(
            "|",
          );

          for (const { code, lengthMm, widthMm } of content.snapshot.parts) {
            expect(pageText).toContain(
              `|${code}|${formatSizeValue(lengthMm, widthMm, unit)}|`,
            );
          }
        },
      );

      it("continues the cut order to its last cut", () => {
        const kinds = listPageTexts({ content }, paperSize)
          .flat()
          .filter((text) => /^(Trim|Rip|Cross)$/.test(text));

        expect(kinds).toHaveLength(content.layouts[0].cuts.length);
      });
    },
  );
});

describe("the footer's totals", () => {
  function readSummaryText({ content }) {
    return listPageTexts({ content, workspaceName: null })[0].join("|");
  }

  it("are the whole job's for a calculated run", async () => {
    const driver = await createRunDriver();

    expect(readSummaryText(await driver.loadRun())).toContain(
      "Whole job: 2 sheets",
    );
  });

  it("are the rest of the job's for a continuation", async () => {
    const inputs = createShelfInputs();
    const driver = await createRunDriver({ inputs });
    await driver.markFirstCut();
    const continuation = await driver.saveContinuation(inputs);

    expect(readSummaryText(await continuation.loadRun())).toContain(
      "Rest of the job: 1 sheet",
    );
  });

  it("are the recut's for a recut", async () => {
    const recut = await (await createRunDriver()).saveRecut();

    expect(readSummaryText(await recut.loadRun())).toContain("Recut: 1 sheet");
  });
});
