import type { CutType } from "@sheetwright/solver/model/job";
import type { RunContent } from "../records/runContent";
import type { StockSheet } from "../records/stockSheet";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import { createPart, createProject, createSheet } from "./factories";

interface StripSpec {
  sheet?: Partial<StockSheet>;
  sheetCount?: number;
  /** Per sheet. */
  partCount?: number;
  cutType?: CutType;
}

/** Returns identical sheets with one strip of 600 × 400 parts. By default each has four trim cuts, a rip and two cross-cuts. */
export function createStripContent({
  sheetCount = 1,
  partCount = 2,
  cutType = "guillotine",
  ...spec
}: StripSpec = {}): RunContent {
  const sheet = createSheet({ lengthMm: 1320, ...spec.sheet });
  const part = createPart({ qty: sheetCount * partCount });
  const placements = Array.from({ length: partCount }, (_, index) => ({
    partId: part.id,
    x: sheet.trimMm + index * (part.lengthMm + sheet.kerfMm),
    y: sheet.trimMm,
    rotated: false,
  }));
  return buildRunContent(
    buildSnapshot(
      { project: createProject({ cutType }), sheets: [sheet], parts: [part] },
      "USD",
    ),
    {
      patterns: [
        {
          stockSheetId: sheet.id,
          remnantId: null,
          count: sheetCount,
          placements,
        },
      ],
      unplacedParts: [],
    },
  );
}
