import { randomUUID } from "node:crypto";
import { FAIR_USE_DAILY_LIMIT } from "@sheetwright/core/plans/quota";
import {
  SAMPLE_KITCHEN,
  SAMPLE_KITCHEN_INPUTS_HASH,
} from "@sheetwright/core/projects/sampleKitchen";
import {
  createPart,
  createProject,
  createSheet,
} from "@sheetwright/core/test/factories";
import {
  createRunContent,
  createUnsavedRun,
} from "@sheetwright/core/test/runFactories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";
import { grantPlan } from "../billing/grantPlan";
import { calculations } from "./tables";

const server = setUpTestServer();
const { database } = server.dependencies;

const consumeQuota = (client, runId = randomUUID()) =>
  client.post("/quota/consume", { runId });
const createRun = async (user, overrides) =>
  createUnsavedRun(await user.pushProject(), overrides);

async function createFreeUser(calculationCount) {
  const user = await server.signIn();
  for (let index = 0; index < calculationCount; index++)
    await consumeQuota(user);
  return user;
}

describe("the Free quota", () => {
  it("grants exactly one of twenty concurrent calculations when one is left", async () => {
    const user = await createFreeUser(2);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => consumeQuota(user)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(
      responses.filter(({ errorCode }) => errorCode === "quota_exceeded"),
    ).toHaveLength(19);
  });

  it("charges nothing for a retry of the last calculation", async () => {
    const user = await createFreeUser(2);
    const runId = randomUUID();
    await consumeQuota(user, runId);

    const { body } = await consumeQuota(user, runId);

    expect(body.entitlement.monthlyCalcCount).toBe(3);
  });

  it.each([
    ["2027-01-31T23:59:59.999Z", 403],
    ["2027-02-01T00:00:00.000Z", 200],
  ])(
    "answers a fourth calculation at %s with %i",
    async (time, expectedStatus) => {
      const user = await createFreeUser(3);
      server.currentTime = new Date(time);

      expect((await consumeQuota(user)).status).toBe(expectedStatus);
    },
  );
});

describe("an uploaded run", () => {
  it("is counted once when it was also consumed", async () => {
    const user = await server.signIn();
    const run = await createRun(user);
    await consumeQuota(user, run.id);

    const { entitlement } = await user.uploadRun(run);

    expect(entitlement).toMatchObject({
      monthlyCalcCount: 1,
      countedRunIds: [run.id],
    });
  });

  it("is kept and counted above the quota", async () => {
    const user = await createFreeUser(3);

    const response = await user.uploadRun(await createRun(user));

    expect(response).toMatchObject({
      result: { status: "applied" },
      entitlement: { monthlyCalcCount: 4 },
    });
  });

  it("is free when it is an edit", async () => {
    const user = await server.signIn();
    const run = await createRun(user);
    await user.uploadRun(run);

    const response = await user.uploadRun({
      ...run,
      id: randomUUID(),
      kind: "edited",
      parentRunId: run.id,
    });

    expect(response).toMatchObject({
      result: { status: "applied" },
      entitlement: { monthlyCalcCount: 1 },
    });
  });

  it("is free when it has the unedited sample's inputs", async () => {
    const user = await server.signIn();
    const content = createRunContent({
      project: createProject(SAMPLE_KITCHEN.project),
      sheets: SAMPLE_KITCHEN.sheets.map(createSheet),
      parts: SAMPLE_KITCHEN.parts.map(createPart),
    });

    const response = await user.uploadRun(await createRun(user, { content }));

    expect(response).toMatchObject({
      result: { status: "applied" },
      entitlement: { monthlyCalcCount: 0 },
    });
  });

  it("is charged when it only claims the sample's hash", async () => {
    const user = await server.signIn();

    const { entitlement } = await user.uploadRun(
      await createRun(user, { inputsHash: SAMPLE_KITCHEN_INPUTS_HASH }),
    );

    expect(entitlement.monthlyCalcCount).toBe(1);
  });

  it("is charged to the month in which it was calculated offline", async () => {
    const user = await server.signIn();
    const calculatedAt = server.currentTime.toISOString();
    server.advanceTime({ months: 1 });

    const { entitlement } = await user.uploadRun(await createRun(user), {
      calculatedAt,
      entitlementIssuedAt: calculatedAt,
    });

    expect(entitlement).toMatchObject({
      calcMonth: "2027-02",
      monthlyCalcCount: 0,
    });
  });
});

describe("the trial", () => {
  it("allows a guest one calculation", async () => {
    const guest = await server.startGuestSession();

    expect(
      (await consumeQuota(guest)).body.entitlement.anonymousTrialUsed,
    ).toBe(true);
    expect((await consumeQuota(guest)).errorCode).toBe("trial_used");
  });

  it("accepts a retry", async () => {
    const guest = await server.startGuestSession();
    const runId = randomUUID();
    await consumeQuota(guest, runId);

    expect((await consumeQuota(guest, runId)).status).toBe(200);
  });

  it("uses no monthly quota of the account that uploads its run", async () => {
    const user = await server.signIn();
    const run = await createRun(user);
    await consumeQuota(await server.startGuestSession(), run.id);

    const { entitlement } = await user.uploadRun(run);

    expect(entitlement).toMatchObject({
      monthlyCalcCount: 0,
      anonymousTrialUsed: true,
    });
  });
});

describe("fair use", () => {
  async function createProUser(calculationCount) {
    const user = await server.signIn();
    const calculatedAt = server.currentTime;
    await grantPlan(
      database,
      { email: user.email, plan: "pro", dayCount: 30 },
      calculatedAt,
    );
    await database.insert(calculations).values(
      Array.from({ length: calculationCount }, () => ({
        runId: randomUUID(),
        userId: user.userId,
        month: "2027-01",
        calculatedAt,
      })),
    );
    return user;
  }

  it("allows the 500th calculation of a day at once", async () => {
    const user = await createProUser(FAIR_USE_DAILY_LIMIT - 1);

    expect((await consumeQuota(user)).status).toBe(200);
  });

  it("tells the 501st how long to wait", async () => {
    const user = await createProUser(FAIR_USE_DAILY_LIMIT);
    server.advanceTime({ seconds: 10 });

    const { errorCode, headers } = await consumeQuota(user);

    expect(errorCode).toBe("fair_use");
    expect(headers.get("Retry-After")).toBe("20");
  });

  it("allows the 501st after the wait", async () => {
    const user = await createProUser(FAIR_USE_DAILY_LIMIT);
    server.advanceTime({ seconds: 30 });

    expect((await consumeQuota(user)).status).toBe(200);
  });
});
