import { EDGES } from "@sheetwright/solver/model/job";
import { strFromU8 } from "fflate";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../../documents/resumable";
import { importContent } from "../../import/test/importSteps";
import { NO_BAND_EDGES } from "../../records/part";
import { SHAPES } from "../../shapes/catalog";
import { createBandedInputs } from "../../test/bandFactories";
import {
  createExportSource,
  createNamedSource,
  NAMES_TO_ESCAPE,
} from "../../test/exportFactories";
import { createPart, createSheet } from "../../test/factories";
import { createRunContent } from "../../test/runFactories";
import { createStripContent } from "../../test/workshopFactories";
import { LENGTH_UNITS } from "../../units/lengthUnit";
import { buildCsvFile } from "./csvFile";

function readRows(source, kind) {
  return Papa.parse(
    strFromU8(runToCompletion(buildCsvFile(source, kind)).bytes),
    {
      header: true,
      skipEmptyLines: true,
    },
  ).data;
}

describe("the part list", () => {
  const mdf = { material: "MDF, weiß", thicknessMm: 6.35 };
  const parts = [
    createPart({
      name: "=1+1",
      lengthMm: 314.325,
      widthMm: 285.75,
      qty: 3,
      grainLocked: true,
      bandEdges: { ...NO_BAND_EDGES, bottom: "project", left: "project" },
    }),
    createPart({
      ...mdf,
      code: "B",
      name: 'Полка "🚪"',
      groupName: "Base 1",
      lengthMm: 600.125,
      widthMm: 333.333,
      qty: 1,
      rotationAllowed: false,
      sortIndex: 1,
    }),
    createPart({
      code: "C",
      name: "",
      bandEdges: { ...NO_BAND_EDGES, top: "project", right: "project" },
      sortIndex: 2,
    }),
  ];
  const content = createRunContent({
    sheets: [createSheet(), createSheet(mdf)],
    parts,
  });

  describe.each([false, true])("with hasWatermark = %s", (hasWatermark) => {
    it.each(LENGTH_UNITS)("imports back from %s unchanged", (unit) => {
      const { bytes } = runToCompletion(
        buildCsvFile(
          createExportSource({ content, unit, hasWatermark }),
          "parts",
        ),
      );

      const importedParts = importContent(bytes).parts.map(
        ({ bandTexts, sizeKind: _, setCell, ...values }) => ({
          ...values,
          grainSet: setCell,
          bandEdges: Object.fromEntries(
            EDGES.map((edge) => [
              edge,
              bandTexts[edge] === null ? null : "project",
            ]),
          ),
        }),
      );

      expect(parts).toMatchObject(importedParts);
    });
  });

  it.each(SHAPES.slice(1))(
    "imports a banded $name back with its size and parameters",
    (shape) => {
      const shapeParams = Object.fromEntries(
        Object.entries(shape.parameters).map(([key, parameter]) => [
          key,
          parameter.getDefaultMm(shape.sampleSize),
        ]),
      );
      const part = { ...shape.sampleSize, shapeId: shape.id, shapeParams };
      const source = createExportSource({
        content: createRunContent(createBandedInputs({ part })),
        unit: "in",
      });

      expect(
        importContent(runToCompletion(buildCsvFile(source, "parts")).bytes)
          .parts,
      ).toMatchObject([{ ...part, sizeKind: "finished" }]);
    },
  );

  it.each(NAMES_TO_ESCAPE)("keeps the name %j in one cell", (name) => {
    expect(readRows(createNamedSource(name), "parts")).toMatchObject([
      { Name: expect.stringContaining(name) },
    ]);
  });

  it.each(["=1+1", "+1", "-1", "@SUM(A1)", "＝1", "=1\n+1", "\t=1", "\n=1"])(
    "keeps %j from running as a formula",
    (name) => {
      expect(readRows(createNamedSource(name), "parts")[0].Name).toBe(
        `'${name}`,
      );
    },
  );
});

describe("the placements", () => {
  it("list every instance of every physical sheet", () => {
    const rows = readRows(
      createExportSource({ content: createStripContent({ sheetCount: 2 }) }),
      "placements",
    );

    expect(
      rows.map((row) => [row.Sheet, row.Copy, row["X (mm)"]].join()),
    ).toEqual(["1,1,10", "1,2,614", "2,3,10", "2,4,614"]);
  });

  it("give the set label of a recut its own column", () => {
    const recut = {
      runId: "parent",
      sheetIndex: 0,
      instance: 0,
      qty: 1,
      setLabel: "Set A · 1 of 3",
      offcut: null,
    };
    const source = createExportSource({
      content: { ...createStripContent(), recut },
      hasWatermark: true,
    });

    expect(readRows(source, "placements")[0]).toMatchObject({
      "Matched set": recut.setLabel,
      "Made with": expect.stringContaining("Sheetwright"),
    });
  });
});

describe("the cuts", () => {
  it("give the fence distance and the center line of the kerf", () => {
    expect(readRows(createExportSource(), "cuts")[4]).toMatchObject({
      Step: "5",
      Cut: "rip",
      "Fence (mm)": "400",
      "Y1 (mm)": "412",
      "Y2 (mm)": "412",
    });
  });
});
