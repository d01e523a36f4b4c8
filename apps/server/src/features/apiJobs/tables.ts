import type { RunContent } from "@sheetwright/core/records/runContent";
import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import {
  createOwnerColumns,
  referenceMembership,
} from "../workspaces/memberOwnership";
import { JOB_STATUSES, type JobRequest, type JobSummary } from "./schemas";

export const apiJobStatus = pgEnum("api_job_status", JOB_STATUSES);

export const apiJobs = pgTable(
  "api_jobs",
  {
    id: uuid().primaryKey(),
    ...createOwnerColumns(),
    /** The order of submission, for paging. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    status: apiJobStatus().notNull().default("queued"),
    /** See `getNextQueueRound`. */
    queueRound: integer().notNull(),
    idempotencyKey: text(),
    request: json().$type<JobRequest>().notNull(),
    /** Null, like `summary`, unless the job is completed. */
    content: json().$type<RunContent>(),
    summary: json().$type<JobSummary>(),
    createdAt: timestamptz().notNull(),
    finishedAt: timestamptz(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    referenceMembership("api_jobs_membership_fk", table),
    unique("api_jobs_idempotency_key_unique").on(
      table.workspaceId,
      table.userId,
      table.idempotencyKey,
    ),
    index().on(table.workspaceId, table.userId, table.sequenceNumber),
    index().on(table.queueRound).where(sql`${table.status} = 'queued'`),
  ],
);
