import { TEST_LOGINS } from "../../dev/server/testLogins";
import { createEmail, inviteMember, signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry } from "../support/projectSteps";
import {
  captureMainScreen,
  captureState,
  captureWithLargeText,
} from "./support/capture";

test("alone", async ({ page }) => {
  await signIn(page);
  await openDrawerEntry(page, "Team");
  await captureState(page, "team-alone", "Only you");
  await tapButton(page, "Invite by e-mail");
  await captureState(page, "team-invite");
});

test("the last admin", async ({ page, context }) => {
  await signIn(page, TEST_LOGINS.teamAdmin.email);
  const invitationUrl = await inviteMember(page, createEmail("sam"));
  await captureMainScreen(page, "team-invited");
  await tapButton(page, /^Role of Tom/);
  await captureState(page, "team-role-menu", "Remove from workspace");
  await page.keyboard.press("Escape");
  await context.setOffline(true);
  await captureState(page, "team-offline");
  await context.setOffline(false);
  await page.goto(invitationUrl);
  await captureState(page, "team-invitation", "Oakline Joinery");
});

test("long e-mail addresses", async ({ page }) => {
  await signIn(page, "christopher.montgomery@harbourside-joinery.example");
  await inviteMember(page, "alexandra.richardson@harbourside-joinery.example");
  await captureWithLargeText(page, "team-long-addresses");
  await openDrawerEntry(page, "Account");
  await captureWithLargeText(page, "account-long-address", "Defaults");
  await tapButton(page, "Delete account");
  await captureWithLargeText(page, "account-long-address-deletion");
});

test("a member", async ({ page }) => {
  await signIn(page, TEST_LOGINS.teamMember.email);
  await openDrawerEntry(page, "Team");
  await captureState(page, "team-member", "Maya Lindqvist");
});
