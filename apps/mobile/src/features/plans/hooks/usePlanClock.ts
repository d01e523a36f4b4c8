import {
  type Entitlement,
  getNextExpiryTimeMs,
} from "@sheetwright/core/plans/entitlement";
import { clamp } from "es-toolkit/math/clamp";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Bounds the time until a new month or a changed device clock takes effect. */
const MAX_UPDATE_DELAY_MS = 60_000;

/** Returns the device's time, updated at each expiry in `entitlement`, on foreground and every minute. */
export function usePlanClock(entitlement: Entitlement | null): Date {
  const [deviceTime, setDeviceTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setDeviceTime(new Date());
    const expiryDelayMs =
      getNextExpiryTimeMs(entitlement, deviceTime) - Date.now();
    const timer = setTimeout(
      updateTime,
      clamp(expiryDelayMs, 0, MAX_UPDATE_DELAY_MS),
    );
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [entitlement, deviceTime]);

  return deviceTime;
}
