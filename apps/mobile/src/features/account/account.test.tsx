import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import {
  getQuoteDraftPrefix,
  getWorkspaceNamespace,
} from "@sheetwright/core/sync/namespaces";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { USER_TOKEN } from "@sheetwright/core/test/fakeServer";
import { createQuoteContent } from "@sheetwright/core/test/quoteFactories";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { selectOption } from "@/test/screenSteps";

function renderAccount() {
  return renderApp({ initialUrl: "/account", account: createAccount() });
}

const findWelcome = () => screen.findByRole("button", { name: /Try once/ });

async function selectEuro(user) {
  await pressButton(user, /Currency/);
  await selectOption(user, /Euro/);
}

async function signOutWithUnsyncedChange() {
  const app = await renderAccount();
  await app.setOnline(false);
  await selectEuro(app.user);
  await pressButton(app.user, "Sign out");
  await screen.findByText("1 change hasn’t synced", {}, { timeout: 5_000 });
  return app;
}

describe("settings", () => {
  it("shows a changed name after an offline restart", async () => {
    const { user, setOnline, restartApp } = await renderAccount();
    await pressButton(user, "Edit your name");
    await user.paste(await screen.findByLabelText("Name"), "Maya Berg");
    await pressButton(user, "Save");
    await setOnline(false);

    await restartApp("/account");

    expect(await screen.findByText("Maya Berg")).toBeOnTheScreen();
  });

  it("refreshes the account on foreground", async () => {
    const { server } = await renderAccount();
    await screen.findByText("Maya Lindqvist");
    act(() => focusManager.setFocused(false));
    server.account = {
      ...server.account,
      user: { ...server.account.user, displayName: "Maya Berg" },
    };

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText("Maya Berg")).toBeOnTheScreen();
  });

  it.each([
    ["a user", renderAccount],
    ["a guest", () => renderApp({ initialUrl: "/account" })],
  ])(
    "gives a new project of %s the default unit",
    async (_description, render) => {
      const app = await render();
      await selectOption(app.user, "cm");
      const { user, storage } = await app.restartApp();

      await pressButton(user, "New project");
      await pressButton(user, "Create project");

      await screen.findByRole("heading", { name: "Project 1" });
      expect([...storage.values.values()]).toContainEqual(
        expect.stringContaining('"unit":"cm"'),
      );
    },
  );

  it("changes the workspace's currency", async () => {
    const { user } = await renderAccount();

    await selectEuro(user);

    expect(
      await screen.findByRole("button", { name: /EUR €/ }),
    ).toBeOnTheScreen();
  });

  it("keeps the appearance after a restart", async () => {
    const { user, restartApp } = await renderAccount();
    await pressButton(user, /Appearance/);
    await selectOption(user, "Dark");

    await restartApp("/account");

    expect(await screen.findByText("Dark")).toBeOnTheScreen();
  });
});

describe("Sign out", () => {
  it("revokes the session on the server", async () => {
    const { user, server } = await renderAccount();

    await pressButton(user, "Sign out");

    await findWelcome();
    expect(server.listRequests("POST /auth/sign-out")).toMatchObject([
      { token: USER_TOKEN },
    ]);
  });

  it("keeps an unsynced change on Stay signed in", async () => {
    const { user } = await signOutWithUnsyncedChange();

    await pressButton(user, "Stay signed in");

    expect(await screen.findByText("EUR €")).toBeOnTheScreen();
  });

  it("leaves only the token to revoke after Discard and sign out", async () => {
    const { user, storage } = await signOutWithUnsyncedChange();

    await pressButton(user, "Discard and sign out");

    await findWelcome();
    expect(await storage.listKeys()).toEqual(["token.signed-out"]);
  });

  it("revokes a session that ended offline after reconnecting", async () => {
    const { user, server, setOnline } = await signOutWithUnsyncedChange();
    await pressButton(user, "Discard and sign out");
    await findWelcome();

    await setOnline(true);

    await waitFor(() =>
      expect(server.listRequests("POST /auth/sign-out")).toMatchObject([
        { token: USER_TOKEN },
      ]),
    );
  });

  it("asks before it deletes an unsaved quote", async () => {
    const { user, storage, server } = await renderAccount();
    const { account } = server;
    const prefix = getQuoteDraftPrefix(
      getWorkspaceNamespace(account.user.id, account.ownWorkspaceId),
    );
    await new DocumentStore(storage).writeDocument(`${prefix}run`, [
      { quoteId: null, content: createQuoteContent() },
    ]);

    await pressButton(user, "Sign out");

    expect(
      await screen.findByText("1 quote has unsaved edits"),
    ).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  async function confirmDeletion(user) {
    await pressButton(user, "Delete account");
    await screen.findByText("Store billing continues");
    await pressButton(user, "Delete account");
  }

  it("empties the device", async () => {
    const { user, server, storage } = await renderAccount();
    server.setHandler("POST /me/delete");

    await confirmDeletion(user);

    await findWelcome();
    expect(await storage.listKeys()).toEqual([]);
  });

  it("shows the server's refusal in the dialog", async () => {
    const { user, server } = await renderAccount();
    server.setError(
      "POST /me/delete",
      "successor_required",
      "Choose a new admin",
    );

    await confirmDeletion(user);

    expect(await screen.findByText("Choose a new admin")).toBeOnTheScreen();
  });
});
