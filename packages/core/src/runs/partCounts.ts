import { groupBy } from "@sheetwright/solver/collections";
import type { RunContent, SnapshotPart } from "../records/runContent";
import { createPartLookup, type ResolvedLayout } from "./resolveLayouts";

export interface PartCount {
  part: SnapshotPart;
  count: number;
}

/** Counts the instances of each part on one physical sheet, in part list order. */
export function countSheetParts(layout: ResolvedLayout): PartCount[] {
  return [...groupBy(layout.placedParts, ({ part }) => part)]
    .map(([part, instances]) => ({ part, count: instances.length }))
    .sort((first, second) => first.part.sortIndex - second.part.sortIndex);
}

/** Counts the instances of each part on all sheets. */
export function countPlacedParts({
  snapshot,
  unplacedParts,
}: RunContent): PartCount[] {
  const unplacedCounts = new Map(
    unplacedParts.map(({ partId, qty }) => [partId, qty]),
  );
  return snapshot.parts.map((part) => ({
    part,
    count: part.qty - (unplacedCounts.get(part.id) ?? 0),
  }));
}

export function countUnplacedParts({
  snapshot,
  unplacedParts,
}: RunContent): PartCount[] {
  const getPart = createPartLookup(snapshot);
  return unplacedParts.map(({ partId, qty }) => ({
    part: getPart(partId),
    count: qty,
  }));
}
