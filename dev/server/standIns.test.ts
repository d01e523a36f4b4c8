import { createHash, randomUUID } from "node:crypto";
import { createSmtpMailer } from "@sheetwright/server/mail/mailer";
import { TEST_SETTINGS } from "@sheetwright/server/test/settings";
import { setUpTestServer } from "@sheetwright/server/test/testServer";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { formatFakeReceipt } from "../billing/fakeReceipt";
import { fakeReceiptVerifier } from "../billing/fakeReceiptVerifier";
import { startMailServer } from "./mailServer";
import { createOpenIdProvider } from "./openIdProvider";
import { seedTestLogins } from "./seed";
import { TEST_LOGINS } from "./testLogins";

const { identityProviders, routes: openIdRoutes } = await createOpenIdProvider(
  TEST_SETTINGS.PUBLIC_URL,
);
const server = setUpTestServer({
  identityProviders,
  receiptVerifier: fakeReceiptVerifier,
});

describe("the mail server", () => {
  const message = {
    to: "maya@oakline.example",
    subject: "Tür",
    text: "Text",
    html: "<p>Text</p>",
  };
  const sendMessage = ({ smtpUrl }) =>
    createSmtpMailer({ ...TEST_SETTINGS, SMTP_URL: smtpUrl }).sendMail(message);

  it("serves the last message that the production mailer sent to an address", async () => {
    const mailServer = await startMailServer(0);
    onTestFinished(mailServer.close);
    await sendMessage(mailServer);

    const response = await mailServer.routes.request(`/dev/mail/${message.to}`);

    expect(await response.json()).toMatchObject({
      subject: "Tür",
      text: expect.stringContaining("Text"),
    });
  });

  it("makes the production mailer report mail_unavailable when it refuses a message", async () => {
    const mailServer = await startMailServer(0, () => {
      throw new Error("Mailbox full");
    });
    onTestFinished(mailServer.close);

    await expect(sendMessage(mailServer)).rejects.toMatchObject({
      details: { code: "mail_unavailable" },
    });
  });
});

describe("the OpenID provider", () => {
  it.each(identityProviders)(
    "issues a token that signs in with $id",
    async ({ id, clientId, authorizationEndpoint }) => {
      server.currentTime = new Date();
      const nonceSecret = randomUUID();
      const query = new URLSearchParams({
        client_id: clientId,
        response_mode: "form_post",
        redirect_uri: `${TEST_SETTINGS.PUBLIC_URL}/auth/oauth/callback`,
        state: "state",
        nonce: createHash("sha256").update(nonceSecret).digest("hex"),
      });
      const page = await openIdRoutes.request(
        `${authorizationEndpoint}?${query}`,
        {
          method: "POST",
          body: new URLSearchParams({
            email: `${id}@oakline.example`,
            name: "Sam Carter",
          }),
        },
      );
      const [, idToken] = (await page.text()).match(
        /name="id_token" value="(.+?)"/,
      );

      const { body } = await server
        .createClient()
        .post("/auth/oauth", { provider: id, idToken, nonceSecret });

      expect(body.account.user.displayName).toBe("Sam Carter");
    },
  );
});

describe("a fake receipt", () => {
  const productionServer = setUpTestServer();
  const receipt = formatFakeReceipt({
    transactionId: "1",
    originalTransactionId: "1",
    productId: "pass_7_day",
    period: null,
    revokedAt: null,
  });

  it("is accepted by the dev server", async () => {
    const user = await server.signIn();

    expect(
      (await user.post("/billing/verify", { receipt })).body.entitlement.plan,
    ).toBe("pro");
  });

  it("is refused by the production server", async () => {
    const user = await productionServer.signIn();

    expect((await user.post("/billing/verify", { receipt })).errorCode).toBe(
      "invalid_receipt",
    );
  });
});

describe("the test logins, seeded twice", () => {
  beforeAll(async () => {
    await seedTestLogins(server.dependencies);
    await seedTestLogins(server.dependencies);
  });

  it.each(Object.values(TEST_LOGINS))(
    "put $email on $plan",
    async ({ email, plan }) => {
      const user = await server.signIn(email);

      expect((await user.getEntitlement()).plan).toBe(plan);
    },
  );

  it("give the team three projects with a complete layout each", async () => {
    const admin = await server.signIn(TEST_LOGINS.teamAdmin.email);

    expect(await admin.pullRecords("run")).toMatchObject(
      Array(3).fill({ number: 1, unplacedCount: 0 }),
    );
  });
});
