import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { insetRectangle, overlapsRectangle } from "../diagram/rectangles";
import { runToCompletion } from "../documents/resumable";
import { NO_BAND_EDGES } from "../records/part";
import {
  createExportSource,
  createGridContent,
  createLabelFormat,
  createPartialSource,
  listTexts,
} from "../test/exportFactories";
import { createPart } from "../test/factories";
import { createRunContent } from "../test/runFactories";
import { createStripContent } from "../test/workshopFactories";
import { getShortCode } from "../text/shortCode";
import { buildCutSheets } from "../workshop/cutSheets";
import { drawLabel } from "./drawLabel";
import { buildLabelDocument, buildLabelTestPage } from "./labelDocument";
import { arrangeLabel } from "./labelLayout";
import { parseLabelUrl } from "./labelLink";
import {
  countLabelsPerPage,
  getLabelBounds,
  LABEL_STOCKS,
  listLabelBoxes,
  POINTS_PER_MM,
} from "./labelStocks";
import {
  countLabels,
  findPartInstance,
  LABEL_BATCH_SIZE,
  listLabels,
} from "./listLabels";

const SERVER_URL = "https://sheetwright.example";
const source = createExportSource({
  content: createStripContent({ sheetCount: 2 }),
});
const labels = listLabels(source, SERVER_URL, null);

describe("listLabels", () => {
  it("links each label to its own part instance", () => {
    const linkedInstances = labels.map(({ url }) =>
      findPartInstance(source.content, parseLabelUrl(url)),
    );

    expect(
      linkedInstances.map(({ sheetIndex, placementIndex }) => [
        sheetIndex,
        placementIndex,
      ]),
    ).toEqual([
      [0, 0],
      [0, 1],
      [1, 0],
      [1, 1],
    ]);
  });

  it("keeps the run's numbering for one sheet", () => {
    expect(listLabels(source, SERVER_URL, 1)).toEqual(labels.slice(2));
  });

  it("continues a batch that ends within a sheet in the next one", () => {
    const content = createGridContent(9, 10, 10);
    const gridSource = createExportSource({ content });

    const batches = [0, 1].map((batchIndex) =>
      listLabels(gridSource, SERVER_URL, null, batchIndex),
    );

    expect(batches.flat().map(({ partInstance }) => partInstance)).toEqual(
      buildCutSheets(content).flatMap(({ instances }) => instances),
    );
  });
});

describe("countLabels", () => {
  it.each([
    ["all sheets", source, null, 4],
    ["one sheet", source, 1, 2],
    ["a part and the notice of unplaced ones", createPartialSource(), null, 2],
  ])("counts %s", (_description, labelSource, sheetIndex, expectedCount) => {
    expect(countLabels(labelSource, sheetIndex)).toBe(expectedCount);
  });

  it("leaves out the parts that a continuation has planned again", () => {
    const content = createGridContent(1, 2, 2);
    const continuation = {
      keptSheetIndices: [0],
      outdatedPartIds: [content.snapshot.parts[0].id],
    };

    expect(
      countLabels(createExportSource({ content, continuation }), null),
    ).toBe(3);
  });
});

describe("parseLabelUrl", () => {
  it.each([
    "4006381333931",
    `${SERVER_URL}/invite/abc`,
    `${SERVER_URL}/label/../A/0`,
    `${SERVER_URL}/label/${randomUUID()}/a/0`,
    `${SERVER_URL}/label/${randomUUID()}/A/-1`,
  ])("rejects %#", (text) => {
    expect(parseLabelUrl(text)).toBeNull();
  });
});

describe("drawLabel", () => {
  function countLabelPaths(partOverrides) {
    const content = createRunContent({ parts: [createPart(partOverrides)] });
    const partSource = createExportSource({ content });
    const [label] = listLabels(partSource, SERVER_URL, null);
    return drawLabel(label, partSource, { x: 0, y: 0, w: 189, h: 72 }).filter(
      ({ kind }) => kind === "path",
    ).length;
  }

  it.each([
    ["a locked grain", { grainLocked: true }],
    ["a banded edge", { bandEdges: { ...NO_BAND_EDGES, top: "project" } }],
  ])("adds a path for %s", (_description, partOverrides) => {
    expect(countLabelPaths(partOverrides)).toBe(countLabelPaths({}) + 1);
  });
});

describe("buildLabelDocument", () => {
  it("prints the code, name, size, material, project and sheet", () => {
    const [page] = runToCompletion(
      buildLabelDocument(source, labels.slice(2, 3), createLabelFormat()),
    ).pages;

    expect(listTexts(page)).toEqual([
      "A",
      "Shelf",
      "600 × 400",
      "Birch 18 mm",
      `Kitchen · ${getShortCode(source.runId)}`,
      "Sheet 2 · 3 of 4",
    ]);
  });

  it("skips the used labels of the first page", () => {
    const { pages } = runToCompletion(
      buildLabelDocument(source, labels, createLabelFormat({ startIndex: 20 })),
    );

    expect(
      pages.map(
        (page) => listTexts(page).filter((text) => text === "Shelf").length,
      ),
    ).toEqual([1, 3]);
  });

  it("prints a roll as one page per label", () => {
    const document = runToCompletion(
      buildLabelDocument(
        source,
        labels,
        createLabelFormat({ stock: LABEL_STOCKS.dymo30252 }),
      ),
    );

    expect(document).toMatchObject({
      pageSize: { width: 252, height: 79 },
      pages: { length: 4 },
    });
  });

  it("refuses more than one batch", () => {
    expect(() =>
      runToCompletion(
        buildLabelDocument(
          source,
          Array(LABEL_BATCH_SIZE + 1).fill(labels[0]),
          createLabelFormat(),
        ),
      ),
    ).toThrow(RangeError);
  });
});

describe("listLabelBoxes", () => {
  it.each([
    ["avery5160", { x: 0, y: 0 }, 4.76, 12.7],
    ["avery5163", { x: 0, y: 0 }, 3.97, 12.7],
    ["averyL7160", { x: 0, y: 0 }, 7.2, 15.15],
    ["averyL7160", { x: 1.5, y: -2 }, 8.7, 13.15],
  ])(
    "starts %s with the offset %j at %d, %d mm",
    (stockId, offsetMm, expectedX, expectedY) => {
      const [{ x, y }] = listLabelBoxes(LABEL_STOCKS[stockId], offsetMm);

      expect([x / POINTS_PER_MM, y / POINTS_PER_MM]).toEqual([
        expect.closeTo(expectedX, 1),
        expect.closeTo(expectedY, 1),
      ]);
    },
  );
});

describe.each(Object.values(LABEL_STOCKS))("$name", (stock) => {
  it("keeps four modules clear around the QR code", () => {
    const bounds = getLabelBounds(stock);
    const { qrBox, textBox, glyphBox } = arrangeLabel(bounds);
    const quietZone = insetRectangle(qrBox, (-4 * qrBox.w) / 37);

    expect(
      [textBox, glyphBox].filter((box) => overlapsRectangle(box, quietZone)),
    ).toEqual([]);
    expect(quietZone.x + quietZone.w).toBeLessThan(bounds.w);
    expect(quietZone.y + quietZone.h).toBeLessThan(bounds.h);
  });

  it("fills whole pages with one batch", () => {
    expect(LABEL_BATCH_SIZE % countLabelsPerPage(stock)).toBe(0);
  });

  it("numbers every label on the test page", () => {
    const [page] = buildLabelTestPage(createLabelFormat({ stock })).pages;

    expect(listTexts(page)).toHaveLength(countLabelsPerPage(stock));
  });
});
