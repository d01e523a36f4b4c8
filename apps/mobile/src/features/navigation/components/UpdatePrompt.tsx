import { useEffect } from "react";
import { showToast } from "@/components/showToast";
import { logger } from "@/lib/logger";
import { watchForUpdates } from "@/platform/appUpdates";

function showUpdatePrompt(applyUpdate: () => void): void {
  showToast("A new version is ready", {
    action: { label: "Reload", onPress: applyUpdate },
    isPersistent: true,
  });
}

/** Offers a downloaded update. It belongs inside AppProviders, because a toast needs a mounted ToastHost. */
export function UpdatePrompt(): null {
  useEffect(() => {
    watchForUpdates(showUpdatePrompt).catch((error) =>
      logger.warn("Watching for updates failed", error),
    );
  }, []);
  return null;
}
