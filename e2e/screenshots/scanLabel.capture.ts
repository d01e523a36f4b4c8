import { randomUUID } from "node:crypto";
import { signIn } from "../support/accountSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry } from "../support/projectSteps";
import { captureState } from "./support/capture";

/** Runs in the page. */
function installBlankCamera(): void {
  navigator.mediaDevices.getUserMedia = async () =>
    document.createElement("canvas").captureStream();
}

/** Runs in the page. */
function denyCamera(): void {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
}

test("the camera and unknown labels", async ({ page }) => {
  await signIn(page);
  await page.evaluate(denyCamera);
  await openDrawerEntry(page, "Scan label");
  await captureState(page, "scan-permission-refused", /camera/i);

  await page.addInitScript(installBlankCamera);
  await page.reload();
  await captureState(page, "scan-camera", "Point at a part’s label");
  await page.goto(`/label/${randomUUID()}/A/0`);
  await captureState(page, "scan-unknown-label", "Unknown label");
});
