import { createRoute } from "@hono/zod-openapi";
import {
  accountSchema,
  deleteAccountRequestSchema,
  updateAccountRequestSchema,
} from "@sheetwright/core/api/account";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { deleteAccount } from "./deleteAccount";
import { getAccount, updateAccount } from "./service";

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    method: "get",
    path: "/me",
    middleware: requireAccount,
    responses: describeJsonResponse(accountSchema),
  }),
  async (context) => {
    const { database, getCurrentTime } = context.var.dependencies;
    return context.json(
      await getAccount(database, context.var.userId, getCurrentTime()),
    );
  },
);

accountRoutes.openapi(
  createRoute({
    method: "patch",
    path: "/me",
    middleware: requireAccount,
    request: { body: describeJsonBody(updateAccountRequestSchema) },
    responses: describeJsonResponse(accountSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const values = context.req.valid("json");
    return context.json(await updateAccount(dependencies, userId, values));
  },
);

accountRoutes.openapi(
  createRoute({
    method: "post",
    path: "/me/delete",
    middleware: requireAccount,
    request: { body: describeJsonBody(deleteAccountRequestSchema) },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    await deleteAccount(
      dependencies.database,
      userId,
      context.req.valid("json"),
    );
    return context.body(null, 204);
  },
);
