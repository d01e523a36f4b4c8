import {
  INVITATION_LIFETIME_DAYS,
  type InvitationPreview,
} from "@sheetwright/core/api/teams";
import { renderEmail } from "../../mail/emailLayout";
import type { MailMessage } from "../../mail/mailer";

const ROLE_NAMES = { admin: "an admin", member: "a member" };

export function buildInvitationEmail(
  {
    email,
    role,
    workspaceName,
    inviterName,
  }: InvitationPreview & { inviterName: string },
  url: string,
): MailMessage {
  return {
    to: email,
    subject: `${inviterName} invited you to ${workspaceName} on Sheetwright`,
    ...renderEmail({
      title: `Join ${workspaceName}`,
      introduction: `${inviterName} invited you as ${ROLE_NAMES[role]}. Everyone in a workspace sees its projects, cutting layouts and prices.`,
      action: { label: "Open the invitation", url },
      note: `The link works once and expires in ${INVITATION_LIFETIME_DAYS} days.`,
      footer:
        "Sheetwright plans how to cut sheet material with the least waste. If you weren’t expecting this invitation, ignore this e-mail.",
    }),
  };
}
