import { MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** Counts a run's physical sheets from 0. */
export const sheetIndexSchema = z.int().nonnegative().lt(MAX_INSTANCE_COUNT);

/** Records that `createdBy` completed a cut. A cut is done while any live mark exists. */
export const cutMarkValuesSchema = deletableSchema.extend({
  sheetIndex: sheetIndexSchema,
  cutOrder: z.int32().positive(),
});

export type CutMark = z.infer<typeof cutMarkValuesSchema> & RecordMetadata;
