import type { ReactElement, Ref } from "react";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import { type StoreApi, useStore } from "zustand";
import type { SolverConnection } from "./solverConnection";
import { SOLVER_PAGE_HTML } from "./solverSources";

/** `baseUrl` only gives the page an origin; nothing is loaded from it. */
const PAGE_SOURCE = {
  html: SOLVER_PAGE_HTML,
  baseUrl: "https://solver.invalid/",
};

export interface RuntimeState {
  /** Null from a failure of the WebView until the next job mounts a new one. */
  connection: SolverConnection | null;
  mountCount: number;
}

interface SolverWebViewProps {
  ref: Ref<WebView>;
  store: StoreApi<RuntimeState>;
}

/** Transparent instead of `display: none`, because iOS runs a WebView only inside a window. */
export function SolverWebView({
  ref,
  store,
}: SolverWebViewProps): ReactElement | null {
  const { connection, mountCount } = useStore(store);
  if (!connection) return null;

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute h-px w-px opacity-0"
    >
      <WebView
        key={mountCount}
        ref={ref}
        source={PAGE_SOURCE}
        originWhitelist={["*"]}
        onMessage={(event) => connection.receiveMessage(event.nativeEvent.data)}
        onError={(event) => connection.close(event.nativeEvent.description)}
        onContentProcessDidTerminate={() =>
          connection.close("content process terminated")
        }
        onRenderProcessGone={() => connection.close("render process gone")}
      />
    </View>
  );
}
