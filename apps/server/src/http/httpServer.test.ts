import { once } from "node:events";
import { Agent, get } from "node:http";
import { expect, it, onTestFinished } from "vitest";
import { startHttpServer } from "./httpServer";

it("ends a keep-alive connection that was busy when the server closed", async () => {
  let closing: Promise<void> | undefined;
  const server = await startHttpServer({
    hostname: "127.0.0.1",
    port: 0,
    fetch: () => {
      closing ??= server.close();
      return new Response();
    },
  });
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  async function getConnectionHeader() {
    const [response] = await once(
      get(`http://127.0.0.1:${server.port}`, { agent }),
      "response",
    );
    return response.resume().headers.connection;
  }

  await getConnectionHeader();

  expect(await getConnectionHeader()).toBe("close");
  await closing;
});
