import type { CutType } from "@sheetwright/solver/model/job";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { listPendingCalculations } from "../plans/calculations";
import { getRunCollection } from "../records/collections";
import { listRunRemnants } from "../remnants/runRemnants";
import {
  createDraft,
  movePart,
  PINWHEEL_GAP,
  PINWHEEL_PARTS,
} from "../test/draftFactories";
import { createProjectInputs, openRecordStore } from "../test/factories";
import { createRunDriver } from "../test/recutFactories";
import { createUnsavedRun } from "../test/runFactories";
import { createRun } from "../test/runSummaryFactories";
import { createRemnant, createRemnantContent } from "../test/workshopFactories";
import { buildStartChanges } from "../workshop/workshopChanges";
import { buildEditedContent } from "./buildEditedContent";
import type { DraftSheet } from "./draftSheet";
import { saveEditedRun } from "./saveEditedRun";
import { transferGroup } from "./sheetEdits";

const { content: PARENT_CONTENT, sheets: SHEETS } = createDraft({
  parts: PINWHEEL_PARTS,
});
const PARENT_RUN = createRun({
  plan: "pro",
  sheetsUsed: 1,
  isSheetCountMinimal: true,
});
const EDITED_SHEETS = movePart(SHEETS, "Back", { x: 1018, y: 10 });
const INTERLOCKED_SHEETS = movePart(SHEETS, "Back", PINWHEEL_GAP);

async function saveSheets(
  sheets: DraftSheet[],
  cutType: CutType = "guillotine",
) {
  const store = await openRecordStore();
  const [id, projectId] = [store.createId(), store.createId()];
  await saveEditedRun(store, {
    id,
    projectId,
    parentRun: PARENT_RUN,
    sheets,
    content: runToCompletion(
      buildEditedContent(PARENT_CONTENT, sheets, cutType),
    ),
  });
  const [run] = await store.loadRecords(getRunCollection(projectId));
  return { store, run, content: await store.storage.readRunContent(id) };
}

describe("saveEditedRun", () => {
  it("links the run to its parent", async () => {
    const { run } = await saveSheets(EDITED_SHEETS);

    expect(run).toMatchObject({
      kind: "edited",
      parentRunId: PARENT_RUN.id,
      plan: "pro",
      inputsHash: PARENT_RUN.inputsHash,
    });
  });

  it("keeps the parent's snapshot", async () => {
    const { content } = await saveSheets(EDITED_SHEETS);

    expect(content?.snapshot).toEqual(PARENT_CONTENT.snapshot);
  });

  it("rebuilds the cuts", async () => {
    const { content } = await saveSheets(EDITED_SHEETS);

    expect(content?.layouts[0].cuts).toContainEqual(
      expect.objectContaining({ x1: 1420, x2: 1420 }),
    );
  });

  it("rebuilds the offcuts", async () => {
    const { content } = await saveSheets(EDITED_SHEETS);

    expect(content?.layouts[0].offcuts).toContainEqual({
      x: 1422,
      y: 10,
      w: 1008,
      h: 1200,
    });
  });

  it("uses no quota", async () => {
    const { store } = await saveSheets(EDITED_SHEETS);

    expect(listPendingCalculations(store.state.getState().outbox)).toEqual([]);
  });

  it("frees the remnant of a parent that was started but not cut", async () => {
    const inputs = createProjectInputs();
    const remnant = createRemnant();
    const driver = await createRunDriver({
      inputs,
      run: createUnsavedRun(inputs, { content: createRemnantContent(remnant) }),
      remnants: [remnant],
    });
    await driver.store.commitChanges(buildStartChanges(await driver.loadRun()));

    const edit = await driver.saveEdit();

    expect(listRunRemnants(await edit.loadRun())).toMatchObject([
      { problem: null },
    ]);
  });

  it("rejects a layout that cannot be sawn", async () => {
    await expect(saveSheets(INTERLOCKED_SHEETS)).rejects.toThrow(RangeError);
  });

  it("saves that layout as nested", async () => {
    const { run } = await saveSheets(INTERLOCKED_SHEETS, "nested");

    expect(run.cutType).toBe("nested");
  });

  it("no longer claims the fewest sheets after a sheet is added", async () => {
    const [
      {
        stock,
        groups: [group],
      },
    ] = SHEETS;

    const { run } = await saveSheets(
      transferGroup(
        SHEETS,
        { sheetIndex: 0, group },
        { sheetIndex: 1, group, stock },
      ),
    );

    expect(run).toMatchObject({ sheetsUsed: 2, isSheetCountMinimal: false });
  });
});
