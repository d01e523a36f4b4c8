import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import { test } from "../support/fixtures";
import { captureMainScreen } from "./support/capture";
import { getResultUrl, seedGuest } from "./support/seedSteps";

for (const [stateName, sheetPrices] of [
  ["one-run", [86]],
  ["tie", [86, 86]],
  ["five-runs", [92, 86, 79, 88, 95]],
] as const) {
  test(stateName, async ({ page }) => {
    const inputs = createKitchen();
    const runs = sheetPrices.map((pricePerSheet) =>
      createUnsavedRun({
        ...inputs,
        sheets: inputs.sheets.map((sheet) => ({ ...sheet, pricePerSheet })),
      }),
    );
    await seedGuest(page, { projects: [inputs], runs });
    await page.goto(`${getResultUrl(runs[0])}/compare`);
    await captureMainScreen(page, `compare-${stateName}`, "Cut length");
  });
}
