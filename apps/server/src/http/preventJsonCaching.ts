import { createMiddleware } from "hono/factory";

/**
 * Without Cache-Control, a proxy or a phone's HTTP cache may reuse a response. An idle device
 * repeats one feed URL, so a cached empty page would hide its teammates' edits.
 */
export const preventJsonCaching = createMiddleware(async (context, next) => {
  await next();
  if (context.res.headers.get("Content-Type") === "application/json")
    context.res.headers.set("Cache-Control", "no-store");
});
