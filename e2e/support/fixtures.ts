import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { test as baseTest, type Page } from "@playwright/test";

interface Fixtures {
  /** Another device, with its own storage and network state. */
  secondPage: Page;
  /** A server on loopback that accepts every request. */
  receiverUrl: string;
}

export const test = baseTest.extend<Fixtures>({
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
  receiverUrl: async ({ baseURL }, provideFixture) => {
    const receiver = createServer((_request, response) => response.end());
    await once(receiver.listen(0, "127.0.0.1"), "listening");
    const url = new URL("/events", baseURL);
    url.host = `127.0.0.1:${(receiver.address() as AddressInfo).port}`;
    await provideFixture(url.href);
    receiver.close();
  },
});
