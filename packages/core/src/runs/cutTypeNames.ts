import type { CutType } from "@sheetwright/solver/model/job";

export const CUT_TYPE_NAMES: Record<CutType, string> = {
  guillotine: "Guillotine",
  multistage: "Multi-stage",
  nested: "Nested",
};
