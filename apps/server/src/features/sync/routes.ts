import { createRoute } from "@hono/zod-openapi";
import {
  feedPageSchema,
  feedQuerySchema,
  getPushPath,
  isRunUpload,
  PUSH_PATHS,
  pushRequestSchema,
  pushResponseSchema,
} from "@sheetwright/core/api/sync";
import { idSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import { ApiError } from "../../http/apiError";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { getFeedPage } from "./feed";
import { pushOperations } from "./push";

export const syncRoutes = createRouter();

for (const path of new Set(Object.values(PUSH_PATHS))) {
  const requestSchema = pushRequestSchema.refine(
    ({ operations }) =>
      operations.every(
        (operation) =>
          PUSH_PATHS[operation.entityType] === path && !isRunUpload(operation),
      ),
    { path: ["operations"] },
  );
  syncRoutes.openapi(
    createRoute({
      method: "put",
      path,
      middleware: requireAccount,
      request: {
        params:
          path === PUSH_PATHS.cutMark
            ? z.object({ runId: idSchema })
            : undefined,
        body: describeJsonBody(requestSchema),
      },
      responses: describeJsonResponse(pushResponseSchema),
    }),
    async (context) => {
      const { dependencies, userId } = context.var;
      const request = context.req.valid("json");
      if (
        request.operations.some(
          (operation) => getPushPath(operation) !== context.req.path,
        )
      ) {
        throw new ApiError(
          "invalid_request",
          "These cuts belong to another run.",
          { field: "operations" },
        );
      }
      const results = await pushOperations(dependencies, userId, request);
      return context.json({ results });
    },
  );
}

syncRoutes.openapi(
  createRoute({
    method: "get",
    path: "/changes",
    middleware: requireAccount,
    request: { query: feedQuerySchema },
    responses: describeJsonResponse(feedPageSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const query = context.req.valid("query");
    return context.json(
      await getFeedPage(dependencies.database, userId, query),
    );
  },
);
