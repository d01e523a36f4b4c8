import { WEBHOOK_EVENTS } from "@sheetwright/core/api/apiSettings";
import { onTestFinished, vi } from "vitest";
import type { WorkerDependencies } from "../dependencies";
import { grantPlan } from "../features/billing/grantPlan";
import { startWorker } from "../startWorker";
import { createJobRequest } from "./jobFactories";
import type { TestClient, TestUser } from "./testClient";
import type { setUpTestServer } from "./testServer";

type TestServer = ReturnType<typeof setUpTestServer>;

export const API_PLAN_DAY_COUNT = 30;
export const WAIT_OPTIONS = { timeout: 40_000, interval: 100 };

/** Gives `existingUser`, or a new user, the API plan and a key. `api` sends requests with that key. */
export async function signInIntegrator(
  server: TestServer,
  existingUser?: TestUser,
) {
  const user = existingUser ?? (await server.signIn());
  await grantPlan(
    server.dependencies.database,
    { email: user.email, plan: "pro_api", dayCount: API_PLAN_DAY_COUNT },
    server.currentTime,
  );
  const workspacePath = `/workspaces/${user.workspaceId}`;
  const { body: apiKey } = await user.post(`${workspacePath}/api-keys`, {
    label: "Web shop",
  });
  const api = server.createClient(apiKey.secret);

  return {
    user,
    api,
    apiKeyId: apiKey.id,
    getSettings: async () =>
      (await user.get(`${workspacePath}/api-settings`)).body,
    addWebhook: async (
      url: string,
      events: readonly string[] = WEBHOOK_EVENTS,
    ) => (await user.post(`${workspacePath}/webhooks`, { url, events })).body,
    submitJob: async (overrides = {}) =>
      (await api.post("/v1/jobs", createJobRequest(overrides))).body,
  };
}

/** Runs a worker in this process until the calling test ends. */
export async function startTestWorker(
  server: TestServer,
  overrides: Partial<WorkerDependencies> = {},
) {
  onTestFinished(await startWorker({ ...server.dependencies, ...overrides }));
}

/** Resolves to the job once it has `expectedStatus`. */
export function waitForJob(
  api: TestClient,
  jobId: string,
  expectedStatus = "completed",
) {
  return vi.waitUntil(async () => {
    const { body } = await api.get(`/v1/jobs/${jobId}`);
    return body.status === expectedStatus && body;
  }, WAIT_OPTIONS);
}
