import { and, desc, eq, lt, type SQL } from "drizzle-orm";
import type { Database } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { type MemberKey, matchOwner } from "../workspaces/memberOwnership";
import type { ApiJob, JobPage, JobPageQuery } from "./schemas";
import type { SolvedJob } from "./solveApiJob";
import { apiJobs } from "./tables";

/** Leaves out `request` and `content`, which can hold megabytes. */
export const JOB_COLUMNS = {
  id: apiJobs.id,
  name: apiJobs.name,
  status: apiJobs.status,
  createdAt: apiJobs.createdAt,
  finishedAt: apiJobs.finishedAt,
  summary: apiJobs.summary,
};

type JobRow = Pick<typeof apiJobs.$inferSelect, keyof typeof JOB_COLUMNS>;

export type CompletedJob = ApiJob & SolvedJob;

export function serializeJob(row: JobRow): ApiJob {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  };
}

function matchJob(owner: MemberKey, jobId: string): SQL | undefined {
  return and(matchOwner(apiJobs, owner), eq(apiJobs.id, jobId));
}

function createNotFoundError(jobId: string, field = "jobId"): ApiError {
  return new ApiError("not_found", `No job has the ID ${jobId}.`, { field });
}

export async function getJob(
  database: Database,
  owner: MemberKey,
  jobId: string,
): Promise<ApiJob> {
  const [row] = await database
    .select(JOB_COLUMNS)
    .from(apiJobs)
    .where(matchJob(owner, jobId));
  if (!row) throw createNotFoundError(jobId);
  return serializeJob(row);
}

export async function getCompletedJob(
  database: Database,
  owner: MemberKey,
  jobId: string,
): Promise<CompletedJob> {
  const [row] = await database
    .select({ job: JOB_COLUMNS, content: apiJobs.content })
    .from(apiJobs)
    .where(matchJob(owner, jobId));
  if (!row) throw createNotFoundError(jobId);

  const { job, content } = row;
  if (!content || !job.summary) {
    throw new ApiError(
      "job_not_completed",
      `The job has no result, because its status is ${job.status}.`,
    );
  }
  return { ...serializeJob(job), summary: job.summary, content };
}

async function matchOlderJobs(
  database: Database,
  owner: MemberKey,
  cursor: string,
): Promise<SQL> {
  const [row] = await database
    .select({ sequenceNumber: apiJobs.sequenceNumber })
    .from(apiJobs)
    .where(matchJob(owner, cursor));
  if (!row) throw createNotFoundError(cursor, "cursor");
  return lt(apiJobs.sequenceNumber, row.sequenceNumber);
}

/** Resolves to one page of jobs, newest first. */
export async function listJobs(
  database: Database,
  owner: MemberKey,
  { limit, cursor }: JobPageQuery,
): Promise<JobPage> {
  const rows = await database
    .select(JOB_COLUMNS)
    .from(apiJobs)
    .where(
      and(
        matchOwner(apiJobs, owner),
        cursor ? await matchOlderJobs(database, owner, cursor) : undefined,
      ),
    )
    .orderBy(desc(apiJobs.sequenceNumber))
    .limit(limit + 1);
  return {
    jobs: rows.slice(0, limit).map(serializeJob),
    nextCursor: rows.length > limit ? rows[limit - 1].id : null,
  };
}
