import { readFileSync } from "node:fs";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { runProgress } from "../features/cutMarks/tables";
import { invitations } from "../features/invitations/tables";
import { memberships } from "../features/workspaces/tables";
import { syncInOrder } from "../test/cuttingDevices";
import { createRunTeam } from "../test/runDevices";
import { setUpTestServer } from "../test/testServer";

const server = setUpTestServer();
const { database } = server.dependencies;

function runMigration(name) {
  const url = new URL(`../../drizzle/${name}.sql`, import.meta.url);
  return database.execute(readFileSync(url, "utf8"));
}

describe("0002_expire_orphaned_invitations", () => {
  async function isOpenAfterMigration({ token }) {
    await runMigration("0002_expire_orphaned_invitations");
    const { status } = await server
      .createClient()
      .post("/invites/preview", { token });
    return status === 200;
  }

  function deleteMemberships({ userId }) {
    return database.delete(memberships).where(eq(memberships.userId, userId));
  }

  function clearInviter({ userId }) {
    return database
      .update(invitations)
      .set({ invitedBy: null })
      .where(eq(invitations.invitedBy, userId));
  }

  /** Returns a user who has created a project in the workspace of `admin` and has been removed. */
  async function createFormerMember(admin) {
    const member = await server.addMember(admin);
    await member.pushProject();
    await deleteMemberships(member);
    return member;
  }

  function setInvitedEmail({ id }, { email }) {
    return database
      .update(invitations)
      .set({ email })
      .where(eq(invitations.id, id));
  }

  it("keeps the invitation of a current admin", async () => {
    const invitation = await server.sendInvitation(await server.signIn());

    expect(await isOpenAfterMigration(invitation)).toBe(true);
  });

  it.each([
    ["has deleted the account", clearInviter],
    ["was removed", deleteMemberships],
  ])("expires an invitation whose sender %s", async (_, removeSender) => {
    const admin = await server.signIn();
    const invitation = await server.sendInvitation(admin);
    await removeSender(admin);

    expect(await isOpenAfterMigration(invitation)).toBe(false);
  });

  it("expires an invitation whose recipient has since joined and been removed", async () => {
    const admin = await server.signIn();
    const invitation = await server.sendInvitation(admin);
    server.advanceTime({ days: 1 });
    await setInvitedEmail(invitation, await createFormerMember(admin));

    expect(await isOpenAfterMigration(invitation)).toBe(false);
  });

  it("keeps an invitation that was sent after its recipient's removal", async () => {
    const admin = await server.signIn();
    const member = await createFormerMember(admin);
    server.advanceTime({ days: 1 });
    const invitation = await server.sendInvitation(admin);
    await setInvitedEmail(invitation, member);

    expect(await isOpenAfterMigration(invitation)).toBe(true);
  });
});

describe("0003_recount_continued_runs", () => {
  /** Stores wrong counts, migrates and resolves to the progress that a device's next pull receives. */
  async function pullMigratedProgress(user) {
    const path = `/changes?workspaceId=${user.workspaceId}&cursor=`;
    await database
      .update(runProgress)
      .set({ cutCount: 9, doneCutCount: 9 })
      .where(eq(runProgress.workspaceId, user.workspaceId));
    const { cursor } = (await user.get(`${path}0`)).body;

    await runMigration("0003_recount_continued_runs");

    return (await user.get(`${path}${cursor}`)).body;
  }

  /** Keeps sheets 0 and 2 of three. A teammate has cut the replaced one. */
  async function createContinuedRun() {
    const { user, maya, tom } = await createRunTeam(server, 3);
    await maya.driver.markFirstCut(0);
    await maya.driver.markFirstCut(2);
    await maya.driver.splitRun([0, 2]);
    await tom.driver.markFirstCut(1);
    await syncInOrder(maya, tom);
    return user;
  }

  it("counts only the kept sheets of a continued run", async () => {
    const { records } = await pullMigratedProgress(await createContinuedRun());

    expect(records).toMatchObject([
      { record: { cutCount: 2, doneCutCount: 2 } },
    ]);
  });

  it("advances the workspace's revision to that of the new counts", async () => {
    const user = await createContinuedRun();

    const { cursor } = await pullMigratedProgress(user);

    expect((await user.getAccount()).workspaces).toMatchObject([
      { revision: cursor },
    ]);
  });

  it("leaves a run without a continuation unchanged", async () => {
    const { user, maya } = await createRunTeam(server);
    await maya.driver.markFirstCut();
    await maya.syncChanges();

    expect((await pullMigratedProgress(user)).records).toEqual([]);
  });
});
