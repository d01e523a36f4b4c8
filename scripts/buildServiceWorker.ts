/* Adds a service worker to the web export in the directory argument, so that the website loads offline. */
import { hash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import type { PrecacheEntry } from "workbox-precaching";
import { listScreenPaths } from "./listScreenPaths";

/** Expo puts a content hash in the name of each of these files. */
const HASHED_FILE_PATTERN = /^(_expo|assets)\/.*\.(js|css|ttf|png)$/;
/** A separate file, because the content security policy allows no inline script. */
const REGISTRATION_FILE_NAME = "register-service-worker.js";
const WORKER_FILE_NAME = "service-worker.js";

const webDirectory = process.argv[2];
const indexPath = join(webDirectory, "index.html");
const indexPage = readFileSync(indexPath, "utf8").replace(
  "</body>",
  `<script src="/${REGISTRATION_FILE_NAME}" defer></script></body>`,
);
writeFileSync(indexPath, indexPage);
writeFileSync(
  join(webDirectory, REGISTRATION_FILE_NAME),
  `addEventListener("load", () => navigator.serviceWorker?.register("/${WORKER_FILE_NAME}"));\n`,
);

// The page names the bundle, so its hash identifies the export.
const revision = hash("sha256", indexPage);
const precacheEntries: PrecacheEntry[] = [
  // During a rolling upgrade, another version's server can answer. The installation must then fail.
  {
    url: "/",
    revision,
    integrity: `sha256-${hash("sha256", indexPage, "base64")}`,
  },
  { url: "/favicon.ico", revision },
  { url: `/${REGISTRATION_FILE_NAME}`, revision },
  ...readdirSync(webDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => HASHED_FILE_PATTERN.test(filePath))
    .map((filePath) => ({ url: `/${filePath}`, revision: null })),
];

await build({
  entryPoints: [join(import.meta.dirname, "serviceWorker.ts")],
  outfile: join(webDirectory, WORKER_FILE_NAME),
  define: {
    PRECACHE_ENTRIES: JSON.stringify(precacheEntries),
    SCREEN_PATH_PATTERNS: JSON.stringify(listScreenPaths("[^/?]+")),
  },
  bundle: true,
  minify: true,
});
