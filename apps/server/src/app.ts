import { secondsInDay } from "date-fns/constants";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import { listWebsiteOrigins } from "./config";
import type { ServerDependencies } from "./dependencies";
import { accountRoutes } from "./features/accounts/routes";
import { restApi } from "./features/apiJobs/restApi";
import { apiKeyRoutes } from "./features/apiKeys/routes";
import { apiReferenceRoutes } from "./features/apiReference/routes";
import { appLinkRoutes } from "./features/appLinks/routes";
import { authRoutes } from "./features/auth/routes";
import { billingRoutes } from "./features/billing/routes";
import { healthRoutes } from "./features/health/routes";
import { invitationRoutes } from "./features/invitations/routes";
import { oauthRoutes } from "./features/oauth/routes";
import { planRoutes } from "./features/plans/routes";
import { projectRoutes } from "./features/projects/routes";
import { runRoutes } from "./features/runs/routes";
import { shareRoutes } from "./features/share/routes";
import { syncRoutes } from "./features/sync/routes";
import { webhookRoutes } from "./features/webhooks/routes";
import {
  createPageFallback,
  createWebsiteFileRoutes,
} from "./features/website/website";
import { workspaceRoutes } from "./features/workspaces/routes";
import { limitBodySize } from "./http/bodyLimit";
import { handleError, handleNotFound } from "./http/errorHandlers";
import { preventJsonCaching } from "./http/preventJsonCaching";
import { logRequest } from "./http/requestLog";
import { createRouter, type Router } from "./http/router";
import { setJsonLength } from "./http/setJsonLength";

const FEATURE_ROUTERS = [
  healthRoutes,
  appLinkRoutes,
  authRoutes,
  oauthRoutes,
  accountRoutes,
  workspaceRoutes,
  invitationRoutes,
  projectRoutes,
  syncRoutes,
  runRoutes,
  shareRoutes,
  planRoutes,
  billingRoutes,
  apiKeyRoutes,
  webhookRoutes,
  restApi,
  apiReferenceRoutes,
];

export function createApp(dependencies: ServerDependencies): Router {
  const { WEB_DIRECTORY } = dependencies.config;
  const app = createRouter();
  app.use((context, next) => {
    context.set("dependencies", dependencies);
    return next();
  });
  app.use(
    logRequest,
    // The website's sign-in popup passes through the OAuth relay and must keep its opener.
    secureHeaders({ crossOriginOpenerPolicy: false }),
    cors({
      origin: listWebsiteOrigins(dependencies.config),
      exposeHeaders: ["Retry-After"],
      maxAge: secondsInDay,
    }),
  );
  // The website's files are compressed by the build, so they come before `compress`.
  if (WEB_DIRECTORY) app.route("/", createWebsiteFileRoutes(WEB_DIRECTORY));
  app.use(compress(), preventJsonCaching, setJsonLength);
  app.on(["POST", "PUT", "PATCH"], "*", limitBodySize);
  for (const router of FEATURE_ROUTERS) app.route("/", router);
  app.notFound(
    WEB_DIRECTORY ? createPageFallback(WEB_DIRECTORY) : handleNotFound,
  );
  app.onError(handleError);
  return app;
}
