import { describe, expect, it } from "vitest";
import { createEmail } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";

describe("the limit per IP address", () => {
  const server = setUpTestServer({
    settings: { RATE_LIMIT_IP_PER_MINUTE: "1", TRUSTED_PROXY_COUNT: "1" },
  });
  const requestGuestToken = (forwardedFor) =>
    server.createClient().sendRequest("POST", "/auth/guest", undefined, {
      "X-Forwarded-For": forwardedFor,
    });

  it("answers 429 with Retry-After", async () => {
    await requestGuestToken("192.0.2.1");

    const { status, headers } = await requestGuestToken("192.0.2.1");

    expect(status).toBe(429);
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
  });

  it("counts each client behind the proxy separately", async () => {
    await requestGuestToken("192.0.2.2");

    expect((await requestGuestToken("192.0.2.3")).status).toBe(200);
  });

  it("ignores an address that the client put in the header", async () => {
    await requestGuestToken("192.0.2.4");

    expect((await requestGuestToken("192.0.2.99, 192.0.2.4")).status).toBe(429);
  });
});

describe("the other limits", () => {
  const server = setUpTestServer({
    settings: {
      RATE_LIMIT_CODES_PER_HOUR: "1",
      RATE_LIMIT_INVITATIONS_PER_HOUR: "1",
      RATE_LIMIT_SESSION_PER_MINUTE: "2",
    },
  });

  it("limits the codes sent to one address", async () => {
    const { email } = await server.signIn();

    expect(
      (await server.createClient().post("/auth/code", { email })).errorCode,
    ).toBe("rate_limited");
  });

  it("limits the invitations of one user", async () => {
    const admin = await server.signIn();
    await server.sendInvitation(admin);

    const response = await admin.post("/invites", {
      workspaceId: admin.workspaceId,
      email: createEmail(),
      role: "member",
    });

    expect(response.errorCode).toBe("rate_limited");
  });

  it("limits the requests of one session", async () => {
    const user = await server.signIn();
    await user.get("/me");
    await user.get("/me");

    expect((await user.get("/me")).errorCode).toBe("rate_limited");
  });
});
