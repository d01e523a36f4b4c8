import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

/** Resolves to the exit code, which is null when the process did not handle `signal`. */
type StopProcess = (signal?: NodeJS.Signals) => Promise<number | null>;

/** Starts a production entry point in a process of its own. Resolves to a function that stops it. */
export async function startEntryProcess(
  entryName: "main" | "worker",
  settings: Record<string, string>,
): Promise<StopProcess> {
  const entryPath = fileURLToPath(
    new URL(`../${entryName}.ts`, import.meta.url),
  );
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: { ...process.env, ...settings, LOG_LEVEL: "info", WEB_DIRECTORY: "" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  // The first log line says that the process has started.
  await Promise.race([once(child.stdout, "data"), exit]);
  if (child.exitCode !== null)
    throw new Error(`${entryName}.ts exited with code ${child.exitCode}`);
  child.stdout.resume();

  return async (signal) => {
    child.kill(signal);
    await exit;
    return child.exitCode;
  };
}
