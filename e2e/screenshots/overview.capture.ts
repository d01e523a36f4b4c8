import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { navigateBack, openSampleKitchen } from "../support/projectSteps";
import { markCut } from "../support/workshopSteps";
import { captureState } from "./support/capture";
import { seedGuest } from "./support/seedSteps";

const OVERVIEW_PATH = "docs/images/overview.png";
const DONE_CUT_COUNT = 8;
const OVERVIEW_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0 }
  img { width: 390px; border: 6px solid #292932; border-radius: 44px }`;

test.use({ deviceScaleFactor: 2 });

test("the README's overview", async ({ page, browser }) => {
  await seedGuest(page, { projects: [] });
  await page.reload();
  await openSampleKitchen(page);
  const result = await captureState(
    page,
    "overview-result",
    "Run 1 · guillotine",
  );
  await tapButton(page, "Workshop");
  for (let index = 0; index < DONE_CUT_COUNT; index++) await markCut(page);
  const workshop = await captureState(page, "overview-workshop");
  await tapButton(page, "Close");
  await navigateBack(page);
  const parts = await captureState(page, "overview-parts", "Base side");

  const images = [parts.light, result.light, workshop.light, result.dark].map(
    (bytes) => `<img src="data:image/png;base64,${bytes.toString("base64")}">`,
  );
  const overviewPage = await browser.newPage({
    isMobile: false,
    deviceScaleFactor: 1,
  });
  await overviewPage.setContent(
    `<!doctype html><style>${OVERVIEW_STYLE}</style>${images.join("")}`,
  );
  await overviewPage
    .locator("body")
    .screenshot({ path: OVERVIEW_PATH, omitBackground: true });
});
