import { readFileSync } from "node:fs";
import { jobSchema } from "@sheetwright/core/jobs/jobSchema";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Command } from "commander";
import { z } from "zod";

/** Returns the job at `path`, or exits `command` with code 1 when the file is unreadable or invalid. */
export function readJobFile(path: string, command: Command): CuttingJob {
  try {
    return jobSchema.parse(JSON.parse(readFileSync(path, "utf8")));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return command.error(`Invalid job file ${path}\n${reason}`);
  }
}
