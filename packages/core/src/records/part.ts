import { EDGES, SET_DIRECTIONS } from "@sheetwright/solver/model/job";
import { z } from "zod";
import {
  idSchema,
  lengthMmSchema,
  optionalNameSchema,
  qtySchema,
  thicknessMmSchema,
  widthMmSchema,
} from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

export const RECTANGLE_SHAPE_ID = 1;
const MAX_SHAPE_ID = 45;

/** The band that the project's `bandPricePerM` prices. It has no thickness. */
export const PROJECT_BAND_ID = "project";

const bandIdSchema = z.union([z.literal(PROJECT_BAND_ID), idSchema]);

/** The maximum number of part instances in one copy of a grain-matched set. */
export const MAX_SET_SIZE = 20;

const setMembershipSchema = z.object({
  id: idSchema,
  direction: z.enum(SET_DIRECTIONS),
  positions: z.array(z.int().nonnegative()).min(1).max(MAX_SET_SIZE),
});

export const partValuesSchema = deletableSchema.extend({
  /** A to Z without I and O, then AA. It identifies the part in lists, diagrams and reports. */
  code: z.string().regex(/^[A-HJ-NP-Z]{1,5}$/),
  name: optionalNameSchema,
  /** A cabinet or room; empty when the part is in no group. */
  groupName: optionalNameSchema,
  material: optionalNameSchema,
  thicknessMm: thicknessMmSchema.nullable(),
  lengthMm: lengthMmSchema,
  widthMm: widthMmSchema,
  /** False when the size above is the finished one, from which bands and allowance give the cut size. */
  isCutSize: z.boolean(),
  qty: qtySchema,
  shapeId: z.int().min(RECTANGLE_SHAPE_ID).max(MAX_SHAPE_ID),
  /** The shape's lengths in mm, by parameter key. */
  shapeParams: z.record(
    z.string().regex(/^[a-z][a-zA-Z]{0,31}$/),
    z.number().nonnegative(),
  ),
  grainLocked: z.boolean(),
  rotationAllowed: z.boolean(),
  /** Null for a part in no grain-matched set. The `id` is unique within the project. */
  grainSet: setMembershipSchema.nullable(),
  /** The band on each edge; null on an edge without one. */
  bandEdges: z.record(z.enum(EDGES), bandIdSchema.nullable()),
  sortIndex: z.number(),
});

export type PartValues = z.infer<typeof partValuesSchema>;
export type Part = PartValues & RecordMetadata;
export type BandEdges = PartValues["bandEdges"];

export const NO_BAND_EDGES: BandEdges = {
  top: null,
  bottom: null,
  left: null,
  right: null,
};
