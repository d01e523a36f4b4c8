import { z } from "zod";
import {
  createLimitedTextSchema,
  currencySchema,
  idSchema,
  marginPctSchema,
  optionalNameSchema,
  taxNameSchema,
  taxPctSchema,
} from "./fields";
import { LABOUR_BASES } from "./project";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** Together with `MAX_LINE_COST_MINOR`, it keeps every total a safe integer. */
export const MAX_QUOTE_LINE_COUNT = 400;
const MAX_NOTES_LENGTH = 2_000;
const MAX_LINE_COST_MINOR = 1e12;
const MAX_LINE_TEXT_LENGTH = 200;
const MAX_NUMBER_LENGTH = 30;
const VALIDITY_MESSAGE = "Enter a whole number of days from 1 to 365.";

export const quoteLineSchema = z
  .object({
    /** Unique within its quote. */
    id: z.string().regex(/^[\w-]{1,64}$/),
    kind: z.enum(["material", "band", "labour", "extra"]),
    label: createLimitedTextSchema(MAX_LINE_TEXT_LENGTH).min(
      1,
      "Enter a description.",
    ),
    detail: createLimitedTextSchema(MAX_LINE_TEXT_LENGTH),
    qty: z
      .number("Enter the quantity.")
      .nonnegative()
      .max(100_000_000, "Quantity can be at most 100,000,000.")
      .multipleOf(0.01, "Use at most 2 decimals."),
    unit: z.enum([
      "item",
      "sheet",
      "squareMetre",
      "squareFoot",
      ...LABOUR_BASES,
    ]),
    /** The workshop's cost of one `unit`; null when it is unknown. */
    unitCostMinor: z.int().nonnegative().max(MAX_LINE_COST_MINOR).nullable(),
  })
  .refine(
    ({ qty, unitCostMinor }) =>
      qty * (unitCostMinor ?? 0) <= MAX_LINE_COST_MINOR,
    {
      path: ["qty"],
      message: "That amount is too large for one line.",
    },
  );

/** What a user edits. */
export const quoteContentSchema = z.object({
  runId: idSchema,
  number: createLimitedTextSchema(MAX_NUMBER_LENGTH).min(1, "Enter a number."),
  customer: optionalNameSchema,
  /** Null for a quote without an end date. */
  validityDayCount: z
    .int(VALIDITY_MESSAGE)
    .min(1, VALIDITY_MESSAGE)
    .max(365, VALIDITY_MESSAGE)
    .nullable(),
  notes: createLimitedTextSchema(MAX_NOTES_LENGTH),
  currency: currencySchema,
  materialBasis: z.enum(["sheets", "area"]),
  lines: z
    .array(quoteLineSchema)
    .max(
      MAX_QUOTE_LINE_COUNT,
      `A quote can have at most ${MAX_QUOTE_LINE_COUNT} lines.`,
    ),
  marginPct: marginPctSchema,
  taxName: taxNameSchema,
  taxPct: taxPctSchema.nullable(),
});

/** Insert-only: a changed quote is saved as a new record, and the old one is deleted. */
export const quoteValuesSchema = deletableSchema.extend({
  ...quoteContentSchema.shape,
  /** The local day on which this version was saved. */
  issuedOn: z.iso.date(),
});

export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type QuoteContent = z.infer<typeof quoteContentSchema>;
export type MaterialBasis = QuoteContent["materialBasis"];
export type Quote = z.infer<typeof quoteValuesSchema> & RecordMetadata;
