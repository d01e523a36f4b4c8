import { useEffect, useState } from "react";
import { AppState } from "react-native";

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
