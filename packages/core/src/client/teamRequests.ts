import type { z } from "zod";
import type { Role } from "../api/fields";
import {
  acceptedInvitationSchema,
  type Invitation,
  type InvitationPreview,
  type InviteRequest,
  invitationPreviewSchema,
  invitationSchema,
  type Team,
  teamSchema,
} from "../api/teams";
import { type ApiClient, noContentSchema } from "./apiClient";

interface MemberKey {
  workspaceId: string;
  userId: string;
}

function getMemberPath({ workspaceId, userId }: MemberKey): string {
  return `/workspaces/${workspaceId}/members/${userId}`;
}

export function fetchTeam(
  client: ApiClient,
  workspaceId: string,
): Promise<Team> {
  return client.sendRequest({
    method: "get",
    path: `/workspaces/${workspaceId}/team`,
    responseSchema: teamSchema,
  });
}

export function renameWorkspace(
  client: ApiClient,
  workspaceId: string,
  name: string,
): Promise<void> {
  return client.sendRequest({
    method: "patch",
    path: `/workspaces/${workspaceId}`,
    body: { name },
    responseSchema: noContentSchema,
  });
}

export function changeMemberRole(
  client: ApiClient,
  member: MemberKey,
  role: Role,
): Promise<void> {
  return client.sendRequest({
    method: "patch",
    path: getMemberPath(member),
    body: { role },
    responseSchema: noContentSchema,
  });
}

export function removeMember(
  client: ApiClient,
  member: MemberKey,
): Promise<void> {
  return client.sendRequest({
    method: "delete",
    path: getMemberPath(member),
    responseSchema: noContentSchema,
  });
}

export function inviteMember(
  client: ApiClient,
  body: InviteRequest,
): Promise<Invitation> {
  return client.sendRequest({
    method: "post",
    path: "/invites",
    body,
    responseSchema: invitationSchema,
  });
}

export function resendInvitation(
  client: ApiClient,
  invitationId: string,
): Promise<Invitation> {
  return client.sendRequest({
    method: "post",
    path: `/invites/${invitationId}/resend`,
    responseSchema: invitationSchema,
  });
}

export function cancelInvitation(
  client: ApiClient,
  invitationId: string,
): Promise<void> {
  return client.sendRequest({
    method: "delete",
    path: `/invites/${invitationId}`,
    responseSchema: noContentSchema,
  });
}

export function previewInvitation(
  client: ApiClient,
  token: string,
): Promise<InvitationPreview> {
  return client.sendRequest({
    method: "post",
    path: "/invites/preview",
    body: { token },
    responseSchema: invitationPreviewSchema,
  });
}

export function acceptInvitation(
  client: ApiClient,
  token: string,
): Promise<z.infer<typeof acceptedInvitationSchema>> {
  return client.sendRequest({
    method: "post",
    path: "/invites/accept",
    body: { token },
    responseSchema: acceptedInvitationSchema,
  });
}
