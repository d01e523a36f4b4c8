import { INVITATION_LIFETIME_DAYS } from "@sheetwright/core/api/teams";
import { describe, expect, it, vi } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

const acceptAsNewUser = async (token) =>
  (await server.signIn()).post("/invites/accept", { token });

describe("an invitation", () => {
  it("is listed with the team", async () => {
    const admin = await server.signIn();

    const { id, email } = await server.sendInvitation(admin);

    expect((await admin.getTeam()).invitations).toMatchObject([
      { id, email, role: "member" },
    ]);
  });

  it("can be previewed before sign-in", async () => {
    const { token, email } = await server.sendInvitation(
      await server.signIn("maya@oakline.example"),
    );

    const { body } = await server
      .createClient()
      .post("/invites/preview", { token });

    expect(body).toEqual({
      workspaceName: "Maya’s workshop",
      inviterName: "Maya",
      email,
      role: "member",
    });
  });

  it("gives its role to an account with another address", async () => {
    const admin = await server.signIn();
    const { token } = await server.sendInvitation(admin, "admin");

    const { body } = await acceptAsNewUser(token);

    expect(body.account.workspaces).toContainEqual(
      expect.objectContaining({ id: admin.workspaceId, role: "admin" }),
    );
  });

  it.each([
    ["was accepted", (_, { token }) => acceptAsNewUser(token)],
    ["was cancelled", (admin, { id }) => admin.delete(`/invites/${id}`)],
    [
      "was replaced by a resend",
      (admin, { id }) => admin.post(`/invites/${id}/resend`),
    ],
    [
      "has expired",
      () => server.advanceTime({ days: INVITATION_LIFETIME_DAYS }),
    ],
  ])("is refused once it %s", async (_, invalidateInvitation) => {
    const admin = await server.signIn();
    const invitation = await server.sendInvitation(admin);
    await invalidateInvitation(admin, invitation);

    expect((await acceptAsNewUser(invitation.token)).errorCode).toBe(
      "invitation_unavailable",
    );
  });

  it("admits exactly one of two accounts that accept at once", async () => {
    const { token } = await server.sendInvitation(await server.signIn());
    const users = [await server.signIn(), await server.signIn()];

    const responses = await Promise.all(
      users.map((user) => user.post("/invites/accept", { token })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it("works again when it is resent after its expiry", async () => {
    const admin = await server.signIn();
    const { id, email } = await server.sendInvitation(admin);
    server.advanceTime({ days: INVITATION_LIFETIME_DAYS });

    await admin.post(`/invites/${id}/resend`);

    expect(
      (await acceptAsNewUser(server.getLastInvitationToken(email))).status,
    ).toBe(200);
  });

  it("stays valid when a resend cannot be delivered", async () => {
    const admin = await server.signIn();
    const { id, token } = await server.sendInvitation(admin);
    vi.spyOn(server.dependencies.mailer, "sendMail").mockRejectedValueOnce(
      new Error("SMTP timeout"),
    );

    await admin.post(`/invites/${id}/resend`);

    expect((await acceptAsNewUser(token)).status).toBe(200);
  });

  it("changes nothing when an existing member opens it", async () => {
    const admin = await server.signIn();
    const { token } = await server.sendInvitation(admin);
    const team = await admin.getTeam();

    await admin.post("/invites/accept", { token });

    expect(await admin.getTeam()).toEqual(team);
  });

  it("is refused for a member's address", async () => {
    const admin = await server.signIn();

    const response = await admin.post("/invites", {
      workspaceId: admin.workspaceId,
      email: admin.email,
      role: "member",
    });

    expect(response.errorCode).toBe("already_member");
  });

  it("keeps the workspace's name as text in its e-mail", async () => {
    const admin = await server.signIn();
    await admin.patch(`/workspaces/${admin.workspaceId}`, {
      name: "<b>Oak</b>",
    });

    const { email } = await server.sendInvitation(admin);

    expect(server.getLastMessage(email).html).toContain(
      "Join &lt;b&gt;Oak&lt;/b&gt;",
    );
  });
});
