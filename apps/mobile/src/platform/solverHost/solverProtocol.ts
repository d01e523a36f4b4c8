/*
 * The JSON messages between the app and the solver runtime. The runtime sends
 * "ready" once and then answers each "runSlice" in order. It works only on request,
 * so the app pauses a search by not asking, and each answer is a heartbeat.
 */
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Cut, Rectangle } from "@sheetwright/solver/model/layout";
import {
  type SolverOptions,
  STOP_REASONS,
} from "@sheetwright/solver/model/solution";
import { z } from "zod";

export type SolverRequest =
  | { type: "start"; searchId: number; job: CuttingJob; options: SolverOptions }
  | { type: "runSlice"; searchId: number }
  | { type: "dispose"; searchId: number };

const layoutSchema = z.object({
  stockSheetId: z.string().nullable(),
  remnantId: z.string().nullable(),
  count: z.int().positive(),
  placements: z.array(
    z.object({
      partId: z.string(),
      x: z.number(),
      y: z.number(),
      rotated: z.boolean(),
    }),
  ),
  // The runtime derives these from the placements, and checking each item is slow without a JIT.
  cuts: z.custom<Cut[]>(Array.isArray),
  offcuts: z.custom<Rectangle[]>(Array.isArray),
  yieldPct: z.number(),
  cutLengthMm: z.number(),
});

const solutionDeltaSchema = z.object({
  patterns: z.array(z.union([z.int().nonnegative(), layoutSchema])),
  unplacedParts: z.array(z.object({ partId: z.string(), qty: z.int() })),
  isSheetCountMinimal: z.boolean(),
});

const progressSchema = z.object({
  elapsedMs: z.number(),
  iterationCount: z.number(),
  improvementCount: z.number(),
  stopReason: z.enum(STOP_REASONS).nullable(),
});

export const solverResponseSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({
    type: z.literal("report"),
    progress: progressSchema,
    improvedSolution: solutionDeltaSchema.nullable(),
  }),
  z.object({ type: z.literal("error"), message: z.string() }),
]);

export type SolverResponse = z.infer<typeof solverResponseSchema>;
export type ReportResponse = Extract<SolverResponse, { type: "report" }>;
