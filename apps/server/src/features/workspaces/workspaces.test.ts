import { createProjectInputs } from "@sheetwright/core/test/factories";
import { describe, expect, it, vi } from "vitest";
import { createProjectOperations } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

const getMemberPath = ({ workspaceId, userId }) =>
  `/workspaces/${workspaceId}/members/${userId}`;

async function createTeam(role = "member") {
  const admin = await server.signIn();
  return {
    admin,
    workspaceId: admin.workspaceId,
    member: await server.addMember(admin, role),
  };
}

describe("a team", () => {
  it("appears in a member's account with its name, role and size", async () => {
    const { admin, member, workspaceId } = await createTeam();
    await admin.patch(`/workspaces/${workspaceId}`, { name: "Oakline" });

    expect((await member.getAccount()).workspaces).toContainEqual({
      id: workspaceId,
      name: "Oakline",
      role: "member",
      memberCount: 2,
      adminCount: 1,
      ownProjectCount: 0,
      revision: 0,
    });
  });

  it("lets a member leave", async () => {
    const { admin, member } = await createTeam();

    await member.delete(getMemberPath(member));

    expect((await admin.getTeam()).members).toMatchObject([
      { userId: admin.userId },
    ]);
  });

  it("answers a removed member's push with not_member", async () => {
    const { admin, member, workspaceId } = await createTeam();
    await admin.delete(getMemberPath(member));

    const response = await member.put("/projects", {
      workspaceId,
      operations: createProjectOperations(createProjectInputs()),
    });

    expect(response).toMatchObject({ status: 403, errorCode: "not_member" });
  });

  it("cancels the invitations of a demoted admin", async () => {
    const { admin, member } = await createTeam("admin");
    await server.sendInvitation(member, "admin");

    await admin.patch(getMemberPath(member), { role: "member" });

    expect((await admin.getTeam()).invitations).toEqual([]);
  });

  it("stores no invitation from an admin who is removed while its e-mail is sent", async () => {
    const { admin, member } = await createTeam("admin");
    vi.spyOn(server.dependencies.mailer, "sendMail").mockImplementationOnce(
      async () => {
        await admin.delete(getMemberPath(member));
      },
    );

    await server.sendInvitation(member, "admin");

    expect((await admin.getTeam()).invitations).toEqual([]);
  });

  it("cancels the invitations of a removed admin", async () => {
    const { admin, member } = await createTeam("admin");
    await server.sendInvitation(member);

    await admin.delete(getMemberPath(member));

    expect((await admin.getTeam()).invitations).toEqual([]);
  });

  it("cancels the invitations of an admin who deletes their account", async () => {
    const { admin, member } = await createTeam("admin");
    await server.sendInvitation(member, "admin");

    await member.post("/me/delete", { successors: [] });

    expect((await admin.getTeam()).invitations).toEqual([]);
  });

  it("cancels an unused invitation to a removed member's address", async () => {
    const admin = await server.signIn();
    const member = await server.signIn();
    const { workspaceId } = admin;
    const { user } = await member.getAccount();
    await admin.post("/invites", {
      workspaceId,
      email: user.email,
      role: "member",
    });
    const { token } = await server.sendInvitation(admin);
    await member.post("/invites/accept", { token });

    await admin.delete(`/workspaces/${workspaceId}/members/${user.id}`);

    expect((await admin.getTeam()).invitations).toEqual([]);
  });

  it("gives a new workspace to a user who leaves their own", async () => {
    const { admin, workspaceId } = await createTeam("admin");

    await admin.delete(getMemberPath(admin));

    const { ownWorkspaceId, workspaces } = await admin.getAccount();
    expect(ownWorkspaceId).not.toBe(workspaceId);
    expect(workspaces).toMatchObject([{ id: ownWorkspaceId, role: "admin" }]);
  });
});

describe("the last admin", () => {
  it("cannot leave", async () => {
    const { admin } = await createTeam();

    expect((await admin.delete(getMemberPath(admin))).errorCode).toBe(
      "last_admin",
    );
  });

  it("cannot become a member", async () => {
    const { admin } = await createTeam();

    expect(
      (await admin.patch(getMemberPath(admin), { role: "member" })).errorCode,
    ).toBe("last_admin");
  });

  it("remains when two admins leave at once", async () => {
    const { admin, member } = await createTeam("admin");

    const responses = await Promise.all(
      [admin, member].map((user) => user.delete(getMemberPath(user))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
