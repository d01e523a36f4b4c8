import { createRoute } from "@hono/zod-openapi";
import {
  oauthRequestSchema,
  oauthResponseSchema,
  providerListSchema,
} from "@sheetwright/core/api/oauth";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
} from "../../http/router";
import { limitRateByIp } from "../rateLimits/middleware";
import { buildRelayUrl, providerResponseSchema } from "./relay";
import { signInWithIdToken } from "./service";

const RELAY_PATH = "/auth/oauth/callback";

export const oauthRoutes = createRouter();

oauthRoutes.openapi(
  createRoute({
    method: "get",
    path: "/auth/providers",
    responses: describeJsonResponse(providerListSchema),
  }),
  (context) => {
    const { config, identityProviders } = context.var.dependencies;
    const providers = identityProviders.map(
      ({ issuers, getKey, ...provider }) => ({
        ...provider,
        redirectUri: `${config.PUBLIC_URL}${RELAY_PATH}`,
      }),
    );
    return context.json({ providers });
  },
);

oauthRoutes.openapi(
  createRoute({
    method: "post",
    path: RELAY_PATH,
    request: {
      body: {
        required: true,
        content: {
          "application/x-www-form-urlencoded": {
            schema: providerResponseSchema,
          },
        },
      },
    },
    responses: { 303: { description: "Redirect to the app" } },
  }),
  (context) => {
    const { config } = context.var.dependencies;
    return context.redirect(
      buildRelayUrl(config, context.req.valid("form")),
      303,
    );
  },
);

oauthRoutes.openapi(
  createRoute({
    method: "post",
    path: "/auth/oauth",
    middleware: limitRateByIp,
    request: { body: describeJsonBody(oauthRequestSchema) },
    responses: describeJsonResponse(oauthResponseSchema),
  }),
  async (context) => {
    const request = context.req.valid("json");
    return context.json(
      await signInWithIdToken(context.var.dependencies, request),
    );
  },
);
