import { createRoute } from "@hono/zod-openapi";
import {
  entitlementResponseSchema,
  verifyReceiptRequestSchema,
} from "@sheetwright/core/api/plans";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { verifyPurchase } from "./service";

export const billingRoutes = createRouter();

billingRoutes.openapi(
  createRoute({
    method: "post",
    path: "/billing/verify",
    middleware: requireAccount,
    request: { body: describeJsonBody(verifyReceiptRequestSchema) },
    responses: describeJsonResponse(entitlementResponseSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { receipt } = context.req.valid("json");
    const entitlement = await verifyPurchase(dependencies, userId, receipt);
    return context.json({ entitlement });
  },
);
