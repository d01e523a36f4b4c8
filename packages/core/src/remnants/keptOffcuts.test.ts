import { describe, expect, it } from "vitest";
import {
  createCuttingRun,
  createRemnant,
  createStripContent,
} from "../test/workshopFactories";
import { buildKeepChanges, listKeepableOffcuts } from "./keptOffcuts";

function listOffcutValues(sheet) {
  const run = createCuttingRun({ content: createStripContent({ sheet }) });
  return listKeepableOffcuts(run, 0).map(({ values }) => values);
}

describe("a keepable offcut", () => {
  it.each([
    [1327, 1],
    [1328, 2],
  ])(
    "has both sides of at least 100 mm: a %i mm sheet leaves %i",
    (lengthMm, expectedCount) => {
      expect(listOffcutValues({ lengthMm })).toHaveLength(expectedCount);
    },
  );

  it("has its length along the grain even when that side is shorter", () => {
    expect(
      listOffcutValues({ lengthMm: 2440, widthMm: 1320, grain: "width" }),
    ).toMatchObject([{ lengthMm: 1300, widthMm: 2016, grain: "length" }]);
  });

  it("has one ID per physical sheet", () => {
    const run = createCuttingRun({
      content: createStripContent({ sheetCount: 2 }),
    });

    const remnantIds = [0, 0, 1].map(
      (sheetIndex) => listKeepableOffcuts(run, sheetIndex)[0].remnantId,
    );

    expect(new Set(remnantIds).size).toBe(2);
  });

  it("is restored when it is kept again after a deletion", () => {
    const draft = createCuttingRun();
    const offcuts = listKeepableOffcuts(draft, 0);
    const remnant = createRemnant({
      id: offcuts[0].remnantId,
      deletedAt: new Date().toISOString(),
    });

    const [change] = buildKeepChanges(
      createCuttingRun({ runId: draft.runId, remnants: [remnant] }),
      offcuts,
    );

    expect(change.changedValues).toEqual({
      deletedAt: null,
      isKeptByUser: true,
    });
  });
});
