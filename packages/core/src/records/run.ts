import { STOP_REASONS } from "@sheetwright/solver/model/solution";
import { z } from "zod";
import { PLANS } from "../plans/products";
import { currencySchema, cutTypeSchema, idSchema } from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

const figureSchema = z.number().nonnegative();
const countSchema = z.int32().nonnegative();

/** A run's summary. Its snapshot and layouts are a `RunContent`, which loads on demand. */
export const runValuesSchema = deletableSchema.extend({
  /** Provisional until the server assigns it on upload. */
  number: z.int32().positive(),
  /** A recut replaces one spoiled instance of its parent. A continuation replaces its parent's unstarted sheets. */
  kind: z.enum(["computed", "edited", "recut", "continuation"]),
  parentRunId: idSchema.nullable(),
  /**
   * An edit of a recut or a continuation keeps its `kind` and `parentRunId`, and this names the unedited
   * run. A continuation that `splitRun` made without a calculation names itself.
   */
  originalRunId: idSchema.nullish(),
  /** The plan of the user who calculated it. An edited run or a recut has its parent's. */
  plan: z.enum(PLANS),
  /** See `hashInputs`. */
  inputsHash: z.string().regex(/^[0-9a-z]{1,64}$/),
  cutType: cutTypeSchema,
  stopReason: z.enum(STOP_REASONS),
  isSheetCountMinimal: z.boolean(),
  /** Physical sheets, remnants included. */
  sheetsUsed: countSchema,
  unplacedCount: countSchema,
  yieldPct: figureSchema,
  wasteAreaMm2: figureSchema,
  cutLengthMm: figureSchema,
  bandLengthMm: figureSchema,
  /** Sheets plus unrounded band lengths; null when nothing has a price. Screens and the REST API use `computeRunCosts`. */
  totalCost: figureSchema.nullable(),
  /** The currency of `totalCost` and `unitPrices`. */
  currency: currencySchema,
  /** By the ID of each stock sheet and band in use; null for one without a price. */
  unitPrices: z.record(z.string(), figureSchema.nullable()),
});

export type RunValues = z.infer<typeof runValuesSchema>;
export type Run = RunValues & RecordMetadata;
