import { createRoute } from "@hono/zod-openapi";
import {
  apiKeyRequestSchema,
  apiSettingsSchema,
  createdSecretSchema,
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
import { listWebhooks } from "../webhooks/service";
import { requireMember } from "../workspaces/access";
import { createApiKey, listApiKeys, revokeApiKey } from "./service";

export const apiKeyRoutes = createRouter();

apiKeyRoutes.openapi(
  createRoute({
    method: "get",
    path: "/workspaces/{workspaceId}/api-settings",
    middleware: requireAccount,
    request: { params: workspaceScopeSchema },
    responses: describeJsonResponse(apiSettingsSchema),
  }),
  async (context) => {
    const { database } = context.var.dependencies;
    const owner = { ...context.req.valid("param"), userId: context.var.userId };
    await requireMember(database, owner);
    return context.json({
      apiKeys: await listApiKeys(database, owner),
      webhooks: await listWebhooks(database, owner),
    });
  },
);

apiKeyRoutes.openapi(
  createRoute({
    method: "post",
    path: "/workspaces/{workspaceId}/api-keys",
    middleware: requireAccount,
    request: {
      params: workspaceScopeSchema,
      body: describeJsonBody(apiKeyRequestSchema),
    },
    responses: describeJsonResponse(createdSecretSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const owner = { ...context.req.valid("param"), userId };
    const { label } = context.req.valid("json");
    return context.json(await createApiKey(dependencies, owner, label));
  },
);

apiKeyRoutes.openapi(
  createRoute({
    method: "delete",
    path: "/api-keys/{apiKeyId}",
    middleware: requireAccount,
    request: { params: z.object({ apiKeyId: idSchema }) },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { apiKeyId } = context.req.valid("param");
    await revokeApiKey(dependencies, userId, apiKeyId);
    return context.body(null, 204);
  },
);
