import { findJobIssues } from "@sheetwright/core/jobs/findJobIssues";
import { buildJobFile } from "../features/apiJobs/buildJobFile";
import { solveApiJob } from "../features/apiJobs/solveApiJob";

/** The CPU-bound functions that `ThreadPool` runs. threadEntry.js exports each by name. */
export const TASKS = { findJobIssues, solveApiJob, buildJobFile };
