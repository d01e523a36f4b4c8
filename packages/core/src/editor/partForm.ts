import type { MaterialSpec } from "@sheetwright/solver/model/job";
import type { z } from "zod";
import { LENGTH_RULES } from "../records/fields";
import {
  NO_BAND_EDGES,
  type PartValues,
  partValuesSchema,
  RECTANGLE_SHAPE_ID,
} from "../records/part";
import type { PartSize } from "../shapes/shape";
import type { DraftGeometry } from "../shapes/shapeForm";
import { validateShape } from "../shapes/validateShape";
import type { LengthUnit } from "../units/lengthUnit";
import {
  createLengthTextSchema,
  formatLengthText,
  formatNumberText,
  numberTextSchema,
} from "./fieldText";

/** The values that the part form edits. */
export type PartDraft = Omit<PartValues, "deletedAt" | "sortIndex" | "code">;

type PartNumberField = "lengthMm" | "widthMm" | "qty";
export type PartFormValues = Omit<PartDraft, PartNumberField> &
  Record<PartNumberField, string>;

/** The fields that start empty for each new part. The others are options, kept from part to part. */
export const EMPTY_PART_TEXTS = {
  name: "",
  lengthMm: "",
  widthMm: "",
  qty: "",
};

export function getNewPartFormValues({
  material,
  thicknessMm,
}: MaterialSpec): PartFormValues {
  return {
    ...EMPTY_PART_TEXTS,
    groupName: "",
    material,
    thicknessMm,
    isCutSize: false,
    shapeId: RECTANGLE_SHAPE_ID,
    shapeParams: {},
    grainLocked: false,
    rotationAllowed: true,
    grainSet: null,
    bandEdges: NO_BAND_EDGES,
  };
}

export function getPartFormValues(
  part: PartDraft,
  unit: LengthUnit,
): PartFormValues {
  return {
    ...part,
    lengthMm: formatLengthText(part.lengthMm, unit),
    widthMm: formatLengthText(part.widthMm, unit),
    qty: formatNumberText(part.qty),
  };
}

export function hasPartText({
  name,
  lengthMm,
  widthMm,
  qty,
}: PartFormValues): boolean {
  return [name, lengthMm, widthMm, qty].some((text) => text.trim() !== "");
}

function createSizeSchema(
  field: keyof PartSize,
  unit: LengthUnit,
  exactSize?: PartSize,
): z.ZodType<number, string> {
  return createLengthTextSchema(unit, exactSize?.[field]).pipe(
    LENGTH_RULES[unit][field],
  );
}

/** `exactSize` is the size that the form's text was formatted from, if any. An empty quantity means 1. */
export function createPartFormSchema(
  unit: LengthUnit,
  exactSize?: PartSize,
): z.ZodType<PartDraft, PartFormValues> {
  return partValuesSchema
    .omit({ deletedAt: true, sortIndex: true, code: true })
    .extend({
      lengthMm: createSizeSchema("lengthMm", unit, exactSize),
      widthMm: createSizeSchema("widthMm", unit, exactSize),
      qty: numberTextSchema
        .transform((qty) => qty ?? 1)
        .pipe(partValuesSchema.shape.qty),
    })
    .transform((part, context) => {
      const issue = validateShape(part, unit);
      if (issue) {
        const path = [issue.fieldKey === "widthMm" ? "widthMm" : "shapeId"];
        context.addIssue({ code: "custom", path, message: issue.message });
      }
      return part;
    });
}

/** Returns the outline that the form describes so far: a size is null until its text is valid. */
export function parseDraftGeometry(
  values: PartFormValues,
  unit: LengthUnit,
  exactSize?: PartSize,
): DraftGeometry {
  const parseSize = (field: keyof PartSize): number | null =>
    createSizeSchema(field, unit, exactSize).safeParse(values[field]).data ??
    null;
  return {
    shapeId: values.shapeId,
    shapeParams: values.shapeParams,
    lengthMm: parseSize("lengthMm"),
    widthMm: parseSize("widthMm"),
  };
}
