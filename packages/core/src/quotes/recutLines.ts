import { sumBy } from "@sheetwright/solver/collections";
import { formatPartTitle } from "../editor/describePart";
import type { QuoteContent, QuoteLine } from "../records/quote";
import { getOriginalRunId } from "../recuts/linkedRuns";
import type { StoredRun } from "../recuts/loadRunGroup";
import { formatSize } from "../units/formatLength";
import { LENGTH_UNITS } from "../units/lengthUnit";
import { buildBandLines } from "./createQuote";
import { buildMaterialLines, type PricingOptions } from "./materialLines";
import { computeLineCost, isPriceMissing } from "./pricing";
import { buildQuoteSource, type QuoteSource } from "./quoteSource";

/** Charges the material and the band of one recut as a line that the user can edit and remove. */
function buildRecutLine(
  { runId, summary, content }: StoredRun,
  { project }: QuoteSource,
  options: PricingOptions,
): QuoteLine {
  const source = buildQuoteSource(project, runId, content);
  // A customer who pays for whole sheets has paid for their offcuts.
  const isMaterialAlreadyCharged =
    options.materialBasis === "sheets" && Boolean(content.recut?.offcut);
  const lines = [
    ...(isMaterialAlreadyCharged ? [] : buildMaterialLines(source, options)),
    ...buildBandLines(source, options.currency),
  ];
  const [part] = content.snapshot.parts;
  const { lengthMm, widthMm } = part.finishedSize;
  return {
    id: `recut-${getOriginalRunId(summary)}`,
    kind: "extra",
    label: `Recut of ${formatPartTitle(part)}`,
    detail: formatSize(lengthMm, widthMm, project.unit),
    qty: 1,
    unit: "item",
    unitCostMinor: lines.some(isPriceMissing)
      ? null
      : sumBy(lines, computeLineCost),
  };
}

function buildRecutLines(
  source: QuoteSource,
  options: PricingOptions,
): QuoteLine[] {
  return source.recuts.map((recut) => buildRecutLine(recut, source, options));
}

/** Returns a line for each recut of the job that `quote` does not charge. */
export function listUnchargedRecutLines(
  quote: QuoteContent,
  source: QuoteSource,
): QuoteLine[] {
  return buildRecutLines(source, quote).filter(
    ({ id }) => !quote.lines.some((line) => line.id === id),
  );
}

/** Recomputes the recut lines of `quote`, which were priced with `oldOptions`. An edited cost stays. */
export function repriceRecutLines(
  quote: QuoteContent,
  source: QuoteSource,
  oldOptions: PricingOptions,
): QuoteContent {
  // A price is rounded per m² or per ft², and the project's unit may have changed since a recut was charged.
  const oldLines = LENGTH_UNITS.flatMap((unit) =>
    buildRecutLines(
      { ...source, project: { ...source.project, unit } },
      oldOptions,
    ),
  );
  const newLines = buildRecutLines(source, quote);
  const lines = quote.lines.map((line) => {
    const newLine = newLines.find(({ id }) => id === line.id);
    const hasComputedCost = oldLines.some(
      ({ id, unitCostMinor }) =>
        id === line.id && unitCostMinor === line.unitCostMinor,
    );
    return newLine && hasComputedCost
      ? { ...line, unitCostMinor: newLine.unitCostMinor }
      : line;
  });
  return { ...quote, lines };
}
