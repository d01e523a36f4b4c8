import { z } from "zod";
import { formatNumberText, numberTextSchema } from "../editor/fieldText";
import { priceSchema } from "../records/fields";
import {
  type QuoteContent,
  type QuoteLine,
  quoteContentSchema,
  quoteLineSchema,
} from "../records/quote";
import { businessSettingsSchema } from "../records/workspaceSettings";
import {
  convertToMajorUnits,
  convertToMinorUnits,
  getCurrencyDigitCount,
} from "../units/money";

type LineFormValues = Omit<QuoteLine, "qty" | "unitCostMinor"> & {
  qty: string;
  unitCost: string;
};

export const taxTextSchema = numberTextSchema.pipe(
  quoteContentSchema.shape.taxPct,
);
export const validityTextSchema = numberTextSchema.pipe(
  quoteContentSchema.shape.validityDayCount,
);
export const businessFormSchema = businessSettingsSchema.extend({
  taxPct: taxTextSchema,
});

/** Outputs minor units, or null for an empty field. */
function createCostTextSchema(
  currency: string,
): z.ZodType<number | null, string> {
  const digitCount = getCurrencyDigitCount(currency);
  const costSchema = priceSchema
    .multipleOf(
      convertToMajorUnits(1, currency),
      digitCount === 0
        ? "Enter a whole amount."
        : `Use at most ${digitCount} decimals.`,
    )
    .transform((cost) => convertToMinorUnits(cost, currency));
  return numberTextSchema.pipe(costSchema.nullable());
}

export function createLineFormSchema(
  currency: string,
): z.ZodType<QuoteLine, LineFormValues> {
  const { unitCostMinor, ...rules } = quoteLineSchema.shape;
  return z
    .object({
      ...rules,
      qty: numberTextSchema.pipe(rules.qty),
      unitCost: createCostTextSchema(currency),
    })
    .transform(({ unitCost, ...line }) => ({
      ...line,
      unitCostMinor: unitCost,
    }))
    .pipe(quoteLineSchema);
}

export function getLineFormValues(
  { qty, unitCostMinor, ...line }: QuoteLine,
  currency: string,
): LineFormValues {
  return {
    ...line,
    qty: formatNumberText(qty),
    unitCost:
      unitCostMinor === null
        ? ""
        : convertToMajorUnits(unitCostMinor, currency).toFixed(
            getCurrencyDigitCount(currency),
          ),
  };
}

export function createExtraLine(id: string): QuoteLine {
  return {
    id,
    kind: "extra",
    label: "",
    detail: "",
    qty: 1,
    unit: "item",
    unitCostMinor: null,
  };
}

/** Replaces the line that has the ID of `line`, or appends `line`. */
export function upsertLine(quote: QuoteContent, line: QuoteLine): QuoteContent {
  const linesById = new Map(
    [...quote.lines, line].map((item) => [item.id, item]),
  );
  return { ...quote, lines: [...linesById.values()] };
}

export function removeLine(quote: QuoteContent, lineId: string): QuoteContent {
  return { ...quote, lines: quote.lines.filter(({ id }) => id !== lineId) };
}
