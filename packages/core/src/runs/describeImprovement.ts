import { formatCount } from "../units/formatQuantities";
import type { RunFigures } from "./runFigures";

/**
 * Names the most important gain of `current` over `previous`, in the solver's order
 * of priorities. Returns null when no figure that users see has improved.
 */
export function describeImprovement(
  previous: RunFigures | undefined,
  current: RunFigures,
): string | null {
  if (!previous || current.sheetsUsed < previous.sheetsUsed) {
    return formatCount(current.sheetsUsed, "sheet");
  }
  if (current.unplacedCount < previous.unplacedCount) return "More parts fit";
  if ((current.totalCost ?? 0) < (previous.totalCost ?? 0)) return "Lower cost";
  if (Math.round(current.wasteAreaMm2) < Math.round(previous.wasteAreaMm2)) {
    return "Less waste";
  }
  if (current.largestOffcutAreaMm2 > previous.largestOffcutAreaMm2) {
    return "Larger offcut";
  }
  if (current.cutCount < previous.cutCount) return "Fewer cuts";
  if (current.cutLengthMm < previous.cutLengthMm) return "Shorter cuts";
  return null;
}
