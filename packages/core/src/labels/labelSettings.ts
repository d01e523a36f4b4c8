import { z } from "zod";
import type { PaperSize } from "../documents/paperSize";
import { LABEL_STOCK_IDS } from "./labelStocks";

export const MAX_LABEL_OFFSET_MM = 10;

const offsetMmSchema = z
  .number()
  .min(-MAX_LABEL_OFFSET_MM)
  .max(MAX_LABEL_OFFSET_MM);

/** They describe a printer, so they stay on the device. */
export const labelSettingsSchema = z.object({
  stockId: z.enum(LABEL_STOCK_IDS),
  /** Positive values move the print right and down. */
  offsetsMm: z.partialRecord(
    z.enum(LABEL_STOCK_IDS),
    z.object({ x: offsetMmSchema, y: offsetMmSchema }),
  ),
});

export type LabelSettings = z.infer<typeof labelSettingsSchema>;

export function getDefaultLabelSettings(paperSize: PaperSize): LabelSettings {
  return {
    stockId: paperSize === "a4" ? "averyL7160" : "avery5160",
    offsetsMm: {},
  };
}
