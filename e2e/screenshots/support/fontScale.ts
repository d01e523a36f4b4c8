import type { Page } from "@playwright/test";

interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
  minimumFontScale?: number;
}

/** Runs in the page. The dev entry point passes `fontScale` on to `useWindowDimensions`. */
function reportFontScale(fontScale: number): void {
  Object.assign(globalThis, { emulatedFontScale: fontScale });
  visualViewport?.dispatchEvent(new Event("resize"));
}

/** Runs in the page. Scales each text as a phone does, until the returned function is called. */
function startTextScaling(fontScale: number): () => void {
  const shrinkStep = 0.05;

  function listTextElements(): NodeListOf<HTMLElement> {
    return document.querySelectorAll("[dir=auto]");
  }

  /** React Native for Web leaves these props out of the DOM, so they are read from React's tree. */
  function getScalingProps(element: HTMLElement): ScalingProps {
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber"),
    )?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
      fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function scaleText(element: HTMLElement): void {
    const {
      allowFontScaling = true,
      maxFontSizeMultiplier = fontScale,
      adjustsFontSizeToFit = false,
      minimumFontScale = shrinkStep,
    } = getScalingProps(element);
    let scale = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier)
      : 1;
    const minScale = adjustsFontSizeToFit ? scale * minimumFontScale : scale;
    do {
      element.style.setProperty("text-size-adjust", `${scale * 100}%`);
      scale -= shrinkStep;
    } while (scale >= minScale && element.scrollWidth > element.clientWidth);
  }

  // The server's own pages follow the browser's default font size instead.
  const rootStyle = document.documentElement.style;
  if (listTextElements().length === 0)
    rootStyle.setProperty("font-size", `${fontScale * 100}%`);

  const observer = new MutationObserver(() =>
    listTextElements().forEach(scaleText),
  );
  observer.observe(document.body, { childList: true, subtree: true });
  listTextElements().forEach(scaleText);

  return () => {
    observer.disconnect();
    rootStyle.removeProperty("font-size");
    for (const { style } of listTextElements())
      style.removeProperty("text-size-adjust");
  };
}

/** Runs `action` with the system text size at `fontScale`, a setting that a browser lacks. */
export async function runWithFontScale(
  page: Page,
  fontScale: number,
  action: () => Promise<unknown>,
): Promise<void> {
  await page.evaluate(reportFontScale, fontScale);
  const stopHandle = await page.evaluateHandle(startTextScaling, fontScale);
  await action();
  await stopHandle.evaluate((stopTextScaling) => stopTextScaling());
  await page.evaluate(reportFontScale, 1);
}
