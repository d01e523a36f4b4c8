import type { Locator, Page } from "@playwright/test";
import type { Point } from "@sheetwright/core/shapes/outline";

export function getCenter(locator: Locator): Promise<Point> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

export async function swipeLeft(row: Locator): Promise<void> {
  const sourcePosition = { x: 350, y: 20 };
  await row.hover({ position: sourcePosition });
  await row.dragTo(row, {
    sourcePosition,
    targetPosition: { x: 150, y: 20 },
    steps: 10,
    force: true,
  });
}

/** Playwright's touchscreen only taps, so this sends the touch events of one finger. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [start],
  });
  return {
    moveTouch: (point: Point) =>
      session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [point],
      }),
    endTouch: () =>
      session.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
      }),
  };
}
