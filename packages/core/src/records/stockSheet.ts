import { z } from "zod";
import { qtySchema } from "./fields";
import { materialValuesSchema } from "./material";
import type { RecordMetadata } from "./recordMetadata";

export const stockSheetValuesSchema = materialValuesSchema.extend({
  /** Null means unlimited stock. */
  qty: qtySchema.nullable(),
  sortIndex: z.number(),
});

export type StockSheetValues = z.infer<typeof stockSheetValuesSchema>;
export type StockSheet = StockSheetValues & RecordMetadata;
