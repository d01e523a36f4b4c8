import NetInfo from "@react-native-community/netinfo";

/** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
export function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): () => void {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
