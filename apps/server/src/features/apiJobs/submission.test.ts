import { randomUUID } from "node:crypto";
import { getCalcMonth } from "@sheetwright/core/plans/calendar";
import {
  FAIR_USE_DAILY_LIMIT,
  FAIR_USE_WAIT_SECONDS,
} from "@sheetwright/core/plans/quota";
import { describe, expect, it } from "vitest";
import { deleteExpiredRows } from "../../database/deleteExpiredRows";
import { signInIntegrator } from "../../test/integrator";
import { createJobRequest } from "../../test/jobFactories";
import { setUpTestServer } from "../../test/testServer";
import { calculations } from "../plans/tables";
import { JOB_RETENTION_DAYS } from "./submitJob";

const server = setUpTestServer();
const PART = { id: "side", lengthMm: 720, widthMm: 560 };

function submitWithKey(api, overrides = {}) {
  return api.sendRequest("POST", "/v1/jobs", createJobRequest(overrides), {
    "idempotency-key": "order-1042",
  });
}

describe("POST /v1/jobs", () => {
  it("answers 202 with the location of the queued job", async () => {
    const { api } = await signInIntegrator(server);

    const { status, headers } = await api.post("/v1/jobs", createJobRequest());

    expect(status).toBe(202);
    expect((await api.get(headers.get("Location"))).body.status).toBe("queued");
  });

  it.each([
    ["parts.0.qty", "between 1 and 9,999", { parts: [{ ...PART, qty: 0 }] }],
    ["parts.0", "does not fit", { parts: [{ ...PART, lengthMm: 3000 }] }],
    ["parts", "20000", { parts: Array(20_001).fill(PART) }],
    ["sheets", "type array", { sheets: undefined }],
    ["cutType", '"guillotine"', { cutType: "laser" }],
    ["timeLimitMs", "60000", { timeLimitMs: 60_001 }],
  ])(
    "names an invalid %s and says %s",
    async (field, expectedText, overrides) => {
      const { submitJob } = await signInIntegrator(server);

      expect((await submitJob(overrides)).error).toEqual({
        code: "invalid_request",
        message: expect.stringContaining(expectedText),
        field,
      });
    },
  );

  it("names the part that does not fit in a job large enough for a thread", async () => {
    const { submitJob } = await signInIntegrator(server);
    const parts = Array.from({ length: 1000 }, (_, index) => ({
      ...PART,
      id: `p${index}`,
      lengthMm: index === 700 ? 3000 : 300,
    }));

    expect((await submitJob({ parts })).error).toEqual({
      code: "invalid_request",
      message: expect.stringContaining("does not fit"),
      field: "parts.700",
    });
  });

  it("explains a body that is not JSON", async () => {
    const { api } = await signInIntegrator(server);

    expect((await api.post("/v1/jobs")).body.error.message).toContain(
      "valid JSON",
    );
  });

  it("refuses a body above the size limit", async () => {
    const { submitJob } = await signInIntegrator(server);

    const { error } = await submitJob({ note: "a".repeat(4 * 1024 * 1024) });

    expect(error.code).toBe("payload_too_large");
  });

  it("asks for a wait above the daily fair use limit", async () => {
    const { user, api } = await signInIntegrator(server);
    await server.dependencies.database.insert(calculations).values(
      Array.from({ length: FAIR_USE_DAILY_LIMIT }, () => ({
        runId: randomUUID(),
        userId: user.userId,
        month: getCalcMonth(server.currentTime),
        calculatedAt: server.currentTime,
      })),
    );

    const { errorCode, headers } = await api.post(
      "/v1/jobs",
      createJobRequest(),
    );

    expect(errorCode).toBe("fair_use");
    expect(headers.get("Retry-After")).toBe(String(FAIR_USE_WAIT_SECONDS));
  });
});

describe("an Idempotency-Key", () => {
  it("gives concurrent requests one job, counted once", async () => {
    const { user, api } = await signInIntegrator(server);

    const [first, second] = await Promise.all([
      submitWithKey(api),
      submitWithKey(api),
    ]);

    expect(second.body).toEqual(first.body);
    expect((await user.getEntitlement()).dailyCalcCount).toBe(1);
  });

  it("is refused with a different body", async () => {
    const { api } = await signInIntegrator(server);
    await submitWithKey(api);

    expect((await submitWithKey(api, { name: "Other" })).errorCode).toBe(
      "idempotency_conflict",
    );
  });

  it("is separate for each user", async () => {
    const first = await submitWithKey((await signInIntegrator(server)).api);
    const second = await submitWithKey((await signInIntegrator(server)).api);

    expect(second.status).toBe(202);
    expect(second.body.id).not.toBe(first.body.id);
  });
});

describe("stored jobs", () => {
  it("are listed newest first, in pages", async () => {
    const { api, submitJob } = await signInIntegrator(server);
    for (const name of ["A", "B", "C"]) await submitJob({ name });

    const { body: firstPage } = await api.get("/v1/jobs?limit=2");
    const { body: lastPage } = await api.get(
      `/v1/jobs?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.jobs).toMatchObject([{ name: "C" }, { name: "B" }]);
    expect(lastPage).toMatchObject({ jobs: [{ name: "A" }], nextCursor: null });
  });

  it("have no result while they are queued", async () => {
    const { api, submitJob } = await signInIntegrator(server);
    const job = await submitJob();

    expect((await api.get(`/v1/jobs/${job.id}/result`)).errorCode).toBe(
      "job_not_completed",
    );
  });

  it("are deleted after the retention period", async () => {
    const { user, submitJob } = await signInIntegrator(server);
    await submitJob();
    server.advanceTime({ days: JOB_RETENTION_DAYS, seconds: 1 });
    const { api } = await signInIntegrator(server, user);

    await deleteExpiredRows(server.dependencies.database, server.currentTime);

    expect((await api.get("/v1/jobs")).body.jobs).toEqual([]);
  });
});
