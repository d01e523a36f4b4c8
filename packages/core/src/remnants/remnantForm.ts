import type { MaterialSpec } from "@sheetwright/solver/model/job";
import type { z } from "zod";
import { createLengthTextSchema, formatLengthText } from "../editor/fieldText";
import { buildCreateChange } from "../records/changes";
import { REMNANTS } from "../records/collections";
import { LENGTH_RULES } from "../records/fields";
import type { RecordChange } from "../records/operation";
import { type RemnantValues, remnantValuesSchema } from "../records/remnant";
import type { LengthUnit } from "../units/lengthUnit";
import { NO_CLAIM } from "./remnantStatus";

type LengthField = "lengthMm" | "widthMm" | "thicknessMm";

/** The values that the remnant form edits. */
export type RemnantDraft = Pick<
  RemnantValues,
  keyof MaterialSpec | LengthField | "grain" | "location" | "reservedProjectId"
>;
type RemnantFormValues = Omit<RemnantDraft, LengthField> &
  Record<LengthField, string>;

/** Without `draft`, returns an empty form. */
export function getRemnantFormValues(
  draft: RemnantDraft | undefined,
  unit: LengthUnit,
): RemnantFormValues {
  return {
    material: draft?.material ?? "",
    thicknessMm: formatLengthText(draft?.thicknessMm ?? null, unit),
    lengthMm: formatLengthText(draft?.lengthMm ?? null, unit),
    widthMm: formatLengthText(draft?.widthMm ?? null, unit),
    grain: draft?.grain ?? "none",
    location: draft?.location ?? "",
    reservedProjectId: draft?.reservedProjectId ?? null,
  };
}

/** A field that still shows its value of `exactLengths` gives exactly that value. */
export function createRemnantFormSchema(
  exactLengths: Partial<Pick<RemnantDraft, LengthField>>,
  unit: LengthUnit,
): z.ZodType<RemnantDraft, RemnantFormValues> {
  const rules = LENGTH_RULES[unit];
  return remnantValuesSchema
    .pick({
      material: true,
      grain: true,
      location: true,
      reservedProjectId: true,
    })
    .extend({
      lengthMm: createLengthTextSchema(unit, exactLengths.lengthMm).pipe(
        rules.lengthMm,
      ),
      widthMm: createLengthTextSchema(unit, exactLengths.widthMm).pipe(
        rules.widthMm,
      ),
      thicknessMm: createLengthTextSchema(unit, exactLengths.thicknessMm).pipe(
        rules.thicknessMm.nullable(),
      ),
    });
}

export function buildAddRemnantChange(
  remnantId: string,
  draft: RemnantDraft,
): RecordChange {
  return buildCreateChange(REMNANTS, remnantId, {
    ...draft,
    ...NO_CLAIM,
    sourceProjectId: null,
    sourceRunId: null,
  });
}
