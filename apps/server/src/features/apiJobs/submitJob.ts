import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { and, eq, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { lockUser } from "../accounts/lockUser";
import { lockApiAccess } from "../apiKeys/apiAccess";
import { recordCalculation, requireQuota } from "../plans/quota";
import { type MemberKey, matchOwner } from "../workspaces/memberOwnership";
import { JOB_COLUMNS, serializeJob } from "./queries";
import { enqueueJob, getNextQueueRound } from "./queue";
import type { ApiJob, JobRequest } from "./schemas";
import { apiJobs } from "./tables";

export const JOB_RETENTION_DAYS = 30;

interface Submission extends MemberKey {
  request: JobRequest;
  idempotencyKey: string | undefined;
}

/** Resolves to the job of an earlier submission with the same idempotency key. */
async function findEarlierJob(
  transaction: Transaction,
  { request, idempotencyKey, ...owner }: Submission,
): Promise<ApiJob | undefined> {
  if (idempotencyKey === undefined) return undefined;

  const [row] = await transaction
    .select({
      job: JOB_COLUMNS,
      isSameRequest: sql<boolean>`${apiJobs.request}::jsonb = ${JSON.stringify(request)}::jsonb`,
    })
    .from(apiJobs)
    .where(
      and(
        matchOwner(apiJobs, owner),
        eq(apiJobs.idempotencyKey, idempotencyKey),
      ),
    );
  if (row && !row.isSameRequest) {
    throw new ApiError(
      "idempotency_conflict",
      `This Idempotency-Key belongs to job ${row.job.id}, which has a different body.`,
      { field: "Idempotency-Key" },
    );
  }
  return row && serializeJob(row.job);
}

/** Counts, stores and queues a job in one transaction, so that an accepted job cannot be lost. */
export function submitJob(
  { database, jobQueue, getCurrentTime }: ServerDependencies,
  submission: Submission,
): Promise<ApiJob> {
  const { userId, request } = submission;
  return database.transaction(async (transaction) => {
    const now = getCurrentTime();
    await lockApiAccess(transaction, submission, now);
    await lockUser(transaction, userId);
    const earlierJob = await findEarlierJob(transaction, submission);
    if (earlierJob) return earlierJob;

    const id = randomUUID();
    await requireQuota(transaction, userId, now);
    await recordCalculation(transaction, {
      runId: id,
      userId,
      calculatedAt: now,
    });

    const values = {
      ...submission,
      id,
      name: request.name,
      queueRound: await getNextQueueRound(transaction, userId),
      createdAt: now,
      expiresAt: addDays(now, JOB_RETENTION_DAYS),
    };
    const [row] = await transaction
      .insert(apiJobs)
      .values(values)
      .returning(JOB_COLUMNS);
    await enqueueJob(jobQueue, transaction, values);
    return serializeJob(row);
  });
}
