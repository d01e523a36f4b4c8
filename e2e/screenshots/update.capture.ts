import { createKitchen } from "../../dev/server/teamProjects";
import { test } from "../support/fixtures";
import { installUpdate, waitForServiceWorker } from "../support/updateSteps";
import { captureMainScreen } from "./support/capture";
import { seedGuest } from "./support/seedSteps";

test.use({ serviceWorkers: "allow" });

test("the website's update prompt", async ({ page }) => {
  await seedGuest(page, { projects: [createKitchen()] });
  await page.reload();
  await waitForServiceWorker(page);
  await installUpdate(page);
  await captureMainScreen(page, "update-ready", "Update ready");
});
