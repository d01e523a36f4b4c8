import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { createMiddleware } from "hono/factory";
import type { AppEnv } from "../../http/router";
import { consumeRateLimit } from "./service";

/** Each trusted proxy appends one `X-Forwarded-For` entry. Earlier entries come from the client and are ignored. */
function getClientAddress(context: Context<AppEnv>): string {
  const { TRUSTED_PROXY_COUNT } = context.var.dependencies.config;
  const addresses = [
    ...(context.req.header("X-Forwarded-For")?.split(",") ?? []),
    getConnInfo(context).remote.address ?? "",
  ];
  const [clientAddress] = addresses.slice(-1 - TRUSTED_PROXY_COUNT);
  return clientAddress.trim();
}

/** Guards the routes that need no session. */
export const limitRateByIp = createMiddleware<AppEnv>(async (context, next) => {
  await consumeRateLimit(
    context.var.dependencies,
    "RATE_LIMIT_IP_PER_MINUTE",
    getClientAddress(context),
  );
  await next();
});
