import type { z } from "zod";
import {
  createLengthTextSchema,
  formatLengthText,
  formatNumberText,
  numberTextSchema,
} from "../editor/fieldText";
import { type BandValues, bandValuesSchema } from "../records/band";
import { LENGTH_RULES } from "../records/fields";
import type { LengthUnit } from "../units/lengthUnit";

/** The values that the band form edits. */
export type BandDraft = Omit<BandValues, "deletedAt">;
type BandFormValues = Record<keyof BandDraft, string>;

export function getBandFormValues(
  draft: Partial<BandDraft>,
  unit: LengthUnit,
): BandFormValues {
  return {
    name: draft.name ?? "",
    thicknessMm: formatLengthText(draft.thicknessMm ?? null, unit),
    overhangMm: formatLengthText(draft.overhangMm || null, unit),
    pricePerM: formatNumberText(draft.pricePerM ?? null),
  };
}

/** Parses the form that was opened with `draft`. An empty overhang means 0. */
export function createBandFormSchema(
  draft: Partial<BandDraft>,
  unit: LengthUnit,
): z.ZodType<BandDraft, BandFormValues> {
  const rules = LENGTH_RULES[unit];
  return bandValuesSchema.pick({ name: true }).extend({
    thicknessMm: createLengthTextSchema(unit, draft.thicknessMm).pipe(
      rules.bandThicknessMm,
    ),
    overhangMm: createLengthTextSchema(unit, draft.overhangMm)
      .transform((overhangMm) => overhangMm ?? 0)
      .pipe(rules.overhangMm),
    pricePerM: numberTextSchema.pipe(bandValuesSchema.shape.pricePerM),
  });
}
