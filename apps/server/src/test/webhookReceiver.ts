import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { onTestFinished, vi } from "vitest";
import { WAIT_OPTIONS } from "./integrator";

/**
 * Runs an HTTP server on loopback until the calling test ends.
 * It answers with `statuses` in order, then with 200. A redirect points back to itself.
 */
export async function startWebhookReceiver(statuses: number[] = []) {
  const requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  let connectionCount = 0;

  const server = createServer(async (request, response) => {
    const body = await text(request);
    const status = statuses[requests.length] ?? 200;
    requests.push({ headers: request.headers, body });
    response.writeHead(status, { Location: "/redirected" }).end();
  });
  server.on("connection", () => connectionCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());

  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}/events`,
    requests,
    getConnectionCount: () => connectionCount,
    waitForRequests: (count: number) =>
      vi.waitUntil(() => requests.length >= count && requests, WAIT_OPTIONS),
  };
}
