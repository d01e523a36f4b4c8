import { createRoute } from "@hono/zod-openapi";
import { workspaceScopeSchema } from "@sheetwright/core/api/fields";
import { projectListSchema } from "@sheetwright/core/api/sync";
import { createRouter, describeJsonResponse } from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { listProjectRecords } from "./service";

export const projectRoutes = createRouter();

projectRoutes.openapi(
  createRoute({
    method: "get",
    path: "/projects",
    middleware: requireAccount,
    request: { query: workspaceScopeSchema },
    responses: describeJsonResponse(projectListSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const member = { ...context.req.valid("query"), userId };
    const records = await listProjectRecords(dependencies.database, member);
    return context.json({ records });
  },
);
