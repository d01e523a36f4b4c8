/* Fails when a production bundle contains a module from dev/ or a test directory, or is too large. */
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { findDevelopmentSources } from "./findDevelopmentSources";

const EXPORT_DIRECTORY = join(
  import.meta.dirname,
  "../apps/mobile/dist/native",
);
const PLATFORMS = ["ios", "android"] as const;
const MAX_BUNDLE_SIZE_MB = 9;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(path, "utf8"));
}

const { fileMetadata } = readJson<ExportMetadata>(
  join(EXPORT_DIRECTORY, "metadata.json"),
);

for (const platform of PLATFORMS) {
  const bundlePath = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb.toFixed(2)} MB`,
  );

  for (const source of findDevelopmentSources(sources)) {
    console.error(
      `The ${platform} bundle contains the development module ${source}`,
    );
    process.exitCode = 1;
  }
  if (sizeMb > MAX_BUNDLE_SIZE_MB) {
    console.error(`The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
    process.exitCode = 1;
  }
}
