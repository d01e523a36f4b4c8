import { focusManager } from "@tanstack/react-query";
import { Workbox } from "workbox-window";
import type { UpdateListener } from "./appUpdates";

/** Calls `listener` when a new version's service worker is waiting. Only a built website has a service worker. */
export async function watchForUpdates(listener: UpdateListener): Promise<void> {
  const registration = await navigator.serviceWorker?.ready;
  if (!registration?.active) return;
  const workbox = new Workbox(registration.active.scriptURL);

  function applyUpdate(): void {
    if (registration.waiting) {
      workbox.addEventListener("controlling", () => location.reload());
      workbox.messageSkipWaiting();
    } else {
      // Another tab has already activated the new version.
      location.reload();
    }
  }

  workbox.addEventListener("waiting", () => listener(applyUpdate));
  await workbox.register();
  // A browser checks only on a page load, and a tab can stay open for weeks. The check fails offline.
  focusManager.subscribe((isFocused) => {
    if (isFocused) workbox.update().catch(() => undefined);
  });
}
