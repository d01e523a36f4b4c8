import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { afterAll, describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const INDEX_PAGE = "<!doctype html><title>Sheetwright</title>";
const BUNDLE_PATH = "/_expo/static/index-4f01.js";

function createWebExport() {
  const directory = mkdtempSync(join(tmpdir(), "sheetwright-website-"));
  mkdirSync(join(directory, "_expo/static"), { recursive: true });
  writeFileSync(join(directory, "index.html"), INDEX_PAGE);
  writeFileSync(join(directory, "service-worker.js"), "precache()");
  writeFileSync(join(directory, BUNDLE_PATH), "start()");
  writeFileSync(join(directory, `${BUNDLE_PATH}.gz`), gzipSync("start()"));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

const server = setUpTestServer({
  settings: { WEB_DIRECTORY: createWebExport() },
});

function fetchPath(path, accept = "text/html") {
  return fetch(`${server.url}${path}`, { headers: { Accept: accept } });
}

describe("the website", () => {
  it.each([
    "/",
    "/projects/1",
    "/projects/1/runs/2/workshop",
    "/materials",
    "/api-settings",
    "/invite/token",
  ])("answers %s with the app", async (path) => {
    const response = await fetchPath(path);

    expect([response.status, await response.text()]).toEqual([200, INDEX_PAGE]);
  });

  it.each([
    ["/me", "text/html", "unauthorized"],
    ["/v1/unknown", "text/html", "not_found"],
    ["/.well-known/apple-app-site-association", "*/*", "not_found"],
    ["/_expo/static/index-old.js", "*/*", "not_found"],
    ["/projects/1", "application/json", "not_found"],
  ])(
    "leaves %s with Accept %s to the API",
    async (path, accept, expectedCode) => {
      const { error } = await (await fetchPath(path, accept)).json();

      expect(error.code).toBe(expectedCode);
    },
  );

  it.each([
    ["/", "no-cache"],
    ["/service-worker.js", "no-cache"],
    [BUNDLE_PATH, expect.stringContaining("immutable")],
    ["/_expo/static/index-old.js", "no-store"],
  ])("sets the Cache-Control of %s", async (path, expected) => {
    expect((await fetchPath(path)).headers.get("Cache-Control")).toEqual(
      expected,
    );
  });

  it.each([BUNDLE_PATH, "/v1/openapi.json"])("compresses %s", async (path) => {
    expect((await fetchPath(path)).headers.get("Content-Encoding")).toBe(
      "gzip",
    );
  });

  it("leaves a small response uncompressed", async () => {
    expect((await fetchPath("/me")).headers.get("Content-Encoding")).toBeNull();
  });

  it("sends security headers with the page", async () => {
    expect(Object.fromEntries((await fetchPath("/")).headers)).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src 'self'"),
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
  });
});
