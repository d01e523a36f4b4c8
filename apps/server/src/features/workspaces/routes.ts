import { createRoute } from "@hono/zod-openapi";
import { workspaceScopeSchema } from "@sheetwright/core/api/fields";
import {
  changeRoleRequestSchema,
  renameWorkspaceRequestSchema,
  teamSchema,
} from "@sheetwright/core/api/teams";
import { idSchema } from "@sheetwright/core/records/fields";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  NO_CONTENT_RESPONSE,
} from "../../http/router";
import { requireAccount } from "../auth/middleware";
import { listInvitations } from "../invitations/service";
import { requireMember } from "./access";
import { changeMemberRole, listMembers, removeMember } from "./members";
import { renameWorkspace } from "./service";

const memberParametersSchema = workspaceScopeSchema.extend({
  userId: idSchema,
});

export const workspaceRoutes = createRouter();

workspaceRoutes.openapi(
  createRoute({
    method: "patch",
    path: "/workspaces/{workspaceId}",
    middleware: requireAccount,
    request: {
      params: workspaceScopeSchema,
      body: describeJsonBody(renameWorkspaceRequestSchema),
    },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const { workspaceId } = context.req.valid("param");
    const { name } = context.req.valid("json");
    await renameWorkspace(dependencies.database, { workspaceId, userId }, name);
    return context.body(null, 204);
  },
);

workspaceRoutes.openapi(
  createRoute({
    method: "get",
    path: "/workspaces/{workspaceId}/team",
    middleware: requireAccount,
    request: { params: workspaceScopeSchema },
    responses: describeJsonResponse(teamSchema),
  }),
  async (context) => {
    const { database } = context.var.dependencies;
    const { workspaceId } = context.req.valid("param");
    await requireMember(database, { workspaceId, userId: context.var.userId });
    return context.json({
      members: await listMembers(database, workspaceId),
      invitations: await listInvitations(database, workspaceId),
    });
  },
);

workspaceRoutes.openapi(
  createRoute({
    method: "patch",
    path: "/workspaces/{workspaceId}/members/{userId}",
    middleware: requireAccount,
    request: {
      params: memberParametersSchema,
      body: describeJsonBody(changeRoleRequestSchema),
    },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    const target = context.req.valid("param");
    const { role } = context.req.valid("json");
    await changeMemberRole(dependencies.database, userId, target, role);
    return context.body(null, 204);
  },
);

workspaceRoutes.openapi(
  createRoute({
    method: "delete",
    path: "/workspaces/{workspaceId}/members/{userId}",
    middleware: requireAccount,
    request: { params: memberParametersSchema },
    responses: NO_CONTENT_RESPONSE,
  }),
  async (context) => {
    const { dependencies, userId } = context.var;
    await removeMember(dependencies, userId, context.req.valid("param"));
    return context.body(null, 204);
  },
);
