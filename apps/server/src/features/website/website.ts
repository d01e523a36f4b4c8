import { serveStatic } from "@hono/node-server/serve-static";
import { secondsInYear } from "date-fns/constants";
import type { Context, NotFoundHandler } from "hono";
import { handleNotFound } from "../../http/errorHandlers";
import { type AppEnv, createRouter, type Router } from "../../http/router";

/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_FILE_PATHS = ["/_expo/static/*", "/assets/*"];

const UNHASHED_FILE_PATHS = [
  "/favicon.ico",
  "/service-worker.js",
  "/register-service-worker.js",
];

/** The REST API, the association files and any path with a file extension. */
const NON_PAGE_PATH_PATTERN = /^\/(v1|\.well-known)\/|\.\w+$/;

/** The print and preview frames use `srcdoc`, so they inherit this policy. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // Zod probes for eval once and then parses without it.
  "script-src 'self'",
  // The service worker is a file; the solver's worker starts from a string in the bundle.
  "worker-src 'self' blob:",
  // React Native Web and printed documents insert style elements.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join("; ");

/** Serves the files of the web export in `directory`, from their .br or .gz copies where those exist. */
export function createWebsiteFileRoutes(directory: string): Router {
  const serveFile = serveStatic({ root: directory, precompressed: true });
  const router = createRouter();
  router.on("GET", UNHASHED_FILE_PATHS, (context, next) => {
    context.header("Cache-Control", "no-cache");
    return serveFile(context, next);
  });
  router.on(
    "GET",
    HASHED_FILE_PATHS,
    async (context, next) => {
      await next();
      if (context.res.ok)
        context.header(
          "Cache-Control",
          `public, max-age=${secondsInYear}, immutable`,
        );
    },
    serveFile,
  );
  return router;
}

function isPageRequest({ req }: Context): boolean {
  return (
    ["GET", "HEAD"].includes(req.method) &&
    !NON_PAGE_PATH_PATTERN.test(req.path) &&
    !req.header("Accept")?.includes("application/json")
  );
}

/** Answers a page request that matches no route with index.html, so that every app link survives a reload. */
export function createPageFallback(directory: string): NotFoundHandler<AppEnv> {
  const serveIndexPage = serveStatic({ root: directory, path: "index.html" });
  return async (context) => {
    if (!isPageRequest(context)) return handleNotFound(context);

    context.header("Cache-Control", "no-cache");
    context.header("Content-Security-Policy", CONTENT_SECURITY_POLICY);
    const response = await serveIndexPage(context, () => Promise.resolve());
    return response ?? handleNotFound(context);
  };
}
