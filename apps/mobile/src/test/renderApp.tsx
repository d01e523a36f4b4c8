import path from "node:path";
import type { Account } from "@sheetwright/core/api/account";
import { NO_STORE_BILLING } from "@sheetwright/core/plans/billing";
import { SessionStore } from "@sheetwright/core/session/sessionStore";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createSingleTabCoordinator } from "@sheetwright/core/storage/tabCoordinator";
import {
  createAccount,
  createTokenStore,
} from "@sheetwright/core/test/accountFactories";
import { FakeServer, USER_TOKEN } from "@sheetwright/core/test/fakeServer";
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from "@sheetwright/core/test/memoryKeyValueStore";
import { onlineManager } from "@tanstack/react-query";
import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { type AppDependencies, DependenciesContext } from "@/dependencies";
import { createTestExporter } from "./createTestExporter";
import { createTestSolverHost } from "./createTestSolverHost";
import { resetOverlays } from "./resetOverlays";
import { advanceTime } from "./screenSteps";

export const ROUTES_DIRECTORY = path.join(__dirname, "../app");
const SERVER_URL = "https://sheetwright.example";

interface RenderAppOptions {
  initialUrl?: string;
  /** The default holds a guest session. An empty store starts on Welcome. */
  storage?: MemoryKeyValueStore;
  /** Signs this account in on `storage` before the app starts. */
  account?: Account;
  /** Pass one to set handlers before the app starts. */
  server?: FakeServer;
  /** Replaces the in-memory defaults. */
  dependencies?: Partial<AppDependencies>;
}

/** Returns the storage of a device on which "Try once" has been pressed. */
export async function createGuestStorage() {
  const storage = createMemoryKeyValueStore();
  await new DocumentStore(storage).writeDocument("session", { kind: "guest" });
  return storage;
}

/** Renders the real routes with in-memory dependencies and fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { initialUrl = "/", account, dependencies } = options;
  const server = options.server ?? new FakeServer(account ?? createAccount());
  const storage = options.storage ?? (await createGuestStorage());
  const appDependencies: AppDependencies = {
    documents: new DocumentStore(storage),
    tabs: createSingleTabCoordinator(),
    solverHost: createTestSolverHost(),
    filePicker: { pickFile: async () => null },
    exporter: createTestExporter(),
    tokenStore: createTokenStore(storage),
    billing: NO_STORE_BILLING,
    serverUrl: SERVER_URL,
    httpAdapter: server.adapter,
    ...dependencies,
  };
  if (account) {
    const sessionStore = await SessionStore.open({
      ...appDependencies,
      baseUrl: SERVER_URL,
    });
    await sessionStore.startUserSession({ account, token: USER_TOKEN });
  }
  onlineManager.setOnline(server.isReachable);
  resetOverlays();
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={appDependencies}>
        {children}
      </DependenciesContext>
    ),
  });
  await advanceTime(0);

  return {
    storage,
    server,
    // Timers that fire during an interaction update the app, so they run inside `act`.
    user: userEvent.setup({ advanceTimers: advanceTime }),
    getPathname: view.getPathname,
    /** Connects or disconnects the device. The state outlasts `restartApp`. */
    setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      return act(async () => onlineManager.setOnline(isOnline));
    },
    /** Unmounts the app and starts it again on the same storage, as after a kill. */
    restartApp(restartUrl = "/") {
      view.unmount();
      return renderApp({
        initialUrl: restartUrl,
        storage,
        server,
        dependencies,
      });
    },
  };
}
