/* A worker thread does not inherit the TypeScript loader of the main thread. */
import { register } from "tsx/esm/api";

register();

const { TASKS } = await import("./tasks.ts");

export const { findJobIssues, solveApiJob, buildJobFile } = TASKS;
