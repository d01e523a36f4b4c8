import { BackHandler } from "react-native";

/** Calls `listener` instead of navigating on Android's back action. Returns the unsubscribe function. */
export function subscribeToDismissRequests(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
