import { createRoute } from "@hono/zod-openapi";
import {
  shareLinkListSchema,
  shareLinkQuerySchema,
  shareLinkSchema,
  shareRequestSchema,
} from "@sheetwright/core/api/share";
import { idSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { findSharedRun } from "./findSharedRun";
import { renderUnavailablePage } from "./page/pageLayout";
import { renderRunPage } from "./page/runPage";
import {
  createShareLink,
  listShareLinks,
  revokeShareLink,
  SHARE_PAGE_PATH,
} from "./service";

/** `secureHeaders` adds `Referrer-Policy: no-referrer` to every response. */
const PAGE_HEADERS = {
  "Cache-Control": "no-store",
  "X-Robots-Tag": "noindex, nofollow",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; base-uri 'none'; form-action 'none'",
};

export const shareRoutes = createRouter();

shareRoutes.openapi(
  createRoute({
    method: "post",
    path: "/share",
    middleware: requireAccount,
    request: { body: describeJsonBody(shareRequestSchema) },
    responses: describeJsonResponse(shareLinkSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    return context.json(
      await createShareLink(dependencies, userId, context.req.valid("json")),
    );
  },
);

shareRoutes.openapi(
  createRoute({
    method: "get",
    path: "/share",
    middleware: requireAccount,
    request: { query: shareLinkQuerySchema },
    responses: describeJsonResponse(shareLinkListSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    return context.json({
      links: await listShareLinks(
        dependencies,
        userId,
        context.req.valid("query"),
      ),
    });
  },
);

shareRoutes.openapi(
  createRoute({
    method: "delete",
    path: "/share/{shareLinkId}",
    middleware: requireAccount,
    request: { params: z.object({ shareLinkId: idSchema }) },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    await revokeShareLink(
      dependencies,
      userId,
      context.req.valid("param").shareLinkId,
    );
    return context.body(null, 204);
  },
);

shareRoutes.openapi(
  createRoute({
    method: "get",
    path: `${SHARE_PAGE_PATH}/{token}`,
    request: {
      params: z.object({ token: z.string() }),
      query: z.object({ page: z.coerce.number().int().positive().catch(1) }),
    },
    responses: {
      200: { description: "The run as an HTML page" },
      410: { description: "Link no longer available" },
    },
  }),
  async (context) => {
    const run = await findSharedRun(
      context.var.dependencies.database,
      context.req.valid("param").token,
    );
    return run
      ? context.html(
          renderRunPage(run, context.req.valid("query").page),
          200,
          PAGE_HEADERS,
        )
      : context.html(renderUnavailablePage(), 410, PAGE_HEADERS);
  },
);
