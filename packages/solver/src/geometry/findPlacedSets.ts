import { sortDescending } from "../collections";
import type { GrainSet } from "../model/grainSet";
import type { Placement, Rectangle } from "../model/layout";
import { addLengths, convertMmToUnits } from "./fixedPoint";
import { arrangeSet, measureSet } from "./setGeometry";

/** One copy of a grain-matched set on a sheet. */
export interface PlacedSet {
  /** In the order of the set's members. */
  placementIndices: number[];
  /** The members' bounding box, in mm. */
  bounds: Rectangle;
}

function getPlacementKey({ partId, x, y, rotated }: Placement): string {
  return `${convertMmToUnits(x)},${convertMmToUnits(y)},${rotated},${partId}`;
}

/** Returns the bounding box of the copy of `set` whose first member is at the given placement. */
function getSetBounds(
  set: GrainSet,
  { x, y, rotated }: Placement,
  kerfMm: number,
): Rectangle {
  const { w, h } = measureSet(set, kerfMm);
  return rotated
    ? { x: addLengths(x, set.members[0].widthMm - h), y, w: h, h: w }
    : { x, y, w, h };
}

/** Returns the complete copies of sets among `placements`. A placement belongs to at most one. */
export function findPlacedSets(
  placements: readonly Placement[],
  setsByPartId: ReadonlyMap<string, GrainSet>,
  kerfMm: number,
): PlacedSet[] {
  const entries = placements.flatMap((placement, index) => {
    const set = setsByPartId.get(placement.partId);
    return set ? { placement, index, set } : [];
  });
  const unassignedIndices = new Map(
    entries.map(({ placement, index }) => [getPlacementKey(placement), index]),
  );
  // A part can repeat within a set, so a row of them must be read from its start.
  const firstMembers = sortDescending(
    entries.filter(
      ({ placement, set }) => placement.partId === set.members[0].id,
    ),
    ({ placement: { x, y, rotated } }) => (rotated ? x : -x) - y,
  );

  return firstMembers.flatMap(({ placement, set }) => {
    const { rotated } = placement;
    const bounds = getSetBounds(set, placement, kerfMm);
    const keys = arrangeSet(set, kerfMm, bounds, rotated).map(
      ({ x, y }, index) =>
        getPlacementKey({ partId: set.members[index].id, x, y, rotated }),
    );
    const placementIndices = keys.flatMap(
      (key) => unassignedIndices.get(key) ?? [],
    );
    if (placementIndices.length < keys.length) return [];
    for (const key of keys) unassignedIndices.delete(key);
    return { placementIndices, bounds };
  });
}
