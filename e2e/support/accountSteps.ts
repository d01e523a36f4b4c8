import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { tapButton } from "./editorSteps";
import { openDrawerEntry } from "./projectSteps";

/** Returns an address without an account. Tests run in parallel, so each needs its own. */
export function createEmail(name = "maya"): string {
  return `${name}@${randomUUID().slice(0, 8)}.example`;
}

/** Returns the first match of `pattern` in the last message to `email`. */
async function findInLastMail(
  page: Page,
  email: string,
  pattern: RegExp,
): Promise<string> {
  const { text } = await (await page.request.get(`/dev/mail/${email}`)).json();
  return text.match(pattern)[0];
}

/** Starts on code entry and ends on the screen that follows sign-in. */
export async function enterEmailCode(page: Page, email: string): Promise<void> {
  const codeField = page.getByRole("textbox", { name: "Code" });
  await codeField.waitFor();
  await codeField.fill(await findInLastMail(page, email, /\b\d{6}\b/));
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** Signs in without the steps before code entry, ends on Projects and returns `email`. */
export async function signIn(
  page: Page,
  email = createEmail(),
): Promise<string> {
  await page.request.post("/auth/code", {
    data: { email },
    failOnStatusCode: true,
  });
  await page.goto(`/sign-in/code?${new URLSearchParams({ email })}`);
  await enterEmailCode(page, email);
  return email;
}

/** Starts on Welcome and ends on the screen that follows sign-in. */
export async function continueWithEmail(
  page: Page,
  email: string,
): Promise<void> {
  await tapButton(page, "Continue with e-mail");
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await tapButton(page, "Send code");
  await enterEmailCode(page, email);
}

/** Invites `email` to the open workspace, ends on Team and returns the invitation's link. */
export async function inviteMember(page: Page, email: string): Promise<string> {
  await openDrawerEntry(page, "Team");
  await tapButton(page, "Invite by e-mail");
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await tapButton(page, "Send invitation");
  await expect(
    page.getByRole("button", { name: `Resend to ${email}` }),
  ).toBeVisible();
  return findInLastMail(page, email, /http\S+\/invite\/\S+/);
}

/** Accepts an invitation as the signed-in user and ends on that workspace's Projects. */
export async function joinWorkspace(
  page: Page,
  invitationUrl: string,
): Promise<void> {
  await page.goto(invitationUrl);
  await tapButton(page, "Join workspace");
  await expect(page).toHaveURL("/");
}
