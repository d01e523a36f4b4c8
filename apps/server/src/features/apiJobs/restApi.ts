import { WEBHOOK_EVENTS } from "@sheetwright/core/api/apiSettings";
import { timestampSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import { createRouter, describeJsonBody } from "../../http/router";
import { downloadRoutes } from "./downloadRoutes";
import { apiJobRoutes } from "./routes";
import { apiJobSchema } from "./schemas";
import { shapeRoutes } from "./shapeRoutes";

const signatureHeadersSchema = z.object({
  "webhook-id": z.string().describe("The same on every retry."),
  "webhook-timestamp": z.string().describe("Unix time in seconds."),
  "webhook-signature": z.string().describe("A Standard Webhooks signature."),
});

/** The routes and events that the OpenAPI document describes. */
export const restApi = createRouter();

for (const router of [apiJobRoutes, downloadRoutes, shapeRoutes])
  restApi.route("/", router);

restApi.openAPIRegistry.registerComponent("securitySchemes", "apiKey", {
  type: "http",
  scheme: "bearer",
});

for (const event of WEBHOOK_EVENTS) {
  const payloadSchema = z.object({
    type: z.literal(event),
    timestamp: timestampSchema,
    data: apiJobSchema,
  });
  restApi.openAPIRegistry.registerWebhook({
    method: "post",
    path: event,
    security: [],
    request: {
      headers: signatureHeadersSchema,
      body: describeJsonBody(payloadSchema),
    },
    responses: {
      "2XX": { description: "Delivered." },
      410: { description: "Disables the webhook." },
      default: { description: "Retried with backoff for one to two days." },
    },
  });
}
