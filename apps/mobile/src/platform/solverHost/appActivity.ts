import { AppState } from "react-native";

export function isInBackground(): boolean {
  return AppState.currentState === "background";
}

export async function waitUntilForeground(): Promise<void> {
  if (!isInBackground()) return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") return;
      subscription.remove();
      resolve();
    });
  });
}
