import { buildDeleteChange } from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import {
  createProject,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import {
  commitProject,
  openSyncDevice,
} from "@sheetwright/core/test/syncDevice";
import { describe, expect, it, onTestFinished } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

/** Opens the own workspace of a member whose team has a teammate's project and their live, deleted and sample ones. */
async function openMemberDevice() {
  const admin = await server.signIn();
  const member = await server.addMember(admin);
  await admin.pushProject();
  await member.pushProject();
  await member.pushProject(
    createProjectInputs({ project: createProject({ isSample: true }) }),
  );
  const { project } = await member.pushProject();
  await member.pushChanges([buildDeleteChange(PROJECTS, project, new Date())]);

  const device = await openSyncDevice({
    baseUrl: server.url,
    token: member.token,
    account: await member.getAccount(),
  });
  onTestFinished(() => device.engine.stopSyncing());
  return { ...device, teamId: admin.workspaceId };
}

describe("the count of a user's own projects", () => {
  it("adds unsynced ones to those of a workspace that the device never opened", async () => {
    const { engine, store } = await openMemberDevice();

    await commitProject(store);

    expect(await engine.countOwnProjects()).toBe(2);
  });

  it("includes one that was synced after the account was cached", async () => {
    const { engine, teamId } = await openMemberDevice();

    await commitProject(await engine.selectWorkspace(teamId));
    await engine.syncNow();

    expect(await engine.countOwnProjects()).toBe(2);
  });
});
