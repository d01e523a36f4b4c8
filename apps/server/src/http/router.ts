import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import type { z } from "zod";
import type { ServerDependencies } from "../dependencies";
import { ApiError } from "./apiError";

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { dependencies: ServerDependencies };
}

export type Router = OpenAPIHono<AppEnv>;

interface JsonContent<T> {
  content: { "application/json": { schema: T } };
}

export const NO_CONTENT_RESPONSE = { 204: { description: "No content" } };

export function createRouter(
  describeIssue = (issue: z.core.$ZodIssue): string => issue.message,
): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const [issue] = result.error.issues;
      throw new ApiError("invalid_request", describeIssue(issue), {
        field: issue.path.join(".") || undefined,
      });
    },
  });
}

export function describeJsonBody<T extends z.ZodType>(
  schema: T,
): JsonContent<T> & { required: true } {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse<T extends z.ZodType>(
  schema: T,
): { 200: JsonContent<T> & { description: string } } {
  return {
    200: { description: "OK", content: { "application/json": { schema } } },
  };
}
