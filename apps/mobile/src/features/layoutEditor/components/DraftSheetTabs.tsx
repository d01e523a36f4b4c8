import { convertSheetToLayout } from "@sheetwright/core/layoutEditing/draftSheet";
import { type ReactElement, useDeferredValue } from "react";
import { SheetTabs } from "@/features/diagram/components/SheetTabs";
import { useEditorContext } from "../layoutEditorContext";

/** One tab for each physical sheet. */
export function DraftSheetTabs(): ReactElement | null {
  const { draft, dispatch } = useEditorContext();
  // A thumbnail follows the diagram after an edit.
  const sheets = useDeferredValue(draft.sheets);
  const layouts = sheets.map((sheet, index) =>
    convertSheetToLayout(sheet, index),
  );
  if (layouts.length === 1) return null;

  return (
    <SheetTabs
      layouts={layouts}
      selectedIndex={draft.sheetIndex}
      onSelect={(sheetIndex) => dispatch({ type: "showSheet", sheetIndex })}
    />
  );
}
