import { createRef } from "react";
import type { WebView } from "react-native-webview";
import { createStore } from "zustand";
import { waitUntilForeground } from "./appActivity";
import { runSearch } from "./runSearch";
import { type RuntimeState, SolverWebView } from "./SolverWebView";
import { SolverConnection } from "./solverConnection";
import type { SolverHost } from "./solverHost";

/** Runs the solver in a hidden WebView, whose engine has the JIT compiler that Hermes lacks. */
export function createSolverHost(): SolverHost {
  const webViewRef = createRef<WebView>();
  const store = createStore<RuntimeState>(() => ({
    connection: null,
    mountCount: 0,
  }));

  function connectWebView(): SolverConnection {
    const connection = new SolverConnection({
      sendMessage: (message) => webViewRef.current?.postMessage(message),
      terminate: () => store.setState({ connection: null }),
    });
    store.setState(({ mountCount }) => ({
      connection,
      mountCount: mountCount + 1,
    }));
    return connection;
  }

  // The first WebView loads with the app, so that the first job does not wait for it.
  connectWebView();

  return {
    solveJob(job, options, control) {
      const connection = store.getState().connection ?? connectWebView();
      return runSearch(connection, job, options, {
        ...control,
        waitUntilRunnable: waitUntilForeground,
      });
    },
    // biome-ignore lint/correctness/noComponentHookFactories: the entry point creates the host once, outside rendering.
    Runtime: () => <SolverWebView ref={webViewRef} store={store} />,
  };
}
