import type { Page } from "@playwright/test";
import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { Entitlement } from "@sheetwright/core/plans/entitlement";

/** Leaves every request to `url` unanswered, so that the app stays in its loading state. */
export async function suspendRequests(
  page: Page,
  url: string | RegExp,
): Promise<void> {
  await page.route(url, () => undefined);
}

/** Replaces fields of the signed-in user's entitlement in the server's responses. */
export async function overrideEntitlement(
  page: Page,
  values: Partial<Entitlement>,
): Promise<void> {
  await page.route("/me", async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...account, entitlement: { ...account.entitlement, ...values } },
    });
  });
}

export async function rejectRequests(
  page: Page,
  url: string | RegExp,
  error: ErrorDetails,
): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
}
