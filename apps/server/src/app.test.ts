import { describe, expect, it } from "vitest";
import { setUpTestServer } from "./test/testServer";

const server = setUpTestServer({
  settings: {
    IOS_APP_IDS: "TEAM123.com.sheetwright.app",
    ANDROID_CERTIFICATE_FINGERPRINTS: "AA:BB, CC:DD",
  },
});

describe("requests", () => {
  it("answers the health check", async () => {
    expect((await server.createClient().get("/health")).status).toBe(200);
  });

  it("forbids the caching of a JSON response", async () => {
    const { headers } = await server.createClient().get("/auth/providers");

    expect(headers.get("Cache-Control")).toBe("no-store");
  });

  it("answers an unknown path in the error format", async () => {
    expect((await server.createClient().get("/unknown")).errorCode).toBe(
      "not_found",
    );
  });

  it("names the invalid field, with the form's message", async () => {
    const { body } = await server
      .createClient()
      .post("/auth/code", { email: "maya@" });

    expect(body.error).toEqual({
      code: "invalid_request",
      message: "Enter a valid e-mail address.",
      field: "email",
    });
  });

  it("refuses a body that is not JSON", async () => {
    expect((await server.createClient().post("/auth/code")).errorCode).toBe(
      "invalid_request",
    );
  });

  it("refuses an oversized body", async () => {
    const response = await server
      .createClient()
      .post("/auth/code", { email: "a".repeat(70_000) });

    expect(response.errorCode).toBe("payload_too_large");
  });

  it.each([
    ["https://sheetwright.example", "https://sheetwright.example"],
    ["https://other.example", null],
  ])(
    "answers the origin %s with the allowed origin %s",
    async (origin, expected) => {
      const { headers } = await server
        .createClient()
        .sendRequest("GET", "/me", undefined, { Origin: origin });

      expect(headers.get("Access-Control-Allow-Origin")).toBe(expected);
    },
  );

  it("logs a sign-in without its address or token", async () => {
    const user = await server.signIn();
    await user.getAccount();

    const log = server.logLines.join("");
    expect(log).toContain('"route":"/auth/verify"');
    expect(log).not.toContain(user.email);
    expect(log).not.toContain(user.token);
  });
});

describe("app links", () => {
  it("associates invitation and label links with the iOS app", async () => {
    const { body } = await server
      .createClient()
      .get("/.well-known/apple-app-site-association");

    expect(body.applinks.details).toEqual([
      {
        appIDs: ["TEAM123.com.sheetwright.app"],
        components: [{ "/": "/invite/*" }, { "/": "/label/*" }],
      },
    ]);
  });

  it("lists the Android app's certificates", async () => {
    const { body } = await server
      .createClient()
      .get("/.well-known/assetlinks.json");

    expect(body[0].target.sha256_cert_fingerprints).toEqual(["AA:BB", "CC:DD"]);
  });
});
