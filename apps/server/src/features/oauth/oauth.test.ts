import { createHash, randomUUID } from "node:crypto";
import { buildOAuthState } from "@sheetwright/core/api/oauth";
import { getUnixTime } from "date-fns";
import { generateKeyPair, SignJWT } from "jose";
import { describe, expect, it } from "vitest";
import { createEmail } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";
import { createIdentityProviders } from "./identityProviders";

const CLIENT_ID = "sheetwright-client";
const { privateKey, publicKey } = await generateKeyPair("RS256");
const identityProviders = createIdentityProviders({
  GOOGLE_CLIENT_ID: CLIENT_ID,
}).map((provider) => ({
  ...provider,
  getKey: () => publicKey,
}));
const server = setUpTestServer({ identityProviders });

async function createOAuthRequest(claims = {}, signingKey = privateKey) {
  const nonceSecret = randomUUID();
  const idToken = await new SignJWT({
    iss: "https://accounts.google.com",
    aud: CLIENT_ID,
    sub: randomUUID(),
    exp: getUnixTime(server.currentTime) + 600,
    nonce: createHash("sha256").update(nonceSecret).digest("hex"),
    email: createEmail(),
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256" })
    .sign(signingKey);
  return { provider: "google", idToken, nonceSecret };
}

const postOAuthRequest = (request) =>
  server.createClient().post("/auth/oauth", request);
const signInWithClaims = async (claims) =>
  postOAuthRequest(await createOAuthRequest(claims));

describe("GET /auth/providers", () => {
  it("offers only configured providers", async () => {
    const { body } = await server.createClient().get("/auth/providers");

    expect(body.providers).toMatchObject([
      {
        id: "google",
        redirectUri: "https://sheetwright.example/auth/oauth/callback",
      },
    ]);
  });
});

describe("ID tokens", () => {
  it.each([true, "true"])(
    "creates an account when email_verified is %j",
    async (isVerified) => {
      const { body } = await signInWithClaims({
        name: "Maya Lindqvist",
        email_verified: isVerified,
      });

      expect(body.account.user.displayName).toBe("Maya Lindqvist");
    },
  );

  it("finds the account by subject after the address changed", async () => {
    const sub = randomUUID();
    const first = await signInWithClaims({ sub });

    const second = await signInWithClaims({ sub });

    expect(second.body.account.user).toEqual(first.body.account.user);
  });

  it("signs in a known subject whose token has no address", async () => {
    const sub = randomUUID();
    await signInWithClaims({ sub });

    const { body } = await signInWithClaims({ sub, email: undefined });

    expect(body.status).toBe("signedIn");
  });

  it.each([
    ["a new subject and no address", { email: undefined }],
    ["another audience", { aud: "other-client" }],
    ["another issuer", { iss: "https://other.example" }],
    ["a past expiry", { exp: 1 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "other" }],
    ["no nonce", { nonce: undefined }],
  ])("refuses a token with %s", async (_, claims) => {
    expect((await signInWithClaims(claims)).errorCode).toBe("invalid_id_token");
  });

  it("refuses a token signed with another key", async () => {
    const otherKeys = await generateKeyPair("RS256");
    const request = await createOAuthRequest({}, otherKeys.privateKey);

    expect((await postOAuthRequest(request)).errorCode).toBe(
      "invalid_id_token",
    );
  });

  it("refuses a reused token", async () => {
    const request = await createOAuthRequest();
    await postOAuthRequest(request);

    expect((await postOAuthRequest(request)).errorCode).toBe(
      "invalid_id_token",
    );
  });

  it("refuses a provider without configuration", async () => {
    const request = { ...(await createOAuthRequest()), provider: "apple" };

    expect((await postOAuthRequest(request)).errorCode).toBe(
      "invalid_id_token",
    );
  });
});

describe("linking", () => {
  const verifyLastCode = (email, linkToken) =>
    server.createClient().post("/auth/verify", {
      email,
      code: server.getLastCode(email),
      linkToken,
    });

  it("asks for a code before it opens an existing account", async () => {
    const { email } = await server.signIn();

    const { body } = await signInWithClaims({ email });

    expect(body).toEqual({
      status: "codeRequired",
      email,
      linkToken: expect.any(String),
    });
  });

  it("asks for a code when the provider has not verified the address", async () => {
    const { body } = await signInWithClaims({ email_verified: "false" });

    expect(body.status).toBe("codeRequired");
  });

  it("links the identity once the code is verified", async () => {
    const { email, userId } = await server.signIn();
    const claims = { email, sub: randomUUID() };
    await verifyLastCode(
      email,
      (await signInWithClaims(claims)).body.linkToken,
    );

    const { body } = await signInWithClaims(claims);

    expect(body.account.user.id).toBe(userId);
  });

  it("links nothing with the code of another address", async () => {
    const claims = { email: (await server.signIn()).email, sub: randomUUID() };
    const otherEmail = createEmail();
    await server.requestCode(otherEmail);
    await verifyLastCode(
      otherEmail,
      (await signInWithClaims(claims)).body.linkToken,
    );

    expect((await signInWithClaims(claims)).body.status).toBe("codeRequired");
  });
});

describe("the relay", () => {
  async function relayForm(returnUrl, fields) {
    const response = await fetch(`${server.url}/auth/oauth/callback`, {
      method: "POST",
      body: new URLSearchParams({
        state: buildOAuthState("1", returnUrl),
        ...fields,
      }),
      redirect: "manual",
    });
    const [url, fragment] = response.headers.get("Location")?.split("#") ?? [];
    return {
      status: response.status,
      url,
      ...Object.fromEntries(new URLSearchParams(fragment)),
    };
  }

  it.each(["sheetwright://oauth", "https://sheetwright.example/oauth"])(
    "redirects to %s with the token in the fragment",
    async (url) => {
      expect(await relayForm(url, { id_token: "token" })).toEqual({
        status: 303,
        url,
        state: buildOAuthState("1", url),
        id_token: "token",
      });
    },
  );

  it.each([
    "https://other.example/oauth",
    "https://sheetwright.example.other.example/oauth",
  ])("refuses to redirect to %s", async (url) => {
    expect(await relayForm(url, { id_token: "token" })).toEqual({
      status: 400,
    });
  });

  it.each([
    ['{"name":{"firstName":"Maya","lastName":"Lindqvist"}}', "Maya Lindqvist"],
    ["not JSON", undefined],
  ])("reads Apple's user field %s as the name %s", async (user, expected) => {
    expect((await relayForm("sheetwright://oauth", { user })).name).toBe(
      expected,
    );
  });
});
