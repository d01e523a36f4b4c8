import { formatBand } from "../bands/formatBand";
import type { QuoteContent, QuoteLine } from "../records/quote";
import { type BandLine, listBandLines, MM_PER_METRE } from "../runs/runCosts";
import { getShortCode } from "../text/shortCode";
import { convertToMinorUnits, roundMoney, roundQuantity } from "../units/money";
import { buildMaterialLines } from "./materialLines";
import { formatQuantity } from "./quantities";
import { type QuoteSource, sumFigure } from "./quoteSource";

const DEFAULT_VALIDITY_DAY_COUNT = 30;
const DEFAULT_HOUR_COUNT = 1;

type QuoteDefaults = Pick<QuoteContent, "currency" | "taxName" | "taxPct">;

/** Returns a number such as `Q-7K2M-9XD4`. It holds 40 bits of the random `uuid`, so offline devices need no counter. */
export function formatQuoteNumber(uuid: string): string {
  return `Q-${getShortCode(uuid)}-${getShortCode(uuid.slice(-8))}`;
}

export function getLabourQuantity(
  { layouts }: QuoteSource,
  basis: QuoteLine["unit"],
): number {
  if (basis === "hour") return DEFAULT_HOUR_COUNT;
  return basis === "cut"
    ? sumFigure(layouts, "cutCount")
    : roundQuantity(sumFigure(layouts, "cutLengthMm") / MM_PER_METRE);
}

/** A line's unit cost is in whole minor units, so a band with a finer price is charged as one item. */
function priceBand(
  { band: { pricePerM }, orderLengthM }: BandLine,
  currency: string,
): Omit<QuoteLine, "id" | "kind" | "label"> {
  const length = { qty: orderLengthM, unit: "metre" } as const;
  if (pricePerM === null || roundMoney(pricePerM, currency) === pricePerM) {
    const unitCostMinor = pricePerM && convertToMinorUnits(pricePerM, currency);
    return { ...length, detail: "", unitCostMinor };
  }
  return {
    qty: 1,
    unit: "item",
    detail: formatQuantity(length),
    unitCostMinor: convertToMinorUnits(orderLengthM * pricePerM, currency),
  };
}

export function buildBandLines(
  { project, snapshot }: QuoteSource,
  currency: string,
): QuoteLine[] {
  const partCounts = snapshot.parts.map((part) => ({ part, count: part.qty }));
  return listBandLines(snapshot, partCounts).map((bandLine) => ({
    id: `band-${bandLine.band.id}`,
    kind: "band",
    label: formatBand(bandLine.band, project.unit),
    ...priceBand(bandLine, currency),
  }));
}

function buildLabourLine(
  source: QuoteSource,
  currency: string,
  hasBands: boolean,
): QuoteLine {
  const { project } = source;
  return {
    id: "labour",
    kind: "labour",
    label: "Labour",
    detail: hasBands ? "Cutting and banding" : "Cutting",
    qty: getLabourQuantity(source, project.labourBasis),
    unit: project.labourBasis,
    // A project without a rate does not charge for labour.
    unitCostMinor: convertToMinorUnits(project.labourRate ?? 0, currency),
  };
}

export function createQuote(
  source: QuoteSource,
  { currency, taxName, taxPct }: QuoteDefaults,
  number: string,
): QuoteContent {
  const materialBasis = "sheets";
  const bandLines = buildBandLines(source, currency);
  return {
    runId: source.runId,
    number,
    customer: "",
    validityDayCount: DEFAULT_VALIDITY_DAY_COUNT,
    notes: "",
    currency,
    materialBasis,
    lines: [
      ...buildMaterialLines(source, { materialBasis, currency }),
      ...bandLines,
      buildLabourLine(source, currency, bandLines.length > 0),
    ],
    marginPct: source.project.marginPct,
    taxName,
    taxPct,
  };
}
