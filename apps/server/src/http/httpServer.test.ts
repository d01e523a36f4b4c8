import { describe, expect, it } from "vitest";
import { startHttpServer } from "./httpServer";

describe("closing the HTTP server", () => {
  it("answers a request that is in progress", async () => {
    let closing = Promise.resolve();
    const server = await startHttpServer({
      hostname: "127.0.0.1",
      port: 0,
      fetch: () => {
        closing = server.close();
        return new Response("answered", { headers: { Connection: "close" } });
      },
    });

    const response = await fetch(`http://127.0.0.1:${server.port}`);
    await closing;

    expect(await response.text()).toBe("answered");
  });
});
