import { eq, sql } from "drizzle-orm";
import type PgBoss from "pg-boss";
import type { Transaction } from "../../database/database";
import { joinTransaction, QUEUES } from "../../database/jobQueue";
import { apiJobs } from "./tables";

/** Covers validation, cut planning and a thread's start. */
const TIMEOUT_MARGIN_MS = 30_000;
const RETRY_LIMIT = 3;

export interface QueuedJob {
  jobId: string;
}

/** Returns the time after which an attempt counts as lost and the job is queued again. */
export function getAttemptTimeoutMs(timeLimitMs: number): number {
  return timeLimitMs + TIMEOUT_MARGIN_MS;
}

/**
 * Workers take the lowest round first, and a user has at most one queued job in each round.
 * A user without a backlog joins the current round, so they wait for at most one job per other user.
 */
export async function getNextQueueRound(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const currentRound = sql`min(${apiJobs.queueRound})`;
  const lastUserRound = sql`max(${apiJobs.queueRound}) filter (where ${eq(apiJobs.userId, userId)})`;
  const [{ round }] = await transaction
    .select({
      round: sql<number>`coalesce(${lastUserRound} + 1, ${currentRound}, 0)`,
    })
    .from(apiJobs)
    .where(eq(apiJobs.status, "queued"));
  return round;
}

export async function enqueueJob(
  jobQueue: PgBoss,
  transaction: Transaction,
  { id, queueRound, request }: typeof apiJobs.$inferInsert,
): Promise<void> {
  const queuedJob: QueuedJob = { jobId: id };
  await jobQueue.send(QUEUES.apiJobs, queuedJob, {
    priority: -queueRound,
    expireInSeconds: Math.ceil(getAttemptTimeoutMs(request.timeLimitMs) / 1000),
    retryLimit: RETRY_LIMIT,
    deadLetter: QUEUES.failedApiJobs,
    db: joinTransaction(transaction),
  });
}
