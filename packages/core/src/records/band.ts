import type { z } from "zod";
import {
  bandThicknessMmSchema,
  LENGTH_RULES,
  nameSchema,
  priceSchema,
} from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** An edge band in the workspace library. Parts reference it, so a deleted band still applies to them. */
export const bandValuesSchema = deletableSchema.extend({
  name: nameSchema,
  thicknessMm: bandThicknessMmSchema,
  /** The extra length that each banded edge consumes, for both ends together. */
  overhangMm: LENGTH_RULES.mm.overhangMm,
  pricePerM: priceSchema.nullable(),
});

export type BandValues = z.infer<typeof bandValuesSchema>;
export type Band = BandValues & RecordMetadata;
