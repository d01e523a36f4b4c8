import { countSizeCharacters } from "@sheetwright/core/editor/countSizeCharacters";
import type { Part } from "@sheetwright/core/records/part";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useMemo } from "react";
import { usePaneDimensions } from "@/lib/paneDimensions";

/** The width that a row needs, at the default text size, apart from the characters of its size. */
const ROW_BASE_WIDTH = 288;
const SIZE_CHARACTER_WIDTH = 8;

/** Returns whether the size of every one of `parts` fits beside its name, so that all rows share one layout. */
export function useHasSizeColumn(
  parts: readonly Part[],
  unit: LengthUnit,
): boolean {
  const { width, fontScale } = usePaneDimensions();
  const maxCharacterCount =
    (width / fontScale - ROW_BASE_WIDTH) / SIZE_CHARACTER_WIDTH;
  return useMemo(
    () =>
      parts.every(
        (part) => countSizeCharacters(part, unit) <= maxCharacterCount,
      ),
    [parts, unit, maxCharacterCount],
  );
}
