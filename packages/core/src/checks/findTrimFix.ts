import { type Blank, EDGES, type Edge } from "@sheetwright/solver/model/job";
import { canFitPart, listStock } from "@sheetwright/solver/model/stock";
import { mapEdges } from "../bands/mapEdges";
import type { StockSheet } from "../records/stockSheet";

interface TrimFix {
  edgeTrimsMm: Record<Edge, number>;
  hint: string;
}

/** In order of preference. */
const UNTRIMMED_EDGES: [edges: readonly Edge[], hint: string][] = [
  [["left", "right"], "It would fit with no trim at the ends."],
  [["top", "bottom"], "It would fit with no trim along the sides."],
  [EDGES, "It would fit with no trim."],
];

/** Returns the trims with which `part` fits `sheet`, or null when it exceeds the whole sheet. */
export function findTrimFix(part: Blank, sheet: StockSheet): TrimFix | null {
  for (const [edges, hint] of UNTRIMMED_EDGES) {
    const edgeTrimsMm = mapEdges((edge) =>
      edges.includes(edge) ? 0 : (sheet.edgeTrimsMm?.[edge] ?? sheet.trimMm),
    );
    const [stock] = listStock({
      sheets: [{ ...sheet, edgeTrimsMm }],
      remnants: [],
      useRemnants: false,
    });
    if (canFitPart(part, stock)) return { edgeTrimsMm, hint };
  }
  return null;
}
