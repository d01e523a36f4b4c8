import { CUT_TYPES, GRAINS } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { formatLengthLimit } from "../units/formatLength";
import { LENGTH_UNITS, type LengthUnit } from "../units/lengthUnit";

/*
 * The rules of each input, shared by forms, the importer and the server.
 * Their messages are shown to users.
 */

export const MAX_LENGTH_MM = 10_000;
export const MAX_QTY = 9_999;
export const MAX_NAME_LENGTH = 120;
export const MIN_LENGTH_MM = 0.01;
const MAX_THICKNESS_MM = 500;
const MAX_KERF_MM = 20;
const MAX_BREAK_OFF_MM = 100;
const MAX_ALLOWANCE_MM = 50;
const MAX_BAND_THICKNESS_MM = 50;
const MAX_OVERHANG_MM = 500;
const MAX_PRICE = 100_000_000;
const MAX_MARGIN_PCT = 1_000;
const MAX_TAX_NAME_LENGTH = 20;

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();
export const lengthUnitSchema = z.enum(LENGTH_UNITS);
export const cutTypeSchema = z.enum(CUT_TYPES);
export const grainSchema = z.enum(GRAINS);

export function createLimitedTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .trim()
      .max(maxLength, `Use at most ${maxLength} characters.`)
      // PostgreSQL cannot store NUL or an unpaired surrogate in text and JSON columns.
      .refine(
        (text) => !/[\0\p{Cs}]/u.test(text),
        "Remove the unreadable characters.",
      )
  );
}

export const optionalNameSchema = createLimitedTextSchema(MAX_NAME_LENGTH);
export const nameSchema = optionalNameSchema.min(1, "Enter a name.");

function createRangeSchema(
  min: number,
  max: number,
  message: string,
): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

type LengthRules = Record<
  | "lengthMm"
  | "widthMm"
  | "thicknessMm"
  | "kerfMm"
  | "minBreakOffMm"
  | "allowanceMm"
  | "bandThicknessMm"
  | "overhangMm",
  z.ZodNumber
>;

function createLengthRules(unit: LengthUnit): LengthRules {
  function createSizeSchema(label: string, maxMm: number): z.ZodNumber {
    return z
      .number(`Enter the ${label.toLowerCase()}.`)
      .min(MIN_LENGTH_MM, `${label} must be more than 0.`)
      .max(maxMm, `${label} can be at most ${formatLengthLimit(maxMm, unit)}.`);
  }

  function createNonnegativeSchema(label: string, maxMm: number): z.ZodNumber {
    return createRangeSchema(
      0,
      maxMm,
      `${label} must be between 0 and ${formatLengthLimit(maxMm, unit)}.`,
    );
  }

  return {
    lengthMm: createSizeSchema("Length", MAX_LENGTH_MM),
    widthMm: createSizeSchema("Width", MAX_LENGTH_MM),
    thicknessMm: createSizeSchema("Thickness", MAX_THICKNESS_MM),
    kerfMm: createNonnegativeSchema("Blade kerf", MAX_KERF_MM),
    minBreakOffMm: createNonnegativeSchema("Break-off width", MAX_BREAK_OFF_MM),
    allowanceMm: createNonnegativeSchema("Allowance", MAX_ALLOWANCE_MM),
    bandThicknessMm: createNonnegativeSchema(
      "Thickness",
      MAX_BAND_THICKNESS_MM,
    ),
    overhangMm: createNonnegativeSchema("Overhang", MAX_OVERHANG_MM),
  };
}

/** Every rule validates millimetres. Its message states the limit in the unit that indexes it. */
export const LENGTH_RULES: Record<LengthUnit, LengthRules> = {
  mm: createLengthRules("mm"),
  cm: createLengthRules("cm"),
  in: createLengthRules("in"),
};

export const {
  lengthMm: lengthMmSchema,
  widthMm: widthMmSchema,
  thicknessMm: thicknessMmSchema,
  kerfMm: kerfMmSchema,
  minBreakOffMm: minBreakOffMmSchema,
  allowanceMm: allowanceMmSchema,
  bandThicknessMm: bandThicknessMmSchema,
} = LENGTH_RULES.mm;

export const trimMmSchema = createRangeSchema(
  0,
  MAX_LENGTH_MM / 2,
  "Edge trim must be 0 or more, and less than half of the sheet’s shorter side.",
);
export const qtySchema = createRangeSchema(
  1,
  MAX_QTY,
  "Quantity must be between 1 and 9,999.",
).int("Quantity must be a whole number.");
export const priceSchema = createRangeSchema(
  0,
  MAX_PRICE,
  "Price must be between 0 and 100,000,000.",
);
export const marginPctSchema = createRangeSchema(
  0,
  MAX_MARGIN_PCT,
  "Margin must be between 0 and 1,000%.",
);

export const taxPctSchema = createRangeSchema(
  0,
  100,
  "Tax must be between 0 and 100%.",
);
/** Empty when the workspace has not named its tax. */
export const taxNameSchema = createLimitedTextSchema(MAX_TAX_NAME_LENGTH);

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
