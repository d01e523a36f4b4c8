import type { QuoteLine } from "../records/quote";

interface UnitNames {
  singular: string;
  plural: string;
  /** Completes "Cost per". */
  rate: string;
}

export const UNIT_NAMES: Record<QuoteLine["unit"], UnitNames> = {
  item: { singular: "", plural: "", rate: "item" },
  sheet: { singular: "sheet", plural: "sheets", rate: "sheet" },
  squareMetre: { singular: "m²", plural: "m²", rate: "m²" },
  squareFoot: { singular: "ft²", plural: "ft²", rate: "ft²" },
  metre: { singular: "m", plural: "m", rate: "metre" },
  hour: { singular: "h", plural: "h", rate: "hour" },
  cut: { singular: "cut", plural: "cuts", rate: "cut" },
};

/** Formats a quantity with its unit: `3 sheets`, `26.16 m`. */
export function formatQuantity({
  qty,
  unit,
}: Pick<QuoteLine, "qty" | "unit">): string {
  const { singular, plural } = UNIT_NAMES[unit];
  return `${qty.toLocaleString("en")} ${qty === 1 ? singular : plural}`.trim();
}
