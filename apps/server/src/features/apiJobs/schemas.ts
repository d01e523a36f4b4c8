import { jobFieldsSchema } from "@sheetwright/core/jobs/jobSchema";
import {
  idSchema,
  nameSchema,
  timestampSchema,
} from "@sheetwright/core/records/fields";
import { runContentSchema } from "@sheetwright/core/records/runContent";
import {
  DEFAULT_TIME_LIMIT_MS,
  STOP_REASONS,
} from "@sheetwright/solver/model/solution";
import { z } from "zod";

export const JOB_STATUSES = [
  "queued",
  "running",
  "completed",
  "failed",
] as const;
export const MAX_TIME_LIMIT_MS = 60_000;
const MIN_TIME_LIMIT_MS = 100;
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

const EXAMPLE_JOB = {
  name: "Order 1042",
  sheets: [
    { id: "mdf", lengthMm: 2440, widthMm: 1220, kerfMm: 3, pricePerSheet: 42 },
  ],
  parts: [
    { id: "side", lengthMm: 720, widthMm: 560, qty: 4 },
    { id: "shelf", lengthMm: 564, widthMm: 300, bandEdges: { top: true } },
  ],
};

/** `requireSolvableJob` checks the rules that span several fields. */
export const jobRequestSchema = jobFieldsSchema
  .extend({
    name: nameSchema.default("Job").describe("Appears in file names."),
    timeLimitMs: z
      .int()
      .min(MIN_TIME_LIMIT_MS)
      .max(MAX_TIME_LIMIT_MS)
      .default(DEFAULT_TIME_LIMIT_MS)
      .describe("The search ends earlier when it stops improving."),
    seed: z.uint32().default(1),
  })
  .meta({ id: "JobRequest", example: EXAMPLE_JOB });

export const jobSummarySchema = z.object({
  sheetsUsed: z.int().describe("Remnants included."),
  unplacedCount: z.int().describe("The parts for which stock ran out."),
  yieldPct: z.number(),
  wasteAreaMm2: z.number(),
  cutCount: z.int(),
  cutLengthMm: z.number(),
  bandLengthMm: z.number(),
  totalCost: z.number().nullable().describe("Null when nothing has a price."),
  elapsedMs: z.int(),
  stopReason: z.enum(STOP_REASONS),
});

export const apiJobSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    status: z.enum(JOB_STATUSES),
    createdAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
    summary: jobSummarySchema.nullable().describe("Null until completed."),
  })
  .meta({ id: "Job" });

export const jobParametersSchema = z.object({ jobId: idSchema });

export const jobPageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: idSchema.optional().describe("The previous page's `nextCursor`."),
});

export const jobPageSchema = z
  .object({
    jobs: z.array(apiJobSchema),
    nextCursor: idSchema.nullable().describe("Null on the last page."),
  })
  .meta({ id: "JobPage" });

const layoutSchema = runContentSchema.shape.layouts.element;

/** A run's layout for one physical sheet. Its IDs are the caller's, and need not be UUIDs. */
const expandedLayoutSchema = layoutSchema.omit({ count: true }).extend({
  stockSheetId: z.string().nullable(),
  remnantId: z.string().nullable(),
  placements: z.array(
    layoutSchema.shape.placements.element.extend({
      partId: z.string(),
      instance: z
        .int()
        .describe("Counts from 0 per part, in cut order across all sheets."),
    }),
  ),
});

export const jobResultSchema = jobSummarySchema
  .extend({
    layouts: z.array(expandedLayoutSchema).describe("One per physical sheet."),
    unplacedParts: z.array(z.object({ partId: z.string(), qty: z.int() })),
  })
  .meta({ id: "JobResult" });

export type ApiJob = z.infer<typeof apiJobSchema>;
export type JobPage = z.infer<typeof jobPageSchema>;
export type JobPageQuery = z.infer<typeof jobPageQuerySchema>;
export type JobRequest = z.infer<typeof jobRequestSchema>;
export type JobSummary = z.infer<typeof jobSummarySchema>;
