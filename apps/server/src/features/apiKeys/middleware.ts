import { createMiddleware } from "hono/factory";
import { ApiError } from "../../http/apiError";
import type { AppEnv } from "../../http/router";
import { parseBearerToken } from "../auth/tokens";
import { consumeRateLimit } from "../rateLimits/service";
import type { MemberKey } from "../workspaces/memberOwnership";
import { requireApiPlan } from "./apiAccess";
import { authenticateApiKey } from "./service";

/** Admits the API keys of members with the API plan, and provides `owner`. */
export const requireApiKey = createMiddleware<
  AppEnv & { Variables: { owner: MemberKey } }
>(async (context, next) => {
  const { dependencies } = context.var;
  const { database, getCurrentTime } = dependencies;
  const secret = parseBearerToken(context.req.header("Authorization"));
  const owner = secret && (await authenticateApiKey(dependencies, secret));
  if (!owner) {
    throw new ApiError(
      "unauthorized",
      "The API key is missing, unknown or revoked. Send it as `Authorization: Bearer <key>`.",
    );
  }
  await consumeRateLimit(
    dependencies,
    "RATE_LIMIT_API_PER_MINUTE",
    owner.userId,
  );
  await requireApiPlan(database, owner.userId, getCurrentTime());
  context.set("owner", owner);
  await next();
});
