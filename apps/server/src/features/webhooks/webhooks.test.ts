import { eq } from "drizzle-orm";
import { Webhook } from "standardwebhooks";
import { describe, expect, it } from "vitest";
import { QUEUES } from "../../database/jobQueue";
import { signInIntegrator, startTestWorker } from "../../test/integrator";
import { LOOPBACK_POLICY } from "../../test/loopbackPolicy";
import { setUpTestServer } from "../../test/testServer";
import { startWebhookReceiver } from "../../test/webhookReceiver";
import { processFailedJob } from "../apiJobs/processJob";
import { attemptDelivery } from "./deliveries";
import { webhooks } from "./tables";

describe("with a policy that allows loopback", () => {
  const server = setUpTestServer({ webhookPolicy: LOOPBACK_POLICY });

  async function createSubscriber({ statuses, events } = {}) {
    const receiver = await startWebhookReceiver(statuses);
    const integrator = await signInIntegrator(server);
    const webhook = await integrator.addWebhook(receiver.url, events);
    return {
      ...integrator,
      receiver,
      webhook,
      sendTest: () => integrator.user.post(`/webhooks/${webhook.id}/test`),
      getWebhook: async () => (await integrator.getSettings()).webhooks[0],
      verifyRequest: ({ body, headers }) =>
        new Webhook(webhook.secret).verify(body, headers),
    };
  }

  describe("an event", () => {
    it("is signed", async () => {
      const { submitJob, receiver, verifyRequest } = await createSubscriber();
      await submitJob();

      await startTestWorker(server);
      const [request] = await receiver.waitForRequests(1);

      const { type } = verifyRequest(request);
      expect(type).toBe("job.completed");
    });

    it("names the job whose result is ready", async () => {
      const { api, submitJob, receiver, verifyRequest } =
        await createSubscriber();
      await submitJob();

      await startTestWorker(server);
      const [request] = await receiver.waitForRequests(1);

      const { data } = verifyRequest(request);
      const { body: result } = await api.get(`/v1/jobs/${data.id}/result`);
      expect(result.layouts[0].placements).toHaveLength(2);
    });

    it("reports a job whose attempts have all failed", async () => {
      const { submitJob, receiver, verifyRequest } = await createSubscriber();
      const { id } = await submitJob();
      const runTask = () => Promise.reject(new Error("Out of memory"));

      await startTestWorker(server, { threadPool: { runTask } });
      const [request] = await receiver.waitForRequests(1);

      expect(verifyRequest(request)).toMatchObject({
        type: "job.failed",
        data: { id, status: "failed" },
      });
    });

    it("is retried with the same ID after a failure", async () => {
      const { submitJob, receiver } = await createSubscriber({
        statuses: [503],
      });
      await submitJob();

      await startTestWorker(server);
      const [first, second] = await receiver.waitForRequests(2);

      expect(second.headers["webhook-id"]).toBe(first.headers["webhook-id"]);
    });

    it("is not queued for a webhook that has not chosen it", async () => {
      const { submitJob } = await createSubscriber({
        events: ["job.completed"],
      });
      const job = await submitJob();

      await processFailedJob(server.dependencies, { jobId: job.id });

      expect(
        await server.dependencies.jobQueue.getQueueSize(
          QUEUES.webhookDeliveries,
        ),
      ).toBe(0);
    });
  });

  describe("a webhook", () => {
    it("has its secret stored encrypted", async () => {
      const { webhook } = await createSubscriber();

      const rows = await server.dependencies.database.select().from(webhooks);

      expect(JSON.stringify(rows)).not.toContain(webhook.secret.slice(-20));
    });

    it("receives a signed test delivery", async () => {
      const { sendTest, receiver, verifyRequest } = await createSubscriber();

      await sendTest();

      expect(verifyRequest(receiver.requests[0]).type).toBe("webhook.test");
    });

    it("records a redirect without following it", async () => {
      const { sendTest, receiver, getWebhook } = await createSubscriber({
        statuses: [307],
      });

      await sendTest();

      expect(receiver.requests).toHaveLength(1);
      expect((await getWebhook()).lastStatus).toBe(307);
    });

    it.each([
      [[410], true],
      [[410, 500], true],
      [[410, 200], false],
    ])(
      "after the statuses %j has isDisabled %s",
      async (statuses, expected) => {
        const { sendTest, getWebhook } = await createSubscriber({ statuses });

        for (const _status of statuses) await sendTest();

        expect((await getWebhook()).isDisabled).toBe(expected);
      },
    );

    it("stays enabled when its old URL answers 410 after the change", async () => {
      const { user, webhook, receiver, getWebhook } = await createSubscriber({
        statuses: [410],
      });
      const [oldRow] = await server.dependencies.database
        .select()
        .from(webhooks)
        .where(eq(webhooks.id, webhook.id));
      await user.put(`/webhooks/${webhook.id}`, {
        url: `${receiver.url}/new`,
        events: oldRow.events,
      });

      await attemptDelivery(server.dependencies, oldRow, {
        id: "msg_1",
        body: "{}",
      });

      expect((await getWebhook()).isDisabled).toBe(false);
    });

    it("loses its last status when its URL changes", async () => {
      const { user, webhook, receiver, sendTest, getWebhook } =
        await createSubscriber();
      const values = { url: `${receiver.url}/new`, events: ["job.failed"] };
      await sendTest();

      await user.put(`/webhooks/${webhook.id}`, values);

      expect(await getWebhook()).toMatchObject({ ...values, lastStatus: null });
    });

    it("is no longer listed once removed", async () => {
      const { user, webhook, getWebhook } = await createSubscriber();

      await user.delete(`/webhooks/${webhook.id}`);

      expect(await getWebhook()).toBeUndefined();
    });
  });
});

describe("the production policy", () => {
  const server = setUpTestServer();

  it("refuses an http URL", async () => {
    const receiver = await startWebhookReceiver();
    const { addWebhook } = await signInIntegrator(server);

    expect((await addWebhook(receiver.url)).error.field).toBe("url");
  });

  it.each(["127.0.0.1", "localhost"])(
    "opens no connection to a receiver on %s",
    async (hostname) => {
      const receiver = await startWebhookReceiver();
      const { user, addWebhook } = await signInIntegrator(server);
      const webhook = await addWebhook(`https://${hostname}:${receiver.port}`);

      const { body } = await user.post(`/webhooks/${webhook.id}/test`);

      expect(body).toEqual({ lastStatus: null });
      expect(receiver.getConnectionCount()).toBe(0);
    },
  );
});
