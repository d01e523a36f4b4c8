import { readFileSync } from "node:fs";
import { buildJobSnapshot } from "@sheetwright/core/jobs/buildJobSnapshot";
import { jobSchema } from "@sheetwright/core/jobs/jobSchema";
import { buildJob } from "@sheetwright/core/runs/buildJob";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Command } from "commander";
import { z } from "zod";

/** Returns the job at `path`, or exits `command` with code 1 when the file is unreadable or invalid. */
export function readJobFile(path: string, command: Command): CuttingJob {
  try {
    const job = jobSchema.parse(JSON.parse(readFileSync(path, "utf8")));
    return buildJob(buildJobSnapshot(job));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return command.error(`Invalid job file ${path}\n${reason}`);
  }
}
