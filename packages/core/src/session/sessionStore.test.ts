import { describe, expect, it } from "vitest";
import { buildCreateChange } from "../records/changes";
import { PROJECTS } from "../records/collections";
import { DocumentStore } from "../storage/documentStore";
import { createSingleTabCoordinator } from "../storage/tabCoordinator";
import {
  createAccount,
  createTokenStore,
  createWorkspace,
} from "../test/accountFactories";
import { createProject, openRecordStore } from "../test/factories";
import { FakeServer } from "../test/fakeServer";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { SessionStore } from "./sessionStore";

const PAST_TIME = "2020-01-01T00:00:00.000Z";

async function createSignedInDevice({
  revisions = [0, 0],
  storage = createMemoryKeyValueStore(),
} = {}) {
  const account = createAccount({
    workspaces: revisions.map((revision) => createWorkspace({ revision })),
  });
  const server = new FakeServer(account);
  const openStore = () =>
    SessionStore.open({
      documents: new DocumentStore(storage),
      tokenStore: createTokenStore(storage),
      tabs: createSingleTabCoordinator(),
      baseUrl: "https://sheetwright.example",
      adapter: server.adapter,
    });
  const store = await openStore();
  await store.startUserSession({ account, token: "first-token" });
  const readStoredState = async () => (await openStore()).state.getState();
  return {
    account,
    teamId: account.workspaces[1].id,
    storage,
    server,
    store,
    openStore,
    readStoredState,
  };
}

describe("SessionStore", () => {
  it("restores the account and the selected workspace without the server", async () => {
    const { store, account, teamId, server, readStoredState } =
      await createSignedInDevice();
    server.isReachable = false;

    await store.selectWorkspace(teamId);

    expect((await readStoredState()).session).toEqual({
      kind: "user",
      account,
      workspaceId: teamId,
    });
  });

  it.each([
    [[0, 0], 0],
    [[3, 900], 1],
    [[900, 3], 0],
  ])(
    "with workspaces at revisions %j, signs in to the one at index %i",
    async (revisions, expectedIndex) => {
      const { store, account } = await createSignedInDevice({ revisions });

      expect(store.state.getState().session.workspaceId).toBe(
        account.workspaces[expectedIndex].id,
      );
    },
  );

  it("signs in to the workspace that receives a guest's work", async () => {
    const storage = createMemoryKeyValueStore();
    const project = createProject();
    await (await openRecordStore(storage)).commitChanges([
      buildCreateChange(PROJECTS, project.id, project),
    ]);

    const { store, account } = await createSignedInDevice({
      revisions: [0, 900],
      storage,
    });

    expect(store.state.getState().session.workspaceId).toBe(
      account.ownWorkspaceId,
    );
  });

  it("keeps the token out of the session document", async () => {
    const { storage } = await createSignedInDevice();

    expect(storage.values.get("session")).not.toContain("first-token");
  });

  it("opens the user's own workspace after a removal from the selected one", async () => {
    const { store, account, teamId, server } = await createSignedInDevice();
    await store.selectWorkspace(teamId);
    server.account = { ...account, workspaces: [account.workspaces[0]] };

    await store.refreshAccount();

    expect(store.state.getState().session.workspaceId).toBe(
      account.ownWorkspaceId,
    );
  });

  it("clears only the token after a 401", async () => {
    const { store, account, server, readStoredState } =
      await createSignedInDevice();
    server.setError("GET /me", "unauthorized");

    await expect(store.refreshAccount()).rejects.toThrow();

    await expect
      .poll(readStoredState)
      .toMatchObject({ session: { kind: "expired", account }, token: null });
  });

  it("reopens the selected workspace after an expired session", async () => {
    const { store, account, teamId, server } = await createSignedInDevice();
    await store.selectWorkspace(teamId);
    server.setError("GET /me", "unauthorized");
    await expect(store.refreshAccount()).rejects.toThrow();

    await store.startUserSession({ account, token: "second-token" });

    expect(store.state.getState().session).toMatchObject({
      kind: "user",
      workspaceId: teamId,
    });
  });

  it("keeps a session with its own token after a kill during another user's sign-in", async () => {
    const { store, account, storage, readStoredState } =
      await createSignedInDevice();
    storage.remainingWriteCount = 1;

    await expect(
      store.startUserSession({
        account: createAccount(),
        token: "second-token",
      }),
    ).rejects.toThrow();

    expect(await readStoredState()).toMatchObject({
      session: { account },
      token: "first-token",
    });
  });

  it.each([
    ["another user's account", () => createAccount()],
    ["an older account", (account) => ({ ...account, serverTime: PAST_TIME })],
  ])("ignores %s", async (_description, createResponse) => {
    const { store, account } = await createSignedInDevice();

    await store.saveAccount(createResponse(account));

    expect(store.getAccount()).toEqual(account);
  });

  it.each([
    ["2099-01-01T00:00:00.000Z", "pro"],
    [PAST_TIME, "free"],
  ])(
    "after a Pro entitlement issued at %s, caches the plan %s",
    async (issuedAt, expectedPlan) => {
      const { store, account } = await createSignedInDevice();

      await store.saveEntitlement({
        ...account.entitlement,
        issuedAt,
        plan: "pro",
      });

      expect(store.getAccount().entitlement.plan).toBe(expectedPlan);
    },
  );

  it("ignores an account that arrives after sign-out", async () => {
    const { store, account, storage } = await createSignedInDevice();
    await store.clearSession();

    await store.saveAccount(account);

    expect(storage.values.size).toBe(0);
  });

  it("requests one guest token for concurrent callers", async () => {
    const { store, server } = await createSignedInDevice();

    await Promise.all([store.getGuestToken(), store.getGuestToken()]);

    expect(server.listRequests("POST /auth/guest")).toHaveLength(1);
  });
});

it.each([
  ["session", "{"],
  ["account", '{"version":1,"value":{"kind":"user","account":{}}}'],
])(
  "starts signed out when the stored %s is corrupt",
  async (_description, text) => {
    const { storage, readStoredState } = await createSignedInDevice();

    storage.values.set("session", text);

    expect(await readStoredState()).toMatchObject({
      session: null,
      wasCorrupt: true,
    });
  },
);

describe("a session that ended offline", () => {
  async function signOutOffline() {
    const { store, server, openStore } = await createSignedInDevice();
    server.isReachable = false;
    await store.revocations.addToken("first-token");
    await store.clearSession();
    await expect(store.revocations.revokeTokens()).rejects.toThrow();
    server.isReachable = true;
    return { server, store: await openStore() };
  }

  it("is revoked once after a restart", async () => {
    const { store, server } = await signOutOffline();

    await store.revocations.revokeTokens();
    await store.revocations.revokeTokens();

    expect(server.listRequests("POST /auth/sign-out")).toMatchObject([
      { token: "first-token" },
    ]);
  });

  it("does not end the next session when the server no longer knows it", async () => {
    const { store, server } = await signOutOffline();
    await store.startUserSession({
      account: server.account,
      token: "second-token",
    });
    server.setError("POST /auth/sign-out", "unauthorized");

    await store.revocations.revokeTokens();

    expect(store.state.getState().token).toBe("second-token");
  });
});
