import type { LabelFormat } from "@sheetwright/core/labels/labelDocument";
import {
  getDefaultLabelSettings,
  type LabelSettings,
  labelSettingsSchema,
} from "@sheetwright/core/labels/labelSettings";
import {
  LABEL_STOCKS,
  type LabelStockId,
} from "@sheetwright/core/labels/labelStocks";
import type { Point } from "@sheetwright/core/shapes/outline";
import { useState } from "react";
import { runUserAction } from "@/lib/runUserAction";
import { usePaperSize } from "@/records/usePaperSize";
import { useStoredDocument } from "@/records/useStoredDocument";

export interface EditableLabelFormat extends LabelFormat {
  stockId: LabelStockId;
  selectStock: (stockId: LabelStockId) => void;
  setOffsetMm: (offsetMm: Point) => void;
  setStartIndex: (startIndex: number) => void;
}

/** The device remembers the stock and its offset. The start index lasts as long as the screen. */
export function useLabelFormat(): EditableLabelFormat {
  const paperSize = usePaperSize();
  const { data, writeValue } = useStoredDocument(
    "labelSettings",
    labelSettingsSchema,
  );
  const [startIndex, setStartIndex] = useState(0);
  const { stockId, offsetsMm } = data ?? getDefaultLabelSettings(paperSize);

  function updateSettings(values: Partial<LabelSettings>): void {
    void runUserAction(() => writeValue({ stockId, offsetsMm, ...values }));
  }

  return {
    stockId,
    stock: LABEL_STOCKS[stockId],
    offsetMm: offsetsMm[stockId] ?? { x: 0, y: 0 },
    startIndex,
    setStartIndex,
    setOffsetMm: (offsetMm) =>
      updateSettings({ offsetsMm: { ...offsetsMm, [stockId]: offsetMm } }),
    selectStock: (nextStockId) => {
      setStartIndex(0);
      updateSettings({ stockId: nextStockId });
    },
  };
}
