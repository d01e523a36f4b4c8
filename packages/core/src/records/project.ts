import { FIRST_CUTS } from "@sheetwright/solver/model/job";
import { z } from "zod";
import {
  cutTypeSchema,
  lengthUnitSchema,
  marginPctSchema,
  nameSchema,
  priceSchema,
} from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** A deleted project can be restored for this long. */
export const PROJECT_RETENTION_DAYS = 30;

export const LABOUR_BASES = ["hour", "cut", "metre"] as const;

export const projectValuesSchema = deletableSchema.extend({
  name: nameSchema,
  /** The display unit. Lengths are always stored in mm. */
  unit: lengthUnitSchema,
  cutType: cutTypeSchema,
  firstCut: z.enum(FIRST_CUTS),
  useRemnants: z.boolean(),
  bandPricePerM: priceSchema.nullable(),
  /** The price of one `labourBasis`. */
  labourRate: priceSchema.nullable(),
  labourBasis: z.enum(LABOUR_BASES),
  marginPct: marginPctSchema,
  /** The sample kitchen counts toward no plan limit. */
  isSample: z.boolean(),
});

export type ProjectValues = z.infer<typeof projectValuesSchema>;
export type Project = ProjectValues & RecordMetadata;
