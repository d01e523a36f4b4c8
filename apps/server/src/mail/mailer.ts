import { createTransport } from "nodemailer";
import type { ServerConfig } from "../config";
import { ApiError } from "../http/apiError";

/** Below the app's request timeout, so that the user sees the server's message. */
const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(config: ServerConfig): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: config.MAIL_FROM });
      } catch (cause) {
        throw new ApiError(
          "mail_unavailable",
          "We couldn’t send the e-mail. Check the address and try again.",
          { cause },
        );
      }
    },
  };
}
