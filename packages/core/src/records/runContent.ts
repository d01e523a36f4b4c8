import { EDGES, MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { bandValuesSchema } from "./band";
import { currencySchema, idSchema } from "./fields";
import { partValuesSchema } from "./part";
import { projectValuesSchema } from "./project";
import { stockSheetValuesSchema } from "./stockSheet";

const countSchema = z.int().min(1).max(MAX_INSTANCE_COUNT);

const snapshotSheetSchema = stockSheetValuesSchema
  .omit({ deletedAt: true })
  .extend({ id: idSchema });
const snapshotBandSchema = bandValuesSchema
  .omit({ deletedAt: true })
  .extend({ id: idSchema });
/** `lengthMm` and `widthMm` are always the cut size. `shapeParams` stay as they were entered. */
const snapshotPartSchema = partValuesSchema.omit({ deletedAt: true }).extend({
  id: idSchema,
  finishedSize: z.object({
    lengthMm: z.number().positive(),
    widthMm: z.number().positive(),
  }),
  /** The distance from each finished edge outward to its cut edge. */
  edgeOffsetsMm: z.record(z.enum(EDGES), z.number()),
});
const snapshotRemnantSchema = snapshotSheetSchema.pick({
  id: true,
  material: true,
  thicknessMm: true,
  lengthMm: true,
  widthMm: true,
  grain: true,
});

/** The inputs of a run, copied so that later edits leave the run intact. */
const runSnapshotSchema = projectValuesSchema
  .pick({ cutType: true, useRemnants: true, bandPricePerM: true })
  .extend({
    currency: currencySchema,
    sheets: z.array(snapshotSheetSchema),
    remnants: z.array(snapshotRemnantSchema),
    parts: z.array(snapshotPartSchema),
    bands: z.array(snapshotBandSchema),
  });

const sheetLayoutSchema = z.object({
  stockSheetId: idSchema.nullable(),
  remnantId: idSchema.nullable(),
  count: countSchema,
  placements: z.array(
    z.object({
      partId: idSchema,
      x: z.number(),
      y: z.number(),
      rotated: z.boolean(),
    }),
  ),
  cuts: z.array(
    z.object({
      order: z.int(),
      x1: z.number(),
      y1: z.number(),
      x2: z.number(),
      y2: z.number(),
      stage: z.int(),
    }),
  ),
  offcuts: z.array(
    z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  ),
  yieldPct: z.number(),
  cutLengthMm: z.number(),
});

export const runContentSchema = z.object({
  solverVersion: z.int().positive(),
  snapshot: runSnapshotSchema,
  /** Identical sheets appear once, with their `count`. */
  layouts: z.array(sheetLayoutSchema),
  unplacedParts: z.array(z.object({ partId: idSchema, qty: countSchema })),
});

export type RunContent = z.infer<typeof runContentSchema>;
export type RunSnapshot = RunContent["snapshot"];
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;
export type SnapshotBand = z.infer<typeof snapshotBandSchema>;
