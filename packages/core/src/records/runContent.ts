import { EDGES, MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { bandValuesSchema } from "./band";
import { sheetIndexSchema } from "./cutMark";
import { createLimitedTextSchema, currencySchema, idSchema } from "./fields";
import { partValuesSchema } from "./part";
import { projectValuesSchema } from "./project";
import { stockSheetValuesSchema } from "./stockSheet";

const MAX_SET_LABEL_LENGTH = 40;

const countSchema = z.int().min(1).max(MAX_INSTANCE_COUNT);

/** `qty` is 0 in a continuation whose earlier runs have used up the stock. */
const snapshotSheetSchema = stockSheetValuesSchema
  .omit({ deletedAt: true })
  .extend({
    id: idSchema,
    qty: stockSheetValuesSchema.shape.qty.or(z.literal(0)),
  });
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
  .pick({
    cutType: true,
    firstCut: true,
    useRemnants: true,
    bandPricePerM: true,
  })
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

/** The spoiled instance that a recut replaces, as its label names it. */
const recutSchema = z.object({
  runId: idSchema,
  sheetIndex: sheetIndexSchema,
  instance: z.int().nonnegative(),
  /** The part's `qty` in that run. */
  qty: countSchema,
  /** Its grain-matched set and its position there, if it is in one. */
  setLabel: createLimitedTextSchema(MAX_SET_LABEL_LENGTH).optional(),
  /** Null when the recut takes a library remnant or a new sheet. */
  offcut: z
    .object({
      /** Null for the offcut of an earlier recut. */
      sheetIndex: sheetIndexSchema.nullable(),
      runId: idSchema,
      /** False when the recut itself added the offcut to the library. */
      wasKept: z.boolean(),
    })
    .nullable(),
});

/** What a continuation leaves of its parent run. */
const continuationSchema = z.object({
  keptSheetIndices: z.array(sheetIndexSchema),
  /** The parts on those sheets that the project no longer has in that size, shape or material. */
  outdatedPartIds: z.array(idSchema),
  /** The same for the runs before the parent, by run ID. */
  earlierOutdatedPartIds: z.record(idSchema, z.array(idSchema)).optional(),
});

export const runContentSchema = z.object({
  solverVersion: z.int().positive(),
  snapshot: runSnapshotSchema,
  /** Identical sheets appear once, with their `count`. */
  layouts: z.array(sheetLayoutSchema),
  unplacedParts: z.array(z.object({ partId: idSchema, qty: countSchema })),
  recut: recutSchema.optional(),
  continuation: continuationSchema.optional(),
  /** The whole project, for the quote of a continuation, whose `snapshot` has only the missing parts. */
  projectSnapshot: runSnapshotSchema.optional(),
});

export type RunContent = z.infer<typeof runContentSchema>;
export type RunSnapshot = RunContent["snapshot"];
export type SnapshotSheet = z.infer<typeof snapshotSheetSchema>;
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;
export type SnapshotBand = z.infer<typeof snapshotBandSchema>;
export type Recut = z.infer<typeof recutSchema>;
export type Continuation = z.infer<typeof continuationSchema>;
