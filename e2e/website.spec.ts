import { expect, type Page, test } from "@playwright/test";
import { listScreenPaths } from "../scripts/listScreenPaths";
import { tapButton } from "./support/editorSteps";
import {
  createProject,
  navigateBack,
  startAsGuest,
} from "./support/projectSteps";
import { getCenter } from "./support/touchSteps";
import { installUpdate, waitForServiceWorker } from "./support/updateSteps";

test("no server route shadows a screen's address", async ({ request }) => {
  const indexPage = await (await request.get("/")).text();

  for (const path of listScreenPaths("1")) {
    expect(await (await request.get(path)).text(), path).toBe(indexPage);
  }
});

test("the content security policy admits the solver's worker", async ({
  page,
}) => {
  await page.goto("/");

  const message = await page.evaluate(() => {
    const worker = new Worker(
      URL.createObjectURL(new Blob(["postMessage('started')"])),
    );
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = reject;
    });
  });

  expect(message).toBe("started");
});

test("the API reference lists the routes", async ({ page }) => {
  await page.goto("/v1/docs");

  await expect(
    page.getByRole("button", { name: /Submit a job/ }),
  ).toBeVisible();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test.beforeEach(async ({ page }) => {
    await startAsGuest(page);
    await waitForServiceWorker(page);
  });

  test("a project's address loads offline", async ({ page, context }) => {
    await createProject(page, "Kitchen");
    const session = await context.newCDPSession(page);
    await session.send("Network.clearBrowserCache");
    await context.setOffline(true);

    await page.reload();

    await expect(page.getByRole("heading", { name: "Kitchen" })).toBeVisible();
  });

  async function acceptUpdate(page: Page) {
    await Promise.all([page.waitForEvent("load"), tapButton(page, "Reload")]);
  }

  test("Reload switches to a new version", async ({ page }) => {
    await installUpdate(page);

    await acceptUpdate(page);

    expect(
      await page.evaluate("navigator.serviceWorker.controller.scriptURL"),
    ).toContain("version=2");
  });

  test("an update is offered only on Projects", async ({ page }) => {
    const prompt = page.getByText("Update ready");
    await installUpdate(page);
    await prompt.waitFor();

    await createProject(page);
    await expect(prompt).toBeHidden();

    await navigateBack(page);
    await expect(prompt).toBeVisible();
  });

  test("the update prompt does not cover the sidebar", async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await installUpdate(page);
    const promptCenter = await getCenter(page.getByText("Update ready"));

    const textAtLeftEdge = await page.evaluate(
      ({ y }) => document.elementFromPoint(20, y)?.textContent,
      promptCenter,
    );

    expect(textAtLeftEdge).not.toContain("Update ready");
  });

  test("another tab reloads only when it accepts the update too", async ({
    page,
    context,
  }) => {
    const otherPage = await context.newPage();
    await otherPage.goto("/");
    await tapButton(otherPage, "New project");
    await installUpdate(page);

    await acceptUpdate(page);

    await expect(otherPage.getByRole("dialog")).toBeVisible();
    await acceptUpdate(otherPage);
  });

  test("the server's own pages bypass the cache", async ({ page }) => {
    for (const path of ["/health", "/v1/openapi.json", "/s/1"]) {
      expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
    }
  });
});

test.describe("during a rolling upgrade", () => {
  test.use({ serviceWorkers: "allow" });

  test("the service worker rejects another version's page", async ({
    page,
    context,
  }) => {
    await context.route("/", (route) =>
      route.fulfill({ contentType: "text/html", body: "Another version" }),
    );
    await page.goto("/health");

    const state = await page.evaluate(async () => {
      const { installing } =
        await navigator.serviceWorker.register("/service-worker.js");
      await new Promise((resolve) =>
        installing?.addEventListener("statechange", resolve),
      );
      return installing?.state;
    });

    expect(state).toBe("redundant");
  });
});
