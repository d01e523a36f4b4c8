import type { QuoteLine } from "../records/quote";
import { roundHalfUp } from "../units/money";

type LineUnit = QuoteLine["unit"];

export const UNIT_NAMES: Record<
  LineUnit,
  { singular: string; plural: string }
> = {
  item: { singular: "", plural: "" },
  sheet: { singular: "sheet", plural: "sheets" },
  squareMetre: { singular: "m²", plural: "m²" },
  squareFoot: { singular: "ft²", plural: "ft²" },
  metre: { singular: "m", plural: "m" },
  hour: { singular: "h", plural: "h" },
  cut: { singular: "cut", plural: "cuts" },
};

/** Rounds to the two decimals that a quote prints. A positive `qty` stays positive. */
export function roundQuantity(qty: number): number {
  return Math.max(Math.sign(qty), roundHalfUp(qty * 100)) / 100;
}

/** Formats a quantity with its unit: `3 sheets`, `26.16 m`. */
export function formatQuantity({
  qty,
  unit,
}: Pick<QuoteLine, "qty" | "unit">): string {
  const { singular, plural } = UNIT_NAMES[unit];
  return `${qty.toLocaleString("en")} ${qty === 1 ? singular : plural}`.trim();
}
