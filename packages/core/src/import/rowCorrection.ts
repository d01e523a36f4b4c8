import type { z } from "zod";
import {
  createLengthTextSchema,
  formatLengthText,
  formatNumberText,
  numberTextSchema,
} from "../editor/fieldText";
import { LENGTH_RULES } from "../records/fields";
import { type PartValues, partValuesSchema } from "../records/part";
import type { LengthUnit } from "../units/lengthUnit";
import type { ImportRow } from "./parseRows";
import type { ParsedNumber } from "./rows/parseNumbers";

/** The values that the user entered for a row of the preview. */
export type RowCorrection = Pick<
  PartValues,
  "name" | "lengthMm" | "widthMm" | "qty" | "thicknessMm"
>;
type CorrectionFormValues = Record<keyof RowCorrection, string>;

/** An invalid cell starts empty. */
export function getCorrectionFormValues(
  { name, numbers }: ImportRow,
  unit: LengthUnit,
): CorrectionFormValues {
  return {
    name,
    lengthMm: formatLengthText(numbers.length.value, unit),
    widthMm: formatLengthText(numbers.width.value, unit),
    qty: formatNumberText(numbers.qty.value),
    thicknessMm: formatLengthText(numbers.thickness.value, unit),
  };
}

export function createCorrectionFormSchema(
  { numbers }: ImportRow,
  unit: LengthUnit,
): z.ZodType<RowCorrection, CorrectionFormValues> {
  const rules = { ...partValuesSchema.shape, ...LENGTH_RULES[unit] };
  return partValuesSchema.pick({ name: true }).extend({
    lengthMm: createLengthTextSchema(unit, numbers.length.value).pipe(
      rules.lengthMm,
    ),
    widthMm: createLengthTextSchema(unit, numbers.width.value).pipe(
      rules.widthMm,
    ),
    qty: numberTextSchema.pipe(rules.qty),
    thicknessMm: createLengthTextSchema(unit, numbers.thickness.value).pipe(
      rules.thicknessMm.nullable(),
    ),
  });
}

export function createNumber(value: number | null): ParsedNumber {
  return { text: formatNumberText(value), value, problem: null };
}

export function applyCorrection(
  row: ImportRow,
  correction: RowCorrection,
): ImportRow {
  return {
    ...row,
    name: correction.name,
    numbers: {
      length: createNumber(correction.lengthMm),
      width: createNumber(correction.widthMm),
      qty: createNumber(correction.qty),
      thickness: createNumber(correction.thicknessMm),
    },
    issue: null,
  };
}
