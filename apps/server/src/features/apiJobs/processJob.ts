import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { WorkerDependencies } from "../../dependencies";
import { publishEvent } from "../webhooks/deliveries";
import { JOB_COLUMNS, serializeJob } from "./queries";
import { getAttemptTimeoutMs, type QueuedJob } from "./queue";
import type { SolvedJob } from "./solveApiJob";
import { apiJobs } from "./tables";

type JobOutcome = ({ status: "completed" } & SolvedJob) | { status: "failed" };

/** The queue can redeliver a job after it has finished or its row has been deleted. */
function matchUnfinishedJob(jobId: string): SQL | undefined {
  return and(eq(apiJobs.id, jobId), isNull(apiJobs.finishedAt));
}

/** Stores `outcome` and queues its event in one transaction, at most once per job. */
function finishJob(
  { database, jobQueue, getCurrentTime }: WorkerDependencies,
  jobId: string,
  outcome: JobOutcome,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const finishedAt = getCurrentTime();
    const [row] = await transaction
      .update(apiJobs)
      .set({ ...outcome, finishedAt })
      .where(matchUnfinishedJob(jobId))
      .returning({
        job: JOB_COLUMNS,
        owner: { workspaceId: apiJobs.workspaceId, userId: apiJobs.userId },
      });
    if (!row) return;

    await publishEvent(jobQueue, transaction, row.owner, {
      type: `job.${outcome.status}`,
      timestamp: finishedAt,
      data: serializeJob(row.job),
    });
  });
}

/** Runs one attempt at a job. Rejects when the job must be retried. */
export async function processJob(
  dependencies: WorkerDependencies,
  { jobId }: QueuedJob,
): Promise<void> {
  const [row] = await dependencies.database
    .update(apiJobs)
    .set({ status: "running" })
    .where(matchUnfinishedJob(jobId))
    .returning({ request: apiJobs.request });
  if (!row) return;

  const solvedJob = await dependencies.threadPool.runTask(
    "solveApiJob",
    row.request,
    getAttemptTimeoutMs(row.request.timeLimitMs),
  );
  await finishJob(dependencies, jobId, { status: "completed", ...solvedJob });
}

/** Ends a job whose attempts have all failed. */
export function processFailedJob(
  dependencies: WorkerDependencies,
  { jobId }: QueuedJob,
): Promise<void> {
  return finishJob(dependencies, jobId, { status: "failed" });
}
