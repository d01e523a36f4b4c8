import { createRoute } from "@hono/zod-openapi";
import { workspaceScopeSchema } from "@sheetwright/core/api/fields";
import {
  runResponseSchema,
  runUploadRequestSchema,
  runUploadResponseSchema,
} from "@sheetwright/core/api/runs";
import { RUN_UPLOAD_PATH } from "@sheetwright/core/api/sync";
import { idSchema } from "@sheetwright/core/records/fields";
import { runContentSchema } from "@sheetwright/core/records/runContent";
import { z } from "zod";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { getEntitlement } from "../plans/entitlements";
import { getRun, getRunContent, getRunWorkspaceId } from "./download";
import { uploadRun } from "./upload";

export const runRoutes = createRouter();

runRoutes.openapi(
  createRoute({
    method: "post",
    path: RUN_UPLOAD_PATH,
    middleware: requireAccount,
    request: { body: describeJsonBody(runUploadRequestSchema) },
    responses: describeJsonResponse(runUploadResponseSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { database, getCurrentTime } = dependencies;
    const result = await uploadRun(
      dependencies,
      userId,
      context.req.valid("json"),
    );
    const entitlement = await getEntitlement(
      database,
      userId,
      getCurrentTime(),
    );
    return context.json({ result, entitlement });
  },
);

runRoutes.openapi(
  createRoute({
    method: "get",
    path: "/runs/{runId}",
    middleware: requireAccount,
    request: {
      params: z.object({ runId: idSchema }),
      query: workspaceScopeSchema,
    },
    responses: describeJsonResponse(runResponseSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const member = { ...context.req.valid("query"), userId };
    const { runId } = context.req.valid("param");
    return context.json(await getRun(dependencies.database, member, runId));
  },
);

runRoutes.openapi(
  createRoute({
    method: "get",
    path: "/runs/{runId}/content",
    middleware: requireAccount,
    request: {
      params: z.object({ runId: idSchema }),
      query: workspaceScopeSchema,
    },
    responses: describeJsonResponse(runContentSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const member = { ...context.req.valid("query"), userId };
    const { runId } = context.req.valid("param");
    return context.json(
      await getRunContent(dependencies.database, member, runId),
    );
  },
);

runRoutes.openapi(
  createRoute({
    method: "get",
    path: "/runs/{runId}/workspace",
    middleware: requireAccount,
    request: { params: z.object({ runId: idSchema }) },
    responses: describeJsonResponse(workspaceScopeSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { runId } = context.req.valid("param");
    return context.json({
      workspaceId: await getRunWorkspaceId(
        dependencies.database,
        userId,
        runId,
      ),
    });
  },
);
