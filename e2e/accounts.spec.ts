import { expect, type Page } from "@playwright/test";
import {
  continueWithEmail,
  createEmail,
  enterEmailCode,
  inviteMember,
  joinWorkspace,
  signIn,
} from "./support/accountSteps";
import { getField, selectTab, tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import {
  createProject,
  getProjectRow,
  navigateBack,
  openDrawerEntry,
  startAsGuest,
} from "./support/projectSteps";

async function continueWithProvider(
  page: Page,
  providerName: string,
  email: string,
) {
  await page.goto("/");
  const popupPromise = page.waitForEvent("popup");
  await tapButton(page, `Continue with ${providerName}`);
  const popup = await popupPromise;
  await popup.getByLabel("E-mail").fill(email);
  await popup.getByRole("button", { name: "Continue" }).click();
}

async function addProject(page: Page, name: string) {
  await createProject(page, name);
  await navigateBack(page);
}

/** Ends with the admin on Team and the member, Jonas, on Projects. */
async function createTeam(adminPage: Page, memberPage: Page) {
  await signIn(adminPage);
  await addProject(adminPage, "Wardrobe");
  const memberEmail = await signIn(memberPage, createEmail("jonas"));
  await joinWorkspace(memberPage, await inviteMember(adminPage, memberEmail));
}

test("e-mail sign-in moves a guest's project into the account", async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await startAsGuest(page);
  await addProject(page, "Wardrobe");
  await openDrawerEntry(page, "Sign in");

  const pushResponse = page.waitForResponse(
    (response) =>
      response.request().method() === "PUT" &&
      response.url().endsWith("/projects"),
  );
  await continueWithEmail(page, email);
  await pushResponse;

  await signIn(secondPage, email);
  await expect(getProjectRow(page, "Wardrobe")).toBeVisible();
  await expect(getProjectRow(secondPage, "Wardrobe")).toBeVisible();
});

test("Google sign-in creates an account with the provider's name", async ({
  page,
}) => {
  await continueWithProvider(page, "Google", createEmail());

  await openDrawerEntry(page, "Account");

  await expect(page.getByRole("heading", { name: "Sam Carter" })).toBeVisible();
});

test("Apple sign-in links to an existing account after an e-mail code", async ({
  page,
  secondPage,
}) => {
  const email = await signIn(secondPage);

  await continueWithProvider(page, "Apple", email);
  await enterEmailCode(page, email);

  await openDrawerEntry(page, "Account");
  await expect(page.getByRole("heading", { name: "Maya" })).toBeVisible();
});

test("a project link opens after signing out and in again", async ({
  page,
}) => {
  const email = await signIn(page);
  await createProject(page, "Wardrobe");
  const projectUrl = page.url();
  await navigateBack(page);
  await openDrawerEntry(page, "Account");
  await tapButton(page, "Sign out");
  await expect(page).toHaveURL("/welcome");

  await page.goto(projectUrl);
  await continueWithEmail(page, email);

  await expect(page.getByRole("heading", { name: "Wardrobe" })).toBeVisible();
});

test("an invitation accepted on a second device opens the team's projects", async ({
  page,
  secondPage,
}) => {
  const memberEmail = createEmail("jonas");
  await signIn(page);
  await addProject(page, "Wardrobe");

  await secondPage.goto(await inviteMember(page, memberEmail));
  await tapButton(secondPage, "Sign in to join");
  await continueWithEmail(secondPage, memberEmail);
  await tapButton(secondPage, "Join workspace");

  await expect(getProjectRow(secondPage, "Wardrobe")).toBeVisible();
});

test("the successor of a deleted account becomes admin and keeps its projects", async ({
  page,
  secondPage,
}) => {
  await createTeam(page, secondPage);
  await openDrawerEntry(page, "Account");

  await tapButton(page, "Delete account");
  await tapButton(page, /^New admin/);
  await page.getByRole("radio", { name: "Jonas" }).tap();
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Delete account" })
    .tap();
  await expect(page).toHaveURL("/welcome");

  await openDrawerEntry(secondPage, "Team");
  await expect(secondPage.getByText("Only you · 1 project")).toBeVisible();
  await expect(
    secondPage.getByRole("button", { name: "Invite by e-mail" }),
  ).toBeVisible();
});

test("a link to a project switches to its workspace", async ({
  page,
  secondPage,
}) => {
  await signIn(secondPage);
  const email = await signIn(page, createEmail("jonas"));
  await createProject(page, "Bookcase");
  const projectUrl = page.url();
  await joinWorkspace(page, await inviteMember(secondPage, email));

  await page.goto(projectUrl);

  await expect(page.getByRole("heading", { name: "Bookcase" })).toBeVisible();
});

test("an open form keeps its text when the session expires", async ({
  page,
}) => {
  const email = await signIn(page);
  await createProject(page, "Bookcase");
  await selectTab(page, "Parts");
  await tapButton(page, "Add part");
  await getField(page, "Name").fill("Table top");
  await page.route(
    "**/me",
    (route) => route.continue({ headers: { authorization: "Bearer expired" } }),
    { times: 1 },
  );
  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await continueWithEmail(page, email);

  await expect(getField(page, "Name")).toHaveValue("Table top");
});
