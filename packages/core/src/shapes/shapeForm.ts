import { z } from "zod";
import { createLengthTextSchema, formatLengthText } from "../editor/fieldText";
import { LENGTH_RULES } from "../records/fields";
import { type LengthUnit, roundToResolution } from "../units/lengthUnit";
import {
  formatParameterName,
  type PartGeometry,
  type PartSize,
  type Shape,
} from "./shape";
import { suggestShapeParams } from "./suggestShapeParams";

/** The geometry of a part that may not have a size yet. */
export type DraftGeometry = Omit<PartGeometry, keyof PartSize> &
  Record<keyof PartSize, number | null>;

/** Field text by `lengthMm`, `widthMm` or parameter key. */
export type ShapeFormValues = Record<string, string>;

/** Returns the label of each field of the form of `shape`, in entry order. */
export function getShapeFieldLabels(shape: Shape): Record<string, string> {
  const labels: Record<string, string> = shape.proportion
    ? { lengthMm: shape.proportion.lengthLabel }
    : { lengthMm: "Length", widthMm: "Width" };
  for (const [key, parameter] of Object.entries(shape.parameters)) {
    labels[key] = formatParameterName(parameter);
  }
  return labels;
}

function formatParameterTexts(
  shape: Shape,
  shapeParams: PartGeometry["shapeParams"],
  unit: LengthUnit,
): ShapeFormValues {
  return Object.fromEntries(
    Object.keys(shape.parameters).map((key) => [
      key,
      formatLengthText(shapeParams[key] ?? null, unit),
    ]),
  );
}

/** The parameters are those of `draft` when it has this shape, and otherwise empty. */
export function getShapeFormValues(
  shape: Shape,
  unit: LengthUnit,
  draft: DraftGeometry,
): ShapeFormValues {
  const shapeParams = shape.id === draft.shapeId ? draft.shapeParams : {};
  return {
    lengthMm: formatLengthText(draft.lengthMm, unit),
    widthMm: formatLengthText(draft.widthMm, unit),
    ...formatParameterTexts(shape, shapeParams, unit),
  };
}

function createSizeSchema(
  { proportion }: Shape,
  unit: LengthUnit,
  draft: DraftGeometry,
): z.ZodType<PartSize, ShapeFormValues> {
  const rules = LENGTH_RULES[unit];
  const lengthTextSchema = createLengthTextSchema(unit, draft.lengthMm);
  if (!proportion) {
    return z.object({
      lengthMm: lengthTextSchema.pipe(rules.lengthMm),
      widthMm: createLengthTextSchema(unit, draft.widthMm).pipe(rules.widthMm),
    });
  }

  const requiredSchema = z.number(
    `Enter the ${proportion.lengthLabel.toLowerCase()}.`,
  );
  return z
    .object({
      lengthMm: lengthTextSchema.pipe(requiredSchema).pipe(rules.lengthMm),
    })
    .transform(({ lengthMm }) => ({
      lengthMm,
      widthMm: roundToResolution(lengthMm * proportion.widthRatio),
    }));
}

/** Returns the text of each parameter's default; empty while `values` has no valid size. */
export function suggestParameterTexts(
  shape: Shape,
  unit: LengthUnit,
  draft: DraftGeometry,
  values: ShapeFormValues,
): ShapeFormValues {
  const size = createSizeSchema(shape, unit, draft).safeParse(values).data;
  const shapeParams = size ? suggestShapeParams(shape, size, unit) : {};
  return formatParameterTexts(shape, shapeParams, unit);
}

/**
 * Parses the form of `shape`, opened on `draft`. An empty parameter takes its default.
 * The output can still violate the shape's limits, which `validateShape` checks.
 */
export function createShapeFormSchema(
  shape: Shape,
  unit: LengthUnit,
  draft: DraftGeometry,
): z.ZodType<PartGeometry, ShapeFormValues> {
  const keys = Object.keys(shape.parameters);
  const parametersSchema = z.object(
    Object.fromEntries(
      keys.map((key) => [
        key,
        createLengthTextSchema(unit, draft.shapeParams[key]),
      ]),
    ),
  );

  return z
    .intersection(createSizeSchema(shape, unit, draft), parametersSchema)
    .transform((values) => {
      const size = { lengthMm: values.lengthMm, widthMm: values.widthMm };
      const defaults = suggestShapeParams(shape, size, unit);
      const shapeParams = Object.fromEntries(
        keys.map((key) => [key, values[key] ?? defaults[key]]),
      );
      return { ...size, shapeId: shape.id, shapeParams };
    });
}
