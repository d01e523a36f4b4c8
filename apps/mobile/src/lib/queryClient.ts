import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import { AppState } from "react-native";
import { subscribeToConnectivity } from "@/platform/connectivity";

onlineManager.setEventListener(subscribeToConnectivity);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client already retries with backoff.
      queries: { retry: false },
      // Offline, an action fails with a message instead of running unannounced after a reconnect.
      mutations: { networkMode: "always" },
    },
  });
}
