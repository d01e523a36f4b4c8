import { EDGES } from "@sheetwright/solver/model/job";
import { z } from "zod";
import {
  allowanceMmSchema,
  grainSchema,
  kerfMmSchema,
  lengthMmSchema,
  minBreakOffMmSchema,
  optionalNameSchema,
  priceSchema,
  thicknessMmSchema,
  trimMmSchema,
  widthMmSchema,
} from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** A purchasable sheet in the workspace library. Adding it to a project copies these values. */
export const materialValuesSchema = deletableSchema.extend({
  material: optionalNameSchema,
  thicknessMm: thicknessMmSchema.nullable(),
  lengthMm: lengthMmSchema,
  widthMm: widthMmSchema,
  kerfMm: kerfMmSchema,
  trimMm: trimMmSchema,
  /** Replaces `trimMm` when not null. */
  edgeTrimsMm: z.record(z.enum(EDGES), trimMmSchema).nullable(),
  /** No cut may leave a narrower strip. 0 means no limit. */
  minBreakOffMm: minBreakOffMmSchema,
  /** Added to each edge of every part of this material, for grinding or planing. */
  allowanceMm: allowanceMmSchema,
  grain: grainSchema,
  pricePerSheet: priceSchema.nullable(),
});

export type MaterialValues = z.infer<typeof materialValuesSchema>;
export type Material = MaterialValues & RecordMetadata;
