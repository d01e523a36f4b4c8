import { createRoute } from "@hono/zod-openapi";
import {
  consumeRequestSchema,
  entitlementResponseSchema,
} from "@sheetwright/core/api/plans";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { requireSession } from "../auth/middleware";
import { consumeQuota } from "./quota";
import { consumeTrial } from "./trial";

export const planRoutes = createRouter();

planRoutes.openapi(
  createRoute({
    method: "post",
    path: "/quota/consume",
    middleware: requireSession,
    request: { body: describeJsonBody(consumeRequestSchema) },
    responses: describeJsonResponse(entitlementResponseSchema),
  }),
  async (context) => {
    const { dependencies, session } = context.var;
    const { runId } = context.req.valid("json");
    const entitlement = session.userId
      ? await consumeQuota(dependencies, session.userId, runId)
      : await consumeTrial(dependencies, session.id, runId);
    return context.json({ entitlement });
  },
);
