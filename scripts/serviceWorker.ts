/*
 * The website's service worker. It does not call `skipWaiting`: a new version takes over once
 * every tab has closed, so open tabs keep the files of their own version.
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

clientsClaim();
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/"), {
    allowlist: SCREEN_PATH_PATTERNS.map(
      (pattern) => new RegExp(`^${pattern}(\\?|$)`),
    ),
  }),
);
