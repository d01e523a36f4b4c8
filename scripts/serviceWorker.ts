/*
 * The website's service worker. A new version takes over when the user accepts it in a tab,
 * or once every tab has closed.
 */
import { clientsClaim } from "workbox-core";
import {
  createHandlerBoundToURL,
  type PrecacheEntry,
  precacheAndRoute,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

// buildServiceWorker.ts defines these.
declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const SCREEN_PATH_PATTERNS: string[];
// The scripts' DOM types lack the service worker's global scope.
declare function skipWaiting(): Promise<void>;

addEventListener("message", ({ data }) => {
  if (data?.type === "SKIP_WAITING") void skipWaiting();
});
clientsClaim();
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/"), {
    allowlist: SCREEN_PATH_PATTERNS.map(
      (pattern) => new RegExp(`^${pattern}(\\?|$)`),
    ),
  }),
);
