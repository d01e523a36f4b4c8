import type { Edge } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { mapEdges } from "../bands/mapEdges";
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

export type SheetNumberField =
  | "lengthMm"
  | "widthMm"
  | "thicknessMm"
  | "kerfMm"
  | "trimMm"
  | "minBreakOffMm"
  | "allowanceMm"
  | "qty"
  | "pricePerSheet";
export type SheetFormValues = Omit<
  SheetDraft,
  SheetNumberField | "edgeTrimsMm"
> &
  Record<SheetNumberField, string> & {
    /** Selects `edgeTrimsMm` instead of `trimMm`. */
    hasEdgeTrims: boolean;
    edgeTrimsMm: Record<Edge, string>;
  };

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
    minBreakOffMm: 0,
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
    hasEdgeTrims: draft.edgeTrimsMm !== null,
    edgeTrimsMm: mapEdges((edge) =>
      formatLengthText(draft.edgeTrimsMm?.[edge] ?? null, unit),
    ),
    minBreakOffMm: formatLengthText(draft.minBreakOffMm || null, unit),
    allowanceMm: formatLengthText(draft.allowanceMm || null, unit),
    grain: draft.grain,
    qty: formatNumberText(draft.qty),
    pricePerSheet: formatNumberText(draft.pricePerSheet),
  };
}

/** An empty field means 0. */
function createOptionalLengthSchema(
  rule: z.ZodNumber,
  unit: LengthUnit,
  storedMm: number,
): z.ZodType<number, string> {
  return createLengthTextSchema(unit, storedMm)
    .transform((lengthMm) => lengthMm ?? 0)
    .pipe(rule);
}

/** Four equal trims are stored as one. */
function mergeEdgeTrims(
  edgeTrimsMm: Record<Edge, number>,
): Pick<SheetDraft, "trimMm" | "edgeTrimsMm"> {
  const trimsMm = Object.values(edgeTrimsMm);
  return {
    trimMm: Math.max(...trimsMm),
    edgeTrimsMm: new Set(trimsMm).size > 1 ? edgeTrimsMm : null,
  };
}

/** Parses the form that was opened with `draft`. */
export function createSheetFormSchema(
  draft: SheetDraft,
  unit: LengthUnit,
): z.ZodType<SheetDraft, SheetFormValues> {
  const rules = { ...stockSheetValuesSchema.shape, ...LENGTH_RULES[unit] };
  return stockSheetValuesSchema
    .pick({ material: true, grain: true })
    .extend({
      lengthMm: createLengthTextSchema(unit, draft.lengthMm).pipe(
        rules.lengthMm,
      ),
      widthMm: createLengthTextSchema(unit, draft.widthMm).pipe(rules.widthMm),
      thicknessMm: createLengthTextSchema(unit, draft.thicknessMm).pipe(
        rules.thicknessMm.nullable(),
      ),
      kerfMm: createOptionalLengthSchema(rules.kerfMm, unit, draft.kerfMm),
      trimMm: createOptionalLengthSchema(rules.trimMm, unit, draft.trimMm),
      hasEdgeTrims: z.boolean(),
      edgeTrimsMm: z.object(
        mapEdges((edge) =>
          createOptionalLengthSchema(
            rules.trimMm,
            unit,
            draft.edgeTrimsMm?.[edge] ?? draft.trimMm,
          ),
        ),
      ),
      minBreakOffMm: createOptionalLengthSchema(
        rules.minBreakOffMm,
        unit,
        draft.minBreakOffMm,
      ),
      allowanceMm: createOptionalLengthSchema(
        rules.allowanceMm,
        unit,
        draft.allowanceMm,
      ),
      qty: numberTextSchema.pipe(rules.qty),
      pricePerSheet: numberTextSchema.pipe(rules.pricePerSheet),
    })
    .transform(({ hasEdgeTrims, edgeTrimsMm, ...values }, context) => {
      const sheet = {
        ...values,
        ...(hasEdgeTrims ? mergeEdgeTrims(edgeTrimsMm) : { edgeTrimsMm: null }),
      };
      const message = findTrimError(sheet, unit);
      const path = hasEdgeTrims ? ["edgeTrimsMm", "top"] : ["trimMm"];
      if (message) context.addIssue({ code: "custom", path, message });
      return sheet;
    });
}
