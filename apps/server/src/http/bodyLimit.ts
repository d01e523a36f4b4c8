import { PUSH_PATHS, RUN_UPLOAD_PATH } from "@sheetwright/core/api/sync";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { routePath } from "hono/route";
import { ApiError } from "./apiError";

/** In Hono's notation for path parameters. */
const SYNC_PATHS = new Set<string>([
  ...Object.values(PUSH_PATHS).map((path) => path.replace("{runId}", ":runId")),
  RUN_UPLOAD_PATH,
]);

function rejectBody(): never {
  throw new ApiError(
    "payload_too_large",
    "This is too large to send to the server.",
  );
}

const limitDefaultBody = bodyLimit({ maxSize: 64 * 1024, onError: rejectBody });
const limitSyncBody = bodyLimit({
  maxSize: 16 * 1024 * 1024,
  onError: rejectBody,
});

export const limitBodySize: MiddlewareHandler = (context, next) =>
  SYNC_PATHS.has(routePath(context, -1))
    ? limitSyncBody(context, next)
    : limitDefaultBody(context, next);
