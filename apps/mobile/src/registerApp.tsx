import "../global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type AppDependencies, DependenciesContext } from "@/dependencies";

const routes = require.context("./app", true, /\.tsx$/);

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
}
