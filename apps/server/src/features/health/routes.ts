import { createRoute } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError } from "../../http/apiError";
import { createRouter, describeJsonResponse } from "../../http/router";

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: "get",
    path: "/health",
    responses: describeJsonResponse(z.object({ status: z.string() })),
  }),
  async (context) => {
    try {
      await context.var.dependencies.database.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError(
        "database_unavailable",
        "The service is unavailable. Try again in a moment.",
        { cause },
      );
    }
    return context.json({ status: "ok" });
  },
);
