import { createSizeResolver } from "@sheetwright/core/bands/partSizes";
import { SAMPLE_KITCHEN } from "@sheetwright/core/projects/sampleKitchen";
import type { RunSnapshot } from "@sheetwright/core/records/runContent";
import { buildRunContent } from "@sheetwright/core/runs/buildRunContent";
import { buildSnapshotPart } from "@sheetwright/core/runs/buildSnapshot";
import {
  createPartLookup,
  type ResolvedLayout,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import type { Pattern, Placement } from "@sheetwright/solver/model/layout";
import { getDeviceCurrency } from "@/lib/deviceLocale";

interface StripPattern {
  sheetIndex: number;
  /** Part codes by strip, from left to right on an upright sheet. A strip's first part is its widest. */
  strips: string[];
}

const STRIP_PATTERNS: StripPattern[] = [
  { sheetIndex: 0, strips: ["AABH", "HHHHHH", "GGGF"] },
  { sheetIndex: 0, strips: ["AAB", "CCCF", "DDD", "EEEE"] },
  { sheetIndex: 1, strips: ["KKK", "LLL"] },
  { sheetIndex: 0, strips: ["AABH", "GGGF", "JE", "E"] },
];

function buildPattern(
  snapshot: RunSnapshot,
  { sheetIndex, strips }: StripPattern,
): Pattern {
  const { id, widthMm, trimMm, kerfMm } = snapshot.sheets[sheetIndex];
  const getPart = createPartLookup(snapshot);
  const placements: Placement[] = [];

  let y = widthMm - trimMm + kerfMm;
  for (const strip of strips) {
    y -= getPart(strip[0]).widthMm + kerfMm;
    let x = trimMm;
    for (const partId of strip) {
      placements.push({ partId, x, y, rotated: false });
      x += getPart(partId).lengthMm + kerfMm;
    }
  }
  return { stockSheetId: id, remnantId: null, count: 1, placements };
}

/**
 * Returns a validated layout of the sample kitchen for Welcome's illustration.
 * The arrangement is fixed, so that launching the app runs no search.
 */
export function buildWelcomeLayouts(): ResolvedLayout[] {
  const { project, sheets, parts } = SAMPLE_KITCHEN;
  const resolveSizes = createSizeResolver({ sheets, bands: [] });
  const snapshot: RunSnapshot = {
    ...project,
    currency: getDeviceCurrency(),
    sheets: sheets.map((sheet) => ({ ...sheet, id: sheet.material })),
    remnants: [],
    parts: parts.map((part) =>
      buildSnapshotPart({ ...part, id: part.code }, resolveSizes),
    ),
    bands: [],
  };
  const patterns = STRIP_PATTERNS.map((pattern) =>
    buildPattern(snapshot, pattern),
  );
  return resolveLayouts(
    buildRunContent(snapshot, { patterns, unplacedParts: [] }),
  );
}
