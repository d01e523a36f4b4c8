import { z } from "zod";
import { formatLengthValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { parseLength } from "../units/parseLength";
import { parseDecimal } from "../units/parseNumber";

/*
 * Converts between stored numbers and the text of form fields. Each schema outputs
 * null for an empty field; pipe it into the field's rule from `records/fields`.
 */

type FieldTextSchema = z.ZodType<number | null, string>;

const LENGTH_EXAMPLES: Record<LengthUnit, string> = {
  mm: "600 or 596.5",
  cm: "60 or 59.7",
  in: "12 3/8 or 12.375",
};

function createTextSchema(
  parseText: (text: string) => number | null,
  message: string,
): FieldTextSchema {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;

    const value = parseText(text);
    if (value === null) context.addIssue({ code: "custom", message });
    return value;
  });
}

export function formatNumberText(value: number | null): string {
  return value === null ? "" : String(value);
}

export const numberTextSchema = createTextSchema(
  parseDecimal,
  "Enter a number.",
);

export function formatLengthText(
  lengthMm: number | null,
  unit: LengthUnit,
): string {
  return lengthMm === null ? "" : formatLengthValue(lengthMm, unit);
}

/** Text that still shows `storedMm` gives exactly `storedMm`, so a display unit never rounds it. */
export function createLengthTextSchema(
  unit: LengthUnit,
  storedMm: number | null = null,
): FieldTextSchema {
  const storedText = formatLengthText(storedMm, unit);
  return createTextSchema(
    (text) => (text === storedText ? storedMm : parseLength(text, unit)),
    `Enter a size such as ${LENGTH_EXAMPLES[unit]}.`,
  );
}
