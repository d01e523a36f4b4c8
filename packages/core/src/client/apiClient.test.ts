import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { createApiClient, noContentSchema } from "./apiClient";

const REQUEST = {
  method: "get",
  path: "/me",
  responseSchema: z.object({ name: z.string() }),
};
const SUCCESS = { status: 200, body: '{"name":"Maya"}' };

function createErrorResponse(status, code, headers) {
  return {
    status,
    headers,
    body: JSON.stringify({ error: { code, message: "A message for users" } }),
  };
}

/** Starts a loopback server that gives `responses` in order, and repeats the last one. */
async function createClient(...responses) {
  const requests = [];
  const server = createServer((request, response) => {
    const { status, headers, body } =
      responses[requests.length] ?? responses.at(-1);
    requests.push(request);
    response.writeHead(status, headers).end(body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());

  const options = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: vi.fn(() => "secret-token"),
    onUnauthorized: vi.fn(),
  };
  return { client: createApiClient(options), requests, ...options };
}

describe("createApiClient", () => {
  it("sends the session's token", async () => {
    const { client, requests } = await createClient(SUCCESS);
    await client.sendRequest(REQUEST);
    expect(requests[0].headers.authorization).toBe("Bearer secret-token");
  });

  it("times out after 10 s", async () => {
    const adapter = vi.fn(async () => ({ status: 200, data: SUCCESS.body }));
    await createApiClient({ getToken: () => null, adapter }).sendRequest(
      REQUEST,
    );
    expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
  });

  it("accepts a response without content", async () => {
    const { client } = await createClient({ status: 204 });
    await expect(
      client.sendRequest({ ...REQUEST, responseSchema: noContentSchema }),
    ).resolves.toBeUndefined();
  });

  it.each([200, 401, 502])(
    "reports an HTML page with status %d as unreachable",
    async (status) => {
      const { client } = await createClient({
        status,
        body: "<html>Hotel Wi-Fi</html>",
      });
      await expect(
        client.sendRequest({ ...REQUEST, method: "post" }),
      ).rejects.toMatchObject({ code: "unreachable" });
    },
  );

  it("keeps the token out of a logged error", async () => {
    const { client } = await createClient({ status: 404, body: "Not found" });
    const error = await client.sendRequest(REQUEST).catch((error) => error);
    expect(inspect(error, { depth: null })).not.toContain("secret-token");
  });

  it("carries the server's code, message and Retry-After", async () => {
    const { client } = await createClient(
      createErrorResponse(429, "rate_limited", { "Retry-After": "30" }),
    );
    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      code: "rate_limited",
      message: "A message for users",
      retryAfterMs: 30_000,
    });
  });

  it.each([
    ["get", 2],
    ["put", 2],
    ["post", 1],
    ["delete", 1],
  ])(
    "sends a %s request %d times when the first answer is a 500",
    async (method, expectedCount) => {
      const { client, requests } = await createClient(
        createErrorResponse(500, "internal"),
        SUCCESS,
      );
      await Promise.allSettled([client.sendRequest({ ...REQUEST, method })]);
      expect(requests).toHaveLength(expectedCount);
    },
  );

  it.each([
    [401, "unauthorized", 1],
    [400, "invalid_code", 0],
  ])(
    "on %d %s calls onUnauthorized %d times",
    async (status, code, expectedCount) => {
      const { client, onUnauthorized } = await createClient(
        createErrorResponse(status, code),
      );
      await Promise.allSettled([client.sendRequest(REQUEST)]);
      expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("ignores a 401 for the token of an earlier session", async () => {
    const { client, getToken, onUnauthorized } = await createClient(
      createErrorResponse(401, "unauthorized"),
    );
    getToken.mockReturnValueOnce("old-token");
    await Promise.allSettled([client.sendRequest(REQUEST)]);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
