import { pick } from "es-toolkit/object/pick";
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
import {
  createParsedNumber,
  findNumberIssue,
  NUMBER_FIELDS,
} from "./rows/parseNumbers";

export type RowValues = Pick<
  PartValues,
  "name" | "lengthMm" | "widthMm" | "qty" | "thicknessMm"
>;
/** The values that the user changed in a row of the preview. The others keep following the settings. */
export type RowCorrection = Partial<RowValues>;
type CorrectionFormValues = Record<keyof RowValues, string>;

export const VALUE_NAMES = {
  length: "lengthMm",
  width: "widthMm",
  qty: "qty",
  thickness: "thicknessMm",
} as const;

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
): z.ZodType<RowValues, CorrectionFormValues> {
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

/** Returns those of `values` that `row` lacks or has differently. */
export function buildCorrection(
  row: ImportRow,
  values: RowValues,
): RowCorrection {
  const changedNames = NUMBER_FIELDS.filter((field) => {
    const { value, problem } = row.numbers[field];
    return problem !== null || value !== values[VALUE_NAMES[field]];
  }).map((field) => VALUE_NAMES[field]);
  return pick(
    values,
    values.name === row.name ? changedNames : [...changedNames, "name"],
  );
}

export function applyCorrection(
  row: ImportRow,
  correction: RowCorrection,
): ImportRow {
  const numbers = { ...row.numbers };
  for (const field of NUMBER_FIELDS) {
    const value = correction[VALUE_NAMES[field]];
    if (value !== undefined) numbers[field] = createParsedNumber(value);
  }
  return {
    ...row,
    name: correction.name ?? row.name,
    numbers,
    issue: findNumberIssue(numbers),
  };
}
