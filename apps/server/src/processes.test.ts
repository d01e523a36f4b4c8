import { once } from "node:events";
import { request } from "node:http";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { startHttpServer } from "./http/httpServer";
import { startEntryProcess } from "./test/entryProcess";
import {
  signInIntegrator,
  startTestWorker,
  waitForJob,
} from "./test/integrator";
import { createJobRequest, createLongJobRequest } from "./test/jobFactories";
import { LOOPBACK_POLICY } from "./test/loopbackPolicy";
import { TEST_SETTINGS } from "./test/settings";
import { TestClient } from "./test/testClient";
import { setUpTestServer } from "./test/testServer";
import { startWebhookReceiver } from "./test/webhookReceiver";

const server = setUpTestServer({ webhookPolicy: LOOPBACK_POLICY });

async function findFreePort() {
  const { port, close } = await startHttpServer({
    fetch: server.app.fetch,
    hostname: "127.0.0.1",
    port: 0,
  });
  await close();
  return port;
}

function isListening(port) {
  return fetch(`http://127.0.0.1:${port}/health`).then(
    () => true,
    () => false,
  );
}

/** Starts a production process on the test's database. Resolves to a function that stops it. */
async function startProcess(entryName, settings = {}) {
  const stopProcess = await startEntryProcess(entryName, {
    ...TEST_SETTINGS,
    ...settings,
    DATABASE_URL: server.dependencies.config.DATABASE_URL,
  });
  onTestFinished(() => stopProcess("SIGKILL"));
  return stopProcess;
}

/** pg-boss uses the database's clock, so this replaces the wait for an attempt's timeout. */
function backdateActiveJobs() {
  return server.dependencies.database.execute(
    sql`update pgboss.job set started_on = started_on - expire_in where state = 'active'`,
  );
}

it("finishes and announces every accepted job after the worker and the server are killed", async () => {
  server.currentTime = new Date();
  const receiver = await startWebhookReceiver();
  const integrator = await signInIntegrator(server);
  await integrator.addWebhook(receiver.url);
  const settings = { PORT: String(await findFreePort()) };
  const api = new TestClient(
    `http://127.0.0.1:${settings.PORT}`,
    integrator.api.token,
  );
  const stopServer = await startProcess("main", settings);
  const { body: runningJob } = await api.post(
    "/v1/jobs",
    createLongJobRequest(2_000),
  );
  const { body: queuedJob } = await api.post("/v1/jobs", createJobRequest());
  const stopWorker = await startProcess("worker");
  await waitForJob(api, runningJob.id, "running");

  await stopWorker("SIGKILL");
  await stopServer("SIGKILL");
  const { rowCount: interruptedCount } = await backdateActiveJobs();
  await startTestWorker(server);
  await startProcess("main", settings);

  const jobs = [
    await waitForJob(api, runningJob.id),
    await waitForJob(api, queuedJob.id),
  ];
  const requests = await receiver.waitForRequests(2);
  expect(interruptedCount).toBe(1);
  expect(new Set(requests.map(({ body }) => JSON.parse(body).data))).toEqual(
    new Set(jobs),
  );
});

describe("on SIGTERM", () => {
  it("the server answers the request in progress before it exits", async () => {
    server.currentTime = new Date();
    const port = await findFreePort();
    const stopServer = await startProcess("main", { PORT: String(port) });
    const { token } = await server.signIn();
    const pendingRequest = request(`http://127.0.0.1:${port}/me`, {
      method: "PATCH",
      headers: {
        Authorization: `Bearer ${token}`,
        "Content-Type": "application/json",
        Connection: "close",
        Expect: "100-continue",
      },
    });
    const response = once(pendingRequest, "response");
    await once(pendingRequest, "continue");

    const exit = stopServer("SIGTERM");
    await expect.poll(() => isListening(port), { timeout: 10_000 }).toBe(false);
    pendingRequest.end(JSON.stringify({ displayName: "Maya" }));
    const [{ statusCode }] = await response;

    expect({ statusCode, exitCode: await exit }).toEqual({
      statusCode: 200,
      exitCode: 0,
    });
  });

  it("the worker finishes the running job before it exits", async () => {
    server.currentTime = new Date();
    const { api } = await signInIntegrator(server);
    const { body: job } = await api.post(
      "/v1/jobs",
      createLongJobRequest(1_000),
    );
    const stopWorker = await startProcess("worker");
    await waitForJob(api, job.id, "running");

    const exitCode = await stopWorker("SIGTERM");

    const { status } = (await api.get(`/v1/jobs/${job.id}`)).body;
    expect({ status, exitCode }).toEqual({ status: "completed", exitCode: 0 });
  });
});
