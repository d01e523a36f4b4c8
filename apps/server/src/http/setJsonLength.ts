import { createMiddleware } from "hono/factory";

/** `compress` skips a small response only when it has a Content-Length, which `context.json` does not set. */
export const setJsonLength = createMiddleware(async (context, next) => {
  await next();
  if (context.res.headers.get("Content-Type") !== "application/json") return;

  const body = await context.res.arrayBuffer();
  context.res = new Response(body, context.res);
  context.res.headers.set("Content-Length", String(body.byteLength));
});
