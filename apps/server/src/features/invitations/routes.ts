import { createRoute } from "@hono/zod-openapi";
import {
  acceptedInvitationSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenRequestSchema,
  inviteRequestSchema,
} from "@sheetwright/core/api/teams";
import { idSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { getAccount } from "../accounts/service";
import { requireAccount } from "../auth/middleware";
import { limitRateByIp } from "../rateLimits/middleware";
import { acceptInvitation, getOpenInvitation } from "./acceptance";
import { cancelInvitation, inviteMember, resendInvitation } from "./service";

const invitationParametersSchema = z.object({ invitationId: idSchema });

export const invitationRoutes = createRouter();

invitationRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invites",
    middleware: requireAccount,
    request: { body: describeJsonBody(inviteRequestSchema) },
    responses: describeJsonResponse(invitationSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const request = context.req.valid("json");
    return context.json(await inviteMember(dependencies, userId, request));
  },
);

invitationRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invites/{invitationId}/resend",
    middleware: requireAccount,
    request: { params: invitationParametersSchema },
    responses: describeJsonResponse(invitationSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { invitationId } = context.req.valid("param");
    return context.json(
      await resendInvitation(dependencies, userId, invitationId),
    );
  },
);

invitationRoutes.openapi(
  createRoute({
    method: "delete",
    path: "/invites/{invitationId}",
    middleware: requireAccount,
    request: { params: invitationParametersSchema },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { invitationId } = context.req.valid("param");
    await cancelInvitation(dependencies.database, userId, invitationId);
    return context.body(null, 204);
  },
);

invitationRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invites/preview",
    middleware: limitRateByIp,
    request: { body: describeJsonBody(invitationTokenRequestSchema) },
    responses: describeJsonResponse(invitationPreviewSchema),
  }),
  async (context) => {
    const { token } = context.req.valid("json");
    const { workspaceId, ...preview } = await getOpenInvitation(
      context.var.dependencies,
      token,
    );
    return context.json(preview);
  },
);

invitationRoutes.openapi(
  createRoute({
    method: "post",
    path: "/invites/accept",
    middleware: requireAccount,
    request: { body: describeJsonBody(invitationTokenRequestSchema) },
    responses: describeJsonResponse(acceptedInvitationSchema),
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { database, getCurrentTime } = dependencies;
    const { token } = context.req.valid("json");
    const workspaceId = await acceptInvitation(dependencies, userId, token);
    const account = await getAccount(database, userId, getCurrentTime());
    return context.json({ workspaceId, account });
  },
);
