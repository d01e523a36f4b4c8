import { APP_LINK_PATHS } from "@sheetwright/core/api/appLinks";
import {
  INVITATION_LIFETIME_DAYS,
  type Invitation,
  type InviteRequest,
} from "@sheetwright/core/api/teams";
import { addDays } from "date-fns/addDays";
import { and, eq } from "drizzle-orm";
import { listWebsiteOrigins } from "../../config";
import type { Database } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { users } from "../accounts/tables";
import { generateToken, hashToken } from "../auth/tokens";
import { consumeRateLimit } from "../rateLimits/service";
import { lockWorkspace, requireAdmin } from "../workspaces/access";
import { listMembers } from "../workspaces/members";
import { workspaces } from "../workspaces/tables";
import { buildInvitationEmail } from "./invitationEmail";
import { invitations } from "./tables";

type InvitationRow = typeof invitations.$inferSelect;

function serializeInvitation({
  id,
  email,
  role,
  sentAt,
  expiresAt,
}: InvitationRow): Invitation {
  return {
    id,
    email,
    role,
    sentAt: sentAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function listInvitations(
  database: Database,
  workspaceId: string,
): Promise<Invitation[]> {
  const rows = await database
    .select()
    .from(invitations)
    .where(eq(invitations.workspaceId, workspaceId))
    .orderBy(invitations.email);
  return rows.map(serializeInvitation);
}

async function sendInvitationEmail(
  { config, database, mailer }: ServerDependencies,
  inviterId: string,
  { workspaceId, email, role }: InviteRequest,
  token: string,
): Promise<void> {
  const [names] = await database
    .select({ workspaceName: workspaces.name, inviterName: users.displayName })
    .from(workspaces)
    .crossJoin(users)
    .where(and(eq(workspaces.id, workspaceId), eq(users.id, inviterId)));
  const [websiteOrigin] = listWebsiteOrigins(config);
  const url = `${websiteOrigin}${APP_LINK_PATHS.invitation}/${token}`;
  await mailer.sendMail(buildInvitationEmail({ ...names, email, role }, url));
}

/** Stores the invitation after its e-mail is sent, so that a failed resend leaves the earlier link valid. */
export async function inviteMember(
  dependencies: ServerDependencies,
  inviterId: string,
  request: InviteRequest,
): Promise<Invitation> {
  const { database, getCurrentTime } = dependencies;
  const { workspaceId, email, role } = request;
  const inviter = { workspaceId, userId: inviterId };
  await requireAdmin(database, inviter);
  const members = await listMembers(database, workspaceId);
  if (members.some((member) => member.email === email)) {
    throw new ApiError("already_member", `${email} is already a member.`, {
      field: "email",
    });
  }
  await consumeRateLimit(
    dependencies,
    "RATE_LIMIT_INVITATIONS_PER_HOUR",
    inviterId,
  );

  const token = generateToken();
  await sendInvitationEmail(dependencies, inviterId, request, token);

  const sentAt = getCurrentTime();
  const values = {
    role,
    tokenHash: hashToken(token),
    invitedBy: inviterId,
    sentAt,
    expiresAt: addDays(sentAt, INVITATION_LIFETIME_DAYS),
  };
  return database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    // The inviter can lose the role while the e-mail is sent.
    await requireAdmin(transaction, inviter);
    const [invitation] = await transaction
      .insert(invitations)
      .values({ workspaceId, email, ...values })
      .onConflictDoUpdate({
        target: [invitations.workspaceId, invitations.email],
        set: values,
      })
      .returning();
    return serializeInvitation(invitation);
  });
}

async function getInvitationAsAdmin(
  database: Database,
  userId: string,
  invitationId: string,
): Promise<InvitationRow> {
  const [invitation] = await database
    .select()
    .from(invitations)
    .where(eq(invitations.id, invitationId));
  if (!invitation) {
    throw new ApiError(
      "not_found",
      "This invitation was already accepted or cancelled.",
    );
  }
  await requireAdmin(database, { workspaceId: invitation.workspaceId, userId });
  return invitation;
}

/** Sends a new link, which replaces the earlier one. */
export async function resendInvitation(
  dependencies: ServerDependencies,
  userId: string,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await getInvitationAsAdmin(
    dependencies.database,
    userId,
    invitationId,
  );
  return inviteMember(dependencies, userId, invitation);
}

export async function cancelInvitation(
  database: Database,
  userId: string,
  invitationId: string,
): Promise<void> {
  const { id } = await getInvitationAsAdmin(database, userId, invitationId);
  await database.delete(invitations).where(eq(invitations.id, id));
}
