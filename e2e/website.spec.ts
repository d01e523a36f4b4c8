import { readdirSync } from "node:fs";
import { expect, test } from "@playwright/test";

const ROUTES_DIRECTORY = new URL("../apps/mobile/src/app", import.meta.url);

/** Returns the path of every screen, with "1" for each parameter. */
function listScreenPaths(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /(^|\/)[^_+/][^/]*\.tsx$/.test(filePath))
    .map((filePath) =>
      `/${filePath}`
        .replace(/\(\w+\)\/|(\/index)?\.tsx$/g, "")
        .replace(/\[\w+\]/g, "1"),
    );
}

test("no server route shadows a screen's address", async ({ request }) => {
  const indexPage = await (await request.get("/")).text();

  for (const path of listScreenPaths()) {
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
