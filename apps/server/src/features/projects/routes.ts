import { createRoute } from "@hono/zod-openapi";
import { workspaceScopeSchema } from "@sheetwright/core/api/fields";
import { projectListSchema } from "@sheetwright/core/api/sync";
import { idSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import { createRouter, describeJsonResponse } from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { getProjectWorkspaceId, listProjectRecords } from "./service";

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

projectRoutes.openapi(
  createRoute({
    method: "get",
    path: "/projects/{projectId}/workspace",
    middleware: requireAccount,
    request: { params: z.object({ projectId: idSchema }) },
    responses: describeJsonResponse(workspaceScopeSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const workspaceId = await getProjectWorkspaceId(
      dependencies.database,
      userId,
      context.req.valid("param").projectId,
    );
    return context.json({ workspaceId });
  },
);
