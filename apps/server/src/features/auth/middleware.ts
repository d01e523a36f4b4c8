import { createMiddleware } from "hono/factory";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import type { AppEnv } from "../../http/router";
import { consumeRateLimit } from "../rateLimits/service";
import { resumeSession, type Session } from "./sessions";
import { parseBearerToken } from "./tokens";

async function authenticateRequest(
  dependencies: ServerDependencies,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const { database, getCurrentTime } = dependencies;
  const token = parseBearerToken(authorizationHeader);
  const session =
    token && (await resumeSession(database, token, getCurrentTime()));
  if (!session) {
    throw new ApiError(
      "unauthorized",
      "Your session has ended. Sign in again.",
    );
  }
  await consumeRateLimit(
    dependencies,
    "RATE_LIMIT_SESSION_PER_MINUTE",
    session.id,
  );
  return session;
}

/** Admits guests and accounts, and provides `session`. */
export const requireSession = createMiddleware<
  AppEnv & { Variables: { session: Session } }
>(async (context, next) => {
  const session = await authenticateRequest(
    context.var.dependencies,
    context.req.header("Authorization"),
  );
  context.set("session", session);
  await next();
});

/** Admits accounts only, and provides `userId`. */
export const requireAccount = createMiddleware<
  AppEnv & { Variables: { userId: string } }
>(async (context, next) => {
  const { userId } = await authenticateRequest(
    context.var.dependencies,
    context.req.header("Authorization"),
  );
  if (!userId) throw new ApiError("account_required", "Sign in to do this.");
  context.set("userId", userId);
  await next();
});
