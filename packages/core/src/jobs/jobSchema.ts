import {
  EDGES,
  FIRST_CUTS,
  MAX_INSTANCE_COUNT,
  SET_DIRECTIONS,
} from "@sheetwright/solver/model/job";
import { z } from "zod";
import { bandValuesSchema } from "../records/band";
import {
  currencySchema,
  cutTypeSchema,
  nameSchema,
  priceSchema,
  qtySchema,
} from "../records/fields";
import { materialValuesSchema } from "../records/material";
import {
  MAX_SET_SIZE,
  PROJECT_BAND_ID,
  partValuesSchema,
  RECTANGLE_SHAPE_ID,
} from "../records/part";
import { findJobIssues } from "./findJobIssues";

const MAX_SHEET_COUNT = 200;
const MAX_REMNANT_COUNT = 2_000;
const MAX_BAND_COUNT = 200;
const MAX_SET_COUNT = 2_000;

const fields = materialValuesSchema.shape;
const bandFields = bandValuesSchema.shape;
const partFields = partValuesSchema.shape;

/** Zod checks a list's length after its items, so an overlong list is cut to one item past `maxCount` first. */
function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  minCount: number,
  maxCount: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxCount + 1) : value),
    z.array(itemSchema).min(minCount).max(maxCount),
  );
}

const panelSchema = z.object({
  id: nameSchema.describe("Your own ID, unique in its list."),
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
  kerfMm: fields.kerfMm.describe("The width of the blade's cut."),
  trimMm: fields.trimMm
    .default(0)
    .describe("Removed from every edge, blade included."),
  edgeTrimsMm: fields.edgeTrimsMm
    .default(null)
    .describe("A trim for each of the four edges. Replaces `trimMm`."),
  minBreakOffMm: fields.minBreakOffMm
    .default(0)
    .describe("No cut leaves a narrower strip. For glass; 0 means no limit."),
  allowanceMm: fields.allowanceMm
    .default(0)
    .describe(
      "Added to each edge of this material's parts, for grinding or planing.",
    ),
  qty: qtySchema.nullable().default(null).describe("Null means unlimited."),
  pricePerSheet: fields.pricePerSheet.default(null),
});

const bandSchema = z.object({
  id: panelSchema.shape.id.refine(
    (id) => id !== PROJECT_BAND_ID,
    `The id "${PROJECT_BAND_ID}" is reserved`,
  ),
  name: bandFields.name.optional().describe("The default is `id`."),
  thicknessMm: bandFields.thicknessMm.describe("Deducted from the cut size."),
  overhangMm: bandFields.overhangMm
    .default(0)
    .describe("The extra length for each banded edge."),
  pricePerM: bandFields.pricePerM.default(null),
});

const partSchema = panelSchema.extend({
  name: partFields.name.optional().describe("The default is `id`."),
  groupName: partFields.groupName.default("").describe("A cabinet or room."),
  qty: qtySchema.default(1),
  isCutSize: partFields.isCutSize
    .default(false)
    .describe("True when the size already accounts for bands and allowance."),
  grainLocked: partFields.grainLocked
    .default(false)
    .describe("The part's length must follow the sheet’s grain."),
  rotationAllowed: partFields.rotationAllowed.default(true),
  shapeId: partFields.shapeId
    .default(RECTANGLE_SHAPE_ID)
    .describe("An ID from `GET /v1/shapes`."),
  shapeParams: partFields.shapeParams
    .default({})
    .describe("The shape's lengths in mm. A missing one takes its default."),
  bandEdges: z
    .partialRecord(
      z.enum(EDGES),
      z.union(
        [z.boolean(), nameSchema],
        "Expected a boolean or the id of a band",
      ),
    )
    .default({})
    .describe(
      "For each banded edge, an ID from `bands`, or true for a band without thickness. `top` and `bottom` run along the length.",
    ),
});

const grainSetSchema = z.object({
  partIds: createListSchema(nameSchema, 2, MAX_SET_SIZE).describe(
    "The parts of one copy of the set, in order. An ID can repeat.",
  ),
  direction: z
    .enum(SET_DIRECTIONS)
    .default("endToEnd")
    .describe(
      "`endToEnd` follows the parts' lengths, and `sideBySide` their widths.",
    ),
});

/** The rules of each field of a job, without those of `findJobIssues`. Unknown keys are dropped. */
export const jobFieldsSchema = z.object({
  cutType: cutTypeSchema.default("guillotine"),
  firstCut: z
    .enum(FIRST_CUTS)
    .default("any")
    .describe(
      "The direction of the first cuts after the trim, relative to the sheet's longer side. Nested layouts ignore it.",
    ),
  useRemnants: z.boolean().default(false),
  currency: currencySchema
    .default("USD")
    .describe("An ISO 4217 code. Costs are rounded to its minor unit."),
  bandPricePerM: priceSchema
    .nullable()
    .default(null)
    .describe("The price of the band on edges that are `true`."),
  sheets: createListSchema(sheetSchema, 1, MAX_SHEET_COUNT),
  remnants: createListSchema(remnantSchema, 0, MAX_REMNANT_COUNT).default([]),
  bands: createListSchema(bandSchema, 0, MAX_BAND_COUNT).default([]),
  parts: createListSchema(partSchema, 1, MAX_INSTANCE_COUNT),
  grainSets: createListSchema(grainSetSchema, 0, MAX_SET_COUNT)
    .default([])
    .describe("Parts that are cut adjacent, in order and one kerf apart."),
});

/** The JSON format of a job, for the command line and the REST API. */
export const jobSchema = jobFieldsSchema.superRefine((job, context) => {
  if (context.issues.length > 0) return;
  for (const issue of findJobIssues(job)) {
    context.addIssue({ code: "custom", ...issue });
  }
});

export type JobDocument = z.infer<typeof jobFieldsSchema>;
