import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Serves the web export in `directory`. Every page navigation gets its index.html. */
export function createWebsiteRoutes(directory: string): Hono {
  const serveIndexPage = serveStatic({ root: directory, path: "index.html" });
  return new Hono()
    .get("*", serveStatic({ root: directory }))
    .get("*", async (context, next) =>
      context.req.header("Accept")?.includes("text/html")
        ? serveIndexPage(context, next)
        : next(),
    );
}
