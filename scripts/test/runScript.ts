import { type SpawnSyncReturns, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

export function runScript(
  name: string,
  scriptArguments: string[],
): SpawnSyncReturns<string> {
  return spawnSync("npm", ["run", "--silent", name, "--", ...scriptArguments], {
    encoding: "utf8",
  });
}

/** Returns a directory with the given files, which is deleted after the current test. */
export function writeTemporaryFiles(
  contentsByName: Record<string, string>,
): string {
  const directory = mkdtempSync(join(tmpdir(), "sheetwright-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentsByName)) {
    writeFileSync(join(directory, name), content);
  }
  return directory;
}
