import { createRoute } from "@hono/zod-openapi";
import {
  guestSessionSchema,
  sendCodeRequestSchema,
  signInResponseSchema,
  verifyCodeRequestSchema,
} from "@sheetwright/core/api/auth";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { limitRateByIp } from "../rateLimits/middleware";
import { sendEmailCode } from "./emailCodes";
import { requireSession } from "./middleware";
import { signInWithCode } from "./service";
import { createSession, revokeSession } from "./sessions";

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/guest",
    middleware: limitRateByIp,
    responses: describeJsonResponse(guestSessionSchema),
  }),
  async (context) => {
    const { database, getCurrentTime } = context.var.dependencies;
    const token = await createSession(database, null, getCurrentTime());
    return context.json({ token, anonymousTrialUsed: false });
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/code",
    middleware: limitRateByIp,
    request: { body: describeJsonBody(sendCodeRequestSchema) },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { email } = context.req.valid("json");
    await sendEmailCode(context.var.dependencies, email);
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/verify",
    middleware: limitRateByIp,
    request: { body: describeJsonBody(verifyCodeRequestSchema) },
    responses: describeJsonResponse(signInResponseSchema),
  }),
  async (context) => {
    const request = context.req.valid("json");
    return context.json(
      await signInWithCode(context.var.dependencies, request),
    );
  },
);

authRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/sign-out",
    middleware: requireSession,
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, session } = context.var;
    await revokeSession(dependencies.database, session.id);
    return context.body(null, 204);
  },
);
