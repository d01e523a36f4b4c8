import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { startHttpServer } from "../../http/httpServer";
import { startEntryProcess } from "../../test/entryProcess";
import {
  signInIntegrator,
  startTestWorker,
  waitForJob,
} from "../../test/integrator";
import {
  createJobRequest,
  createLongJobRequest,
} from "../../test/jobFactories";
import { LOOPBACK_POLICY } from "../../test/loopbackPolicy";
import { TEST_SETTINGS } from "../../test/settings";
import { TestClient } from "../../test/testClient";
import { setUpTestServer } from "../../test/testServer";
import { startWebhookReceiver } from "../../test/webhookReceiver";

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

/** Starts a production process on the test's database. Resolves to a function that kills it. */
async function startProcess(entryName, settings = {}) {
  const stopProcess = await startEntryProcess(entryName, {
    ...TEST_SETTINGS,
    ...settings,
    DATABASE_URL: server.dependencies.config.DATABASE_URL,
  });
  const killProcess = () => stopProcess("SIGKILL");
  onTestFinished(killProcess);
  return killProcess;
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
  const killServer = await startProcess("main", settings);
  const { body: runningJob } = await api.post(
    "/v1/jobs",
    createLongJobRequest(2_000),
  );
  const { body: queuedJob } = await api.post("/v1/jobs", createJobRequest());
  const killWorker = await startProcess("worker");
  await waitForJob(api, runningJob.id, "running");

  await killWorker();
  await killServer();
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
