import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { sumBy } from "@sheetwright/solver/collections";
import type { MissingSheets } from "@/features/runs/hooks/useMissingSheets";

/** Says how to place the unplaced parts. `missingSheets` is undefined until they are packed. */
export function describeMissingSheets(
  missingSheets: MissingSheets | undefined,
): string {
  if (!missingSheets) return "The stock has run out.";
  if (missingSheets.oversizeCount > 0) {
    return `Add a larger sheet for ${formatCount(missingSheets.oversizeCount, "part")}.`;
  }
  const sheetCount = sumBy(missingSheets.sheetLines, ({ count }) => count);
  return `Buy ${formatCount(sheetCount, "more sheet")}.`;
}
