import { createMiddleware } from "hono/factory";
import { routePath } from "hono/route";
import type { AppEnv } from "./router";

/** Logs the route's pattern and never its URL, headers or body, which can hold secrets. */
export const logRequest = createMiddleware<AppEnv>(async (context, next) => {
  const startTimeMs = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    },
    "Request completed",
  );
});
