import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { MailMessage } from "@sheetwright/server/mail/mailer";
import { Hono } from "hono";
import PostalMime from "postal-mime";
import { SMTPServer, type SMTPServerDataStream } from "smtp-server";

interface MailServer {
  smtpUrl: string;
  /** Serve the last message of each address. */
  routes: Hono;
  close: () => Promise<void>;
}

async function parseMessage(
  stream: SMTPServerDataStream,
  to: string,
): Promise<MailMessage> {
  const {
    subject = "",
    text = "",
    html = "",
  } = await PostalMime.parse(await buffer(stream));
  return { to, subject, text, html };
}

function createMailRoutes(lastMessages: Map<string, MailMessage>): Hono {
  return new Hono()
    .get("/dev/mail/:email", (context) => {
      const message = lastMessages.get(context.req.param("email"));
      return message ? context.json(message) : context.notFound();
    })
    .get("/dev/mail/:email/html", (context) => {
      const message = lastMessages.get(context.req.param("email"));
      return message ? context.html(message.html) : context.notFound();
    });
}

/** Starts an SMTP server on loopback that delivers nothing. With `port` 0 it takes a free port. */
export async function startMailServer(
  port: number,
  onMessage?: (message: MailMessage) => void,
): Promise<MailServer> {
  const lastMessages = new Map<string, MailMessage>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope.rcptTo[0].address)
        .then((message) => {
          lastMessages.set(message.to, message);
          onMessage?.(message);
          callback();
        })
        .catch(callback);
    },
  });
  const listener = smtpServer.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    routes: createMailRoutes(lastMessages),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
