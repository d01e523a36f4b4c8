import type { PriceField } from "@sheetwright/core/editor/pricesForm";
import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import type { Part } from "@sheetwright/core/records/part";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";

/** A form that opens over the editor, with what it starts from. */
export type EditorForm =
  | { type: "addSheet"; initialValues?: Partial<SheetDraft> }
  | {
      type: "editSheet";
      sheet: StockSheet;
      initialValues?: Partial<SheetDraft>;
    }
  | { type: "pickMaterial" }
  | { type: "addPart" }
  | { type: "editPart"; part: Part }
  | { type: "editGrainSet"; parts: Part[] }
  | { type: "chooseMaterial"; parts: Part[] }
  | { type: "editPrices"; initialField: PriceField }
  | { type: "renameProject" };
