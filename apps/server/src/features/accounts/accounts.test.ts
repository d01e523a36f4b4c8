import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";
import { parts } from "../projects/tables";

const server = setUpTestServer();

function deleteAccount(user, successor = null) {
  const successors = successor
    ? [{ workspaceId: user.workspaceId, userId: successor.userId }]
    : [];
  return user.post("/me/delete", { successors });
}

describe("PATCH /me", () => {
  it.each([{ displayName: "Maya Lindqvist" }, { defaultUnit: "in" }, {}])(
    "changes only the fields of %j",
    async (values) => {
      const client = await server.signIn();
      const { user } = await client.getAccount();

      await client.patch("/me", values);

      expect((await client.getAccount()).user).toEqual({ ...user, ...values });
    },
  );

  it("refuses a blank name", async () => {
    const user = await server.signIn();

    const { body } = await user.patch("/me", { displayName: " " });

    expect(body.error).toMatchObject({
      field: "displayName",
      message: "Enter a name.",
    });
  });
});

describe("POST /me/delete", () => {
  it("ends the sessions of all devices", async () => {
    const phone = await server.signIn();
    const website = await server.signIn(phone.email);

    await deleteAccount(phone);

    expect((await website.get("/me")).status).toBe(401);
  });

  it("deletes the records of a workspace without other members", async () => {
    const user = await server.signIn();
    await user.pushProject();

    await deleteAccount(user);

    expect(
      await server.dependencies.database.$count(
        parts,
        eq(parts.workspaceId, user.workspaceId),
      ),
    ).toBe(0);
  });

  it("keeps a team's records, without their author", async () => {
    const admin = await server.signIn();
    const member = await server.addMember(admin);
    const { project } = await member.pushProject();

    await deleteAccount(member);

    expect(await admin.pullRecords("project")).toMatchObject([
      { id: project.id, createdBy: null },
    ]);
  });

  it.each([
    ["no successor", async () => null],
    ["themselves as successor", async (admin) => admin],
    ["a successor outside the team", () => server.signIn()],
  ])("refuses the last admin with %s", async (_, getSuccessor) => {
    const admin = await server.signIn();
    await server.addMember(admin);

    const response = await deleteAccount(admin, await getSuccessor(admin));

    expect(response.errorCode).toBe("successor_required");
  });

  it("makes the successor an admin", async () => {
    const admin = await server.signIn();
    const member = await server.addMember(admin);

    await deleteAccount(admin, member);

    expect((await member.getTeam()).members).toMatchObject([
      { userId: member.userId, role: "admin" },
    ]);
  });
});
