import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { API_PLAN_DAY_COUNT, signInIntegrator } from "../../test/integrator";
import { LOOPBACK_POLICY } from "../../test/loopbackPolicy";
import { setUpTestServer } from "../../test/testServer";
import { webhooks } from "../webhooks/tables";

import { apiKeys } from "./tables";

const REQUEST_LIMIT = 3;

const server = setUpTestServer({
  webhookPolicy: LOOPBACK_POLICY,
  settings: { RATE_LIMIT_API_PER_MINUTE: String(REQUEST_LIMIT) },
});
const { database } = server.dependencies;

const getErrorCode = async (api) => (await api.get("/v1/jobs")).errorCode;
const createKey = (user) =>
  user.post(`/workspaces/${user.workspaceId}/api-keys`, { label: "Shop" });

describe("an API key", () => {
  it("is not stored or listed in full", async () => {
    const { api, getSettings } = await signInIntegrator(server);

    const storedText = JSON.stringify([
      await database.select().from(apiKeys),
      await getSettings(),
    ]);

    expect(storedText).not.toContain(api.token);
  });

  it("is listed with its last use", async () => {
    const { api, getSettings } = await signInIntegrator(server);
    server.advanceTime({ hours: 1 });

    await api.get("/v1/jobs");

    expect((await getSettings()).apiKeys).toMatchObject([
      {
        suffix: api.token.slice(-4),
        lastUsedAt: server.currentTime.toISOString(),
      },
    ]);
  });

  it("cannot be created without the plan", async () => {
    expect((await createKey(await server.signIn())).errorCode).toBe(
      "plan_required",
    );
  });

  it("cannot be created above the limit", async () => {
    const { user } = await signInIntegrator(server);
    for (let count = 1; count < 20; count++) await createKey(user);

    expect((await createKey(user)).errorCode).toBe("limit_reached");
  });

  it("does not work as a session token", async () => {
    const { api } = await signInIntegrator(server);

    expect((await api.get("/me")).errorCode).toBe("unauthorized");
  });

  it("is refused once revoked", async () => {
    const { user, api, apiKeyId } = await signInIntegrator(server);

    await user.delete(`/api-keys/${apiKeyId}`);

    expect(await getErrorCode(api)).toBe("unauthorized");
  });

  it("is refused when the plan has lapsed", async () => {
    const { api } = await signInIntegrator(server);

    server.advanceTime({ days: API_PLAN_DAY_COUNT });

    expect(await getErrorCode(api)).toBe("plan_required");
  });

  it("works again when a lapsed plan is renewed", async () => {
    const { user, api } = await signInIntegrator(server);
    server.advanceTime({ days: API_PLAN_DAY_COUNT });

    await signInIntegrator(server, user);

    expect(await getErrorCode(api)).toBeNull();
  });

  it("is refused above the rate limit", async () => {
    const { api } = await signInIntegrator(server);
    for (let count = 0; count < REQUEST_LIMIT; count++)
      await api.get("/v1/jobs");

    expect(await getErrorCode(api)).toBe("rate_limited");
  });
});

describe.each([
  [
    "is removed",
    (admin, member) =>
      admin.delete(`/workspaces/${admin.workspaceId}/members/${member.userId}`),
  ],
  [
    "deletes their account",
    (_admin, member) => member.post("/me/delete", { successors: [] }),
  ],
])("a member who %s", (_description, endMembership) => {
  async function createFormerMember() {
    const admin = await server.signIn();
    const integrator = await signInIntegrator(
      server,
      await server.addMember(admin),
    );
    await integrator.addWebhook(server.url);
    await integrator.submitJob();
    await endMembership(admin, integrator.user);
    return integrator;
  }

  it("loses their keys", async () => {
    const { api } = await createFormerMember();

    expect(await getErrorCode(api)).toBe("unauthorized");
  });

  it("loses their webhooks", async () => {
    const { user } = await createFormerMember();

    expect(
      await database.$count(webhooks, eq(webhooks.userId, user.userId)),
    ).toBe(0);
  });
});
