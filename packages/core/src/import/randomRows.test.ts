import { randomUUID } from "node:crypto";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { partValuesSchema } from "../records/part";
import { LENGTH_UNITS } from "../units/lengthUnit";
import { buildImportValues } from "./importChanges";
import { listImportedParts } from "./importedParts";
import { IMPORT_FIELDS } from "./importSettings";
import { parseRows } from "./parseRows";
import { importContent } from "./test/importSteps";

const PARAMETERS = { seed: 1, numRuns: 300 };
const TOKENS = [
  ..."0123456789.,/ -x'\"¼½~e\0",
  "600",
  "18",
  "mm",
  "in",
  "ft",
  "yes",
  "no",
  "L",
  "W",
  "Circle",
  "__proto__",
];

const numberCells = fc
  .oneof(
    fc.nat(300),
    fc.nat(1_200_000).map((value) => value / 100),
  )
  .map(String);
const anyCells = fc.oneof(
  fc.constant(""),
  numberCells,
  fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 6 }),
  fc.string({ unit: "grapheme", maxLength: 90, size: "max" }),
);
const sizeCells = fc.oneof({ arbitrary: numberCells, weight: 3 }, anyCells);

/** Length, width and quantity, and then four columns of any other fields. */
const tables = fc.record({
  rows: fc.array(
    fc.tuple(
      sizeCells,
      sizeCells,
      sizeCells,
      anyCells,
      anyCells,
      anyCells,
      anyCells,
    ),
    { minLength: 1, maxLength: 20, size: "max" },
  ),
  otherFields: fc.shuffledSubarray(
    IMPORT_FIELDS.filter(
      (field) => !["length", "width", "qty"].includes(field),
    ),
    { maxLength: 4 },
  ),
  unit: fc.constantFrom(...LENGTH_UNITS),
  decimalSeparator: fc.constantFrom(".", ",", null),
});

function parseTable({ rows, otherFields, unit, decimalSeparator }) {
  const worksheet = {
    name: "",
    rows: rows.map((cells, index) => ({ rowNumber: index + 1, cells })),
  };
  const fields = ["length", "width", "qty", ...otherFields];
  return parseRows(
    { format: "text", encoding: null, worksheets: [worksheet] },
    {
      worksheetIndex: 0,
      headerRowIndex: null,
      columns: Object.fromEntries(fields.map((field, index) => [field, index])),
      units: { length: unit, width: unit, thickness: unit },
      decimalSeparator,
      sizeKind: "unspecified",
    },
  );
}

describe("a table of random cells", () => {
  it("gives only parts that the server accepts", () => {
    fc.assert(
      fc.property(tables, (table) => {
        const plan = {
          parts: listImportedParts(parseTable(table)),
          materials: [],
          bands: [],
        };

        const values = runToCompletion(buildImportValues(plan, randomUUID));

        for (const part of values.parts)
          expect(partValuesSchema.safeParse(part).error).toBeUndefined();
      }),
      PARAMETERS,
    );
  });

  it("has a reason for each row that it skips", () => {
    fc.assert(
      fc.property(tables, (table) => {
        const rows = parseTable(table);

        expect(listImportedParts(rows)).toHaveLength(
          rows.filter(({ issue }) => !issue).length,
        );
      }),
      PARAMETERS,
    );
  });
});

it.each([".", ","])(
  "reads random sizes with the decimal separator %s exactly",
  (separator) => {
    const lengths = fc
      .integer({ min: 1, max: 1_000_000 })
      .map((value) => value / 100);
    const sizeLists = fc.array(
      fc.tuple(lengths, lengths, fc.integer({ min: 1, max: 9999 })),
      { minLength: 1 },
    );

    fc.assert(
      fc.property(
        sizeLists,
        fc.constantFrom(",", ";", "\t"),
        (sizes, delimiter) => {
          const data = sizes.map((size) =>
            size.map((value) => String(value).replace(".", separator)),
          );
          const text = Papa.unparse(
            { fields: ["Length (mm)", "Width (mm)", "Qty"], data },
            { delimiter },
          );

          expect(importContent(text).sizes).toEqual(sizes);
        },
      ),
      PARAMETERS,
    );
  },
);
