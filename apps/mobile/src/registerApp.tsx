import "../global.css";
import { delay } from "es-toolkit/promise/delay";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type AppDependencies, DependenciesContext } from "@/dependencies";

const routes = require.context("./app", true, /\.tsx$/);

const PRELOAD_DELAY_MS = 1000;
const PRELOAD_INTERVAL_MS = 16;

/** Evaluates one route module after another once the first screen is up, so that no screen does so while it opens. */
async function preloadRoutes(): Promise<void> {
  await delay(PRELOAD_DELAY_MS);
  for (const routePath of routes.keys()) {
    routes(routePath);
    await delay(PRELOAD_INTERVAL_MS);
  }
}

/** Starts the app with `dependencies`. Each entry point calls it once. */
export function registerApp(dependencies: AppDependencies): void {
  // AppProviders hides the splash screen when the fonts have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <DependenciesContext value={dependencies}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </DependenciesContext>
  ));
  void preloadRoutes();
}
