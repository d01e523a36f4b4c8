import { countItems, groupBy, sortDescending, sumBy } from "../collections";
import { convertMmToUnits, convertUnitsToMm } from "../geometry/fixedPoint";
import { arrangeSet } from "../geometry/setGeometry";
import type { JobPart } from "../model/job";
import type { Pattern, Placement } from "../model/layout";
import type { Packing, PlacedPart } from "../packing/packing";
import {
  getFootprints,
  type Problem,
  type StockType,
} from "../problem/problem";

/** A part with the number of its instances that have no placement yet. */
interface OpenPart {
  part: JobPart;
  openCount: number;
}

/** A packing with its coordinates, and the number of sheets that use it. */
interface PlacedPacking {
  stockType: StockType;
  placedParts: readonly PlacedPart[];
  count: number;
}

function getPackingKey({ stockType, placedParts }: PlacedPacking): string {
  const partKeys = placedParts.map(
    ({ x, y, width, partType }) => `${partType.index},${width},${x},${y}`,
  );
  return `${stockType.index}:${partKeys.sort().join(";")}`;
}

/** Returns the placement of `part`, or those of all members when it represents a set. */
function createPlacements(
  { x, y, width, height, partType }: PlacedPart,
  part: JobPart,
  stockType: StockType,
): Placement[] {
  const { source, kerf } = stockType;
  const { grainSet } = partType;
  const position = {
    x: convertUnitsToMm(convertMmToUnits(source.usableBounds.x) + x),
    y: convertUnitsToMm(convertMmToUnits(source.usableBounds.y) + y),
  };
  if (!grainSet)
    return [
      {
        partId: part.id,
        ...position,
        rotated: width - kerf !== convertMmToUnits(part.lengthMm),
      },
    ];

  const rotated = width !== getFootprints(stockType, partType)[0].width;
  const frame = {
    ...position,
    w: convertUnitsToMm(width - kerf),
    h: convertUnitsToMm(height - kerf),
  };
  return arrangeSet(grainSet, source.kerfMm, frame, rotated).map(
    (bounds, index) => ({
      partId: grainSet.members[index].id,
      x: bounds.x,
      y: bounds.y,
      rotated,
    }),
  );
}

/** Assigns parts from `openPartsByType` to as many of `maxCount` copies of `packing` as can be identical. */
function takePattern(
  packing: PlacedPacking,
  maxCount: number,
  openPartsByType: OpenPart[][],
): Pattern {
  const usedCounts = new Map<OpenPart, number>();
  const placements = packing.placedParts.flatMap((placedPart) => {
    const openParts = openPartsByType[placedPart.partType.index];
    while (openParts[0].openCount === 0) openParts.shift();
    const [openPart] = openParts;
    openPart.openCount--;
    usedCounts.set(openPart, (usedCounts.get(openPart) ?? 0) + 1);
    return createPlacements(placedPart, openPart.part, packing.stockType);
  });

  let repeatCount = maxCount - 1;
  for (const [{ openCount }, usedCount] of usedCounts)
    repeatCount = Math.min(repeatCount, Math.floor(openCount / usedCount));
  for (const [openPart, usedCount] of usedCounts)
    openPart.openCount -= repeatCount * usedCount;

  const { stockSheetId, remnantId } = packing.stockType.source;
  return { stockSheetId, remnantId, count: 1 + repeatCount, placements };
}

/** Converts packings to patterns in mm, fullest first, with identical sheets merged. */
export function exportPatterns(
  problem: Problem,
  packings: readonly Packing[],
): Pattern[] {
  const openPartsByType = problem.partTypes.map(({ parts }) =>
    parts.map((part) => ({ part, openCount: part.qty })),
  );
  const placedPackings = sortDescending(
    [...countItems(packings)],
    ([packing]) => packing.partArea / packing.stockType.area,
  ).map(([packing, count]) => ({
    stockType: packing.stockType,
    placedParts: packing.listPlacedParts(),
    count,
  }));
  const patterns: Pattern[] = [];
  for (const group of groupBy(placedPackings, getPackingKey).values()) {
    const [packing] = group;
    let openCount = sumBy(group, ({ count }) => count);
    while (openCount > 0) {
      const pattern = takePattern(packing, openCount, openPartsByType);
      patterns.push(pattern);
      openCount -= pattern.count;
    }
  }
  return patterns;
}
