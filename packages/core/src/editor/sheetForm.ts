import type { z } from "zod";
import { findTrimError } from "../checks/findTrimError";
import { LENGTH_RULES } from "../records/fields";
import {
  type StockSheetValues,
  stockSheetValuesSchema,
} from "../records/stockSheet";
import { convertToMm, type LengthUnit } from "../units/lengthUnit";
import {
  createLengthTextSchema,
  formatLengthText,
  formatNumberText,
  numberTextSchema,
} from "./fieldText";

/** The values that the sheet form edits. */
export type SheetDraft = Omit<StockSheetValues, "deletedAt" | "sortIndex">;

type SheetNumberField =
  | "lengthMm"
  | "widthMm"
  | "thicknessMm"
  | "kerfMm"
  | "trimMm"
  | "allowanceMm"
  | "qty"
  | "pricePerSheet";
export type SheetFormValues = Omit<SheetDraft, SheetNumberField> &
  Record<SheetNumberField, string>;

const METRIC_DEFAULTS = {
  lengthMm: 2440,
  widthMm: 1220,
  kerfMm: 3,
  trimMm: 10,
};
const INCH_DEFAULTS = {
  lengthMm: convertToMm(96, "in"),
  widthMm: convertToMm(48, "in"),
  kerfMm: convertToMm(1 / 8, "in"),
  trimMm: convertToMm(1 / 4, "in"),
};

/** Starts from the size and saw settings of `previousSheet`, else from the usual ones for `unit`. */
export function createSheetDraft(
  unit: LengthUnit,
  previousSheet?: SheetDraft,
): SheetDraft {
  const { lengthMm, widthMm, kerfMm, trimMm } =
    previousSheet ?? (unit === "in" ? INCH_DEFAULTS : METRIC_DEFAULTS);
  return {
    material: "",
    thicknessMm: null,
    lengthMm,
    widthMm,
    kerfMm,
    trimMm,
    edgeTrimsMm: null,
    allowanceMm: 0,
    grain: "none",
    qty: null,
    pricePerSheet: null,
  };
}

export function getSheetFormValues(
  draft: SheetDraft,
  unit: LengthUnit,
): SheetFormValues {
  return {
    material: draft.material,
    thicknessMm: formatLengthText(draft.thicknessMm, unit),
    lengthMm: formatLengthText(draft.lengthMm, unit),
    widthMm: formatLengthText(draft.widthMm, unit),
    kerfMm: formatLengthText(draft.kerfMm, unit),
    trimMm: formatLengthText(draft.trimMm, unit),
    edgeTrimsMm: draft.edgeTrimsMm,
    allowanceMm: formatLengthText(draft.allowanceMm || null, unit),
    grain: draft.grain,
    qty: formatNumberText(draft.qty),
    pricePerSheet: formatNumberText(draft.pricePerSheet),
  };
}

/** Parses the form that was opened with `draft`. An empty kerf, trim or allowance means 0. */
export function createSheetFormSchema(
  draft: SheetDraft,
  unit: LengthUnit,
): z.ZodType<SheetDraft, SheetFormValues> {
  const rules = { ...stockSheetValuesSchema.shape, ...LENGTH_RULES[unit] };
  return stockSheetValuesSchema
    .pick({ material: true, edgeTrimsMm: true, grain: true })
    .extend({
      lengthMm: createLengthTextSchema(unit, draft.lengthMm).pipe(
        rules.lengthMm,
      ),
      widthMm: createLengthTextSchema(unit, draft.widthMm).pipe(rules.widthMm),
      thicknessMm: createLengthTextSchema(unit, draft.thicknessMm).pipe(
        rules.thicknessMm.nullable(),
      ),
      kerfMm: createLengthTextSchema(unit, draft.kerfMm)
        .transform((kerfMm) => kerfMm ?? 0)
        .pipe(rules.kerfMm),
      trimMm: createLengthTextSchema(unit, draft.trimMm)
        .transform((trimMm) => trimMm ?? 0)
        .pipe(rules.trimMm),
      allowanceMm: createLengthTextSchema(unit, draft.allowanceMm)
        .transform((allowanceMm) => allowanceMm ?? 0)
        .pipe(rules.allowanceMm),
      qty: numberTextSchema.pipe(rules.qty),
      pricePerSheet: numberTextSchema.pipe(rules.pricePerSheet),
    })
    .transform((sheet, context) => {
      const message = findTrimError(sheet, unit);
      if (message)
        context.addIssue({ code: "custom", path: ["trimMm"], message });
      return sheet;
    });
}
