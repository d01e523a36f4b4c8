import { randomUUID } from "node:crypto";
import type { Primitive } from "../diagram/primitives";
import {
  type PrintDocument,
  renderDocument,
  renderDocumentHtml,
} from "../documents/printDocument";
import { type Resumable, runToCompletion } from "../documents/resumable";
import type { ExportSource } from "../exports/exportSource";
import type { LabelFormat } from "../labels/labelDocument";
import { LABEL_STOCKS } from "../labels/labelStocks";
import { formatPartCode } from "../projects/partCode";
import type { RunContent } from "../records/runContent";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import { createPart, createProjectInputs, createSheet } from "./factories";
import { createRunContent } from "./runFactories";
import { createStripContent } from "./workshopFactories";

export const NAMES_TO_ESCAPE = [
  "<script>",
  "=1+1",
  `"Tom's" & co`,
  "two\nlines",
  "Полка",
  "Door 🚪",
];

export function createExportSource(
  overrides: Partial<ExportSource> = {},
): ExportSource {
  return {
    projectName: "Kitchen",
    workspaceName: "Oakline Joinery",
    unit: "mm",
    runId: randomUUID(),
    runNumber: 3,
    runCreatedAt: "2027-01-08T12:00:00.000Z",
    content: createStripContent(),
    hasWatermark: false,
    ...overrides,
  };
}

/** Returns a run whose project, material and only part all have `name`. */
export function createNamedSource(name: string): ExportSource {
  const content = createRunContent({
    sheets: [createSheet({ material: name })],
    parts: [createPart({ name, material: name, qty: 1 })],
  });
  return createExportSource({ projectName: name, content });
}

/** Returns a run that places one of its three instances of part A. */
export function createPartialSource(): ExportSource {
  const content = createRunContent({
    sheets: [createSheet({ lengthMm: 700, widthMm: 500, qty: 1 })],
    parts: [createPart({ qty: 3 })],
  });
  return createExportSource({ content });
}

/** Returns distinct 2440 × 1220 layouts, each a grid of parts that all differ in length. */
export function createGridContent(
  sheetCount: number,
  columnCount: number,
  rowCount: number,
): RunContent {
  const sheet = createSheet();
  const cellCount = columnCount * rowCount;
  const pitchX = Math.floor(2400 / columnCount);
  const pitchY = Math.floor(1180 / rowCount);
  const parts = Array.from({ length: sheetCount * cellCount }, (_, index) =>
    createPart({
      code: formatPartCode(index),
      name: `Panel ${index + 1}`,
      lengthMm: pitchX - sheet.kerfMm - (index % 31),
      widthMm: pitchY - sheet.kerfMm,
      qty: 1,
      sortIndex: index,
    }),
  );

  let nextX = 0;
  const placements = parts.map(({ id, lengthMm }, index) => {
    const x = index % columnCount === 0 ? sheet.trimMm : nextX;
    nextX = x + lengthMm + sheet.kerfMm;
    return {
      partId: id,
      x,
      y: sheet.trimMm + (Math.floor(index / columnCount) % rowCount) * pitchY,
      rotated: false,
    };
  });
  const patterns = Array.from({ length: sheetCount }, (_, index) => ({
    stockSheetId: sheet.id,
    remnantId: null,
    count: 1,
    placements: placements.slice(index * cellCount, (index + 1) * cellCount),
  }));
  return buildRunContent(
    buildSnapshot(createProjectInputs({ sheets: [sheet], parts }), "USD"),
    { patterns, unplacedParts: [] },
  );
}

export function createLabelFormat(
  overrides: Partial<LabelFormat> = {},
): LabelFormat {
  return {
    stock: LABEL_STOCKS.averyL7160,
    offsetMm: { x: 0, y: 0 },
    startIndex: 0,
    ...overrides,
  };
}

export function listTexts(primitives: readonly Primitive[]): string[] {
  return primitives.flatMap((primitive) =>
    primitive.kind === "text" ? primitive.text : [],
  );
}

/** Returns the HTML of the document that `builder` builds, without fonts. */
export function buildHtml(builder: Resumable<PrintDocument>): string {
  return renderDocumentHtml(runToCompletion(renderDocument(builder)), []);
}
