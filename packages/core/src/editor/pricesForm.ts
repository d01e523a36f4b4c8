import type { z } from "zod";
import { type ProjectValues, projectValuesSchema } from "../records/project";
import { formatNumberText, numberTextSchema } from "./fieldText";

export type PriceField = "bandPricePerM" | "labourRate" | "marginPct";

export const LABOUR_BASIS_OPTIONS = [
  { value: "hour", label: "Per hour" },
  { value: "cut", label: "Per cut" },
  { value: "metre", label: "Per metre" },
] as const;

const rules = projectValuesSchema.shape;

/** An empty price means no price, and an empty margin 0. */
export const pricesFormSchema = projectValuesSchema
  .pick({ labourBasis: true })
  .extend({
    bandPricePerM: numberTextSchema.pipe(rules.bandPricePerM),
    labourRate: numberTextSchema.pipe(rules.labourRate),
    marginPct: numberTextSchema
      .transform((marginPct) => marginPct ?? 0)
      .pipe(rules.marginPct),
  });

export function getPricesFormValues(
  project: ProjectValues,
): z.input<typeof pricesFormSchema> {
  return {
    bandPricePerM: formatNumberText(project.bandPricePerM),
    labourRate: formatNumberText(project.labourRate),
    labourBasis: project.labourBasis,
    marginPct: formatNumberText(project.marginPct),
  };
}
