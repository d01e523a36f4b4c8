import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import {
  dragPart,
  holdPart,
  locatePart,
  moveHeldPart,
} from "../support/layoutEditorSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { openResult } from "./support/seedSteps";

test("editing", async ({ page }) => {
  await openResult(
    page,
    createProjectInputs({
      sheets: [createSheet({ grain: "length" })],
      parts: [
        createPart({ grainLocked: true, qty: 2 }),
        createPart({
          code: "B",
          name: "Door",
          lengthMm: 500,
          qty: 1,
          sortIndex: 1,
        }),
      ],
    }),
  );
  await tapButton(page, "Edit");
  await captureMainScreen(page, "layout-editor", "Drag a part");
  const shelfCenter = await locatePart(page, "A");
  await page.touchscreen.tap(shelfCenter.x, shelfCenter.y);
  await captureState(page, "layout-editor-grain", "be turned");
  await holdPart(page, "A", "Swap Shelf");
  await captureState(page, "layout-editor-swap");
  await tapButton(page, "Stop");
  await dragPart(page, "B", shelfCenter);
  await captureState(page, "layout-editor-collision", "overlaps");
  await dragPart(page, "B", { x: 330, y: 580 });
  await captureState(page, "layout-editor-out-of-bounds", "Fix");
  const dropPart = await moveHeldPart(page, "B", { x: 230, y: 590 });
  await captureState(page, "layout-editor-dragging", "Moving Door");
  await dropPart();
  await tapButton(page, "Cancel");
  await captureState(page, "layout-editor-discard", "Keep editing");
  await tapButton(page, "Keep editing");
  await tapButton(page, "Save");
  await captureState(page, "result-edited", "Edited by hand");
});
