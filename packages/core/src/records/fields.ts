import { CUT_TYPES, GRAINS } from "@sheetwright/solver/model/job";
import { z } from "zod";
import { LENGTH_UNITS } from "../units/lengthUnit";

/*
 * The rules of each input, shared by forms, the importer and the server.
 * Their messages are shown to users.
 */

export const MAX_LENGTH_MM = 10_000;
export const MAX_QTY = 9_999;
export const MAX_NAME_LENGTH = 120;
const MIN_LENGTH_MM = 0.01;
const MAX_THICKNESS_MM = 500;
const MAX_KERF_MM = 20;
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

function createSizeSchema(label: string, maxMm: number): z.ZodNumber {
  return z
    .number(`Enter the ${label.toLowerCase()}.`)
    .min(MIN_LENGTH_MM, `${label} must be more than 0.`)
    .max(maxMm, `${label} can be at most ${maxMm.toLocaleString("en")} mm.`);
}

function createRangeSchema(
  min: number,
  max: number,
  message: string,
): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export const lengthMmSchema = createSizeSchema("Length", MAX_LENGTH_MM);
export const widthMmSchema = createSizeSchema("Width", MAX_LENGTH_MM);
export const thicknessMmSchema = createSizeSchema(
  "Thickness",
  MAX_THICKNESS_MM,
);

export const kerfMmSchema = createRangeSchema(
  0,
  MAX_KERF_MM,
  `Blade kerf must be between 0 and ${MAX_KERF_MM} mm.`,
);
export const trimMmSchema = createRangeSchema(
  0,
  MAX_LENGTH_MM / 2,
  "Edge trim must be 0 or more, and less than half of the sheet's shorter side.",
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
