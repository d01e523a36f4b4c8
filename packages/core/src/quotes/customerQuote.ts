import type { QuoteContent } from "../records/quote";
import type { SnapshotPart } from "../records/runContent";
import type { BusinessSettings } from "../records/workspaceSettings";
import type { LengthUnit } from "../units/lengthUnit";
import { computeQuoteTotals, type PricedLine } from "./pricing";
import type { QuoteSource } from "./quoteSource";

export type Letterhead = Pick<
  BusinessSettings,
  "businessName" | "contactDetails"
>;

type CustomerLine = Pick<
  PricedLine,
  "label" | "detail" | "qty" | "unit" | "unitPriceMinor" | "amountMinor"
>;

/** Everything that the PDF can print. It has selling prices, and neither costs nor the margin. */
export interface CustomerQuote
  extends Pick<
    QuoteContent,
    "number" | "customer" | "validityDayCount" | "notes" | "currency"
  > {
  letterhead: Letterhead;
  projectName: string;
  issuedOn: string;
  lines: CustomerLine[];
  subtotalMinor: number;
  tax: { label: string; amountMinor: number } | null;
  totalMinor: number;
  unit: LengthUnit;
  parts: SnapshotPart[];
}

export function getTaxName({ taxName }: Pick<QuoteContent, "taxName">): string {
  return taxName || "Tax";
}

/** A free line is printed, as for a customer's own material, unless it is the default labour line. */
function isLinePrinted({ kind, qty, amountMinor }: PricedLine): boolean {
  return kind === "labour" ? amountMinor > 0 : qty > 0;
}

function buildCustomerLine({
  label,
  detail,
  qty,
  unit,
  unitPriceMinor,
  amountMinor,
}: PricedLine): CustomerLine {
  return { label, detail, qty, unit, unitPriceMinor, amountMinor };
}

export function buildCustomerQuote(
  quote: QuoteContent & { issuedOn: string },
  { project, snapshot }: QuoteSource,
  letterhead: Letterhead,
): CustomerQuote {
  const { lines, subtotalMinor, taxMinor, totalMinor } =
    computeQuoteTotals(quote);
  return {
    letterhead,
    number: quote.number,
    customer: quote.customer,
    projectName: project.name,
    issuedOn: quote.issuedOn,
    validityDayCount: quote.validityDayCount,
    notes: quote.notes,
    currency: quote.currency,
    lines: lines.filter(isLinePrinted).map(buildCustomerLine),
    subtotalMinor,
    tax:
      quote.taxPct === null
        ? null
        : {
            label: `${getTaxName(quote)} ${quote.taxPct}%`,
            amountMinor: taxMinor,
          },
    totalMinor,
    unit: project.unit,
    parts: snapshot.parts,
  };
}
