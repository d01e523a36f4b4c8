// What the editor steps of the screen tests and the end-to-end tests enter.

/** Sizes are the text to enter, in the project's unit. An omitted field keeps its default. */
export interface SheetEntry {
  material?: string;
  length?: string;
  width?: string;
  thickness?: string;
  kerf?: string;
  trim?: string;
  qty?: string;
  price?: string;
  grain?: "Lengthwise" | "Widthwise";
}

export interface PartEntry {
  name?: string;
  length: string;
  width: string;
  qty?: string;
  /** The labels of the options to toggle, such as "Grain lock" or "Band top edge". */
  toggles?: string[];
}

/** Returns the keypad fields that `sheet` sets. */
export function listSheetFields(
  sheet: SheetEntry,
): { label: string; text: string }[] {
  return Object.entries({
    Length: sheet.length,
    Width: sheet.width,
    Thickness: sheet.thickness,
    "Blade kerf": sheet.kerf,
    "Edge trim": sheet.trim,
    Quantity: sheet.qty,
    "Price each": sheet.price,
  }).flatMap(([label, text]) => (text ? [{ label, text }] : []));
}

/** Returns the keypad keys that add `part`. */
export function listPartKeys({ length, width, qty = "" }: PartEntry): string[] {
  return [...length, "Next", ...width, "Next", ...qty, "Add"];
}
