import { PUSH_PATHS, RUN_UPLOAD_PATH } from "@sheetwright/core/api/sync";
import { BYTES_PER_MB } from "@sheetwright/core/units/bytes";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { routePath } from "hono/route";
import { ApiError } from "./apiError";

export const MAX_JOB_BODY_MB = 4;

/** In Hono's notation for path parameters. */
const SYNC_PATHS = new Set<string>([
  ...Object.values(PUSH_PATHS).map((path) => path.replace("{runId}", ":runId")),
  RUN_UPLOAD_PATH,
]);

function createBodyLimit(
  maxSize: number,
  message = "This is too large to send to the server.",
): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError("payload_too_large", message);
    },
  });
}

const limitDefaultBody = createBodyLimit(64 * 1024);
const limitSyncBody = createBodyLimit(16 * BYTES_PER_MB);
const limitJobBody = createBodyLimit(
  MAX_JOB_BODY_MB * BYTES_PER_MB,
  `The body must be at most ${MAX_JOB_BODY_MB} MB.`,
);

export const limitBodySize: MiddlewareHandler = (context, next) => {
  const path = routePath(context, -1);
  if (SYNC_PATHS.has(path)) return limitSyncBody(context, next);
  if (path === "/v1/jobs") return limitJobBody(context, next);
  return limitDefaultBody(context, next);
};
