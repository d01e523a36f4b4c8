import type { FirstCut, SawSettings } from "@sheetwright/solver/model/job";
import { CUT_TYPE_NAMES } from "./cutTypeNames";

export const FIRST_CUT_NAMES: Record<FirstCut, string> = {
  any: "Either way",
  along: "Along the sheet",
  across: "Across the sheet",
};

/** Returns the cut type, with the first cut when it applies: `guillotine, first cut along`. */
export function describeSawSettings({
  cutType,
  firstCut,
}: SawSettings): string {
  const name = CUT_TYPE_NAMES[cutType].toLowerCase();
  return firstCut === "any" || cutType === "nested"
    ? name
    : `${name}, first cut ${firstCut}`;
}
