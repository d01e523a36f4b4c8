import { listBandTotals } from "../bands/bandTotals";
import { formatBand } from "../bands/formatBand";
import type { QuoteContent, QuoteLine } from "../records/quote";
import { MM_PER_METRE } from "../runs/runCosts";
import { getShortCode } from "../text/shortCode";
import { convertToMinorUnits } from "../units/money";
import { buildMaterialLines } from "./materialLines";
import { roundQuantity } from "./quantities";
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

function buildBandLines(
  { project, snapshot }: QuoteSource,
  currency: string,
): QuoteLine[] {
  const partCounts = snapshot.parts.map((part) => ({ part, count: part.qty }));
  return listBandTotals(snapshot, partCounts).map(
    ({ band, orderLengthMm }) => ({
      id: `band-${band.id}`,
      kind: "band",
      label: formatBand(band, project.unit),
      detail: "",
      qty: roundQuantity(orderLengthMm / MM_PER_METRE),
      unit: "metre",
      unitCostMinor:
        band.pricePerM === null
          ? null
          : convertToMinorUnits(band.pricePerM, currency),
    }),
  );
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
