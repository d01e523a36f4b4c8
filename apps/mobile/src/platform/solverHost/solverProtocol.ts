/*
 * The JSON messages between the app and the solver runtime. The runtime sends
 * "ready" once and then answers each "runSlice" in order. It works only on request,
 * so the app pauses a search by not asking, and each answer is a heartbeat.
 */
import type { CuttingJob } from "@sheetwright/solver/model/job";
import {
  type SolverOptions,
  STOP_REASONS,
} from "@sheetwright/solver/model/solution";
import { z } from "zod";

export type SolverRequest =
  | { type: "start"; searchId: number; job: CuttingJob; options: SolverOptions }
  | { type: "runSlice"; searchId: number }
  | { type: "dispose"; searchId: number };

const patternSchema = z.object({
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
});

const solutionSchema = z.object({
  patterns: z.array(patternSchema),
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
    improvedSolution: solutionSchema.nullable(),
  }),
  z.object({ type: z.literal("error"), message: z.string() }),
]);

export type SolverResponse = z.infer<typeof solverResponseSchema>;
