import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { showToast } from "@/components/showToast";
import { logger } from "@/lib/logger";
import { watchForUpdates } from "@/platform/appUpdates";

/**
 * Offers a downloaded update on Projects, where a reload interrupts no work.
 * It belongs inside AppProviders, because a toast needs a mounted ToastHost.
 */
export function UpdatePrompt(): null {
  const isOnProjects = usePathname() === "/";
  const [update, setUpdate] = useState<{ applyUpdate: () => void } | null>(
    null,
  );

  useEffect(() => {
    watchForUpdates((applyUpdate) => setUpdate({ applyUpdate })).catch(
      (error) => logger.warn("Watching for updates failed", error),
    );
  }, []);

  useEffect(() => {
    if (!update || !isOnProjects) return;
    return showToast("Update ready", {
      action: { label: "Reload", onPress: update.applyUpdate },
      onClose: () => setUpdate(null),
    });
  }, [update, isOnProjects]);
  return null;
}
