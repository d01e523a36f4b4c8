import { randomUUID } from "node:crypto";
import { listGrainSets } from "@sheetwright/solver/model/grainSet";
import { createSetMembers } from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { buildCsvFile } from "../exports/csv/csvFile";
import { createExportSource } from "../test/exportFactories";
import { createPart } from "../test/factories";
import { createFronts } from "../test/grainSetFactories";
import { createRunContent } from "../test/runFactories";
import { buildImportValues } from "./importChanges";
import { importContent } from "./test/importSteps";

function importParts(content) {
  const { parts } = importContent(content);
  const plan = { parts, materials: [], bands: [], replacesParts: false };
  return runToCompletion(buildImportValues(plan, randomUUID)).parts;
}

function describeSets(parts) {
  return listGrainSets(parts).map(({ direction, members }) => ({
    direction,
    lengthsMm: members.map(({ lengthMm }) => lengthMm),
  }));
}

function createList(...cells) {
  const rows = cells.map((cell) => `Front;140;596;2;${cell}`);
  return ["Name;Length;Width;Qty;Matched set", ...rows].join("\n");
}

describe("grain-matched sets", () => {
  const pair = { id: randomUUID(), direction: "sideBySide", positions: [0, 1] };

  it.each([
    [
      "in another order than the list",
      createSetMembers(createFronts().reverse()).reverse(),
    ],
    [
      "of one part, beside another set",
      [
        ...createSetMembers(createFronts()),
        createPart({ code: "D", qty: 4, grainSet: pair, sortIndex: 3 }),
      ],
    ],
  ])("import back from the part list: a set %s", (_, parts) => {
    const source = createExportSource({ content: createRunContent({ parts }) });

    const importedParts = importParts(
      runToCompletion(buildCsvFile(source, "parts")).bytes,
    );

    expect(describeSets(importedParts)).toEqual(describeSets(parts));
  });

  it.each([
    "Set A · 1 of 2",
    "Set A · 0 of 2 · Side by side",
    "Set A · 1, 1 of 2 · Side by side",
    "Set A · 21 in a row · Side by side",
    "Set A · 0 in a row · Side by side",
  ])("warn about the cell %j", (cell) => {
    expect(importContent(createList(cell)).noticeKinds).toEqual(["unreadSets"]);
  });

  it("leave out a copied row that repeats a position", () => {
    const cell = "Set A · 2 in a row · Side by side";

    expect(importParts(createList(cell, cell))[1].grainSet).toBeNull();
  });
});
