import { describe, expect, it } from "vitest";
import { createEmail } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";

import { sessions } from "./tables";

const server = setUpTestServer();

const verifyCode = (request) =>
  server.createClient().post("/auth/verify", request);
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

async function createCodeRequest(email = createEmail()) {
  return { email, code: await server.requestCode(email) };
}

describe("e-mail codes", () => {
  it("creates an account with its own workspace on first sign-in", async () => {
    const request = await createCodeRequest("maya@oakline.example");

    const { body } = await verifyCode({ ...request, defaultUnit: "in" });

    expect(body).toMatchObject({
      isNewAccount: true,
      account: {
        user: { displayName: "Maya", defaultUnit: "in" },
        workspaces: [
          { id: body.account.ownWorkspaceId, role: "admin", memberCount: 1 },
        ],
        entitlement: { plan: "free" },
      },
    });
  });

  it.each([
    ["anna.holt@oakline.example", "Anna Holt"],
    ["anna_holt+shop@oakline.example", "Anna Holt"],
    ["+shop@oakline.example", "+shop"],
  ])("names the account of %s %s", async (email, displayName) => {
    const { body } = await verifyCode(await createCodeRequest(email));

    expect(body.account.user.displayName).toBe(displayName);
  });

  it("finds the same account whatever the address's case", async () => {
    const { email, userId } = await server.signIn();
    const code = await server.requestCode(email);

    const { body } = await verifyCode({
      email: ` ${email.toUpperCase()} `,
      code,
    });

    expect(body.account.user.id).toBe(userId);
  });

  it("refuses a wrong code with 400, which does not end a session", async () => {
    const { email, code } = await createCodeRequest();

    const response = await verifyCode({ email, code: getWrongCode(code) });

    expect(response).toMatchObject({ status: 400, errorCode: "invalid_code" });
  });

  it("refuses a code after ten minutes", async () => {
    const request = await createCodeRequest();
    server.advanceTime({ minutes: 10 });

    expect((await verifyCode(request)).errorCode).toBe("code_expired");
  });

  it("refuses a reused code", async () => {
    const request = await createCodeRequest();
    await verifyCode(request);

    expect((await verifyCode(request)).errorCode).toBe("code_expired");
  });

  it("accepts exactly one of several concurrent uses", async () => {
    const request = await createCodeRequest();

    const responses = await Promise.all(
      [request, request, request].map(verifyCode),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    [4, null],
    [5, "too_many_attempts"],
  ])(
    "answers the right code after %i wrong ones with the error %s",
    async (attemptCount, expected) => {
      const { email, code } = await createCodeRequest();
      for (let attempt = 0; attempt < attemptCount; attempt++) {
        await verifyCode({ email, code: getWrongCode(code) });
      }

      expect((await verifyCode({ email, code })).errorCode).toBe(expected);
    },
  );

  it("puts the code in the subject and the HTML part too", async () => {
    const { email, code } = await createCodeRequest();

    expect(server.getLastMessage(email)).toMatchObject({
      subject: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });
});

describe("sessions", () => {
  it("stores no token", async () => {
    const { token } = await server.signIn();

    const rows = await server.dependencies.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it("signs out only the calling device", async () => {
    const phone = await server.signIn();
    const website = await server.signIn(phone.email);

    await phone.post("/auth/sign-out");

    expect((await phone.get("/me")).status).toBe(401);
    expect((await website.get("/me")).status).toBe(200);
  });

  it("ends an unused session", async () => {
    const user = await server.signIn();
    server.advanceTime({ days: 180 });

    expect((await user.get("/me")).status).toBe(401);
  });

  it("renews a session on use", async () => {
    const user = await server.signIn();
    server.advanceTime({ days: 179 });
    await user.get("/me");
    server.advanceTime({ days: 179 });

    expect((await user.get("/me")).status).toBe(200);
  });
});
