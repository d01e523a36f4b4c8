import path from "node:path";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createSingleTabCoordinator } from "@sheetwright/core/storage/tabCoordinator";
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from "@sheetwright/core/test/memoryKeyValueStore";
import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { type AppDependencies, DependenciesContext } from "@/dependencies";
import { createTestSolverHost } from "./createTestSolverHost";
import { resetOverlays } from "./resetOverlays";

const ROUTES_DIRECTORY = path.join(__dirname, "../app");

interface RenderAppOptions {
  initialUrl?: string;
  /** The default holds a guest session. An empty store starts on Welcome. */
  storage?: MemoryKeyValueStore;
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
  const { initialUrl = "/", dependencies } = options;
  const storage = options.storage ?? (await createGuestStorage());
  const appDependencies: AppDependencies = {
    documents: new DocumentStore(storage),
    tabs: createSingleTabCoordinator(),
    solverHost: createTestSolverHost(),
    ...dependencies,
  };
  resetOverlays();
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={appDependencies}>
        {children}
      </DependenciesContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));

  return {
    storage,
    user: userEvent.setup(),
    getPathname: view.getPathname,
    /** Unmounts the app and starts it again on the same storage, as after a kill. */
    restartApp(restartUrl = "/") {
      view.unmount();
      return renderApp({ initialUrl: restartUrl, storage, dependencies });
    },
  };
}
