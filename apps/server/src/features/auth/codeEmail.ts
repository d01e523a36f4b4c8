import { EMAIL_CODE_LIFETIME_MINUTES } from "@sheetwright/core/api/auth";
import { renderEmail } from "../../mail/emailLayout";
import type { MailMessage } from "../../mail/mailer";

export function buildCodeEmail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Sheetwright code`,
    ...renderEmail({
      title: "Your sign-in code",
      introduction: "Enter this code in Sheetwright to sign in.",
      action: { code },
      note: `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
      footer:
        "If you didn’t ask for a code, ignore this e-mail. Nobody can sign in without it.",
    }),
  };
}
