import { groupBy, sumBy } from "@sheetwright/solver/collections";
import type { JobSheet } from "@sheetwright/solver/model/job";
import type { MaterialBasis, QuoteContent, QuoteLine } from "../records/quote";
import { TOTAL_UNITS } from "../runs/formatFigures";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { formatSize } from "../units/formatLength";
import { formatMaterial } from "../units/formatMaterial";
import { formatCount } from "../units/formatQuantities";
import {
  convertToMinorUnits,
  roundHalfUp,
  roundQuantity,
} from "../units/money";
import { getAreaMm2 } from "../units/panelArea";
import { type PricedLayout, type QuoteSource, sumFigure } from "./quoteSource";

interface MaterialCharge {
  line: QuoteLine;
  /** The fraction of a stock sheet in one unit of `line`. */
  sheetsPerUnit: number;
}

export interface PricingOptions
  extends Pick<QuoteContent, "materialBasis" | "currency"> {
  /** Undefined for a new quote. */
  lines?: QuoteLine[];
}

const UNIT_AREAS_MM2 = {
  squareMetre: TOTAL_UNITS.mm.lengthMm ** 2,
  squareFoot: TOTAL_UNITS.in.lengthMm ** 2,
};

/** A quote keeps the area unit of its `lines` when the project's unit changes, because their costs are per that unit. */
function getAreaUnit(
  { project }: QuoteSource,
  lines: QuoteLine[] = [],
): keyof typeof UNIT_AREAS_MM2 {
  const lineUnit = lines
    .map(({ unit }) => unit)
    .find((unit) => unit === "squareMetre" || unit === "squareFoot");
  return lineUnit ?? (project.unit === "in" ? "squareFoot" : "squareMetre");
}

function countSheets(layouts: ResolvedLayout[]): number {
  return sumBy(layouts, ({ count }) => count);
}

function describeMaterial(
  layouts: ResolvedLayout[],
  sheet: JobSheet,
  { project: { unit } }: QuoteSource,
): Pick<QuoteLine, "id" | "label" | "detail"> {
  const label = formatMaterial(sheet, unit);
  const parts = formatCount(sumFigure(layouts, "partCount"), "part");
  const sheetCount = countSheets(layouts);
  if (layouts[0].remnantId) {
    return {
      id: `remnants-${sheet.id}`,
      label: `${label}, from stock`,
      detail: `${parts} from ${formatCount(sheetCount, "remnant")}`,
    };
  }
  const size = formatSize(sheet.lengthMm, sheet.widthMm, unit);
  return {
    id: sheet.id,
    label,
    detail: `${parts} from ${sheetCount === 1 ? `one ${size} sheet` : `${size} sheets`}`,
  };
}

/** `layouts` use one stock sheet, or the remnants of one material. Remnants are always charged by area. */
function buildCharge(
  layouts: PricedLayout[],
  source: QuoteSource,
  { materialBasis, currency, lines }: PricingOptions,
): MaterialCharge {
  const [{ stock, pricingSheet: sheet }] = layouts;
  const areaUnit = getAreaUnit(source, lines);
  const unitAreaMm2 = UNIT_AREAS_MM2[areaUnit];
  const areaMm2 = sumFigure(
    layouts,
    materialBasis === "area" ? "partAreaMm2" : "sheetAreaMm2",
  );
  const isByArea = materialBasis === "area" || stock.remnantId !== null;
  const sheetsPerUnit = isByArea ? unitAreaMm2 / getAreaMm2(sheet) : 1;
  return {
    sheetsPerUnit,
    line: {
      ...describeMaterial(layouts, sheet, source),
      kind: "material",
      qty: isByArea
        ? roundQuantity(areaMm2 / unitAreaMm2)
        : countSheets(layouts),
      unit: isByArea ? areaUnit : "sheet",
      unitCostMinor:
        sheet.pricePerSheet === null
          ? null
          : convertToMinorUnits(sheet.pricePerSheet * sheetsPerUnit, currency),
    },
  };
}

function listCharges(
  source: QuoteSource,
  options: PricingOptions,
): MaterialCharge[] {
  const layoutGroups = groupBy(
    source.layouts,
    ({ pricingSheet, remnantId }) => `${pricingSheet.id}/${remnantId !== null}`,
  );
  return [...layoutGroups.values()].map((layouts) =>
    buildCharge(layouts, source, options),
  );
}

export function buildMaterialLines(
  source: QuoteSource,
  options: PricingOptions,
): QuoteLine[] {
  return listCharges(source, options).map(({ line }) => line);
}

/** Converts only an edited cost, so that switching back and forth never rounds the run's price. */
function convertUnitCost(
  { unitCostMinor }: QuoteLine,
  oldCharge: MaterialCharge,
  newCharge: MaterialCharge,
): number | null {
  if (unitCostMinor === null) return null;
  if (unitCostMinor === oldCharge.line.unitCostMinor)
    return newCharge.line.unitCostMinor;
  return roundHalfUp(
    (unitCostMinor * newCharge.sheetsPerUnit) / oldCharge.sheetsPerUnit,
  );
}

/** Recomputes the quantities of the material lines. Edited texts and costs carry over. */
export function changeMaterialBasis(
  quote: QuoteContent,
  source: QuoteSource,
  materialBasis: MaterialBasis,
): QuoteContent {
  if (materialBasis === quote.materialBasis) return quote;

  const oldCharges = listCharges(source, quote);
  const newCharges = listCharges(source, { ...quote, materialBasis });
  const lines = quote.lines.map((line) => {
    const index = oldCharges.findIndex((charge) => charge.line.id === line.id);
    if (index === -1) return line;
    const { qty, unit } = newCharges[index].line;
    return {
      ...line,
      qty,
      unit,
      unitCostMinor: convertUnitCost(
        line,
        oldCharges[index],
        newCharges[index],
      ),
    };
  });
  return { ...quote, materialBasis, lines };
}
