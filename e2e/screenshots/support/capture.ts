import { expect, type Page } from "@playwright/test";
import { runWithFontScale } from "./fontScale";

const OUTPUT_DIRECTORY = "screenshots";
/** Longer than the longest transition, a bottom sheet's 260 ms. */
const TRANSITION_DURATION_MS = 350;
const MAX_FRAME_COUNT = 8;
const FONT_SCALES = [1.3, 2];

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 52, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
};

async function emulateDevice(
  page: Page,
  deviceName: keyof typeof DEVICES,
): Promise<void> {
  const { insets, ...viewport } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
  await page.setViewportSize(viewport);
}

/** Captures until two frames are equal, because a search can start a cross-fade at any time. */
async function saveScreenshot(page: Page, fileName: string): Promise<Buffer> {
  const options = {
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    animations: "disabled",
  } as const;
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  let frame = await page.screenshot(options);
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Waits for `expectedText`, then captures the page on a phone in both colour schemes. */
export async function captureState(
  page: Page,
  stateName: string,
  expectedText?: string | RegExp,
): Promise<{ light: Buffer; dark: Buffer }> {
  await emulateDevice(page, "phone");
  if (expectedText) {
    await expect
      .soft(page.getByText(expectedText).filter({ visible: true }).first())
      .toBeVisible();
  }
  const light = await saveScreenshot(page, `light/${stateName}`);
  await page.emulateMedia({ colorScheme: "dark" });
  const dark = await saveScreenshot(page, `dark/${stateName}`);
  await page.emulateMedia({ colorScheme: "light" });
  return { light, dark };
}

/** Like `captureState`, and also with large text. */
export async function captureWithLargeText(
  page: Page,
  stateName: string,
  expectedText?: string | RegExp,
): Promise<void> {
  await captureState(page, stateName, expectedText);
  for (const fontScale of FONT_SCALES) {
    await runWithFontScale(page, fontScale, () =>
      saveScreenshot(page, `text-${fontScale}x/${stateName}`),
    );
  }
}

/** Like `captureWithLargeText`, and also on a small phone, in landscape and on a tablet. Ends on the phone. */
export async function captureMainScreen(
  page: Page,
  stateName: string,
  expectedText?: string | RegExp,
): Promise<void> {
  await captureWithLargeText(page, stateName, expectedText);
  for (const deviceName of ["small", "landscape", "tablet"] as const) {
    await emulateDevice(page, deviceName);
    await saveScreenshot(page, `${deviceName}/${stateName}`);
  }
  await emulateDevice(page, "phone");
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}
