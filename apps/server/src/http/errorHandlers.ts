import { ERROR_STATUSES } from "@sheetwright/core/api/errors";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { ApiError, INVALID_REQUEST_MESSAGE } from "./apiError";
import type { AppEnv } from "./router";

function convertError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono throws these for malformed JSON and for a wrong content type.
  if (error instanceof HTTPException) {
    return new ApiError("invalid_request", INVALID_REQUEST_MESSAGE);
  }
  return new ApiError(
    "internal",
    "Something went wrong on our side. Try again in a moment.",
  );
}

export function handleError(error: Error, context: Context<AppEnv>): Response {
  const { details, retryAfterSeconds } = convertError(error);
  const status = ERROR_STATUSES[details.code];
  if (status >= 500)
    context.var.dependencies.logger.error(error, "Request failed");
  if (retryAfterSeconds)
    context.header("Retry-After", String(retryAfterSeconds));
  return context.json({ error: details }, status);
}

export function handleNotFound(context: Context<AppEnv>): Response {
  return handleError(
    new ApiError("not_found", "There is nothing at this address."),
    context,
  );
}
