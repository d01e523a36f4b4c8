import { formatBand } from "../bands/formatBand";
import type { QuoteContent, QuoteLine } from "../records/quote";
import { MM_PER_METRE } from "../runs/runCosts";
import type { RunFigures } from "../runs/runFigures";
import { getShortCode } from "../text/shortCode";
import { convertToMinorUnits } from "../units/money";
import { buildMaterialLines } from "./materialLines";
import { roundQuantity } from "./quantities";
import type { QuoteSource } from "./quoteSource";

const DEFAULT_VALIDITY_DAY_COUNT = 30;
const DEFAULT_HOUR_COUNT = 1;

type QuoteDefaults = Pick<QuoteContent, "currency" | "taxName" | "taxPct">;

/** Returns a number such as `Q-7K2M-9XD4`. It holds 40 bits of the random `uuid`, so offline devices need no counter. */
export function formatQuoteNumber(uuid: string): string {
  return `Q-${getShortCode(uuid)}-${getShortCode(uuid.slice(-8))}`;
}

export function getLabourQuantity(
  figures: RunFigures,
  basis: QuoteLine["unit"],
): number {
  if (basis === "hour") return DEFAULT_HOUR_COUNT;
  return basis === "cut"
    ? figures.cutCount
    : roundQuantity(figures.cutLengthMm / MM_PER_METRE);
}

function buildBandLines(
  { project, figures }: QuoteSource,
  currency: string,
): QuoteLine[] {
  return figures.bandLines.map(({ band, orderLengthMm }) => ({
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
  }));
}

function buildLabourLine(
  { project, figures }: QuoteSource,
  currency: string,
): QuoteLine {
  return {
    id: "labour",
    kind: "labour",
    label: "Labour",
    detail: figures.bandLengthMm > 0 ? "Cutting and banding" : "Cutting",
    qty: getLabourQuantity(figures, project.labourBasis),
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
      ...buildBandLines(source, currency),
      buildLabourLine(source, currency),
    ],
    marginPct: source.project.marginPct,
    taxName,
    taxPct,
  };
}
