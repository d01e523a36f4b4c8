import { createSetMembers } from "@sheetwright/solver/test/factories";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import { strFromU8 } from "fflate";
import { describe, expect, it } from "vitest";
import { buildFittedDiagram } from "../diagram/buildFittedDiagram";
import { runToCompletion } from "../documents/resumable";
import { buildCsvFile } from "../exports/csv/csvFile";
import { buildCuttingReport } from "../exports/report/cuttingReport";
import { drawLabel } from "../labels/drawLabel";
import { listLabels } from "../labels/listLabels";
import {
  convertSheetToPattern,
  createDraftSheets,
} from "../layoutEditing/draftSheet";
import { rotateGroup } from "../layoutEditing/placementGroup";
import { matchKeptParts } from "../recuts/matchKeptParts";
import { buildRecutContent } from "../recuts/recutContent";
import { buildJob } from "../runs/buildJob";
import { createExportSource, listTexts } from "../test/exportFactories";
import { createProjectInputs } from "../test/factories";
import { createFrontSet, createFronts } from "../test/grainSetFactories";
import { createRunDriver } from "../test/recutFactories";
import { createRunContent, createUnsavedRun } from "../test/runFactories";
import { LIGHT_PALETTE } from "../theme/palette";
import { buildCutSheets } from "../workshop/cutSheets";

const inputs = createProjectInputs({
  parts: createFrontSet({ qty: 2, widthMm: 500 }, { qty: 2 }, { qty: 2 }),
});
const content = createRunContent(inputs);
const source = createExportSource({ content });

describe("a run with two copies of a set", () => {
  it("names the copy and the position on each label", () => {
    const texts = listLabels(source, "https://example.com", null).flatMap(
      (label) =>
        listTexts(drawLabel(label, source, { x: 0, y: 0, w: 189, h: 72 })),
    );

    expect(texts).toEqual(
      expect.arrayContaining(["Set A1 · 1 of 3", "Set A2 · 3 of 3"]),
    );
  });

  it("numbers the members in the diagram", () => {
    const { primitives } = buildFittedDiagram(
      buildCutSheets(content)[0].layout,
      { x: 0, y: 0, w: 800, h: 400 },
      LIGHT_PALETTE,
      "mm",
    );

    expect(listTexts(primitives).filter((text) => /^\d$/.test(text))).toEqual([
      "1",
      "2",
      "3",
      "1",
      "2",
      "3",
    ]);
  });

  it("names the set in the cutting report", () => {
    expect(
      listTexts(runToCompletion(buildCuttingReport(source, "a4")).pages.flat()),
    ).toContain("Set A · 2 of 3");
  });

  it.each([
    ["parts", "Set A · 2 of 3"],
    ["placements", "Set A2 · 2 of 3"],
  ])("names the set in the %s file", (kind, expectedText) => {
    expect(
      strFromU8(runToCompletion(buildCsvFile(source, kind)).bytes),
    ).toContain(expectedText);
  });

  it("has one group per copy in the layout editor", () => {
    expect(
      createDraftSheets(content)[0].groups.map(
        ({ placedParts }) => placedParts.length,
      ),
    ).toEqual([3, 3]);
  });

  it("keeps a copy whole when the layout editor rotates it", () => {
    const [{ stock, groups }] = createDraftSheets(content);

    const pattern = convertSheetToPattern({
      stock,
      groups: [rotateGroup(groups[0], stock)],
    });

    expect(
      validateLayout(buildJob(content.snapshot), {
        patterns: [{ ...pattern, count: 2 }],
        unplacedParts: [],
      }),
    ).toEqual([]);
  });

  it("recuts a single member", () => {
    const { parts, sheets } = content.snapshot;

    const recut = buildRecutContent(content.snapshot, parts[1], {
      remnant: null,
      stockSheetId: sheets[0].id,
    });

    expect(recut.snapshot.parts).toMatchObject([{ qty: 1, grainSet: null }]);
  });

  it("names the spoiled member's position on a recut's label", async () => {
    const run = createUnsavedRun(inputs, { content });
    const driver = await createRunDriver({ inputs, run });

    const recut = await driver.saveRecut();

    expect(listLabels(await recut.loadRun(), "", null)).toMatchObject([
      { partInstance: { setLabel: "Set A1 · 1 of 3" } },
    ]);
  });

  it("plans whole sets again after one member has changed", () => {
    const parts = inputs.parts.with(0, { ...inputs.parts[0], lengthMm: 150 });

    const { missingParts } = matchKeptParts(
      { ...inputs, parts },
      buildCutSheets(content),
    );

    expect(missingParts.map(({ qty }) => qty)).toEqual([2, 2, 2]);
  });
});

describe("a set whose parts are on a started sheet", () => {
  const fronts = createFronts();
  const frontSet = createSetMembers(fronts);

  function listMissingParts(cutParts) {
    const keptSheets = buildCutSheets(createRunContent({ parts: cutParts }));
    return matchKeptParts(createProjectInputs({ parts: frontSet }), keptSheets)
      .missingParts;
  }

  it("is kept when they were cut as that set", () => {
    expect(listMissingParts(frontSet)).toEqual([]);
  });

  it.each([
    ["as separate parts", fronts],
    ["in another order", createSetMembers([fronts[1], fronts[0], fronts[2]])],
    ["in another direction", createSetMembers(fronts, "sideBySide")],
  ])("is planned again when they were cut %s", (_, cutParts) => {
    expect(listMissingParts(cutParts)).toEqual(frontSet);
  });
});
