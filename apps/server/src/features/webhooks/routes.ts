import { createRoute } from "@hono/zod-openapi";
import {
  createdSecretSchema,
  testDeliverySchema,
  webhookRequestSchema,
} from "@sheetwright/core/api/apiSettings";
import { workspaceScopeSchema } from "@sheetwright/core/api/fields";
import { idSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import {
  createWebhook,
  deleteWebhook,
  sendTestDelivery,
  updateWebhook,
} from "./service";

const webhookParametersSchema = z.object({ webhookId: idSchema });

export const webhookRoutes = createRouter();

webhookRoutes.openapi(
  createRoute({
    method: "post",
    path: "/workspaces/{workspaceId}/webhooks",
    middleware: requireAccount,
    request: {
      params: workspaceScopeSchema,
      body: describeJsonBody(webhookRequestSchema),
    },
    responses: describeJsonResponse(createdSecretSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const owner = { ...context.req.valid("param"), userId };
    const request = context.req.valid("json");
    return context.json(await createWebhook(dependencies, owner, request));
  },
);

webhookRoutes.openapi(
  createRoute({
    method: "put",
    path: "/webhooks/{webhookId}",
    middleware: requireAccount,
    request: {
      params: webhookParametersSchema,
      body: describeJsonBody(webhookRequestSchema),
    },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const key = { ...context.req.valid("param"), userId };
    await updateWebhook(dependencies, key, context.req.valid("json"));
    return context.body(null, 204);
  },
);

webhookRoutes.openapi(
  createRoute({
    method: "delete",
    path: "/webhooks/{webhookId}",
    middleware: requireAccount,
    request: { params: webhookParametersSchema },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const key = { ...context.req.valid("param"), userId };
    await deleteWebhook(dependencies.database, key);
    return context.body(null, 204);
  },
);

webhookRoutes.openapi(
  createRoute({
    method: "post",
    path: "/webhooks/{webhookId}/test",
    middleware: requireAccount,
    request: { params: webhookParametersSchema },
    responses: describeJsonResponse(testDeliverySchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const key = { ...context.req.valid("param"), userId };
    return context.json(await sendTestDelivery(dependencies, key));
  },
);
