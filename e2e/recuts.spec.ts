import { expect } from "@playwright/test";
import { signIn } from "./support/accountSteps";
import { addPart, tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { startAsGuest } from "./support/projectSteps";
import { getDiagram, waitForResult } from "./support/resultSteps";
import {
  calculateShelves,
  finishSheet,
  getProgress,
  markCut,
  startCuttingShelves,
} from "./support/workshopSteps";

test("a guest without quota recuts a part offline and returns to the same cut", async ({
  page,
}) => {
  await startAsGuest(page);
  await calculateShelves(page);
  await tapButton(page, "Workshop");
  await markCut(page);
  await page.context().setOffline(true);

  await tapButton(page, "Recut");
  await tapButton(page, /^Part A · 2 of 4/);
  await page.getByRole("radio", { name: /^New sheet/ }).tap();
  await tapButton(page, "Start recut");
  await finishSheet(page);
  await tapButton(page, "Back to job");

  await expect(page.getByRole("heading", { name: "Cut 2" })).toBeVisible();
  await expect(getProgress(page, 1)).toBeVisible();
});

test("recalculating the rest plans only an added part and keeps the marks", async ({
  page,
}) => {
  await signIn(page);
  await startCuttingShelves(page);
  await addPart(page, { length: "900", width: "300", qty: "1" });

  await tapButton(page, "Calculate");
  await tapButton(page, "Recalculate the rest");

  await waitForResult(page);
  await expect(getDiagram(page)).toHaveAccessibleName(/: 1 part on/);
  await tapButton(page, "Open run 1");
  await expect(page.getByText("Continues in run 2")).toBeVisible();
  await tapButton(page, "Workshop");
  await expect(getProgress(page, 1)).toBeVisible();
});
