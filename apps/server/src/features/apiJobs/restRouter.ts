import { errorResponseSchema } from "@sheetwright/core/api/errors";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";
import { ApiError, INVALID_REQUEST_MESSAGE } from "../../http/apiError";
import { handleError } from "../../http/errorHandlers";
import { createRouter, type Router } from "../../http/router";

export const ERROR_RESPONSE = {
  "4XX": {
    description: "The request was refused. A 429 has a `Retry-After` header.",
    content: {
      "application/json": { schema: errorResponseSchema.meta({ id: "Error" }) },
    },
  },
};

/** Restores the technical detail that the app's default message hides. */
function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === "invalid_type")
    return `Expected a value of type ${issue.expected}.`;
  if (issue.message !== INVALID_REQUEST_MESSAGE) return issue.message;
  return `${z.locales.en().localeError(issue as z.core.$ZodRawIssue)}.`;
}

/** Returns a router for the REST API, whose error messages are written for programmers. */
export function createRestRouter(): Router {
  const router = createRouter(describeIssue);
  router.onError((error, context) =>
    handleError(
      error instanceof HTTPException
        ? new ApiError(
            "invalid_request",
            "The body must be valid JSON, sent with `Content-Type: application/json`.",
          )
        : error,
      context,
    ),
  );
  return router;
}
