import {
  findPlacedSets,
  type PlacedSet,
} from "@sheetwright/solver/geometry/findPlacedSets";
import {
  countSetPositions,
  indexGrainSets,
} from "@sheetwright/solver/model/grainSet";
import { uniq } from "es-toolkit/array/uniq";
import type { SnapshotPart } from "../records/runContent";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { formatSetName, formatSetPosition } from "./describeSet";

type SheetParts = Pick<ResolvedLayout, "stock" | "placedParts">;

export function listDistinctParts({ placedParts }: SheetParts): SnapshotPart[] {
  return uniq(placedParts.map(({ part }) => part));
}

/** Returns the copies of grain-matched sets on a sheet. Their indices refer to `placedParts`. */
export function listPlacedSets(sheet: SheetParts): PlacedSet[] {
  const { stock, placedParts } = sheet;
  const setsByPartId = indexGrainSets(listDistinctParts(sheet));
  if (setsByPartId.size === 0) return [];
  const placements = placedParts.map(({ part, bounds: { x, y }, rotated }) => ({
    partId: part.id,
    x,
    y,
    rotated,
  }));
  return findPlacedSets(placements, setsByPartId, stock.kerfMm);
}

/**
 * Returns a function that labels the set members on a sheet, by placement index: `Set D2 · 1 of 3`.
 * Call it once per physical sheet, in order: it numbers the copies of a set that is cut several times.
 */
export function createSetLabeler(): (sheet: SheetParts) => Map<number, string> {
  const copyCounts = new Map<string, number>();
  return (sheet) => {
    const labels = new Map<number, string>();
    for (const { placementIndices } of listPlacedSets(sheet)) {
      const members = placementIndices.map(
        (index) => sheet.placedParts[index].part,
      );
      const [firstPart] = members;
      const copyNumber = (copyCounts.get(firstPart.id) ?? 0) + 1;
      copyCounts.set(firstPart.id, copyNumber);
      const hasCopies = firstPart.qty > countSetPositions(firstPart);
      const name = formatSetName({ members }) + (hasCopies ? copyNumber : "");
      for (const [memberIndex, placementIndex] of placementIndices.entries())
        labels.set(
          placementIndex,
          formatSetPosition(name, [memberIndex], members.length),
        );
    }
    return labels;
  };
}
