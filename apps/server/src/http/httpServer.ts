import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";

interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  options: Parameters<typeof serve>[0],
): Promise<HttpServer> {
  const server = serve(options);
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      // `close` ends only idle connections, and a proxy would keep reusing a busy one.
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close"),
      );
      await once(server.close(), "close");
    },
  };
}
