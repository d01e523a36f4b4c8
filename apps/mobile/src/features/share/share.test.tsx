import { randomUUID } from "node:crypto";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

const LINK_URL = "https://sheetwright.example/s/0123abcd";

function createLink(overrides) {
  return {
    id: randomUUID(),
    runNumber: 1,
    url: LINK_URL,
    createdAt: new Date().toISOString(),
    revokedAt: null,
    ...overrides,
  };
}

/** `link` overrides the values of a link that the run already has. */
async function openShareSheet({ link, isReachable = true } = {}) {
  const { run, ...options } = await createStoredRun();
  const server = Object.assign(new FakeServer(createAccount()), {
    isReachable,
  });
  const links = link ? [createLink({ runId: run.id, ...link })] : [];
  server.setHandler("GET /share", () => ({ body: { links } }));
  server.setHandler("POST /share", ({ body }) => {
    links.unshift(createLink({ runId: body.runId }));
    return { body: links[0] };
  });
  server.setHandler("DELETE /share/:id", () => {
    links[0].revokedAt = new Date().toISOString();
    return { status: 204 };
  });
  const app = await renderApp({ ...options, server, account: server.account });
  await pressButton(app.user, "Share");
  return app;
}

describe("a share link", () => {
  it("is created and sent through the system's share sheet", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction" });
    const { user } = await openShareSheet();
    await screen.findByText("No link yet");

    await pressButton(user, "Create link");
    await pressButton(user, "Share link");

    expect(share.mock.lastCall[0].message).toBe(LINK_URL);
  });

  it("is copied", async () => {
    const { user } = await openShareSheet({ link: {} });

    await pressButton(user, "Copy link");

    expect(setStringAsync).toHaveBeenCalledWith(LINK_URL);
  });

  it("opens in a WebView without scripts", async () => {
    const { user } = await openShareSheet({ link: {} });

    await pressButton(user, "View");

    expect(
      (await screen.findByLabelText("Shared page content")).props,
    ).toMatchObject({
      source: { uri: LINK_URL },
      javaScriptEnabled: false,
    });
  });

  it("is no longer available once revoked", async () => {
    const { user } = await openShareSheet({ link: {} });

    await pressButton(user, "Revoke link");
    await pressButton(user, "Revoke");

    expect(
      await screen.findByText("Link no longer available"),
    ).toBeOnTheScreen();
  });

  it("is listed on the project's other runs", async () => {
    await openShareSheet({ link: { runId: randomUUID(), runNumber: 7 } });

    expect(
      await screen.findByRole("button", { name: "Revoke link to run 7" }),
    ).toBeOnTheScreen();
  });

  it("shows why the server refused it", async () => {
    const { user, server } = await openShareSheet();
    server.setError("POST /share", "not_found", "This run hasn’t synced yet.");
    await screen.findByText("No link yet");

    await pressButton(user, "Create link");

    expect(
      await screen.findByText("This run hasn’t synced yet."),
    ).toBeOnTheScreen();
  });

  it("cannot be created offline", async () => {
    await openShareSheet({ isReachable: false });

    await screen.findByText(/^Links need a connection/);

    expect(screen.getByRole("button", { name: "Create link" })).toBeDisabled();
  });

  it("sends a guest to sign-in", async () => {
    const { user } = await renderApp(await createStoredRun());

    await pressButton(user, "Share");
    await pressButton(user, "Sign in to share a link");

    expect(
      await screen.findByRole("button", { name: "Continue with e-mail" }),
    ).toBeOnTheScreen();
  });
});
