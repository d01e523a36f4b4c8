import { strFromU8 } from "fflate";
import { describe, expect, it } from "vitest";
import { html } from "../documents/markup";
import { runToCompletion } from "../documents/resumable";
import { buildLabelDocument } from "../labels/labelDocument";
import { listLabels } from "../labels/listLabels";
import { NO_BAND_EDGES } from "../records/part";
import {
  buildHtml,
  createExportSource,
  createLabelFormat,
  createNamedSource,
  createPartialSource,
  NAMES_TO_ESCAPE,
} from "../test/exportFactories";
import { createPart, createProject, createSheet } from "../test/factories";
import { createRunContent } from "../test/runFactories";
import { buildCsvFile } from "./csv/csvFile";
import { buildDxfFile } from "./dxf/dxfFile";
import { buildCuttingReport } from "./report/cuttingReport";

const DOCUMENT_RENDERERS = {
  report: (source) => buildHtml(buildCuttingReport(source, "a4")),
  labels: (source) =>
    buildHtml(
      buildLabelDocument(
        source,
        listLabels(source, "https://sheetwright.example", null),
        createLabelFormat(),
      ),
    ),
};
const FILE_RENDERERS = {
  DXF: (source) => strFromU8(runToCompletion(buildDxfFile(source)).bytes),
  "parts CSV": (source) =>
    strFromU8(runToCompletion(buildCsvFile(source, "parts")).bytes),
  "placements CSV": (source) =>
    strFromU8(runToCompletion(buildCsvFile(source, "placements")).bytes),
  "cuts CSV": (source) =>
    strFromU8(runToCompletion(buildCsvFile(source, "cuts")).bytes),
};

function createPricedContent(price) {
  return createRunContent({
    project: createProject({ bandPricePerM: price }),
    sheets: [createSheet({ pricePerSheet: price })],
    parts: [createPart({ bandEdges: { ...NO_BAND_EDGES, top: "project" } })],
  });
}

describe.each(Object.entries({ ...DOCUMENT_RENDERERS, ...FILE_RENDERERS }))(
  "the %s",
  (_, renderExport) => {
    it.each([true, false])("follows hasWatermark = %s", (hasWatermark) => {
      expect(
        renderExport(createExportSource({ hasWatermark })).includes(
          "Sheetwright Free",
        ),
      ).toBe(hasWatermark);
    });

    it("counts the parts that are not placed", () => {
      expect(renderExport(createPartialSource())).toMatch(
        /2 parts not placed|^Not placed,(A|,2 × A)|Not placed\r\nA,.*,2$/m,
      );
    });

    it("does not depend on prices", () => {
      const source = createExportSource({ content: createPricedContent(null) });

      expect(
        renderExport({ ...source, content: createPricedContent(7391.37) }),
      ).toBe(renderExport(source));
    });
  },
);

describe.each(Object.entries(DOCUMENT_RENDERERS))(
  "the HTML of the %s",
  (_, renderExport) => {
    it.each(NAMES_TO_ESCAPE)("shows the name %j as text", (name) => {
      const markup = renderExport(createNamedSource(name));

      expect(markup).toContain(`>${html`${name.replace("\n", " ")}`}</text>`);
      expect(markup).not.toContain("<script");
    });
  },
);
