import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { KeypadField } from "./useDimensionKeypad";

/** Returns the keypad fields for the size of a sheet or a remnant. */
export function createPanelFields(
  unit: LengthUnit,
): Record<"lengthMm" | "widthMm" | "thicknessMm", KeypadField> {
  return {
    lengthMm: { label: "Length", format: unit },
    widthMm: { label: "Width", format: unit },
    thicknessMm: { label: "Thickness", format: unit, placeholder: "Optional" },
  };
}
