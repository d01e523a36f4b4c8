import {
  type CuttingJob,
  MAX_INSTANCE_COUNT,
} from "@sheetwright/solver/model/job";
import { z } from "zod";
import { cutTypeSchema, nameSchema, qtySchema } from "../records/fields";
import { materialValuesSchema } from "../records/material";
import { findJobIssues } from "./findJobIssues";

const MAX_SHEET_COUNT = 200;
const MAX_REMNANT_COUNT = 2_000;

const fields = materialValuesSchema.shape;

const panelSchema = z.object({
  id: nameSchema,
  material: fields.material.default(""),
  thicknessMm: fields.thicknessMm.default(null),
  lengthMm: fields.lengthMm,
  widthMm: fields.widthMm,
});

const remnantSchema = panelSchema.extend({
  grain: fields.grain.default("none"),
});

const sheetSchema = remnantSchema.extend({
  // No default: a layout that silently ignores the blade gives undersized parts.
  kerfMm: fields.kerfMm,
  trimMm: fields.trimMm.default(0),
  edgeTrimsMm: fields.edgeTrimsMm.default(null),
  qty: qtySchema.nullable().default(null),
  pricePerSheet: fields.pricePerSheet.default(null),
});

const partSchema = panelSchema.extend({
  qty: qtySchema.default(1),
  grainLocked: z.boolean().default(false),
  rotationAllowed: z.boolean().default(true),
});

/** The JSON format of a job. Unknown keys are dropped. */
export const jobSchema: z.ZodType<CuttingJob> = z
  .object({
    cutType: cutTypeSchema.default("guillotine"),
    useRemnants: z.boolean().default(false),
    sheets: z.array(sheetSchema).min(1).max(MAX_SHEET_COUNT),
    remnants: z.array(remnantSchema).max(MAX_REMNANT_COUNT).default([]),
    parts: z.array(partSchema).min(1).max(MAX_INSTANCE_COUNT),
  })
  .superRefine((job, context) => {
    if (context.issues.length > 0) return;
    for (const issue of findJobIssues(job)) {
      context.addIssue({ code: "custom", ...issue });
    }
  });
